import { describe, expect, test } from "bun:test";
import { bearingDegrees, distanceMetres, toLonLat, toPoint } from "@statue-hunt/core/geo/sphere";
import * as fc from "fast-check";
import { MAX_ZOOM, MIN_ZOOM, shifted } from "../../src/camera/projection";
import { mapColors } from "../../src/look/colors";
import { scaleBar } from "../../src/scene/scaleBar";
import { accuracyShape, facingShape, routeShapes, searchShape } from "../../src/scene/shapes";
import { pathOn, sheetKey, sheetsOver, toLine, viewportBounds } from "../../src/scene/sheets";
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

test("only the approach to a path is dashed in the route's colour", () => {
  const [path, approach] = [1, 2].map((east) => [toLonLat(HOME), [HOME.lon + east, HOME.lat]]);
  const shapes = routeShapes({ done: [], remaining: path, approaches: [approach] }, colors);
  const green = shapes.filter(({ color }) => color === colors.route);
  expect(green.map(({ lines, dash }) => [lines, !!dash])).toEqual([
    [[approach], true],
    [[path], false],
  ]);
});

test("the facing cone points along the heading", () => {
  const [ring] = facingShape(HOME, 250, 16, colors).lines;
  expect(bearingDegrees(HOME, toPoint(ring[3]))).toBeCloseTo(250, 1);
  expect(facingShape(HOME, null, 16, colors).lines).toEqual([]);
});

describe("sheets", () => {
  // At zoom 0 the world is 512 points wide, and a point is four units of a path.
  const SHEET = { zoom: 0, column: 0, row: 0 };
  const lineThrough = (points) => toLine(points.flat().map((at) => at / 512));
  const beyond = Array.from({ length: 35 }, (_, step) => [400 + (step % 2) * 9, 10 + 5 * step]);
  const loop = lineThrough([[100, 10], ...beyond, [100, 180]]);

  test("drop the part of a line that is out of sight, and keep a ring closed", () => {
    expect(pathOn(SHEET, [loop], 1)).toMatch(
      /^M400 40(L\d+ \d+){12}M\d+ \d+(L\d+ \d+){11}L400 720$/,
    );
    expect(pathOn(SHEET, [loop], 1, true)).toMatch(/^M400 40(L\d+ \d+){24}L400 720z$/);
  });

  test("draw a line beyond their edge only if it is wide enough to reach in", () => {
    const line = lineThrough([
      [266, 0],
      [266, 100],
    ]);
    expect([4, 24].map((width) => pathOn(SHEET, [line], width))).toEqual(["", "M1064 0L1064 400"]);
  });

  test("cover the view, and a pan keeps all but those at one edge", async () => {
    const zooms = fc.double({ min: 3, max: MAX_ZOOM, noNaN: true });
    await fc.assert(
      fc.property(zooms, fc.integer({ min: -250, max: 250 }), (zoom, down) => {
        const view = phoneAt({ ...HOME, zoom });
        const sheets = sheetsOver(view, zoom);
        const { left, bottom } = viewportBounds(view);
        expect(sheets[0].column).toBeLessThan(left * 2 ** (zoom + 1));
        expect(sheets.at(-1).row + 1).toBeGreaterThan(bottom * 2 ** (zoom + 1));
        const before = sheets.map(sheetKey);
        const after = sheetsOver(phoneAt({ ...shifted(HOME, 0, down, zoom), zoom }), zoom);
        expect(after.filter((sheet) => !before.includes(sheetKey(sheet))).length).toBeLessThan(5);
      }),
      { seed: 3 },
    );
  });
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
