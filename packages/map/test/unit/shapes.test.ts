import { expect, test } from "bun:test";
import { distanceMetres, toLonLat, toPoint } from "@statue-hunt/core/geo/sphere";
import * as fc from "fast-check";
import { joinLines } from "../../src/browser/tiles/joinLines";
import { MAX_ZOOM, MIN_ZOOM, shifted } from "../../src/camera/projection";
import { mapColors } from "../../src/look/colors";
import { scaleBar } from "../../src/scene/scaleBar";
import { shapePath } from "../../src/scene/shapePath";
import { accuracyShape, routeShapes, searchShape } from "../../src/scene/shapes";
import { HOME, phoneAt, pinAt } from "../../../core/test/support/pins";

const colors = mapColors(false);

test("circles have their radius on the ground, and need one to be drawn", () => {
  const circles = [
    searchShape(pinAt("a", 0, 0, { searchRadiusMetres: 150 }), colors),
    accuracyShape({ ...HOME, accuracyMetres: 150 }, colors),
  ];
  for (const [ring] of circles.map((circle) => circle.lines)) {
    expect(ring.at(-1)).toEqual(ring[0]);
    for (const corner of ring) expect(distanceMetres(HOME, toPoint(corner))).toBeCloseTo(150, 1);
  }
  expect(searchShape(pinAt("a", 0, 0), colors).lines).toEqual([]);
  expect(accuracyShape({ ...HOME, accuracyMetres: null }, colors).lines).toEqual([]);
});

test("a route of one point is left out, since it is not a valid line", () => {
  const shapes = routeShapes({ done: [toLonLat(HOME)], remaining: [] }, colors);
  expect(shapes.flatMap((shape) => shape.lines)).toEqual([]);
});

test("a path keeps a stretch that crosses the screen, and drops those out of sight", () => {
  const at = (right, down) => toLonLat(shifted(HOME, right, down, 16));
  const lines = [[at(-900, 0), at(-500, 0), at(500, 0), at(500, 100), at(0, 100)]];
  expect(shapePath({ lines, width: 4 }, phoneAt({ ...HOME, zoom: 16 }))).toBe(
    "M-305 350L695 350M695 450L195 450",
  );
});

test("the scale bar is as long as it says", async () => {
  const zooms = fc.double({ min: MIN_ZOOM + 4, max: MAX_ZOOM, noNaN: true });
  await fc.assert(
    fc.property(zooms, fc.integer({ min: -60, max: 60 }), (zoom, lat) => {
      const camera = { lat, lon: 19, zoom };
      const { width, text } = scaleBar(camera);
      const [, amount, kilo] = text.match(/^([125]0*) (k?)m$/);
      const measured = distanceMetres(camera, shifted(camera, width, 0, zoom));
      expect(measured / (amount * (kilo ? 1000 : 1))).toBeCloseTo(1, 2);
      expect(width).toBeWithin(38, 97);
    }),
    { seed: 3 },
  );
});

test("the pieces of a street join up, whatever their order and direction", async () => {
  const street = Array.from({ length: 7 }, (_, x) => [x, 0]);
  const pieces = [
    street.slice(0, 3),
    street.slice(2, 4).reverse(),
    street.slice(3, 6),
    street.slice(5).reverse(),
  ];
  const apart = [
    [0, 9],
    [1, 9],
  ];
  await fc.assert(
    fc.property(fc.shuffledSubarray([...pieces, apart], { minLength: 5 }), (lines) => {
      const joined = joinLines(lines).map((line) => (line[0][0] === 0 ? line : line.toReversed()));
      expect(joined.sort((a, b) => b.length - a.length)).toEqual([street, apart]);
    }),
    { seed: 3 },
  );
});
