import { distanceMetres, offsetPoint } from "@statue-hunt/core/geo/sphere";
import type { Fix, Point } from "@statue-hunt/core/geo/types";
import { markAt, trackOf } from "@statue-hunt/core/guidance/track";
import type { Leg } from "@statue-hunt/core/routing/leg";

export interface Reception {
  /** The standard deviation of the error, both northward and eastward. */
  noiseMetres: number;
  /** The share of one second's error that is still there in the next: 0 scatters, 0.9 drifts. */
  drift: number;
  /** The chance each second of losing the signal, for 5 to 60 seconds. */
  dropouts: number;
  accuracyMetres: number | null;
  /** Every two minutes, one second's fix is 80 to 150 m out. */
  jumps?: boolean;
  /** A fix comes only every 5 to 8 seconds. */
  slow?: boolean;
  /** Once on the walk, the walker stands still for ten minutes. */
  rests?: boolean;
  /** There is no signal within this distance of a stop. */
  blindMetres?: number;
  /** There is no fix for the middle half of the walk. */
  pocketed?: boolean;
}

/** A report from the phone. `at` and `atMetres` are the truth; `fix` is null while the signal is lost. */
export interface Moment {
  at: Point;
  atMetres: number;
  fix: Fix | null;
}

/** A seeded pedestrian with a phone. */
export class Walker {
  readonly pace: number;
  private state: number;
  private seconds = 0;
  private silentUntil = 0;
  private nextReport = 0;
  private nextJump: number;
  private error = { east: 0, north: 0 };

  constructor(
    readonly reception: Reception,
    seed: number,
  ) {
    this.state = Math.imul(seed + 1, 0x9e3779b1);
    this.pace = 0.8 + this.random();
    this.nextJump = Math.ceil(120 * this.random());
  }

  /** Mulberry32. */
  random(): number {
    let bits = (this.state = (this.state + 0x6d2b79f5) | 0);
    bits = Math.imul(bits ^ (bits >>> 15), bits | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  private gaussian(): number {
    return Math.sqrt(-2 * Math.log(1 - this.random())) * Math.cos(2 * Math.PI * this.random());
  }

  /** The next second's fix for someone standing at a point. */
  fixAt(point: Point): Fix {
    const { noiseMetres, drift, accuracyMetres, jumps } = this.reception;
    const next = (was: number) =>
      was * drift + this.gaussian() * noiseMetres * Math.sqrt(1 - drift ** 2);
    this.error = { east: next(this.error.east), north: next(this.error.north) };
    let { lat, lon } = offsetPoint(point, this.error.east, this.error.north);
    if (++this.seconds >= this.nextJump && jumps) {
      const [metres, angle] = [80 + 70 * this.random(), 2 * Math.PI * this.random()];
      ({ lat, lon } = offsetPoint(
        { lat, lon },
        metres * Math.sin(angle),
        metres * Math.cos(angle),
      ));
      this.nextJump += 120;
    }
    return { lat, lon, accuracyMetres, takenAt: this.seconds * 1000 };
  }

  private *second(at: Point, atMetres: number): Generator<Moment> {
    const fix = this.fixAt(at);
    if (this.seconds < this.nextReport) return;
    if (this.reception.slow) this.nextReport = this.seconds + 5 + Math.floor(4 * this.random());
    yield { at, atMetres, fix: this.seconds < this.silentUntil ? null : fix };
  }

  /** Follows a leg either way, now and then waiting at a crossing. */
  *along(leg: Leg, fromMetres = 0, toMetres = leg.lengthMetres): Generator<Moment> {
    const way = Math.sign(toMetres - fromMetres);
    let waiting = 0;
    for (let atMetres = fromMetres; (toMetres - atMetres) * way > 0;) {
      if (waiting-- <= 0) atMetres += this.pace * way;
      if (this.random() < 0.004) waiting = 40 * this.random();
      if (this.random() < this.reception.dropouts)
        this.silentUntil = this.seconds + 5 + 55 * this.random();
      yield* this.second(markAt(trackOf(leg), atMetres), atMetres);
    }
  }

  *rest(leg: Leg, atMetres: number, seconds: number): Generator<Moment> {
    for (let left = seconds; left > 0; left--)
      yield* this.second(markAt(trackOf(leg), atMetres), atMetres);
  }

  /** Steps off the leg's end to the statue, looks about for a while, and comes back. */
  *search(leg: Leg, statue: Point): Generator<Moment> {
    const from = markAt(trackOf(leg), leg.lengthMetres);
    const steps = Math.max(1, Math.ceil(distanceMetres(from, statue) / this.pace));
    const total = 2 * steps + 30 + Math.floor(60 * this.random());
    this.silentUntil = 0;
    for (let second = 0; second <= total; second++) {
      const share = Math.min(second, total - second, steps) / steps;
      const lat = from.lat + (statue.lat - from.lat) * share;
      const lon = from.lon + (statue.lon - from.lon) * share;
      yield* this.second({ lat, lon }, leg.lengthMetres);
    }
  }
}
