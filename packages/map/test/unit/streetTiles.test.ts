import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { paintNames, spotsAlong } from "../../src/browser/tiles/paintNames";
import { joinLines } from "../../src/browser/tiles/readVectorTile";
import { streetColors } from "../../src/browser/tiles/streetColors";
import { Space } from "../../src/guide/Space";

const LETTER = 6;

/** The names that would be written for `[layer, class, name, line]` rows, with their places. */
function written(zoom, ...rows) {
  const names = [];
  let place;
  const context = new Proxy(
    {
      measureText: (text) => ({ width: LETTER * text.length }),
      translate: (x, y) => (place = { x, y }),
      fillText: (name) => names.push({ name, ...place }),
    },
    { get: (known, key) => known[key] ?? (() => {}) },
  );
  const groups = rows.map(([layer, kind, name, line]) => ({
    layer,
    kind,
    shapes: [{ name, lines: [line] }],
  }));
  const project = (point) => point.map((value) => value + 100);
  paintNames(
    { context, groups, zoom, project, colors: streetColors(false) },
    new Space({ width: 500, height: 500 }),
  );
  return names;
}

const across = (y) => [0, 100].map((x) => [x, y]);
const namesAt = (...setting) => written(...setting).map(({ name }) => name);

test("names come in by zoom, and the wider road keeps its name where two meet", () => {
  const street = ["transportation_name", "minor", "Fő utca", across(0)];
  const river = ["waterway", "river", "Duna", across(100)];
  expect(namesAt(12, street, river)).toEqual(["Duna"]);
  expect(namesAt(16, street, river)).toEqual(["Duna", "Fő utca"]);
  const quay = ["transportation_name", "primary", "Bem rakpart", across(5)];
  expect(namesAt(16, street, quay)).toEqual(["Bem rakpart"]);
});

test("a name stands upright on a straight stretch that is long enough", () => {
  const corner = [
    [100, 0],
    [0, 0],
    [0, 20],
  ];
  expect(spotsAlong(corner, 60)).toEqual([{ x: 40, y: 0, angle: -0 }]);
  expect(spotsAlong(corner, 110)).toEqual([]);
});

test("no two names touch", async () => {
  const place = fc.tuple(fc.nat(300), fc.nat(300));
  const property = fc.asyncProperty(
    fc.array(place, { minLength: 1, maxLength: 40, size: "max" }),
    async (places) => {
      const names = written(
        12,
        ...places.map((at, index) => ["place", "town", `Town ${index}`, [at]]),
      );
      expect(names).not.toBeEmpty();
      const touch = (a, b) =>
        Math.abs(a.x - b.x) < (LETTER * (a.name + b.name).length) / 2 && Math.abs(a.y - b.y) < 13;
      expect(names.filter((a) => names.some((b) => a !== b && touch(a, b)))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test("the pieces of a street are joined whichever way each runs", () => {
  const along = (...eastings) => eastings.map((east) => [east, 0]);
  const joined = joinLines([along(0, 1), along(3, 2), along(7, 8), along(1, 2)]);
  expect(joined.map((line) => line.map(([east]) => east).sort())).toEqual([
    [0, 1, 2, 3],
    [7, 8],
  ]);
});
