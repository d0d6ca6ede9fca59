import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { distanceMetres, offsetPoint, toLonLat, toPoint } from "../src/geo/sphere";
import { advise, eventBetween, leftToWalk } from "../src/guidance/advice";
import { bookmarkOf, guideFrom, redirect, reopen } from "../src/guidance/aim";
import { dashesOf, pathOf } from "../src/guidance/drawing";
import { stepByHand, takeFix, trustLatestFix } from "../src/guidance/guidance";
import { itineraryTo } from "../src/guidance/itinerary";
import { patienceMs } from "../src/guidance/signal";
import { lineBetween, marksNear, trackOf } from "../src/guidance/track";
import { wordAdvice } from "../src/guidance/wording";
import { buildNetwork } from "../src/routing/network";

//          B ---- D      Each stretch is 200 m. Low Street runs from A to C, the Lane up to B,
//          |      |      High Street on to D, and the Stairs down to C.
//   A ---- + ---- C
const at = (east, north) => offsetPoint({ lat: 47.5, lon: 19.04 }, east, north);
const [A, B, C, D] = Object.entries({
  A: at(0, 0),
  B: at(200, 200),
  C: at(400, 0),
  D: at(400, 200),
}).map(([id, point]) => ({ id, title: id, ...point, accuracyMetres: 5 }));
const FORK = at(200, 0);
const path = (street, points, ground = "street") => ({
  street,
  ground,
  line: points.map(toLonLat),
  junctions: points.map((_, index) => index),
});
const NETWORK = buildNetwork({
  paths: [
    path("Low Street", [A, FORK, C]),
    path("the Lane", [FORK, B]),
    path("High Street", [B, D]),
    path(null, [D, C], "steps"),
  ],
  stops: Object.fromEntries([A, B, C, D].map((stop) => [stop.id, toLonLat(stop)])),
});

let seconds = 0;
const fixAt = (point, accuracyMetres = 5) => ({
  lat: point.lat,
  lon: point.lon,
  accuracyMetres,
  takenAt: ++seconds * 1000,
});
const through = (...stops) => itineraryTo(NETWORK, stops);
const guideTo = (stop, from = null) => guideFrom(through(stop), from);
const words = (guidance, distance = null) =>
  wordAdvice(advise(guidance), { title: guidance.destination.id, address: "The corner", distance });

/** A point for each metre along straight lines between corners. */
const pacing = (...corners) =>
  corners.slice(1).flatMap((to, index) => {
    const from = corners[index];
    const paces = Math.round(distanceMetres(from, to));
    return Array.from({ length: paces }, (_, pace) => ({
      lat: from.lat + ((to.lat - from.lat) * (pace + 1)) / paces,
      lon: from.lon + ((to.lon - from.lon) * (pace + 1)) / paces,
    }));
  });

/** Reports one fix a second, and collects each new thing that guidance says, and each event. */
function visit(guidance, points) {
  const [said, events] = [[], []];
  for (const point of points) {
    const event = eventBetween(guidance, (guidance = takeFix(guidance, fixAt(point))));
    if (event) events.push(event);
    if (said.at(-1) !== words(guidance).text) said.push(words(guidance).text);
  }
  return { guidance, said, events };
}
const walk = (guidance, ...corners) => visit(guidance, pacing(...corners));
const stand = (guidance, point, count) => visit(guidance, Array(count).fill(point));

const LEFT = "Turn left onto the Lane";
const halfWayToFork = () => walk(guideTo(B), A, at(100, 0)).guidance;

describe("by location", () => {
  test("each instruction comes in turn, with its distance along the route", () => {
    const { said, events } = walk(guideTo(B), A, FORK, B);
    expect(said).toEqual(["Head east along Low Street", LEFT, "Keep on to B", "Look for B"]);
    expect(events).toEqual(["arrived"]);
    expect(words(halfWayToFork())).toMatchObject({ figure: "100 m", text: LEFT });
    expect(leftToWalk(halfWayToFork()).metres).toBeCloseTo(300, -1);
  });

  test("the way to the nearest path is dashed, counts down, and tells nobody off", () => {
    const { guidance } = stand(guideTo(B), at(40, -120), 1);
    expect(words(guidance).text).toBe("Head north for 120 m to Low Street");
    expect(dashesOf(guidance.leg)).toHaveLength(1);
    expect(distanceMetres(toPoint(pathOf(guidance.leg)[0]), at(40, 0))).toBeLessThan(1);

    const roundABlock = walk(guidance, at(40, -120), at(0, -120), A, at(100, 0));
    expect(roundABlock.said).toContain("Head north for 60 m to Low Street");
    expect(roundABlock.said.at(-1)).toBe(LEFT);
    expect(roundABlock.events).toEqual([]);
  });

  test("far from every path it says how far, and finds a route once one is in reach", () => {
    const { guidance } = stand(guideTo(B), at(-700, 0), 1);
    expect(words(guidance, "920 m").text).toBe("920 m away");
    expect(words(walk(guidance, at(-700, 0), at(-500, 0)).guidance).text).toBe(
      "Head east for 500 m to Low Street",
    );
  });

  test("a missed turn gets a new route, which opens with turning round", () => {
    const { said, events } = walk(halfWayToFork(), at(100, 0), at(270, 0));
    expect(said).toEqual([LEFT, "Turn round and go back along Low Street"]);
    expect(events).toEqual(["astray"]);
  });

  test("leaving for a street that the app does not know points back, until a path is regained", () => {
    const astray = walk(halfWayToFork(), at(100, 0), at(100, -65));
    expect(words(astray.guidance)).toMatchObject({
      text: "Off route",
      detail: "Head north for 60 m to Low Street",
    });
    const back = walk(astray.guidance, at(100, -65), at(100, -150), at(100, 0), at(150, 0));
    expect(back.said.at(-1)).toBe(LEFT);
    expect([...astray.events, ...back.events]).toEqual(["astray"]);
  });

  test("walking the wrong way is noticed, and so is turning round", () => {
    const back = walk(guideTo(B), A, at(150, 0), at(70, 0));
    expect(words(back.guidance)).toMatchObject({
      text: "Wrong way",
      detail: "Turn round and head east for B",
    });
    expect(walk(back.guidance, at(70, 0), at(100, 0)).said).toEqual(["Wrong way", LEFT]);
    expect(stand(back.guidance, at(70, 0), 60).said).toEqual(["Wrong way", LEFT]);
  });

  test("searching round a statue stays an arrival, and walking off leads back to it", () => {
    const search = walk(guideTo(B), A, FORK, B, at(150, 230), B);
    expect(search.said.at(-1)).toBe("Look for B");
    expect(search.events).toEqual(["arrived"]);
    expect(walk(search.guidance, B, at(280, 200)).said.at(-1)).toBe(
      "Turn round and go back along High Street",
    );
  });

  test("an approximate pin's circle is an arrival off the path, up to 100 m", () => {
    const vague = { ...C, accuracyMetres: 400 };
    expect(stand(guideTo(vague), at(490, 0), 1).said).toEqual(["Look for C"]);
    expect(stand(guideTo(vague), at(600, 0), 1).guidance.arrived).toBeNull();
  });

  test("no steps are taken where another way serves", () => {
    const stepFree = guideFrom(itineraryTo(NETWORK, [D], true), "C");
    expect(guideTo(D, "C").leg.hasSteps).toBe(true);
    expect(stepFree.leg.hasSteps).toBe(false);
    expect(stand(stepFree, at(400, -100), 1).guidance.leg.hasSteps).toBe(false);
  });

  test("passing a stop gives the turn, and leaving it after a search gives the compass", () => {
    const { guidance } = walk(guideFrom(through(B, D), null), A, FORK, B);
    const onward = (found) => words(redirect(guidance, through(D), guidance.fix, found));
    expect(onward()).toMatchObject({
      text: "Turn right onto High Street",
      detail: "Head east for 200 m",
    });
    expect(onward(B).text).toBe("Head east along High Street");
  });
});

describe("with a poor signal", () => {
  test("one wild fix changes nothing, even on the pin itself", () => {
    const { said, events } = visit(halfWayToFork(), [B, at(101, 0), at(100, -90), at(102, 0)]);
    expect([said, events]).toEqual([[LEFT], []]);
  });

  test("a wild fix is believed once another bears it out, or none corrects it in time", () => {
    const doubting = takeFix(halfWayToFork(), fixAt(B));
    expect(patienceMs(doubting.signal)).toBe(2000);
    expect(trustLatestFix(doubting).arrived).toBe("by-fix");
    expect(takeFix(doubting, fixAt(B)).arrived).toBe("by-fix");
  });

  test("before any good fix it says where to go and roughly how far, and never arrives", () => {
    for (const fix of [null, fixAt(at(-2900, 0), 65), fixAt(A, 65)]) {
      expect(words(takeFix(guideTo(A), fix), "About 2.9 km")).toMatchObject({
        text: "Make your way to A",
        detail: "The corner · About 2.9 km away",
      });
    }
  });

  test("losing the fix anywhere leaves the same instruction on show", async () => {
    const keepsStep = (paces, rough) => {
      const { guidance } = visit(guideTo(B), pacing(A, FORK, B).slice(0, paces));
      const lost = takeFix(guidance, rough ? fixAt(B, 65) : null);
      expect(words(lost)).toMatchObject({ figure: null, text: words(guidance).text });
    };
    await fc.assert(fc.property(fc.integer({ min: 1, max: 400 }), fc.boolean(), keepsStep), {
      seed: 9,
      numRuns: 40,
    });
  });

  test("a clock set back an hour does not upset it", () => {
    const before = halfWayToFork();
    seconds -= 3600;
    expect(walk(before, at(100, 0), FORK, B).said).toEqual([LEFT, "Keep on to B", "Look for B"]);
  });
});

describe("by hand", () => {
  test("steps run to the arrival and back, and stop at both ends", () => {
    let guidance = guideTo(B, "A");
    const said = [-1, 1, 1, 1, -1].map((by) => words((guidance = stepByHand(guidance, by))).text);
    expect(said).toEqual(["Head east along Low Street", LEFT, "Look for B", "Look for B", LEFT]);
  });

  test("a good fix takes over again without telling anyone off", () => {
    const runAhead = stepByHand(takeFix(halfWayToFork(), null), 1);
    const { guidance, events } = walk(runAhead, at(100, 0), at(140, 0));
    expect([words(guidance).text, events]).toEqual([LEFT, []]);
  });

  test("a bookmark brings back each step, and an arrival only if it was tapped", () => {
    const reopened = (guidance) => words(reopen(through(B), B, bookmarkOf(guidance)));
    let guidance = guideTo(B, at(40, -120));
    for (let step = 0; step < 4; step++, guidance = stepByHand(guidance, 1))
      expect(reopened(guidance)).toEqual(words(guidance));
    expect(reopened(stand(guideTo(B, "A"), B, 1).guidance).text).toBe("Keep on to B");
  });

  test("a skip starts from the step reached, not from the stop that never was", () => {
    const atFork = stepByHand(guideFrom(through(B, C), "A"), 1);
    expect(leftToWalk(redirect(atFork, through(C), null)).metres).toBeCloseTo(200, -1);
    expect(advise(redirect(guideFrom(through(B, C), null), through(C), null)).kind).toBe("set-out");
  });
});

describe("the track", () => {
  const line = [A, FORK, B, FORK, C, D].map(toLonLat);
  const track = trackOf({ line });
  const seeded = { seed: 9, numRuns: 200 };
  const metres = fc.integer({ min: -200, max: 1200 });

  test("searching it finds the same marks as measuring to every one", async () => {
    const finds = (east, north, radius) => {
      const point = at(east / 2, north / 2);
      const found = marksNear(track, point, radius).map(({ mark }) => mark);
      const clear = track.filter((mark) => Math.abs(distanceMetres(mark, point) - radius) > 0.1);
      expect(clear.filter((mark) => found.includes(mark))).toEqual(
        clear.filter((mark) => distanceMetres(mark, point) < radius),
      );
    };
    await fc.assert(fc.property(metres, metres, fc.integer({ min: 1, max: 400 }), finds), seeded);
  });

  test("cutting it anywhere gives two drawable lines of the right lengths", async () => {
    const lengthOf = (part) =>
      part
        .slice(1)
        .reduce((sum, to, index) => sum + distanceMetres(toPoint(part[index]), toPoint(to)), 0);
    const cuts = (cut) => {
      const parts = [lineBetween(line, 0, cut), lineBetween(line, cut, Infinity)];
      const done = Math.min(1000, Math.max(0, cut));
      expect(parts.map((part) => Math.round(lengthOf(part)))).toEqual([done, 1000 - done]);
      expect(parts.map((part) => part.length)).not.toContain(1);
    };
    await fc.assert(fc.property(metres, cuts), seeded);
  });
});
