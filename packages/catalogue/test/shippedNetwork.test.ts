import { describe, expect, test } from "bun:test";
import { gzipSync } from "node:zlib";
import { isStation } from "@statue-hunt/core/catalogue/place";
import { crossesLine } from "@statue-hunt/core/geo/plane";
import { distanceMetres, offsetPoint, toPoint } from "@statue-hunt/core/geo/sphere";
import { describeLeg } from "@statue-hunt/core/routing/directions";
import { reversed } from "@statue-hunt/core/routing/network";
import { distancesFrom, REACH_METRES, route } from "@statue-hunt/core/routing/route";
import { wordStep } from "@statue-hunt/core/routing/wording";
import * as fc from "fast-check";
import file from "../data/network.json";
import places from "../data/places.json";
import statues from "../data/statues.json";
import walks from "../data/walks.json";
import { segmentsNear } from "../src/network/segmentsNear";
import { disagreements, expectSoundLeg, measure } from "./support/measuredLeg";
import { legsOf, network } from "./support/shippedNetwork";

const DEAK_TER = { lat: 47.4979, lon: 19.0547 };
const ids = [...network.stops.keys()];
const metresBetween = (from, to, options) => distancesFrom(network, from, [to], options)[0];
const crossesRiver = (from, to) => network.rivers.some((river) => crossesLine(from, to, river));

test("weighs under 80 kB", () => {
  expect(gzipSync(JSON.stringify(file)).length).toBeLessThan(80_000);
});

test("leads from Deák tér to Chief Worm, about 1.9 km over the Chain Bridge", () => {
  const leg = route(network, DEAK_TER, "chief-worm");
  expectSoundLeg(leg);
  expect(leg.lengthMetres / 1000).toBeCloseTo(1.9, 1);
  expect(leg.steps.map(wordStep).join()).toMatch(/ross Chain Bridge.*Bem rakpart$/);
});

test("says why there is no route", () => {
  expect(route(network, DEAK_TER, "vac-slingshot")).toEqual({ reason: "too-far" });
  expect(route(network, DEAK_TER, "seoul-franz-liszt")).toEqual({ reason: "no-path" });
});

test("joins every standing statue within 1.5 km of a walk's stop to that stop", () => {
  const open = statues.filter(({ status, access }) => status === "ACTIVE" && access !== "private");
  for (const stopId of walks.flatMap(({ stopIds }) => stopIds)) {
    const near = open.filter((it) => distanceMetres(it, network.stops.get(stopId).at) < 1500);
    expect(near.filter(({ id }) => metresBetween(stopId, id) === Infinity)).toEqual([]);
  }
});

test("has a path beside every station within 2.5 km of Deák tér", () => {
  const central = places.filter((it) => isStation(it) && distanceMetres(it, DEAK_TER) < 2500);
  expect(central.length).toBeGreaterThan(20);
  for (const station of central)
    expect(route(network, station, "kermit").offPath.startMetres).toBeLessThan(60);
});

test("leads across the square from Kermit to Süsü, not round by the road", () => {
  expect(route(network, "kermit", "susu-dragon").lengthMetres).toBeLessThan(100);
});

test("crosses a river only on a bridge", () => {
  const wet = network.links
    .flatMap(({ segments }) => segments)
    .filter(({ from, to, path }) => path.ground !== "bridge" && crossesRiver(from, to))
    // Leonóra sits in a stream that is narrower than its sketch is exact.
    .filter(({ from }) => distanceMetres(from, network.stops.get("veszprem-leonora").at) > 15);
  expect(wet.map(({ from, path }) => [path.street, from])).toEqual([]);
});

test("names no street in Cyrillic", () => {
  expect(network.paths.filter(({ street }) => /\p{Script=Cyrillic}/u.test(street))).toEqual([]);
});

test("every step of every path agrees with its line, both ways", () => {
  const faults = network.links.flatMap(({ from, to, segments }) => [
    ...disagreements(describeLeg(from.at, segments, to.at, [])),
    ...disagreements(describeLeg(to.at, reversed(segments), from.at, [])),
  ]);
  expect(faults).toEqual([]);
});

test("every step between any two statues agrees with its line", () => {
  const legs = ids.flatMap((from) => ids.map((to) => route(network, from, to)));
  expect(legs.filter(({ reason }) => !reason).flatMap(disagreements)).toEqual([]);
});

test("the direct route is never longer than a scenic leg", () => {
  for (const walk of walks)
    legsOf(walk).forEach(({ lengthMetres }, index) => {
      const [from, to] = walk.stopIds.slice(index);
      expect(metresBetween(from, to)).toBeLessThan(lengthMetres + 0.001);
    });
});

describe("from any position", () => {
  const offset = fc.integer({ min: -700, max: 700 });
  const outings = fc
    .tuple(fc.constantFrom(...ids), offset, offset, fc.nat(), fc.boolean())
    .map(([near, east, north, pick, stepFree]) => {
      const inTown = ids.filter((id) => metresBetween(near, id) < Infinity);
      const position = offsetPoint(network.stops.get(near).at, east, north);
      return { position, near, to: inTown[pick % inTown.length], options: { stepFree } };
    });
  const always = (check) => fc.assert(fc.property(outings, check), { seed: 12, numRuns: 400 });

  test("a route runs unbroken along the paths, and its approach crosses no river", () =>
    always(({ position, to, options }) => {
      const leg = route(network, position, to, options);
      fc.pre(!leg.reason);
      expectSoundLeg(leg);
      expect(leg.lengthMetres).toBeCloseTo(metresBetween(position, to, options), 3);
      expect(toPoint(leg.line[0])).toEqual(position);
      expect(network.stops.get(to).at).toMatchObject(toPoint(leg.line.at(-1)));
      expect(leg.offPath.startMetres).toBeLessThanOrEqual(REACH_METRES);
      expect(options.stepFree && leg.hasSteps).toBe(false);

      const { pointAt } = measure(leg.line);
      if (leg.offPath.startMetres > 12)
        expect(crossesRiver(position, pointAt(leg.offPath.startMetres))).toBe(false);
      for (let at = leg.offPath.startMetres; at < leg.lengthMetres; at += 50)
        expect(segmentsNear(network, pointAt(at), 0.1).length).toBeGreaterThan(0);
    }));

  test("the way back is as long as the way there", () =>
    always(({ position, to, options }) => {
      const there = metresBetween(position, to, options);
      expect(route(network, to, position, options).lengthMetres ?? Infinity).toBeCloseTo(there, 3);
    }));

  test("leaving out a stop never lengthens the way", () =>
    always(({ position, near, to, options }) => {
      const byStop = metresBetween(position, near, options) + metresBetween(near, to, options);
      expect(metresBetween(position, to, options)).toBeLessThanOrEqual(byStop + 0.001);
    }));
});
