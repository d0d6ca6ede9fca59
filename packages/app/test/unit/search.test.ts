import districts from "@statue-hunt/catalogue/data/districts.json";
import statues from "@statue-hunt/catalogue/data/statues.json";
import { createSearch } from "@statue-hunt/core/search/searchIndex";
import { expect, test } from "bun:test";
import * as fc from "fast-check";

const { search } = createSearch(
  statues,
  new Map(districts.map((district) => [district.id, district])),
);
const ids = (query) => search(query).map((statue) => statue.id);
const seeded = { seed: 20270106, numRuns: 200 };

test.each([
  ["fokukac", "chief-worm"],
  ["FŐKUKAC", "chief-worm"],
  ["  worm   chief budapest ", "chief-worm"],
  ["mr bean", "mr-beans-teddy"],
  ["Mr. Bean’s", "mr-beans-teddy"],
  ["mrbean", "mr-beans-teddy"],
  ["rubik cube budapest", "rubiks-cube"],
  ["garfeild", "garfield"],
  ["pinochio", "pinocchio"],
  ["kermitt", "kermit"],
  ["cermit", "kermit"],
  ["harfield", "garfield"],
  ["wirm", "chief-worm"],
  ["tenk", "sad-tank"],
  ["the kermit statue", "kermit"],
  ["kolodko tank", "sad-tank"],
  ["Szell Kalman square", "mekk-elek"],
  ["harmincad street", "mr-beans-teddy"],
  ["svejk", "uzhhorod-svejk"],
  ["Швейк", "uzhhorod-svejk"],
  ["drooping gun", "sad-tank"],
])("%j finds %s first", (query, id) => {
  expect(ids(query)[0]).toBe(id);
});

test("a town finds its statues, with or without accents", () => {
  const inTown = statues.filter((statue) => statue.districtId === "veszprem").map(({ id }) => id);
  expect(ids("Veszprem").sort()).toEqual(inTown.sort());
});

test.each([
  ["district V", "budapest-5"],
  ["District I", "budapest-1"],
  ["district 7", "budapest-7"],
  ["Budapest 5th district", "budapest-5"],
  ["XI. kerület", "budapest-11"],
])("%j finds the statues of %s and no others", (query, districtId) => {
  const inside = statues.filter((statue) => statue.districtId === districtId).map(({ id }) => id);
  expect(ids(query).sort()).toEqual(inside.sort());
});

test("a district without statues is not taken for a slip", () => {
  expect(ids("district XII")).toEqual([]);
});

test("words that fit every statue keep them all", () => {
  for (const query of ["kolodko", "Kolodko mini statues", "the statues"])
    expect(search(query)).toHaveLength(statues.length);
});

test("a blank query keeps everything, and nonsense nothing", () => {
  expect(search("  ")).toEqual(statues);
  for (const query of ["qqqqzz", "(*[", "🗿", "constructor"]) expect(search(query)).toEqual([]);
});

test("every key on the way to a title keeps its statue among the results", () => {
  for (const statue of statues)
    for (const title of [statue.title, statue.localTitle ?? statue.title])
      for (let typed = 1; typed <= title.length; typed++)
        expect([title.slice(0, typed), search(title.slice(0, typed)).includes(statue)]).toEqual([
          title.slice(0, typed),
          true,
        ]);
});

test("typing on through a filler word or a slip never empties the results", () => {
  for (const query of ["kermit statue", "kermit kolodko", "harmincad street", "garfeild"])
    for (let typed = 1; typed <= query.length; typed++)
      expect([query.slice(0, typed), search(query.slice(0, typed)).length > 0]).toEqual([
        query.slice(0, typed),
        true,
      ]);
});

test("any text is safe to search for, and lists no statue twice", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 300 }), (query) => {
      expect(new Set(ids(query)).size).toBe(ids(query).length);
    }),
    seeded,
  );
});
