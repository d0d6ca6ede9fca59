import { boxesOverlap, boxHolds } from "@statue-hunt/core/geo/box";
import { offsetPoint, toPoint } from "@statue-hunt/core/geo/sphere";
import { tilesCovering } from "@statue-hunt/core/geo/tiles";
import { expect, test } from "bun:test";
import * as fc from "fast-check";
import regions from "../data/regions.json";
import statues from "../data/statues.json";
import walks from "../data/walks.json";
import { mergeBoxes } from "../src/regions/mergeBoxes";

const boxes = regions.flatMap((region) => region.boxes);

test("every statue and route has 900 m of map on all sides", () => {
  const routePoints = walks.flatMap((walk) => walk.routeGeoJson.coordinates.map(toPoint));
  const uncovered = [...statues, ...routePoints].filter((point) => {
    const corners = [offsetPoint(point, -900, -900), offsetPoint(point, 900, 900)];
    return !boxes.some((box) => corners.every((corner) => boxHolds(box, corner)));
  });
  expect(uncovered).toEqual([]);
});

test("central Budapest is one continuous area", () => {
  const [centre] = regions.find((region) => region.id === "budapest").boxes;
  const central = statues.filter((statue) => /^budapest-([125-9]|1[134])$/.test(statue.districtId));
  expect(central.length).toBeGreaterThan(40);
  expect(central.filter((statue) => !boxHolds(centre, statue))).toEqual([]);
});

test("all regions together stay far under Mapbox's 750 tile packs", () => {
  // Mapbox makes one pack per tile at the first zoom of each batch. Packs that boxes share are
  // counted again for each, so this is an upper bound.
  const BATCH_STARTS = [0, 6, 11, 15];
  const packs = regions.flatMap(({ boxes, zooms }) =>
    BATCH_STARTS.filter((zoom) => zoom <= zooms[1]).flatMap((zoom) =>
      boxes.flatMap((box) => tilesCovering([box], [zoom, zoom])),
    ),
  );
  expect(packs.length).toBeGreaterThanOrEqual(boxes.length * 3);
  expect(packs.length).toBeLessThan(150);
});

test("tiles are numbered as map servers number them, and listed once", () => {
  const spot = [19.04, 47.5, 19.04, 47.5];
  expect(tilesCovering([spot, spot], [14, 14])).toEqual([{ z: 14, x: 9058, y: 5729 }]);
  expect(tilesCovering([[-180, -89, 180, 89]], [0, 2])).toHaveLength(1 + 4 + 16);
});

test("merged boxes hold every box given, and none touches another", async () => {
  const box = fc
    .tuple(fc.nat(40), fc.nat(40), fc.nat(8), fc.nat(8))
    .map(([west, south, wide, high]) => [west, south, west + wide, south + high]);
  const holds = (outer, [west, south, east, north]) =>
    boxHolds(outer, toPoint([west, south])) && boxHolds(outer, toPoint([east, north]));
  await fc.assert(
    fc.property(fc.array(box, { maxLength: 25 }), (given) => {
      const merged = mergeBoxes(given);
      return (
        given.every((inner) => merged.some((outer) => holds(outer, inner))) &&
        merged.every((a) => merged.every((b) => a === b || !boxesOverlap(a, b)))
      );
    }),
    { seed: 1 },
  );
});
