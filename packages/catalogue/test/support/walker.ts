import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { distanceMetres, offsetPoint } from "@statue-hunt/core/geo/sphere";
import type { Fix, Point } from "@statue-hunt/core/geo/types";
import { markAt, trackOf } from "@statue-hunt/core/guidance/track";

export interface Reception {
  /** The standard deviation of the error, both northward and eastward. */
  noiseMetres: number;
  /** The share of one second's error that is still there in the next: 0 scatters, 0.9 drifts. */
  drift: number;
  /** The chance each second of losing the signal, for 5 to 60 seconds. */
  dropouts: number;
  accuracyMetres: number | null;
}

/** One second of a walk. `atMetres` is the truth; `fix` is null during a dropout. */
export interface Moment {
  atMetres: number;
  fix: Fix | null;
}

/** A seeded pedestrian with a phone that reports once a second. */
export class Walker {
  readonly pace: number;
  private state: number;
  private seconds = 0;
  private silentUntil = 0;
  private error = { east: 0, north: 0 };

  constructor(
    private readonly walk: Walk,
    private readonly reception: Reception,
    seed: number,
  ) {
    this.state = Math.imul(seed + 1, 0x9e3779b1);
    this.pace = 0.8 + this.random();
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

  placeAt(atMetres: number): Point {
    const mark = markAt(trackOf(this.walk), atMetres);
    if (!mark) throw new Error(`${this.walk.id} has no route`);
    return mark;
  }

  /** The next second's fix for someone standing at a point. */
  fixAt(point: Point): Fix {
    const { noiseMetres, drift, accuracyMetres } = this.reception;
    const next = (was: number) =>
      was * drift + this.gaussian() * noiseMetres * Math.sqrt(1 - drift ** 2);
    this.error = { east: next(this.error.east), north: next(this.error.north) };
    const takenAt = ++this.seconds * 1000;
    return { ...offsetPoint(point, this.error.east, this.error.north), accuracyMetres, takenAt };
  }

  /** Follows the route either way, now and then waiting at a crossing. */
  *along(fromMetres: number, toMetres: number): Generator<Moment> {
    const way = Math.sign(toMetres - fromMetres);
    let waiting = 0;
    for (let atMetres = fromMetres; (toMetres - atMetres) * way > 0;) {
      if (waiting-- <= 0) atMetres += this.pace * way;
      if (this.random() < 0.004) waiting = 40 * this.random();
      if (this.random() < this.reception.dropouts)
        this.silentUntil = this.seconds + 5 + 55 * this.random();
      const fix = this.fixAt(this.placeAt(atMetres));
      yield { atMetres, fix: this.seconds < this.silentUntil ? null : fix };
    }
  }

  /** Steps off the route to the statue, looks about, comes back, and spends a while on the note. */
  *search(atMetres: number, statue: Statue): Generator<Moment> {
    const from = this.placeAt(atMetres);
    const steps = Math.max(1, Math.ceil(distanceMetres(from, statue) / this.pace));
    const total = 2 * steps + 20 + Math.floor(60 * this.random());
    for (let second = 0; second <= total; second++) {
      const share = Math.min(second, total - second, steps) / steps;
      const lat = from.lat + (statue.lat - from.lat) * share;
      const lon = from.lon + (statue.lon - from.lon) * share;
      yield { atMetres, fix: this.fixAt({ lat, lon }) };
    }
    this.seconds += Math.floor(120 * this.random());
  }
}
