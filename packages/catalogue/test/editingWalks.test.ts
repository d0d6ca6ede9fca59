import { beforeEach, describe, expect, test } from "bun:test";
import { join } from "node:path";
import { readDataFolder } from "../src/output/dataFolder";
import { runRouteCommand } from "../src/route/runRouteCommand";
import { catalogueDrafts } from "./support/draftCatalogue";
import { grid } from "./support/streets";

const WALK = "content/walks/veszprem.yaml";
const WRITTEN = `id: veszprem
order: 1
title: A walk
region: Veszprém
summary: Short
introduction: Long
startsAt: Here
endsAt: There
stops:
  - statue: veszprem-odon-busker
    standAt: 47.09272, 17.90894
    story: First
    lookFor: Low
  - statue: veszprem-erno-guard
    via:
      - 47.0935, 17.9071
    story: Second
    lookFor: High
  - statue: veszprem-leonora
    story: Third
    lookFor: Low
`;
const GUARD = "  - statue: veszprem-erno-guard\n";
// Made-up streets over the middle of Veszprém, so close together that every pin is near one.
const STREETS = { type: "FeatureCollection", features: grid(50, 20, { lat: 47.092, lon: 17.9 }) };

const newDraft = catalogueDrafts();
let draft;
beforeEach(() => {
  draft = newDraft();
  draft.write(WALK, WRITTEN);
});

function edit(file, before, after) {
  expect(draft.read(file)).toMatch(before);
  draft.write(file, draft.read(file).replace(before, after));
}

function route(streets, ...walkIds) {
  draft.write("streets.geojson", streets);
  return runRouteCommand(draft.root, join(draft.root, "streets.geojson"), walkIds);
}

async function expectRefusal(run, cause) {
  const before = readDataFolder(draft.root);
  const { ok, lines } = await run();
  expect(lines.join("\n")).toMatch(cause);
  expect(ok).toBe(false);
  const after = readDataFolder(draft.root);
  for (const files of [before, after]) files.delete("streets.geojson");
  expect(after).toEqual(before);
}

describe("the catalogue check", () => {
  beforeEach(() => route(JSON.stringify(STREETS)));
  const expectMistake = (cause) => expectRefusal(draft.build, cause);

  test.each([
    ["a new via point", /( +- 47.*\n)/, "$1      - 47.0941, 17.9061\n", /not made for a via point/],
    ["a dropped via point", / +via:\n.*\n/, "", /still goes by a via point/],
    ["a moved standAt", /standAt: [\d.]+/, "standAt: 47.0928", /seen from 47.092800/],
    ["a dropped stop", / {2}- statue: veszprem-leonora[^]*/, "", /still goes by veszprem-leonora/],
    ["a new id", "id: veszprem", "id: other", /other: has no route yet. Run: .* other/],
    ["an unknown stop", GUARD, "  - statue: nobody\n", /stop 2, "nobody", is an unknown statue/],
    ["a stop used twice", GUARD, "  - statue: veszprem-leonora\n", /stop 3.* already in this walk/],
    ["a far standAt", /standAt: [\d.]+/, "standAt: 47.1", /standAt more than 30 m from its pin/],
    ["a via point before the start", "standAt:", "via:\n      -", /stop 1.* is the start/],
  ])("reports %s", async (_, before, after, cause) => {
    edit(WALK, before, after);
    await expectMistake(new RegExp(`veszprem.yaml:\\d+: .*${cause.source}`));
  });

  test("reports stops that have changed places", async () => {
    edit(WALK, /( {2}- statue: veszprem-erno[^]*)( {2}- statue: veszprem-leo[^]*)/, "$2$1");
    await expectMistake(/out of date: the order has changed/);
  });

  test("reports a pin that has moved since the route was made", async () => {
    edit("content/routes/veszprem.yaml", /(veszprem-leonora at) [\d.]+/, "$1 47.098000");
    await expectMistake(/out of date: it was not made for veszprem-leonora at/);
  });

  test("needs no new route for new words", async () => {
    edit(WALK, /title: .*/, "title: Three Tenses");
    expect((await draft.build()).ok).toBe(true);
    expect(draft.read("data/walks.json")).toContain("Three Tenses");
  });
});

describe("a statue that is on no walk", () => {
  const TOWN = "content/routes/towns/budapest.yaml";
  beforeEach(() => void (draft = newDraft()));
  const pretendPinWasAt = (lat) => edit(TOWN, /(- meerkat at) [\d.]+/, `$1 ${lat}`);

  test("keeps its route when its pin moves a little, and the check says so", async () => {
    pretendPinWasAt(47.4841);
    const { ok, lines } = await draft.build();
    expect(ok).toBe(true);
    expect(lines.at(-1)).toMatch(/budapest.yaml is out of date: .* meerkat at .* near enough/);
    expect(draft.json("network").stops).toHaveProperty("meerkat");
  });

  test("has no route to its old spot when its pin moves far", async () => {
    pretendPinWasAt(47.486);
    edit(TOWN, /^( +meerkat:) [\d.]+/m, "$1 47.486");
    const { lines } = await draft.build();
    expect(lines.at(-1)).toMatch(
      /meerkat at .* has no route to it. Run: npm run catalogue -- route/,
    );
    expect(draft.json("network").stops).not.toHaveProperty("meerkat");
  });
});

describe("the route command", () => {
  const streets = JSON.stringify(STREETS);

  test("routes the walks that the file covers, and rebuilds the data", async () => {
    const { ok, lines } = await route(streets);
    expect(lines.filter((line) => line.startsWith("Wrote"))).toEqual([
      "Wrote content/routes/veszprem.yaml",
      "Wrote content/routes/towns/veszprem.yaml",
    ]);
    expect(lines.join("\n")).toMatch(/joined 3 of 3 statues.\s+Of 3 routes .*, 0 exceed 1.2 times/);
    expect(ok).toBe(true);
    expect(draft.read("data/network.json")).toMatch(/"(Row|Column) \d/);
    expect((await draft.check()).ok).toBe(true);
  });

  test("given a walk, leaves its town's routes alone unless a pin has changed", async () => {
    const written = async () =>
      (await route(streets, "veszprem")).lines.filter((line) => line.startsWith("Wrote"));
    expect(await written()).toHaveLength(2);
    expect(await written()).toEqual(["Wrote content/routes/veszprem.yaml"]);
  });

  test("keeps a town's routes when the street file covers only a part of it", async () => {
    edit(WALK, / {2}- statue: veszprem-leonora[^]*/, "");
    const before = draft.read("content/routes/towns/veszprem.yaml");
    const features = grid(25, 20, { lat: 47.092, lon: 17.904 });
    const { ok, lines } = await route(JSON.stringify({ features }));
    expect(lines.at(-1)).toMatch(/kept the routes .* does not reach veszprem-leonora/);
    expect(ok).toBe(true);
    expect(draft.read("content/routes/towns/veszprem.yaml")).toBe(before);
  });

  test("gives the same route from an export with a byte order mark, points and heights", async () => {
    const written = () => draft.read("content/routes/veszprem.yaml");
    await route(streets);
    const clean = written();
    const features = STREETS.features.map(({ properties, geometry }) => ({
      properties: { ...properties, bridge: null, lanes: 2 },
      geometry: { ...geometry, coordinates: geometry.coordinates.map((xy) => [...xy, 260]) },
    }));
    const point = { properties: null, geometry: { type: "Point", coordinates: [17.9, 47.09] } };
    expect((await route(`\uFEFF${JSON.stringify({ features: [point, ...features] })}`)).ok).toBe(
      true,
    );
    expect(written()).toBe(clean);
  });

  test.each([
    ["a cut-off file", streets.slice(0, 500), [], /is not whole, UTF-8 GeoJSON/],
    ["a file with no streets", '{"features":[]}', [], /holds no LineString/],
    [
      "another place",
      JSON.stringify({ features: grid(1, 9, { lat: 1, lon: 1 }) }),
      [],
      /covers none/,
    ],
    ["an unknown walk", streets, ["nowhere"], /"nowhere" is not one of the walks: castle/],
    ["a walk outside the file", streets, ["veszprem", "vac"], /no way .* within \d+ m of vac-/],
  ])("refuses %s", (_, file, walkIds, cause) =>
    expectRefusal(() => route(file, ...walkIds), cause),
  );

  test("refuses a file that is not there", () =>
    expectRefusal(
      () => runRouteCommand(draft.root, join(draft.root, "none"), []),
      /cannot be read/,
    ));
});

test("routing reports a faulty district once, and not for each of its statues", async () => {
  edit("content/districts.yaml", "region: countryside\n  town: Veszprém", "town: Veszprém");
  const { lines } = await route(JSON.stringify(STREETS));
  expect(lines).toEqual([expect.stringContaining("region is missing"), "Nothing was written."]);
});
