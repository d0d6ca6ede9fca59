import { describe, expect, test } from "bun:test";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import * as fc from "fast-check";
import { cornerAt, expectSoundDistances } from "./support/measuredWalk";
import {
  at,
  directions,
  footway,
  grid,
  line,
  plan,
  stopAt,
  street,
  walkOn,
} from "./support/streets";

const metresOf = (walk) => Math.round(walk.stops.at(-1).atMetres);
const [west, east] = [stopAt([0, 0]), stopAt([200, 0])];

describe("choosing the way", () => {
  const detour = street("Quiet Street", "0,0 0,50 200,50 200,0");

  test.each([
    ["a side street", { highway: "residential" }, 200],
    ["a foot tunnel", { highway: "footway", tunnel: "building_passage", foot: "yes" }, 200],
    ["a street tagged as no tunnel", { highway: "residential", tunnel: "no" }, 200],
    ["a main road", { highway: "primary" }, 300],
    ["a road tunnel", { highway: "residential", tunnel: "yes" }, 300],
    ["a motorway", { highway: "motorway" }, 300],
    ["a private drive", { highway: "residential", access: "private" }, 300],
    ["a lower quay", { highway: "tertiary", name: "Jane Haining rakpart" }, 300],
    ["a corridor", { highway: "corridor" }, 300],
  ])("200 m by %s, or 300 m round it", (_, tags, metres) => {
    expect(metresOf(walkOn([line(tags, "0,0 200,0"), detour], west, east))).toBe(metres);
  });

  test("a one-way street is walked either way", () => {
    const oneWay = line({ highway: "residential", oneway: "yes" }, "200,0 0,0");
    expect(metresOf(walkOn([oneWay, detour], west, east))).toBe(200);
  });

  test("a via point is passed", () => {
    const ways = [street("Short Street", "0,0 200,0"), detour];
    expect(metresOf(walkOn(ways, west, stopAt([200, 0], { via: [[100, 50]] })))).toBe(300);
  });

  test("a via point up a side street is not visited there and back", () => {
    const ways = [street("High Street", "0,0 100,0 200,0"), street("Dead End", "100,0 100,60")];
    expect(metresOf(walkOn(ways, west, stopAt([200, 0], { via: [[100, 40]] })))).toBe(200);
  });
});

describe("reaching a stop", () => {
  const long = street("Long Street", "0,0 1000,0");

  test("stops land between vertices, even two on one segment", () => {
    expect(metresOf(walkOn([long], stopAt([400, 10]), stopAt([450, -10])))).toBe(50);
  });

  test("a courtyard with no way in is passed over", () => {
    const ways = [street("High Street", "0,0 100,0 200,0"), footway("140,20 160,20")];
    expect(metresOf(walkOn(ways, west, stopAt([150, 20])))).toBe(150);
  });

  test("a pin in a main road is reached from the pavement", () => {
    const ways = [line({ highway: "primary" }, "0,0 200,0"), footway("0,0 0,7 200,7")];
    expect(metresOf(walkOn(ways, west, stopAt([150, 1])))).toBe(157);
  });

  test("standAt puts a stop on the quay under a bridge", () => {
    const ways = [footway("0,0 200,0"), footway("0,0 0,90 100,90 100,-90", { bridge: "yes" })];
    expect(metresOf(walkOn(ways, west, stopAt([100, 3])))).toBe(277);
    expect(metresOf(walkOn(ways, west, stopAt([100, 3], { standAt: [90, 0] })))).toBe(90);
  });

  test("two statues on one spot have an empty leg between them", () => {
    const walk = walkOn([long], west, stopAt([0, 5]), east);
    expect(walk.legs[0]).toMatchObject({ lengthMetres: 0, steps: [] });
    expectSoundDistances(walk);
  });

  test("a stop is out of reach beyond 30 m, or beyond its pin's radius", () => {
    expect(plan([long], [west, stopAt([200, 35])]).outOfReach).toMatchObject([at([200, 35])]);
    const vague = stopAt([200, 35], { accuracyMetres: 40 });
    expect(directions([long], west, vague)).toEqual(["Head east along Long Street, 200 m"]);
    expect(plan([], [west, east]).outOfReach).toHaveLength(2);
  });
});

test("on a grid, any stops are joined by the shortest way, with sound distances", async () => {
  const ways = grid(4, 100);
  const block = fc.integer({ min: 0, max: 4 }).map((index) => index * 100);
  const corners = fc.uniqueArray(fc.tuple(block, block), {
    minLength: 2,
    maxLength: 5,
    selector: String,
  });
  await fc.assert(
    fc.property(corners, (points) => {
      const walk = walkOn(ways, ...points.map((point) => stopAt(point)));
      expectSoundDistances(walk);
      points.forEach(([x, y], index) => {
        const [fromX, fromY] = points[index - 1] ?? [x, y];
        const shortest = Math.abs(x - fromX) + Math.abs(y - fromY);
        expect(walk.legs[index - 1]?.lengthMetres ?? 0).toBeCloseTo(shortest, 0);
        const passed = cornerAt(walk, walk.stops[index].atMetres);
        expect(distanceMetres(passed, at([x, y]))).toBeLessThan(0.5);
      });
    }),
    { seed: 7, numRuns: 60 },
  );
});
