import { expect, test } from "bun:test";
import { catalogueDrafts } from "./support/draftCatalogue";

const newDraft = catalogueDrafts();
const BUDAPEST = "content/statues/budapest.yaml";
const BADGES = "content/badges.yaml";

/** Builds with one thing changed, and expects one message and untouched data. */
async function expectRefusal(file, from, to, record, cause) {
  const draft = newDraft();
  const before = draft.data();
  draft.edit(file, from, to);
  const { ok, lines } = await draft.build();
  expect(ok).toBe(false);
  expect(lines[0]).toMatch(new RegExp(`^${file}:\\d+: ${record}: `));
  expect(lines[0]).toContain(cause);
  expect(lines.slice(1)).toEqual(["1 mistake found. Nothing was written."]);
  expect(draft.data()).toEqual(before);
}

const POSITION = "47.502405, 19.03992";
const EMBLEM = "emblem: plump-worm";
const TITLE = "title: Chief Worm";

test.each([
  ["19.03992, 47.502405", POSITION, `swapped; write ${POSITION}`],
  ["46.502405, 19.03992", POSITION, "111 km from the centre of budapest-1"],
  ["47,502405, 19,03992", POSITION, "is not latitude, longitude"],
  ["126.9852, 37.5638", POSITION, "latitude comes first"],
  ["district: budapest-99", "district: budapest-1", 'unknown district "budapest-99"'],
  ["emblem: earthworm", EMBLEM, "missing picture"],
  ["emblem:", EMBLEM, "missing picture"],
  ["photo: worm.jpg", EMBLEM, "needs a photoCredit"],
  ["photo: worm.jpg\n  photoCredit: CC0", EMBLEM, 'there is no "worm.jpg"'],
  ["category: Fable", "category: fairy tale", "not one of: fairy tale, history"],
  ["year: 16", "year: 2016", "not a whole number from 2000"],
  ["yaer: 2016", "year: 2016", "unknown field: yaer"],
  ["title:", TITLE, "title is empty"],
  ["", TITLE, "title is missing"],
  ["title: Worm: the chief", TITLE, "needs double quotes"],
  ["title: Worm #1", TITLE, '"#1" would be dropped as a comment'],
  ["address: Vár utca # 2", "address: Bem rakpart 15", '"# 2" would be dropped'],
  ["title: 1956 # 2", TITLE, '"# 2" would be dropped'],
  ["title: #1 worm", TITLE, '"#1 worm" would be dropped'],
  ["localTitle: # 1 kukac", "localTitle: Főkukac", '"# 1 kukac" would be dropped'],
  ["- worm # 1", "- maggot", '"# 1" would be dropped'],
  ["address: Vár utca\n    # 2", "address: Bem rakpart 15", '"# 2" would be dropped'],
  ["title: null", TITLE, 'title is empty, or a word such as "none"'],
  ["- ~", "- maggot", "aliases 2 is empty"],
  ["level: ankle", "level: waist", "not one of: ground, knee"],
  ["title: ! Worm", TITLE, "needs double quotes"],
  ["title: !Worm wanted", TITLE, "needs double quotes"],
  ["title: *Worm", TITLE, "needs double quotes"],
  ["title: &Worm wanted", TITLE, "needs double quotes"],
  [`\t${TITLE}`, `  ${TITLE}`, "spaces, not tabs"],
  ["title:Chief Worm", TITLE, 'the space after ":"'],
  ["    visitorNote: Mind the trams.\n  sources:", "  sources:", "indented too far"],
  ["title: [Worm]", TITLE, "must be text"],
  [`${TITLE}\n  ${TITLE}`, TITLE, "appears twice"],
])("a statue with %j is refused", (to, from, cause) =>
  expectRefusal(BUDAPEST, from, to, "chief-worm", cause),
);

test("an id used in two files is refused", () =>
  expectRefusal(
    "content/statues/countryside.yaml",
    "id: tihany-gomboc-artur",
    "id: chief-worm",
    "chief-worm",
    "duplicate id, already used in statues/budapest.yaml",
  ));

test("a Budapest station with no bank is refused", () =>
  expectRefusal(
    "content/places.yaml",
    "  bank: Pest\n",
    "",
    "metro-arany-janos-utca",
    "needs a bank",
  ));

test("a walk with an unknown stop is refused", () =>
  expectRefusal(
    "content/walks/vac.yaml",
    "statue: vac-slingshot",
    "statue: vac-catapult",
    "vac",
    '"vac-catapult", is an unknown statue',
  ));

test.each([
  ["finds-50", "needs: 50", "needs: 5000", "nobody can earn it"],
  ["photos-100", "needs: 100", "needs: 100000", "nobody can earn it"],
  ["walks-3", "needs: 3", "needs: 300", "nobody can earn it"],
  ["all-history", "  category: history\n", "", "must have a category"],
  ["first-find", "icon: search", "icon: unicorn", "is not one of"],
])("the faulty badge %s is refused", (id, from, to, cause) =>
  expectRefusal(BADGES, from, to, id, cause),
);

test("a picture in the sculptor's text is refused, as it would need the network", () =>
  expectRefusal("content/sculptor.yaml", "Then he", "![](a.png) Then he", "life", "pictures"));

test("mistakes are listed together, each at its own line", async () => {
  const draft = newDraft();
  draft.edit(BUDAPEST, "year: 2016", "year: soon");
  draft.edit(BUDAPEST, "emblem: drooping-tank", "emblem: tnak");
  const source = draft.read(BUDAPEST).split("\n");
  const { lines } = await draft.build();
  const blamed = lines.slice(0, -1).map((line) => source[Number(line.split(":")[1]) - 1].trim());
  expect(blamed).toEqual(["year: soon", "emblem: tnak"]);
});

test.each(["latin1", "utf16le"])("a file saved as %s is refused, not misread", async (encoding) => {
  const draft = newDraft();
  draft.write(BUDAPEST, Buffer.from(draft.read(BUDAPEST), encoding));
  expect((await draft.build()).lines[0]).toBe(`${BUDAPEST}: is not UTF-8; save it again as UTF-8`);
});

test("text pasted with its Markdown fence is refused for that", async () => {
  const draft = newDraft();
  draft.write(BUDAPEST, ["```yaml", draft.read(BUDAPEST), "```"].join("\n"));
  expect((await draft.build()).lines[0]).toContain(':1: remove the "```" lines');
});

test("a file that gained .txt on saving is not silently skipped", async () => {
  const draft = newDraft();
  draft.write("content/statues/new.yaml.txt", "- id: new");
  expect((await draft.build()).lines[0]).toContain("new.yaml.txt: would be ignored");
});
