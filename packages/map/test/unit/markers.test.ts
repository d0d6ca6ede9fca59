import { describe, expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { MAX_ZOOM, MIN_ZOOM, pointsApart } from "../../src/camera/projection";
import { markerDrawing } from "../../src/look/markerDrawing";
import { SYMBOL_PATHS } from "../../src/look/symbols";
import { PinIndex } from "../../src/scene/PinIndex";
import { opening, pinsUnder } from "../../src/scene/taps";
import { HOME, phoneAt, pinAt, STACKED } from "../../../core/test/support/pins";

const SEED = { seed: 7, numRuns: 200 };
const NO_INSETS = { top: 0, bottom: 0 };

// Offsets of every order of size, so that pins crowd at every zoom.
const metres = fc
  .tuple(fc.integer({ min: -9, max: 9 }), fc.integer({ min: 0, max: 3 }))
  .map(([digit, power]) => digit * 10 ** power);
const somePins = (maxLength) =>
  fc
    .array(fc.tuple(metres, metres), { minLength: 1, maxLength, size: "max" })
    .map((places) => places.map(([east, north], id) => pinAt(`${id}`, east, north)));
const anyZoom = fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true });

const everywhere = (zoom) => ({ camera: { ...HOME, zoom }, width: 1e6, height: 1e6 });
const pinsOf = (marker) => marker.pins ?? [marker.pin];
const ids = (pins) => pins.map((pin) => pin.id).sort();

describe("markers", () => {
  test("stand for every pin exactly once, and never hide the selected one", async () => {
    await fc.assert(
      fc.property(somePins(40), anyZoom, (pins, zoom) => {
        const markers = new PinIndex(pins).markersIn(everywhere(zoom), pins[0]);
        expect(ids(markers.flatMap(pinsOf))).toEqual(ids(pins));
        expect(markers.filter((marker) => marker.selected).flatMap(pinsOf)).toEqual([pins[0]]);
        expect(new Set(markers.map((marker) => marker.key)).size).toBe(markers.length);
      }),
      SEED,
    );
  });

  test("a cluster counts its pins, less the selected one", () => {
    const pins = [pinAt("a", 0, 0), pinAt("b", 50, 0), pinAt("c", 0, 50)];
    const labels = (selected) =>
      new PinIndex(pins).markersIn(everywhere(12), selected).map((marker) => marker.label);
    expect(labels(undefined)).toEqual(["3 statues, zoom in"]);
    expect(labels(pins[0])).toEqual(["2 statues, zoom in", "a"]);
  });

  test("are made only for the part of a large catalogue that is in view", () => {
    const pins = Array.from({ length: 10_000 }, (_, n) =>
      pinAt(`${n}`, ((n % 100) - 50) * 100, (Math.floor(n / 100) - 50) * 100),
    );
    const index = new PinIndex(pins);
    for (const zoom of [8, 12, 14, 15, 17]) {
      const { length } = index.markersIn(phoneAt({ ...HOME, zoom }));
      expect(length).toBeGreaterThan(0);
      expect(length).toBeLessThanOrEqual(60);
    }
  });

  test("a walk's stops never cluster, and step apart so that each number shows", async () => {
    await fc.assert(
      fc.property(somePins(12), anyZoom, (pins, zoom) => {
        const stops = pins.map((pin, n) => ({ ...pin, stopNumber: n + 1 }));
        const markers = new PinIndex(stops).markersIn(everywhere(zoom), stops[0]);
        expect(markers.map((marker) => marker.pin)).toEqual(stops);
        for (const [n, a] of markers.entries())
          for (const b of markers.slice(n + 1)) expect(pointsApart(a, b, zoom)).toBeGreaterThan(24);
      }),
      SEED,
    );
  });

  test("a stop with room stays exactly on its statue", () => {
    const stops = [pinAt("a", 0, 0, { stopNumber: 1 }), pinAt("b", 500, 0, { stopNumber: 2 })];
    const markers = new PinIndex(stops).markersIn(everywhere(15));
    expect(markers).toMatchObject(stops.map(({ lat, lon }) => ({ lat, lon })));
  });
});

test("markers look alike only when nothing that they show differs", () => {
  const lookOf = (pins, selected) =>
    JSON.stringify(new PinIndex(pins).markersIn(everywhere(12), selected).map(markerDrawing));
  const pin = (changes, east = 0) => pinAt(`${east}`, east, 0, { category: "CULTURE", ...changes });
  const plain = pin();
  const looks = [
    lookOf([plain], plain),
    ...[{}, { found: true }, { gone: true }, { category: "HISTORY" }].flatMap((changes) => [
      lookOf([pin(changes)]),
      lookOf([pin(changes), pin(changes, 5)]),
      lookOf([pin(changes), pin(changes, 50)]),
      lookOf([pin(changes), pin(changes, 50), pin(changes, 60)]),
    ]),
    ...[1, 2].map((stopNumber) => lookOf([pin({ stopNumber })])),
  ];
  expect(new Set(looks).size).toBe(looks.length);
  expect(lookOf([pin({}, 100)])).toBe(lookOf([plain]));
});

describe("taps", () => {
  test("lead to any pin, even on a small map", async () => {
    await fc.assert(
      fc.property(somePins(300), fc.constantFrom(160, 700), (pins, height) => {
        const index = new PinIndex(pins);
        const holder = (zoom) =>
          index.markersIn(everywhere(zoom)).find((marker) => pinsOf(marker).includes(pins[0]));
        let camera = { ...HOME, zoom: MIN_ZOOM };
        while (holder(camera.zoom).type === "cluster") {
          const next = opening(holder(camera.zoom))({ camera, width: 320, height }, NO_INSETS);
          expect(Math.floor(next.zoom)).toBeGreaterThan(Math.floor(camera.zoom));
          camera = next;
        }
        expect(pinsUnder(holder(camera.zoom), pins, camera.zoom)).toContain(pins[0]);
      }),
      SEED,
    );
  });

  test.each([10, 16, MAX_ZOOM])("offer all three statues on one spot at zoom %d", (zoom) => {
    const index = new PinIndex(STACKED);
    expect(index.markersIn(everywhere(zoom)).map((marker) => marker.label)).toEqual([
      "3 statues on one spot, choose one",
    ]);
    for (const selected of [undefined, ...STACKED])
      for (const marker of index.markersIn(everywhere(zoom), selected))
        expect(ids(pinsUnder(marker, STACKED, zoom))).toEqual(ids(STACKED));
  });

  test("mean one statue once two that are 7 m apart are drawn apart", () => {
    const pins = [pinAt("Axe", 0, 0), pinAt("Hat", 0, -7)];
    const [axe] = new PinIndex(pins).markersIn(everywhere(MAX_ZOOM));
    expect(ids(pinsUnder(axe, pins, MAX_ZOOM))).toEqual(["Axe"]);
  });
});

test.each(Object.keys(SYMBOL_PATHS))("the %s symbol is the icon that the legend shows", (name) => {
  const icon = new URL(`../../../../node_modules/ionicons/dist/svg/${name}.svg`, import.meta.url);
  expect(readFileSync(icon, "utf8")).toContain(`d="${SYMBOL_PATHS[name]}"`);
});
