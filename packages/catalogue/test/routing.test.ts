import { describe, expect, test } from "bun:test";
import { distanceMetres, toLonLat, toPoint } from "@statue-hunt/core/geo/sphere";
import { buildNetwork } from "@statue-hunt/core/routing/network";
import * as fc from "fast-check";
import { checkDetours } from "../src/route/checkDetours";
import { routeTown } from "../src/route/routeTown";
import { placeWaypoint, waypointsOf } from "../src/walks/waypoints";
import { expectSoundLeg } from "./support/measuredLeg";
import {
  at,
  directions,
  footway,
  grid,
  legsOn,
  line,
  stopAt,
  street,
  streetsFor,
} from "./support/streets";

const metresOf = ([leg]) => Math.round(leg.lengthMetres);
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
    ["a flyover", { highway: "secondary", bridge: "yes" }, 300],
    ["a corridor", { highway: "corridor" }, 300],
  ])("200 m by %s, or 300 m round it", (_, tags, metres) => {
    expect(metresOf(legsOn([line(tags, "0,0 200,0"), detour], west, east))).toBe(metres);
  });

  test.each([
    ["a walking street 10 m short of the road is joined", { name: "Korzo" }, 190, 250],
    ["a footway 5 m short of the road is joined", {}, 195, 250],
    ["a footway 10 m short of the road is a dead end", {}, 190, 350],
  ])("%s", (_, tags, end, metres) => {
    const ways = [footway(`0,0 ${end},0`, tags), street("Ring", "0,0 0,50 200,50 200,-50")];
    expect(metresOf(legsOn(ways, west, stopAt([200, -50])))).toBe(metres);
  });

  test("a one-way street is walked either way", () => {
    const oneWay = line({ highway: "residential", oneway: "yes" }, "200,0 0,0");
    expect(metresOf(legsOn([oneWay, detour], west, east))).toBe(200);
  });

  test("a via point is passed", () => {
    const ways = [street("Short Street", "0,0 200,0"), detour];
    expect(metresOf(legsOn(ways, west, stopAt([200, 0], { via: [[100, 50]] })))).toBe(300);
  });

  test("a via point up a side street is not visited there and back", () => {
    const ways = [street("High Street", "0,0 100,0 200,0"), street("Dead End", "100,0 100,60")];
    expect(metresOf(legsOn(ways, west, stopAt([200, 0], { via: [[100, 40]] })))).toBe(200);
  });
});

describe("reaching a stop", () => {
  const long = street("Long Street", "0,0 1000,0");

  test("stops land between vertices, even two on one segment", () => {
    expect(metresOf(legsOn([long], stopAt([400, 10]), stopAt([450, -10])))).toBe(50);
  });

  test("a courtyard with no way in is passed over", () => {
    const ways = [street("High Street", "0,0 100,0 200,0"), footway("140,20 160,20")];
    expect(metresOf(legsOn(ways, west, stopAt([150, 20])))).toBe(150);
  });

  test("a pin in a main road is reached from the pavement", () => {
    const ways = [line({ highway: "primary" }, "0,0 200,0"), footway("0,0 0,7 200,7")];
    expect(metresOf(legsOn(ways, west, stopAt([150, 1])))).toBe(157);
  });

  test("a pin beside stairs is reached without them", () => {
    const ways = [footway("0,0 100,0 200,0"), line({ highway: "steps" }, "100,0 100,12 150,12")];
    expect(legsOn(ways, west, stopAt([140, 10]))[0].hasSteps).toBe(false);
  });

  test("standAt puts a stop on the quay under a bridge", () => {
    const ways = [footway("0,0 200,0"), footway("0,0 0,90 100,90 100,-90", { bridge: "yes" })];
    expect(metresOf(legsOn(ways, west, stopAt([100, 3])))).toBe(277);
    expect(metresOf(legsOn(ways, west, stopAt([100, 3], { standAt: [90, 0] })))).toBe(90);
  });

  test("two statues on one spot have an empty leg between them", () => {
    const [empty] = legsOn([long], west, stopAt([0, 5]), east);
    expect(empty.lengthMetres).toBe(0);
    expectSoundLeg(empty);
  });

  test("a stop is out of reach beyond 30 m, or beyond its pin's radius", () => {
    expect(streetsFor([long], waypointsOf([stopAt([200, 35])])).stops.size).toBe(0);
    const vague = stopAt([200, 35], { accuracyMetres: 40 });
    expect(directions([long], west, vague)).toEqual(["Head east along Long Street, 200 m"]);
    expect(streetsFor([], waypointsOf([west, east])).stops.size).toBe(0);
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
      legsOn(ways, ...points.map((point) => stopAt(point))).forEach((leg, index) => {
        const [[fromX, fromY], [x, y]] = points.slice(index);
        expectSoundLeg(leg);
        expect(leg.lengthMetres).toBeCloseTo(Math.abs(x - fromX) + Math.abs(y - fromY), 0);
        expect(distanceMetres(toPoint(leg.line.at(-1)), at([x, y]))).toBeLessThan(0.5);
      });
    }),
    { seed: 7, numRuns: 60 },
  );
});

describe("joining a town's statues", () => {
  function join(ways, corners, places = []) {
    const statues = waypointsOf(corners.map((corner) => stopAt(corner)));
    const streets = streetsFor(ways, [...statues, ...places.map(placeWaypoint)]);
    const { routes, stops } = routeTown(streets, statues, places);
    const spots = Object.fromEntries(Object.entries(stops).map(([id, to]) => [id, toLonLat(to)]));
    const check = (some) =>
      checkDetours(
        buildNetwork({ paths: some.flatMap(({ paths }) => paths), stops: spots }),
        streets,
        statues,
      );
    return { routes, names: routes.map(({ route }) => route), check };
  }
  const inRow = (...easts) => easts.map((metres) => [metres, 0]);

  test("statues in a row need no route past their neighbour", () => {
    expect(join(grid(4, 100), inRow(0, 100, 400)).names).toEqual([
      "statue-0-0 to statue-100-0",
      "statue-100-0 to statue-400-0",
    ]);
  });

  test("stairs get a way round them", () => {
    const ways = [line({ highway: "steps" }, "0,0 100,0"), footway("0,0 0,90 100,90 100,0")];
    expect(join(ways, inRow(0, 100)).names).toEqual([
      "statue-0-0 to statue-100-0",
      "statue-0-0 to statue-100-0, without steps",
    ]);
  });

  test.each([
    ["metro", 1000, true],
    ["metro", 3000, false],
    ["station", 3000, true],
  ])("a %s %i m away gets a route: %p", (kind, north, isJoined) => {
    const { names } = join(grid(3, 1000), inRow(0, 100), [
      { name: "Stop", kind, ...at([0, north]) },
    ]);
    expect(names.includes("Stop to statue-0-0")).toBe(isJoined);
  });

  test("any statues are joined within the limit, and the check notices a missing route", async () => {
    const block = fc.integer({ min: 0, max: 6 }).map((index) => index * 150);
    const options = { minLength: 2, maxLength: 9, selector: String };
    await fc.assert(
      fc.property(fc.uniqueArray(fc.tuple(block, block), options), (corners) => {
        const { routes, check } = join(grid(6, 150), corners);
        expect(check(routes).ok).toBe(true);
        expect(check([]).ok).toBe(false);
      }),
      { seed: 7, numRuns: 30 },
    );
  });
});
