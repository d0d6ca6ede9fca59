import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { normaliseAngle, signedAngle } from "../src/geo/sphere";
import { arrowAngle, markerOffset, sideOf, turnTowards } from "../src/radar/aim";
import { headingFromOrientation, headingFromSensors } from "../src/radar/attitude";
import { hasArrived, isInLookingRange, pulseIntervalMs, ringsWithin } from "../src/radar/nearness";
import { orientationOf, sensorsOf } from "./support/heldPhone";

const seeded = { seed: 1849, numRuns: 1000 };
const whole = (min, max) => fc.integer({ min, max });
const degreesApart = (a, b) => Math.abs(signedAngle(a - b));

describe("the arrow", () => {
  test.each([
    [180, 0, 180, "behind you"],
    [90, 0, 90, "to your right"],
    [0, 90, 270, "to your left"],
    [10, 350, 20, "straight ahead"],
    [315, 0, 315, "ahead to your left"],
    [359.7, 0, 0, "straight ahead"],
  ])("bearing %p° and heading %p° give %p°, %s", (bearing, heading, angle, side) => {
    expect(arrowAngle(bearing, heading)).toBe(angle);
    expect(sideOf(angle)).toBe(side);
  });

  test("crossing north, no step is longer than the turn itself", () => {
    const shown = [2];
    for (const heading of [359, 0, 1, 359])
      shown.push(turnTowards(shown.at(-1), arrowAngle(0, heading)));
    expect(shown).toEqual([2, 1, 0, -1, 1]);
  });

  test("halfway from 359° to 1° is north", () => {
    expect(normaliseAngle(turnTowards(359, 1, 0.5))).toBe(0);
  });

  test("however wound up, it reaches its target within half a turn, and stays", async () => {
    await fc.assert(
      fc.property(whole(-5000, 5000), whole(0, 359), (from, to) => {
        const end = turnTowards(from, to);
        expect(normaliseAngle(end)).toBe(to);
        expect(Math.abs(end - from)).toBeLessThanOrEqual(180);
        expect(turnTowards(end, to)).toBe(end);
      }),
      seeded,
    );
  });
});

test("the camera marker shows within 30° either side", () => {
  expect([0, 15, 30, 350, 330].map(markerOffset)).toEqual([0, 0.5, 1, -1 / 3, -1]);
  expect([31, 180, 329].map(markerOffset)).toEqual([null, null, null]);
});

describe.each([
  ["a phone's sensors", (pose) => headingFromSensors(...sensorsOf(pose))],
  ["a browser's angles", (pose) => headingFromOrientation(orientationOf(pose), 0)],
])("the heading from %s", (_, headingOf) => {
  test.each([80, 90, 100])("holds at %p° of pitch with 5° of roll", (pitch) => {
    expect(degreesApart(headingOf({ heading: 180, pitch, roll: 5 }), 180)).toBeLessThan(0.01);
  });

  test("holds from tipped forward to aimed at the sky", async () => {
    await fc.assert(
      fc.property(whole(0, 359), whole(-30, 170), (heading, pitch) => {
        expect(degreesApart(headingOf({ heading, pitch, roll: 0 }), heading)).toBeLessThan(0.01);
      }),
      seeded,
    );
  });

  test("follows the camera however the upright phone is rolled", async () => {
    await fc.assert(
      fc.property(whole(0, 359), whole(50, 130), whole(-180, 180), (heading, pitch, roll) => {
        expect(degreesApart(headingOf({ heading, pitch, roll }), heading)).toBeLessThan(0.01);
      }),
      seeded,
    );
  });
});

test("a flat browser's heading is the top of the page, in portrait or landscape", () => {
  const flat = { alpha: 90, beta: 0, gamma: 0 };
  expect(headingFromOrientation(flat, 0)).toBeCloseTo(270);
  expect(degreesApart(headingFromOrientation(flat, 90), 0)).toBeLessThan(0.01);
});

test("a sensor that has not reported yet gives no heading", () => {
  const [gravity, field] = sensorsOf({ heading: 0, pitch: 0, roll: 0 });
  const nothing = { x: 0, y: 0, z: 0 };
  expect(headingFromSensors(nothing, field)).toBeNull();
  expect(headingFromSensors(gravity, nothing)).toBeNull();
});

test("arrival starts at 15 m, and holds until the user has clearly left", () => {
  let arrived = false;
  const track = [40, 16, 15, 19, 12, 25, 26, 20, 15.4];
  const arrivedAt = track.filter((metres) => (arrived = hasArrived(metres, arrived)));
  expect(arrivedAt).toEqual([15, 19, 12, 25, 15.4]);
});

test.each([
  [10, [80, 51, 50, 70, 71, 60], [50, 70]],
  [120, [121, 120, 140, 141], [120, 140]],
])("with a pin good to %p m, the clues come early and do not flicker", (radius, track, shownAt) => {
  let shown = false;
  expect(track.filter((metres) => (shown = isInLookingRange(metres, radius, shown)))).toEqual(
    shownAt,
  );
});

test("the dial lights a ring at 200, 100 and 50 m", () => {
  expect([201, 200, 101, 100.4, 51, 50, 0].map(ringsWithin)).toEqual([0, 1, 1, 2, 2, 3, 3]);
});

test("pulses start at 200 m and quicken with every metre", () => {
  expect([201, 200, 15, 0].map(pulseIntervalMs)).toEqual([null, 2000, 250, 250]);
  for (let metres = 200; metres > 15; metres--)
    expect(pulseIntervalMs(metres - 1)).toBeLessThan(pulseIntervalMs(metres));
});
