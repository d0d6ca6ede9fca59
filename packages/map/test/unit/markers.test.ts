import { describe, expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { MAX_ZOOM, MIN_ZOOM, projector } from "../../src/camera/projection";
import { markerBox } from "../../src/look/markerBox";
import { emblemOf, markerDrawing } from "../../src/look/markerDrawing";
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

/** Whether each marker keeps a square of 24 points at its middle that no other covers. */
function expectRoomToTap(markers, zoom) {
  const boxes = markers.map((marker) => {
    const { left, top, width } = markerBox(marker);
    const { x, y } = projector(everywhere(zoom))(marker);
    return { x: x + left + width / 2, y: y + top + width / 2, width };
  });
  for (const a of boxes)
    for (const b of boxes.filter((other) => other !== a))
      expect(Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))).toBeGreaterThan(b.width / 2 + 12);
}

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
      new PinIndex(pins)
        .markersIn(everywhere(12), selected)
        .map((marker) => marker.label)
        .sort();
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
        expectRoomToTap(markers, zoom);
      }),
      SEED,
    );
  });

  test("two close statues lean apart with their tips in place, and cluster further out", () => {
    const pins = [pinAt("a", 0, 20), pinAt("b", 60, 0)];
    const markers = new PinIndex(pins).markersIn(everywhere(13));
    expect(markers).toMatchObject(pins.map(({ lat, lon }) => ({ type: "pin", lat, lon })));
    expectRoomToTap(markers, 13);
    expect(new PinIndex(pins).markersIn(everywhere(12))).toMatchObject([{ type: "cluster" }]);
  });

  test("what is left of a cluster moves out from under its selected pin", () => {
    const pins = [0, 30, 60, 90].map((north) => pinAt(`${north}`, 0, -north));
    expectRoomToTap(new PinIndex(pins).markersIn(everywhere(13), pins[3]), 13);
    const pair = [pinAt("a", 0, 0), pinAt("b", 330, 0)];
    expectRoomToTap(new PinIndex(pair).markersIn(everywhere(12), pair[0]), 12);
  });

  test("a quiet pin gives way to a stop, unless it is selected", () => {
    const quiet = [pinAt("near", 20, 0, { quiet: true }), pinAt("far", 300, 0, { quiet: true })];
    const index = new PinIndex([pinAt("stop", 0, 0, { stopNumber: 1 }), ...quiet]);
    const shown = (selected) => ids(index.markersIn(everywhere(14), selected).flatMap(pinsOf));
    expect(shown()).toEqual(["far", "stop"]);
    expect(shown(quiet[0])).toEqual(["far", "near", "stop"]);
  });

  test("from street zoom a pin shows its emblem, still with its category's symbol", () => {
    const index = new PinIndex([pinAt("a", 0, 0, { emblem: 7, category: "HISTORY" })]);
    const [[far], [near]] = [14.9, 15].map((zoom) => index.markersIn(everywhere(zoom)));
    expect([emblemOf(far), emblemOf(near).source]).toEqual([undefined, 7]);
    expect(markerDrawing(near).strokes.map(({ d }) => d)).toContain(SYMBOL_PATHS.hourglass);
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
    ...[{}, { found: true }, { gone: true }, { starred: true }, { category: "HISTORY" }].flatMap(
      (changes) => [
        lookOf([pin(changes)]),
        lookOf([pin(changes), pin(changes, 5)]),
        lookOf([pin(changes), pin(changes, 50)]),
        lookOf([pin(changes), pin(changes, 50), pin(changes, 60)]),
      ],
    ),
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
