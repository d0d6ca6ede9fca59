import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { CATEGORIES, REGION_TYPES, STATUE_STATUSES } from "../src/catalogue/kinds";
import { applyFilters, isFiltering, NO_FILTERS, toggled } from "../src/filters/applyFilters";
import { groupDistricts, summariseDistricts, visitorNames } from "../src/filters/districtGroups";
import { nearbyStatues, nearestNotFound, statuesToOpenOn } from "../src/filters/nearest";
import { distanceMetres, offsetPoint } from "../src/geo/sphere";

const seeded = { seed: 20270106, numRuns: 300 };
const DISTRICT_IDS = ["a", "b", "c", "d"];
const HERE = { lat: 47.5, lon: 19.04 };
const at = (id, metres, status = "ACTIVE") => ({ id, status, ...offsetPoint(HERE, 0, metres) });

const worlds = fc
  .array(
    fc.record({
      category: fc.constantFrom(...CATEGORIES),
      districtId: fc.constantFrom(...DISTRICT_IDS),
      status: fc.constantFrom(...STATUE_STATUSES),
      access: fc.constantFrom("street", "private"),
      lat: fc.double({ min: 47.4, max: 47.6, noNaN: true }),
      lon: fc.double({ min: 19, max: 19.1, noNaN: true }),
      found: fc.boolean(),
      starred: fc.boolean(),
      missed: fc.boolean(),
    }),
    { maxLength: 40, size: "max" },
  )
  .map((rows) => {
    const statues = rows.map((row, index) => ({ ...row, id: `s${index}` }));
    const byId = (flag) =>
      Object.fromEntries(statues.filter((s) => s[flag]).map((s) => [s.id, {}]));
    return {
      statues,
      records: { finds: byId("found"), starred: byId("starred"), missed: byId("missed") },
    };
  });

const anyFilters = fc.record({
  filterCategories: fc.subarray([...CATEGORIES]),
  filterDistricts: fc.subarray(DISTRICT_IDS),
  filterFound: fc.constantFrom("ALL", "FOUND", "NOT_FOUND"),
  filterStarred: fc.boolean(),
});

const naive = (statues, { filterCategories, filterDistricts, filterFound, filterStarred }) =>
  statues
    .filter((s) => !filterStarred || s.starred)
    .filter((s) => !filterCategories.length || filterCategories.some((c) => c === s.category))
    .filter((s) => !filterDistricts.length || filterDistricts.some((d) => d === s.districtId))
    .filter((s) => ({ ALL: true, FOUND: s.found, NOT_FOUND: !s.found })[filterFound]);

describe("filters", () => {
  test("show what a naive version shows", async () => {
    await fc.assert(
      fc.property(worlds, anyFilters, ({ statues, records }, filters) => {
        expect(applyFilters(statues, filters, records).shown).toEqual(naive(statues, filters));
      }),
      seeded,
    );
  });

  test("count for each choice what picking it alone would show", async () => {
    await fc.assert(
      fc.property(worlds, anyFilters, ({ statues, records }, filters) => {
        const { byCategory, byDistrict } = applyFilters(statues, filters, records).counts;
        for (const c of CATEGORIES)
          expect(byCategory.get(c) ?? 0).toBe(
            naive(statues, { ...filters, filterCategories: [c] }).length,
          );
        for (const d of DISTRICT_IDS)
          expect(byDistrict.get(d) ?? 0).toBe(
            naive(statues, { ...filters, filterDistricts: [d] }).length,
          );
      }),
      seeded,
    );
  });

  test("any one group makes a filter", () => {
    expect(isFiltering(NO_FILTERS)).toBe(false);
    for (const one of [
      { filterCategories: ["HISTORY"] },
      { filterDistricts: ["a"] },
      { filterFound: "FOUND" },
      { filterStarred: true },
    ])
      expect(isFiltering({ ...NO_FILTERS, ...one })).toBe(true);
  });

  test("a partly chosen group fills up, and a full one empties", () => {
    expect(toggled(["a", "x"], ["a", "b"])).toEqual(["a", "x", "b"]);
    expect(toggled(["a", "x", "b"], ["a", "b"])).toEqual(["x"]);
  });
});

test("districts are grouped in order, and their progress leaves out statues that are gone", async () => {
  const districts = DISTRICT_IDS.map((id, i) => ({
    id,
    sortOrder: -i,
    regionType: REGION_TYPES[i % 2],
  }));
  await fc.assert(
    fc.property(worlds, ({ statues, records }) => {
      const groups = groupDistricts(districts, statues, records.finds);
      expect(groups.map((group) => group.rows.map((row) => row.district.id))).toEqual([
        ["c", "a"],
        ["d", "b"],
      ]);
      for (const { district, found, inPlace } of groups.flatMap((group) => group.rows)) {
        const active = statues.filter((s) => s.districtId === district.id && s.status === "ACTIVE");
        expect([found, inPlace]).toEqual([active.filter((s) => s.found).length, active.length]);
      }
    }),
    seeded,
  );
});

test("the nearest statue not found is in place, public, not given up on, and no farther than any other such", async () => {
  await fc.assert(
    fc.property(worlds, ({ statues, records }) => {
      const open = statues.filter(
        (s) => !s.found && !s.missed && s.status === "ACTIVE" && s.access === "street",
      );
      const nearest = nearestNotFound(statues, records, HERE);
      if (open.length === 0) return void expect(nearest).toBeUndefined();
      expect(open).toContain(nearest);
      expect(distanceMetres(HERE, nearest)).toBe(
        Math.min(...open.map((s) => distanceMetres(HERE, s))),
      );
    }),
    seeded,
  );
});

test("nearby statues leave out the statue itself, gone ones and far ones", () => {
  const statues = [
    at("self", 0),
    at("far", 900),
    at("b", 300),
    at("gone", 7, "STOLEN"),
    at("a", 50),
  ];
  expect(nearbyStatues(statues, statues[0]).map(({ statue }) => statue.id)).toEqual(["a", "b"]);
});

test.each([
  ["beside the statues of another town", 50_500, ["town", "town too"]],
  ["in the usual centre", 1000, []],
  ["in a suburb whose nearest statue is central", 9000, []],
  ["far from every statue", 200_000, []],
  ["where a statue once stood", 100_000, []],
])("a first start %s", (_where, north, ids) => {
  const statues = [
    at("central", 0),
    at("town", 50_000),
    at("town too", 49_000),
    at("gone", 100_000, "STOLEN"),
  ];
  expect(statuesToOpenOn(statues, offsetPoint(HERE, 0, north), HERE).map(({ id }) => id)).toEqual(
    ids,
  );
});

test("a choice of districts is named by its one district, its bank or its count", () => {
  const districts = DISTRICT_IDS.map((id, index) => ({
    id,
    shortName: `District ${id}`,
    bank: index < 2 ? "Buda" : "Pest",
  }));
  const choices = [[], ["c"], ["b", "a"], ["a", "c"], ["a", "b", "c"]];
  expect(choices.map((ids) => summariseDistricts(districts, ids))).toEqual([
    undefined,
    "District c",
    "Buda",
    "2 districts",
    "3 districts",
  ]);
});

test("a district goes by the name that visitors know, and keeps its official one", () => {
  const seventh = { name: "District VII · Erzsébetváros", shortName: "District VII", bank: "Pest" };
  expect(visitorNames({ ...seventh, knownAs: ["Jewish Quarter"] })).toEqual({
    title: "District VII · Jewish Quarter",
    also: ["Pest", "Erzsébetváros"],
  });
  expect(visitorNames({ ...seventh, knownAs: [] })).toEqual({
    title: seventh.name,
    also: ["Pest"],
  });
});
