import { nearestStation, stationName } from "@statue-hunt/core/catalogue/place";
import { expect, test } from "bun:test";
import { statSync } from "node:fs";
import artist from "../data/artist.json";
import badges from "../data/badges.json";
import mapStatues from "../data/mapStatues.json";
import places from "../data/places.json";
import statues from "../data/statues.json";
import walks from "../data/walks.json";
import { ContentFolder } from "../src/content/ContentFolder";
import { readSketches } from "../src/guideMap/readSketches";

test("the emblems average under 3.5 kB, which keeps the app within its size budget", () => {
  const sizes = statues
    .filter((statue) => !statue.photoCredit)
    .map((statue) => statSync(`${import.meta.dir}/../data/${statue.imageAsset}`).size);
  expect(sizes.reduce((sum, size) => sum + size) / sizes.length).toBeLessThan(3500);
});

test("the map's copy of the statues lacks only their descriptions and keywords", () => {
  expect(mapStatues).toEqual(
    statues.map((statue) => ({ ...statue, description: undefined, keywords: undefined })),
  );
});

test("a statue that may be gone says why, and is on no walk", () => {
  const doubtful = statues.filter((statue) => statue.mayBeGone);
  expect(doubtful).toEqual(statues.filter((s) => s.visitorNote?.startsWith("May be gone")));
  const stops = walks.flatMap((walk) => walk.stopIds);
  expect(doubtful.filter(({ id }) => stops.includes(id))).toEqual([]);
});

test.each([
  ["chief-worm", "Batthyány tér (M2)"],
  // Ferenciek tere is closer, but across the Danube.
  ["swinging-vuk", "Szent Gellért tér (M4)"],
  ["vac-slingshot", "Vác Station"],
  ["tihany-gomboc-artur", undefined],
])("the station for %s is %s", (id, name) => {
  const nearest = nearestStation(
    places,
    statues.find((statue) => statue.id === id),
  );
  expect(nearest && stationName(nearest.station)).toBe(name);
});

test("badges mark each milestone of finds, photos and walks", () => {
  const thresholds = (kind) => badges.filter((b) => b.kind === kind).map((b) => b.threshold);
  expect(thresholds("FINDS")).toEqual([1, 10, 25, 50]);
  expect(thresholds("PHOTOS")).toEqual([1, 25, 100]);
  expect(thresholds("WALKS")).toEqual([1, 3, walks.length]);
  expect(thresholds("CATEGORY_COMPLETE")).toHaveLength(4);
});

test("the Danube has Buda's statues and stations to its west and Pest's to its east", () => {
  const stretches = readSketches(new ContentFolder(`${import.meta.dir}/../content`))
    .filter(({ value }) => value.kind === "river" && value.name === "Danube")
    .flatMap(({ value: { points } }) => points.slice(1).map((to, index) => [points[index], to]));
  const riverLonAt = (lat) => {
    const [a, b] = stretches.find(([from, to]) => from.lat > lat !== to.lat > lat) ?? [];
    return a && a.lon + ((b.lon - a.lon) * (lat - a.lat)) / (b.lat - a.lat);
  };
  const alongside = [...statues, ...places].filter((s) => s.bank && riverLonAt(s.lat));
  const isInBuda = ({ bank }) => bank === "Buda";
  expect(alongside.length).toBeGreaterThan(40);
  expect(alongside.filter((s) => isInBuda(s) !== s.lon < riverLonAt(s.lat))).toEqual([]);
});

test("the sculptor's text keeps paragraphs and bullets, but not the file's line wrapping", () => {
  const { body } = artist[0];
  expect(body).toMatch(/\n\n\w/);
  expect(body).toMatch(/\.\n- /);
  expect(body).not.toMatch(/[^\n]\n[^\n-]/);
});
