// The shipped guide map, through the code that lays it out.
import { expect, test } from "bun:test";
import * as fc from "fast-check";
import features from "../../packages/catalogue/data/guideFeatures.json";
import names from "../../packages/catalogue/data/guideNames.json";
import network from "../../packages/catalogue/data/network.json";
import statues from "../../packages/catalogue/data/statues.json";
import { fromWorld } from "../../packages/core/src/geo/mercator";
import { readNetwork } from "../../packages/core/src/routing/networkFile";
import { phoneAt } from "../../packages/core/test/support/pins";
import { projector, shifted } from "../../packages/map/src/camera/projection";
import { joinPaths, lineOf } from "../../packages/map/src/guide/features";
import { openGuideMap } from "../../packages/map/src/guide/GuideMap";
import { artOf } from "../../packages/map/src/guide/LabelLayout";
import { paletteOf } from "../../packages/map/src/guide/palette";
import { labelBox } from "../../packages/map/src/scene/labels";
import { PinIndex } from "../../packages/map/src/scene/PinIndex";

const guide = openGuideMap({ features, names }, readNetwork(network).paths);
const pins = new PinIndex(statues.map((statue) => ({ ...statue, name: statue.title, emblem: 1 })));
const CENTRE = { lat: 47.5015, lon: 19.047 };

const requestAt = (camera, more) => ({
  viewport: phoneAt(camera),
  markers: pins.markersIn(phoneAt(camera)),
  ...{ dark: false, scope: "everything", covered: [], ...more },
});
const textOf = ({ drawing }) => drawing.lettering.map(({ text }) => text).join(" ");
const namesAt = (place, zoom, more) =>
  guide
    .createLabeller()(requestAt({ ...place, zoom }, more))
    .map(textOf);

/** A rectangle's corners, turned about its middle and less its halo. */
function cornersOf({ x, y }, { left, top, width, height }, degrees = 0) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([across, down]) => {
    const [a, b] = [across * (width / 2 - 2), down * (height / 2 - 2)];
    return [x + left + width / 2 + a * cos - b * sin, y + top + height / 2 + a * sin + b * cos];
  });
}

const areApart = (a, b) =>
  [a, b]
    .flatMap(([first, second, third]) =>
      [first, third].map(([x, y]) => [x - second[0], y - second[1]]),
    )
    .some((axis) => {
      const [alongA, alongB] = [a, b].map((corners) =>
        corners.map(([x, y]) => x * axis[0] + y * axis[1]),
      );
      return (
        Math.max(...alongA) <= Math.min(...alongB) || Math.max(...alongB) <= Math.min(...alongA)
      );
    });

test("no label overlaps another, a pin or a control, or leaves the screen, before or after a move", async () => {
  const control = { left: 320, top: 380, width: 60, height: 200 };
  const zooms = fc.oneof(fc.integer({ min: 10, max: 190 }), fc.integer({ min: 120, max: 160 }));
  const pan = fc.integer({ min: -150, max: 150 });
  await fc.assert(
    fc.property(
      fc.constantFrom(...statues),
      zooms,
      pan,
      pan,
      ({ lat, lon }, tenths, right, down) => {
        const label = guide.createLabeller();
        const zoom = tenths / 10;
        for (const camera of [
          { lat, lon, zoom },
          { ...shifted({ lat, lon }, right, down, zoom), zoom: zoom - 0.1 },
        ]) {
          const request = requestAt(camera, { covered: [control] });
          const project = projector(request.viewport);
          const taken = [
            cornersOf({ x: 0, y: 0 }, control),
            ...request.markers.map((marker) => cornersOf(project(marker), artOf(marker))),
          ];
          for (const each of label(request)) {
            const corners = cornersOf(project(each), labelBox(each), each.angle);
            expect(
              taken.every((other) => areApart(corners, other)),
              textOf(each),
            ).toBe(true);
            expect(corners.every(([x, y]) => x > -1 && x < 391 && y > -1 && y < 701)).toBe(true);
            taken.push(corners);
          }
        }
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});

test("detail comes in by zoom", () => {
  const [country, city, quarter, street] = [5, 12, 13.3, 15].map((zoom) => namesAt(CENTRE, zoom));
  expect(country).toEqual(expect.arrayContaining(["SLOVAKIA", "Budapest"]));
  expect(city).toEqual(expect.arrayContaining(["BUDA", "Danube", "Margaret Island", "XIII."]));
  expect(quarter).toEqual(expect.arrayContaining(["Parliament", "Chain Bridge", "M1 M2 M3"]));
  expect(street).toEqual(expect.arrayContaining(["Zrínyi utca", "Kermit the Frog"]));
  expect([...country, ...city, ...quarter]).not.toContain("Zrínyi utca");
  expect(street).not.toContain("BUDA");
});

test("every bridge, station and landmark is named when the map is on it", () => {
  const bridges = features
    .filter(({ kind }) => kind === "bridge")
    .map((bridge) => {
      const { left, right, top, bottom } = lineOf(bridge);
      return { name: bridge.name, ...fromWorld({ x: (left + right) / 2, y: (top + bottom) / 2 }) };
    });
  const places = names.filter(({ kind }) =>
    ["metro", "station", "landmark", "bridge"].includes(kind),
  );
  const isUnnamed = (place) => !namesAt(place, 16, { markers: [] }).includes(place.name);
  expect([...bridges, ...places].filter(isUnnamed)).toEqual([]);
});

test("street tiles keep their own names, and gain only what they lack", () => {
  const over = (scope) =>
    ["Zrínyi utca", "Gresham Palace", "Chain Bridge", "Kermit the Frog"].filter((name) =>
      namesAt(CENTRE, 15, { scope }).includes(name),
    );
  expect(over("places")).toEqual(["Gresham Palace", "Chain Bridge", "Kermit the Frog"]);
  expect(over("pins")).toEqual(["Kermit the Frog"]);
});

test("a flag on a place names it once", () => {
  const flag = names.find(({ name }) => name === "Parliament");
  expect(namesAt(flag, 15, { flag }).filter((name) => name === flag.name)).toHaveLength(1);
});

test("a short pan leaves nearly every label as it was", () => {
  const label = guide.createLabeller();
  const before = label(requestAt({ ...CENTRE, zoom: 14.5 }));
  const after = label(requestAt({ ...shifted(CENTRE, 9, 9, 14.5), zoom: 14.5 }));
  expect(before.filter((each) => after.includes(each)).length).toBeGreaterThan(0.8 * before.length);
});

test("the pieces of a street join up past a fork, whatever their order and direction", async () => {
  const street = Array.from({ length: 7 }, (_, lon) => [lon, 0]);
  const pieces = [
    street.slice(0, 3),
    street.slice(2, 4).reverse(),
    street.slice(3, 6),
    street.slice(5).reverse(),
  ];
  await fc.assert(
    fc.property(fc.shuffledSubarray(pieces, { minLength: 4 }), (lines) => {
      const joined = joinPaths([...lines, [street[3], [3, 1]]].map((line) => ({ line })));
      expect(joined.map(({ points }) => points.length / 2)).toEqual([7, 2]);
    }),
    { seed: 3 },
  );
});

test.each([false, true])("every name holds 4.5:1 against its halo (dark: %s)", (dark) => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const level = Number.parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return sum + weight * ((level + 0.055) / 1.055) ** 2.4;
    }, 0.05);
  const colors = paletteOf(dark);
  for (const ink of [
    "ink",
    "streetName",
    "waterName",
    "parkName",
    "areaName",
    "sight",
    "station",
  ]) {
    const ratio = luminance(colors[ink]) / luminance(colors.halo);
    expect(Math.max(ratio, 1 / ratio), ink).toBeGreaterThan(4.5);
  }
});
