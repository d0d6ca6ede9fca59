import { expect, test } from "bun:test";
import { fromWorld } from "@statue-hunt/core/geo/mercator";
import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import districts from "../data/districts.json";
import features from "../data/guideFeatures.json";
import names from "../data/guideNames.json";
import places from "../data/places.json";
import statues from "../data/statues.json";
import { ringHolds } from "../src/guideMap/curves";
import { catalogueDrafts } from "./support/draftCatalogue";

const newDraft = catalogueDrafts();

function ringOf({ steps, bits }) {
  let [x, y] = [0, 0];
  return Array.from({ length: steps.length / 2 }, (_, at) =>
    fromWorld({ x: (x += steps[2 * at]) / 2 ** bits, y: (y += steps[2 * at + 1]) / 2 ** bits }),
  );
}

function within(wanted) {
  const rings = features.filter(({ kind }) => kind === wanted).map(ringOf);
  return (point) => rings.some((ring) => ringHolds(ring, point));
}

test("every statue stands on land, and every town with one is named", () => {
  expect(statues.filter(within("land"))).toEqual(statues);
  const towns = names.filter(({ kind }) => kind === "town").map(({ name }) => name);
  expect(new Set(towns)).toEqual(new Set(districts.map(({ town }) => town)));
});

test("every place lies in a sketched town, and all but stations' namesakes are on the map", () => {
  expect(places.filter(within("town"))).toEqual(places);
  const named = new Set([...names, ...features].map(({ name }) => name));
  expect(places.filter(({ name, kind }) => !named.has(name) && kind !== "square")).toEqual([]);
});

test("the Danube is about 360 m wide at the Chain Bridge, and flows round Margaret Island", () => {
  const across = (id, metres) => {
    const place = places.find((each) => each.id === id);
    return metres.map((east) => within("water")(offsetPoint(place, east, 0)));
  };
  expect(across("chain-bridge", [-205, -165, 165, 205])).toEqual([false, true, true, false]);
  expect(across("margaret-island", [-420, 0, 380])).toEqual([true, false, true]);
});

const sketch = (kind, ...points) =>
  `- name: New\n  kind: ${kind}\n  points:\n${points.map((point) => `    - ${point}\n`).join("")}`;
const MANY = Array.from({ length: 49 }, (_, step) => `47.5${step + 10}, 19.1`);

test.each([
  ["at most 48", sketch("avenue", ...MANY)],
  ["point 2 needs the river's width", sketch("river", "47.5, 19.1, 20", "47.51, 19.1")],
  ["point 1 has a width", sketch("street", "47.5, 19.1, 20", "47.51, 19.1")],
  ["km from the one before", sketch("avenue", "47.5, 19.1", "19.1, 47.51")],
  ["needs 3 points or more", sketch("park", "47.5, 19.1", "47.51, 19.1")],
  ["encloses nothing", sketch("park", "47.5, 19.1", "47.51, 19.1", "47.52, 19.1")],
  ["is not latitude, longitude", sketch("avenue", "47.5, 19.1", "the corner")],
  ['"chief-worm" in the water', sketch("river", "47.5035, 19.04, 200", "47.5015, 19.04, 200")],
])("a sketch is refused with the cause: %s", async (cause, text) => {
  const draft = newDraft();
  draft.write("content/guide-map/new.yaml", text);
  const { ok, lines } = await draft.build();
  expect(ok).toBe(false);
  expect(lines[0]).toMatch(/^content\/guide-map\/new.yaml:\d+: /);
  expect(lines[0]).toContain(cause);
});

test("an area that ends on its first point, as drawing tools write it, is the same area", async () => {
  const corners = ["47.5, 19.1", "47.51, 19.1", "47.51, 19.11"];
  const built = [];
  for (const points of [corners, [...corners, corners[0]]]) {
    const draft = newDraft();
    draft.write("content/guide-map/new.yaml", sketch("lake", ...points));
    expect((await draft.build()).ok).toBe(true);
    built.push(draft.json("guideFeatures"));
  }
  expect(built[0]).toHaveLength(features.length + 1);
  expect(built[1]).toEqual(built[0]);
});

test("a sight that is no place is refused", async () => {
  const draft = newDraft();
  draft.edit("content/sights.yaml", "place: parliament", "place: parlament");
  expect((await draft.build()).lines[0]).toContain('"parlament" is not in places.yaml');
});
