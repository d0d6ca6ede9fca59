import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { Geodesic } from "geographiclib-geodesic";
import { boxAround, boxesOverlap, boxHolds, growBox } from "../src/geo/box";
import { isFresh, isPrecise } from "../src/geo/fix";
import {
  bearingDegrees,
  distanceMetres,
  normaliseAngle,
  offsetPoint,
  signedAngle,
  toLonLat,
  toPoint,
} from "../src/geo/sphere";
import { tilesCovering } from "../src/geo/tiles";

const seeded = { seed: 1847, numRuns: 1000 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
// fc.double crowds round zero, so the globe is covered in even steps instead.
const evenly = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const anywhere = fc.record({ lat: evenly(-89, 89), lon: evenly(-180, 180) });
const inEurope = fc.record({ lat: evenly(35, 62), lon: evenly(-10, 30) });

const statue = { lat: 47.5, lon: 19.04 };
const SPHERE = new Geodesic.Geodesic(6_371_008.8, 0);

function travel(earth, from, bearing, metres) {
  const { lat2, lon2 } = earth.Direct(from.lat, from.lon, bearing, metres);
  return { lat: lat2, lon: lon2 };
}

const degreesApart = (a, b) => Math.abs(signedAngle(a - b));

describe("distance and bearing, against GeographicLib", () => {
  test("100 m due north of a statue, it lies 100 m off at 180°", () => {
    const user = { lat: 47.5008993, lon: 19.04 };
    expect(distanceMetres(user, statue)).toBeCloseTo(100, 1);
    expect(bearingDegrees(user, statue)).toBe(180);
  });

  test("on a sphere they agree to a centimetre and a thousandth of a degree", async () => {
    await fc.assert(
      fc.property(anywhere, evenly(0, 360), fc.integer({ min: 1, max: 19e6 }), (from, way, far) => {
        const to = travel(SPHERE, from, way, far);
        expect(Math.abs(distanceMetres(from, to) - far)).toBeLessThan(0.01);
        expect(degreesApart(bearingDegrees(from, to), way)).toBeLessThan(0.001);
      }),
      seeded,
    );
  });

  test("on the real Earth, within 1,000 km, they are out by under 0.6% and 0.25°", async () => {
    await fc.assert(
      fc.property(anywhere, evenly(0, 360), fc.integer({ min: 1, max: 1e6 }), (from, way, far) => {
        const to = travel(Geodesic.WGS84, from, way, far);
        expect(Math.abs(distanceMetres(from, to) / far - 1)).toBeLessThan(0.006);
        expect(degreesApart(bearingDegrees(from, to), way)).toBeLessThan(0.25);
      }),
      seeded,
    );
  });

  test("they take the short way across the date line, in both directions", async () => {
    const step = evenly(0.0001, 2);
    await fc.assert(
      fc.property(evenly(-80, 80), step, step, evenly(-1, 1), (lat, before, after, climb) => {
        const west = { lat, lon: 180 - before };
        const east = { lat: lat + climb, lon: -180 + after };
        for (const [from, to] of [
          [west, east],
          [east, west],
        ]) {
          const { s12, azi1 } = SPHERE.Inverse(from.lat, from.lon, to.lat, to.lon);
          expect(Math.abs(distanceMetres(from, to) - s12)).toBeLessThan(0.01);
          expect(degreesApart(bearingDegrees(from, to), azi1)).toBeLessThan(0.001);
        }
      }),
      seeded,
    );
  });

  test("one spot and opposite ends of the Earth still give numbers", async () => {
    await fc.assert(
      fc.property(anywhere, (here) => {
        const opposite = { lat: -here.lat, lon: here.lon + 180 };
        expect(distanceMetres(here, here)).toBe(0);
        expect(bearingDegrees(here, here)).not.toBeNaN();
        expect(distanceMetres(here, opposite)).toBeCloseTo(20_015_114.4, -1);
      }),
      seeded,
    );
  });

  test("an offset of up to 2 km lands within 2 m", async () => {
    await fc.assert(
      fc.property(inEurope, evenly(-1400, 1400), evenly(-1400, 1400), (from, east, north) => {
        const way = (Math.atan2(east, north) * 180) / Math.PI;
        const exact = travel(SPHERE, from, way, Math.hypot(east, north));
        expect(distanceMetres(offsetPoint(from, east, north), exact)).toBeLessThan(2);
      }),
      seeded,
    );
  });
});

test("angles come back in range, pointing the same way", async () => {
  expect([-10, 360, 725].map(normaliseAngle)).toEqual([350, 0, 5]);
  expect([350, 180, 10].map(signedAngle)).toEqual([-10, -180, 10]);
  await fc.assert(
    fc.property(between(-1e4, 1e4), (angle) => {
      expect(normaliseAngle(angle)).toBeWithin(0, 360);
      expect(signedAngle(angle)).toBeWithin(-180, 180);
      for (const same of [normaliseAngle(angle), signedAngle(angle)])
        expect(Math.cos(((same - angle) * Math.PI) / 180)).toBeCloseTo(1, 9);
    }),
    seeded,
  );
});

test("GeoJSON positions put longitude first", () => {
  expect(toLonLat(statue)).toEqual([19.04, 47.5]);
  expect(toPoint([19.04, 47.5])).toEqual(statue);
});

describe("boxes", () => {
  const points = fc.array(inEurope, { minLength: 1 });

  test("a box holds its points, and one of them touches each side", async () => {
    await fc.assert(
      fc.property(points, (all) => {
        const [lats, lons] = [all.map(({ lat }) => lat), all.map(({ lon }) => lon)];
        const box = boxAround(all);
        expect(box).toEqual([
          Math.min(...lons),
          Math.min(...lats),
          Math.max(...lons),
          Math.max(...lats),
        ]);
        expect(all.every((point) => boxHolds(box, point))).toBe(true);
      }),
      seeded,
    );
  });

  test("a box grown by 500 m holds what is 495 m away, and nothing 750 m away", async () => {
    await fc.assert(
      fc.property(inEurope, evenly(0, 360), (centre, way) => {
        const box = growBox(boxAround([centre]), 500);
        expect(boxHolds(box, travel(SPHERE, centre, way, 495))).toBe(true);
        expect(boxHolds(box, travel(SPHERE, centre, way, 750))).toBe(false);
      }),
      seeded,
    );
  });

  test("boxes overlap exactly when they share a point", async () => {
    const line = [0, 1, 2, 3, 4];
    const grid = line.flatMap((lat) => line.map((lon) => ({ lat, lon })));
    const box = fc.tuple(fc.constantFrom(...grid), fc.constantFrom(...grid)).map(boxAround);
    await fc.assert(
      fc.property(box, box, (a, b) => {
        const shared = grid.some((point) => boxHolds(a, point) && boxHolds(b, point));
        expect(boxesOverlap(a, b)).toBe(shared);
      }),
      seeded,
    );
  });
});

test("a fix is precise to ±50 m or with no accuracy given, and fresh for 30 seconds", () => {
  const precise = (accuracyMetres) => isPrecise({ accuracyMetres });
  expect([null, 0, 50, 50.1, 2000].map(precise)).toEqual([true, true, true, false, false]);
  expect([0, 29_999, 30_000].map((now) => isFresh({ takenAt: 0 }, now))).toEqual([
    true,
    true,
    false,
  ]);
});

test("tiles are numbered from the north-west, and shared ones count once", () => {
  const box = boxAround([statue]);
  expect(tilesCovering([box, box], [14, 14])).toEqual([{ z: 14, x: 9058, y: 5729 }]);
  expect(tilesCovering([[-180, -89, 180, 89]], [0, 2])).toHaveLength(1 + 4 + 16);
});
