import districts from "@statue-hunt/catalogue/data/districts.json";
import places from "@statue-hunt/catalogue/data/places.json";
import statues from "@statue-hunt/catalogue/data/statues.json";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { createSearch } from "@statue-hunt/core/search/createSearch";
import { expect, test } from "bun:test";
import * as fc from "fast-check";
import phrasings from "../fixtures/visitorPhrasings.txt";

const textsById = new Map(statues.map((statue) => [statue.id, statue]));
const search = await createSearch({ statues, districts, places, textsById });
const deakSquare = places.find(({ id }) => id === "deak-square");
const statue = (id) => statues.find((one) => one.id === id);
const ids = (query, near = deakSquare) => search(query, near).statues.map(({ id }) => id);
const idsWhere = (holds) =>
  statues
    .filter(holds)
    .map(({ id }) => id)
    .sort();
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
  ["harmincad street", "mr-beans-teddy"],
  ["svejk", "uzhhorod-svejk"],
  ["Швейк", "uzhhorod-svejk"],
  ["drooping gun", "sad-tank"],
  ["checkered-eared rabbit", "checkered-eared-rabbit"],
  ["bunny with the telescope", "checkered-eared-rabbit"],
  ["tiny worm", "chief-worm"],
  ["main worm", "chief-worm"],
  ["tiny tank", "sad-tank"],
  ["Minitank", "sad-tank"],
  ["14 carat car", "fourteen-carat-car"],
  ["roman soldier", "in-vino-veritas"],
  ["drunk roman", "in-vino-veritas"],
  ["teddy bears", "mr-beans-teddy"],
  ["teddybear", "mr-beans-teddy"],
  ["1051 Budapest, Harmincad utca 6.", "mr-beans-teddy"],
  ["rubikkocka", "rubiks-cube"],
  ["Noah´s Ark", "noahs-ark"],
  ["alfred noble", "stockholm-alfred-nobel"],
  ["Columbo", "dead-squirrel"],
  ["windup car", "wind-up-trabant"],
  ["ruinal", "urinal"],
  ["nicholas uzhhorod", "uzhhorod-mykolaichyk"],
  ["winniethepooh", "winnie-the-pooh"],
  ["car in district 7", "fourteen-carat-car"],
])("%j finds %s first", (query, id) => {
  expect([search(query, deakSquare).first, ids(query)[0]]).toEqual(["statue", id]);
});

test.each([
  ["liberty square", "liberty-square", "kermit"],
  ["heroes square", "heroes-square", "stalins-boots"],
  ["Parliament", "parliament", "ushanka-returns"],
  ["Chain Bridge", "chain-bridge", "dirty-fred"],
  ["New York Café", "new-york-cafe", "diver"],
  ["Deák tér", "deak-square", "mr-beans-teddy"],
  ["Szell Kalman square", "szell-kalman-square", "mekk-elek"],
])("%j finds the place, and the statues near it", (query, placeId, nearestId) => {
  const results = search(query, deakSquare);
  const [place] = results.places;
  expect([results.first, place.id, results.statues[0].id]).toEqual(["place", placeId, nearestId]);
  for (const near of results.statues) expect(distanceMetres(near, place)).toBeLessThan(1000);
});

test("a square and its station are one result", () => {
  expect(search("Deák Ferenc tér", null).places.map(({ id }) => id)).toEqual(["deak-square"]);
});

test("every place is found by its name", () => {
  for (const place of places.filter(({ kind }) => kind !== "quarter")) {
    const found = search(place.name, place).places.some((one) => distanceMetres(one, place) <= 300);
    expect([place.name, found]).toEqual([place.name, true]);
  }
});

test("95% of visitors' phrasings find what they mean first", () => {
  const rows = phrasings.trim().split("\n").slice(1);
  const missed = rows.filter((row) => {
    const [query, meant] = row.split("|");
    const { first, places, statues } = search(query, deakSquare);
    return meant !== (first === "place" ? `place:${places[0].id}` : statues[0]?.id);
  });
  expect(missed.length, missed.join("\n")).toBeLessThanOrEqual(rows.length * 0.05);
});

test("of equal names the nearest comes first, and a standing statue before a gone one", () => {
  for (const [query, twins] of [
    ["Liszt", ["franz-liszt-airport", "uzhhorod-franz-liszt", "seoul-franz-liszt"]],
    ["worm", ["chief-worm", "uzhhorod-chief-worm"]],
    ["Rubik's Cube", ["rubiks-cube", "uzhhorod-rubiks-cube"]],
    ["fred", ["dirty-fred", "leo-and-fred"]],
  ])
    for (const id of twins) expect(ids(query, statue(id))[0]).toBe(id);
  expect(ids("ushanka", statue("ushanka"))).toEqual(["ushanka-returns", "ushanka"]);
});

test("at a standing statue, its title finds it first", () => {
  for (const one of statues.filter(({ status }) => status === "ACTIVE"))
    expect(ids(one.title, one)[0]).toBe(one.id);
});

test("one slip anywhere in a title still finds its statue", async () => {
  const slips = [
    (text, at) => text.slice(0, at) + text.slice(at + 1),
    (text, at) => text.slice(0, at) + text[at] + text.slice(at),
    (text, at) => text.slice(0, at) + "q" + text.slice(at + 1),
    (text, at) => text.slice(0, at - 1) + text[at] + text[at - 1] + text.slice(at + 1),
  ];
  const longWord = /[a-z]{6,}/i;
  await fc.assert(
    fc.property(
      fc.constantFrom(...statues.filter(({ title }) => longWord.test(title))),
      fc.constantFrom(...slips),
      fc.integer({ min: 1, max: 5 }),
      (one, slip, at) => {
        expect(
          ids(
            one.title.replace(longWord, (word) => slip(word, at)),
            one,
          ),
        ).toContain(one.id);
      },
    ),
    seeded,
  );
});

test.each(["Buda", "Pest"])("%s finds the statues on that bank", (bank) => {
  const onBank = districts.filter((district) => district.bank === bank).map(({ id }) => id);
  expect(ids(bank).sort()).toEqual(idsWhere(({ districtId }) => onBank.includes(districtId)));
});

test("a town finds its statues, with or without accents", () => {
  expect(ids("Veszprem").sort()).toEqual(idsWhere(({ districtId }) => districtId === "veszprem"));
});

test.each([
  ["district V", "budapest-5"],
  ["District I", "budapest-1"],
  ["district 7", "budapest-7"],
  ["distrct 7", "budapest-7"],
  ["seventh district", "budapest-7"],
  ["district7", "budapest-7"],
  ["Erzsébetváros", "budapest-7"],
  ["Budapest 5th district", "budapest-5"],
  ["XI. kerület", "budapest-11"],
])("%j finds the statues of %s and no others", (query, districtId) => {
  expect(search(query, null).area.districtIds).toEqual([districtId]);
  expect(ids(query).sort()).toEqual(idsWhere((one) => one.districtId === districtId));
});

test("unknown words beside a town leave that town's statues", () => {
  expect(ids("qqqq zzzz veszprem").sort()).toEqual(ids("Veszprém").sort());
});

test("a district without statues is not taken for a slip", () => {
  expect(ids("district XII")).toEqual([]);
});

test("words that fit every statue keep them all", () => {
  for (const query of ["kolodko", "Kolodko mini statues", "the statues"])
    expect(ids(query)).toHaveLength(statues.length);
});

test("nonsense finds nothing", () => {
  for (const query of ["qqqqzz", "(*[", "🗿", "constructor", "asdf jkl", "the wifi password"])
    expect(search(query, deakSquare)).toMatchObject({ statues: [], places: [], area: null });
});

test("every key on the way to a title keeps its statue among the results", () => {
  for (const statue of statues)
    for (const title of [statue.title, statue.localTitle ?? statue.title])
      for (let typed = 1; typed <= title.length; typed++)
        expect([title.slice(0, typed), ids(title.slice(0, typed)).includes(statue.id)]).toEqual([
          title.slice(0, typed),
          true,
        ]);
});

test("typing on through a filler word or a slip never empties the results", () => {
  for (const query of ["kermit statue", "kermit kolodko", "harmincad street", "garfeild"])
    for (let typed = 1; typed <= query.length; typed++)
      expect([query.slice(0, typed), ids(query.slice(0, typed)).length > 0]).toEqual([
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
