import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { distanceMetres, offsetPoint, toLonLat, toPoint } from "../src/geo/sphere";
import { advise } from "../src/guidance/advice";
import { plotCourse } from "../src/guidance/course";
import { eventBetween } from "../src/guidance/events";
import { beginGuidance, metresAlongToStop, stepByHand, takeFix } from "../src/guidance/guidance";
import { handierStopId, leftToWalk, likelyPlace } from "../src/guidance/itinerary";
import { sightFor } from "../src/guidance/sight";
import { markAt, marksNear, splitTrack, trackOf } from "../src/guidance/track";
import { wordAdvice } from "../src/guidance/wording";
import { minutesFor } from "../src/walks/pace";
import { standingOf } from "../src/walks/stops";
import { findOf } from "./support/records";

//          B          A runs east to the junction, up the lane to B, back down it,
//          |          on east to C, and north to D. Each stretch is 200 m.
//   A ---- + ---- C
const at = (east, north) => offsetPoint({ lat: 47.5, lon: 19.04 }, east, north);
const place = (id, east, north) => [
  id,
  { id, ...at(east, north), accuracyMetres: 5, status: "ACTIVE" },
];
const STATUES = new Map([
  place("A", 0, 0),
  place("B", 200, 200),
  place("C", 400, 0),
  place("D", 400, 200),
]);
const step = (atMetres, manoeuvre, text) => ({
  atMetres,
  manoeuvre,
  text,
  street: "Fő utca",
  lengthMetres: 200,
});
const WALK = {
  id: "lane",
  stopIds: [...STATUES.keys()],
  routeGeoJson: {
    coordinates: [at(0, 0), at(200, 0), at(200, 200), at(200, 0), at(400, 0), at(400, 200)].map(
      toLonLat,
    ),
  },
  stops: [0, 400, 800, 1000].map((atMetres, index) => ({ statueId: "ABCD"[index], atMetres })),
  legs: [
    {
      steps: [step(0, "depart", "Head east"), step(200, "left", "Up the lane")],
      stepsBack: [step(400, "depart", "Head south for A"), step(200, "right", "Right for A")],
    },
    {
      steps: [step(400, "depart", "Head south"), step(600, "left", "Out of the lane")],
      stepsBack: [step(800, "depart", "Head west"), step(600, "right", "Right for B")],
    },
    {
      steps: [step(800, "depart", "Head north")],
      stepsBack: [step(1000, "depart", "Head south for C")],
    },
  ],
};
const TRACK = trackOf(WALK);

let seconds = 0;
const fixAt = (point, accuracyMetres = 5) => ({
  ...point,
  accuracyMetres,
  takenAt: ++seconds * 1000,
});
const guideTo = (id, from = 0, earlier = undefined) =>
  beginGuidance(plotCourse(WALK, TRACK, STATUES.get(id)), from, earlier);
const standAt = (guidance, ...points) =>
  points.reduce((was, point) => takeFix(was, fixAt(point)), guidance);
const words = (guidance) =>
  wordAdvice(advise(guidance), { title: guidance.course.statue.id, startsAt: null });

/** Walks the route either way, and collects each new thing that guidance says. */
function walk(guidance, from, to) {
  const said = [];
  for (let metres = from; metres !== to; metres += Math.sign(to - from)) {
    guidance = standAt(guidance, markAt(TRACK, metres));
    if (said.at(-1) !== words(guidance).text) said.push(words(guidance).text);
  }
  return { guidance, said };
}

const progress = (skippedStopIds = []) => ({
  state: "ACTIVE",
  startedAt: "2025-01-01T00:00:00.000Z",
  skippedStopIds,
});
const foundOnTheWay = (...ids) =>
  Object.fromEntries(
    ids.map((statueId, day) => [
      statueId,
      findOf({ statueId, createdAt: `2025-01-0${day + 2}T00:00:00.000Z` }),
    ]),
  );
const standing = (finds = {}, skipped = []) => standingOf(WALK, progress(skipped), finds, STATUES);

describe("by location", () => {
  test("the lane is told apart on the way in and the way out", () => {
    const inward = walk(guideTo("B"), 0, 400);
    expect(inward.said).toEqual(["Head east", "Up the lane", "Keep on to B", "Look for B"]);
    const outward = walk(guideTo("C", 400, inward.guidance), 400, 800);
    expect(outward.said).toEqual(["Head south", "Out of the lane", "Keep on to C", "Look for C"]);
  });

  test("fixes that drift just out of the corridor are not off route until one is plainly out", () => {
    const drifted = standAt(walk(guideTo("B"), 0, 100).guidance, ...Array(5).fill(at(100, -54)));
    expect(advise(drifted).kind).toBe("step");
    expect(advise(standAt(drifted, at(100, -60))).kind).toBe("off-route");
  });

  test("distances are along the route, not as the crow flies", () => {
    const { guidance } = walk(guideTo("B"), 0, 101);
    expect(words(guidance)).toMatchObject({ figure: "100 m", text: "Up the lane" });
    expect(metresAlongToStop(guidance)).toBeCloseTo(300, -1);
  });

  test("where the route has run out, only the straight distance is given", () => {
    const guidance = standAt(guideTo("A"), at(0, 40));
    expect(words(guidance)).toMatchObject({ figure: "40 m", text: "Head south to A" });
    expect(metresAlongToStop(guidance)).toBeNull();
  });

  test("a turn that follows within a few paces is given with the one before", () => {
    const { course } = guideTo("B");
    const stepsOnward = [
      { ...step(190, "right", "Cross over"), lengthMetres: 10 },
      course.stepsOnward[1],
    ];
    const guidance = standAt(beginGuidance({ ...course, stepsOnward }, 0), at(100, 0));
    expect(words(guidance)).toMatchObject({
      text: "Cross over",
      detail: "After 10 m: Up the lane",
    });
  });

  test("a short cut past a stop that needs no visit is followed", () => {
    const east = Array.from({ length: 100 }, (_, metres) => at(200 + metres, 0));
    const guidance = standAt(walk(guideTo("C"), 0, 200).guidance, ...east);
    expect(words(guidance)).toMatchObject({ figure: "100 m", text: "Keep on to C" });
  });

  test("a skipped stop is reached by the directions for the way back", () => {
    expect(walk(guideTo("B", 1000), 1000, 400).said).toEqual([
      "Head south for C",
      "Head west",
      "Right for B",
      "Keep on to B",
      "Look for B",
    ]);
  });

  test("one wild fix is ignored; a second says so and points back; the route ends it", () => {
    const wild = standAt(walk(guideTo("B"), 0, 100).guidance, at(100, -80));
    expect(words(wild).text).toBe("Up the lane");
    const astray = standAt(wild, at(100, -80));
    expect(words(astray)).toEqual({
      figure: "80 m",
      text: "Off route",
      detail: "Head north to rejoin it",
    });
    expect(words(standAt(astray, at(150, -40))).text).toBe("Off route");
    expect(words(standAt(astray, at(150, -10))).text).toBe("Up the lane");
  });

  test("walking the wrong way is noticed, and so is turning round", () => {
    const back = walk(walk(guideTo("B"), 0, 150).guidance, 150, 90);
    expect(words(back.guidance)).toMatchObject({
      text: "Wrong way",
      detail: "Turn round and head east for B",
    });
    expect(walk(back.guidance, 90, 130).said).toEqual(["Wrong way", "Up the lane"]);
  });

  test("searching round a statue stays an arrival, and walking on past it offers the next", () => {
    const { guidance } = walk(guideTo("C", 700), 700, 800);
    expect(words(standAt(guidance, at(455, 0), at(455, 0), at(455, 0))).text).toBe("Look for C");
    const past = walk(guidance, 800, 900).guidance;
    expect(words(past).text).toBe("Wrong way");
    expect(handierStopId(WALK, standing(foundOnTheWay("A", "B")), STATUES, past)).toBe("D");
  });

  test("an approximate pin's circle is an arrival even off the route", () => {
    const course = plotCourse(WALK, TRACK, { ...STATUES.get("C"), accuracyMetres: 100 });
    expect(words(standAt(beginGuidance(course, 400), at(490, 0))).text).toBe("Look for C");
  });

  test("from afar it points at the start, and offers a much nearer stop", () => {
    const afar = standAt(guideTo("A"), at(-3000, 0));
    expect(wordAdvice(advise(afar), { title: "A", startsAt: "The station" })).toEqual({
      figure: "3.0 km",
      text: "Head east to the start",
      detail: "The station",
    });
    expect(handierStopId(WALK, standing(), STATUES, afar)).toBeNull();
    expect(handierStopId(WALK, standing(), STATUES, standAt(guideTo("A"), at(500, 220)))).toBe("D");
    expect(handierStopId(WALK, standing(), STATUES, standAt(guideTo("A"), at(300, 0)))).toBe("C");
  });

  test("arriving, walking on and going astray are each reported once", () => {
    let guidance = guideTo("C", 700);
    const path = [
      ...TRACK.marks.filter(({ atMetres }) => atMetres > 700 && atMetres < 900),
      at(600, 100),
      at(600, 100),
    ];
    const eventsOn = (points) =>
      points.flatMap(
        (point) => eventBetween(guidance, (guidance = standAt(guidance, point))) ?? [],
      );
    expect(eventsOn(path)).toEqual(["arrived", "walked-on"]);
    expect(eventsOn([at(300, 0), at(300, -80), at(300, -80), at(300, -90)])).toEqual(["astray"]);
  });

  test("someone who was never on the route is led to it, and not told off", () => {
    expect(words(standAt(guideTo("B"), at(100, -200))).text).toBe("Head north to the route");
  });

  test("the map shows the walker, with the way to the route while that is walkable", () => {
    const sightFrom = (east) => sightFor(standAt(guideTo("A"), at(east, 0)));
    expect(sightFrom(-55)).toHaveProperty("centre");
    expect(sightFrom(-900)).toHaveProperty("box");
    expect(sightFrom(-90_000)).toBeNull();
  });
});

describe("by hand", () => {
  test("steps run to the arrival and back, and stop at both ends", () => {
    let guidance = guideTo("B");
    const said = [-1, 1, 1, 1, -1].map((by) => words((guidance = stepByHand(guidance, by))).text);
    expect(said).toEqual(["Head east", "Up the lane", "Look for B", "Look for B", "Up the lane"]);
  });

  test("a lost or rough fix leaves the same step on show, and a good one takes over again", () => {
    const { guidance } = walk(guideTo("B"), 0, 100);
    for (const fix of [null, fixAt(at(900, 900), 300)])
      expect(words(takeFix(guidance, fix))).toMatchObject({ figure: null, text: "Up the lane" });
    const runAhead = stepByHand(takeFix(guidance, null), 1);
    expect(words(standAt(runAhead, at(100, 0)))).toMatchObject({
      figure: "100 m",
      text: "Up the lane",
    });
  });

  test("directions start where the walker probably is", () => {
    const startFor = (finds, skipped = [], earlier = undefined) =>
      likelyPlace(WALK, standing(finds, skipped), progress(skipped), finds, earlier);
    expect(startFor({})).toBe(0);
    expect(startFor({ B: findOf("B"), ...foundOnTheWay("A") })).toBe(0);
    expect(startFor(foundOnTheWay("A", "C", "D"), ["B"])).toBe(1000);
    expect(startFor(foundOnTheWay("A"), ["B"], guideTo("B", 200))).toBe(200);
    expect(startFor(foundOnTheWay("A"), ["B", "C"], guideTo("B", 200))).toBe(800);
  });
});

test("what is left includes the way back to skipped stops", () => {
  expect(leftToWalk(WALK, standing(), 0)).toEqual({
    stops: 4,
    metres: 1000,
    minutes: minutesFor(1000, 4),
  });
  expect(leftToWalk(WALK, standing(foundOnTheWay("A"), ["B"]), 700)).toMatchObject({
    stops: 3,
    metres: 900,
  });
});

describe("the track", () => {
  const seeded = { seed: 9, numRuns: 200 };
  const metres = fc.integer({ min: -200, max: 1200 });

  test("searching it finds the same marks as measuring to every one", async () => {
    const finds = (east, north, radius) => {
      const point = at(east / 2, north / 2);
      const found = marksNear(TRACK, point, radius).map(({ mark }) => mark);
      const clear = TRACK.marks.filter(
        (mark) => Math.abs(distanceMetres(mark, point) - radius) > 0.1,
      );
      expect(clear.filter((mark) => found.includes(mark))).toEqual(
        clear.filter((mark) => distanceMetres(mark, point) < radius),
      );
    };
    await fc.assert(fc.property(metres, metres, fc.integer({ min: 1, max: 400 }), finds), seeded);
  });

  test("splitting it anywhere gives two drawable lines of the right lengths", async () => {
    const lengthOf = (line) =>
      line
        .slice(1)
        .reduce((sum, to, index) => sum + distanceMetres(toPoint(line[index]), toPoint(to)), 0);
    const splits = (cut) => {
      const lines = splitTrack(TRACK, cut);
      const done = Math.min(1000, Math.max(0, cut));
      expect(lines.map((line) => Math.round(lengthOf(line)))).toEqual([done, 1000 - done]);
      expect(lines.map((line) => line.length)).not.toContain(1);
    };
    await fc.assert(fc.property(metres, splits), seeded);
  });
});
