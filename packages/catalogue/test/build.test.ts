import { expect, test } from "bun:test";
import sharp from "sharp";
import { catalogueDrafts } from "./support/draftCatalogue";

const newDraft = catalogueDrafts();
const BUDAPEST = "content/statues/budapest.yaml";
const WORM_PICTURE = "pictures/chief-worm.webp";
const worm = (draft) => draft.json("statues").find((statue) => statue.id === "chief-worm");

test("the committed data matches the content", async () => {
  expect(await newDraft().check()).toEqual({ ok: true, lines: [expect.any(String)] });
});

test("an edit makes the data stale until it is built, and changes the version", async () => {
  const draft = newDraft();
  const [before, version] = [draft.data(), draft.json("version")];
  draft.edit(BUDAPEST, "title: Chief Worm", "title: 1956");
  const { ok, lines } = await draft.check();
  expect(ok).toBe(false);
  expect(lines).toContain("data/statues.json is out of date");
  expect(draft.data()).toEqual(before);

  await draft.build();
  expect(worm(draft).title).toBe("1956");
  expect(draft.json("version")).not.toEqual(version);
  expect((await draft.check()).ok).toBe(true);
});

test.each([
  [
    "Windows line endings and a byte-order mark",
    (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`,
  ],
  ["old Mac line endings", (text) => text.replaceAll("\n", "\r")],
  ["non-breaking spaces", (text) => text.replaceAll(": ", ":\u00A0")],
  ["accents as separate marks", (text) => text.normalize("NFD")],
  ["spaces at the ends of lines", (text) => text.replaceAll("\n", "  \n")],
  ["capitals in a fixed word", (text) => text.replaceAll("fairy tale\n", "Fairy Tale\n")],
  ["no final line break", (text) => text.trimEnd()],
])("content saved with %s gives the same data", async (_, resave) => {
  const draft = newDraft();
  for (const file of [BUDAPEST, "content/sculptor.yaml", "content/badges.yaml"])
    draft.write(file, resave(draft.read(file)));
  expect((await draft.check()).lines).toEqual(["The catalogue is sound and up to date."]);
});

test("every way of writing that there is no value leaves the field out", async () => {
  const draft = newDraft();
  draft.edit(BUDAPEST, "localTitle: Főkukac", "localTitle: null\n  visitorNote: N/A");
  draft.edit(BUDAPEST, "year: 2016", "year: unknown\n  photo: ~");
  draft.edit(BUDAPEST, "level: waist", "level: None");
  await draft.build();
  expect(worm(draft)).toMatchObject({
    localTitle: null,
    visitorNote: null,
    yearInstalled: null,
    level: null,
  });
});

test("quoted text is kept whole, and a comment may follow it or any fixed word", async () => {
  const draft = newDraft();
  draft.edit(BUDAPEST, "title: Chief Worm", 'title: "null"');
  draft.edit(BUDAPEST, "address: Bem rakpart 15", 'address: "Vár utca # 2" # checked\n  # twice');
  for (const line of ["id: chief-worm", "district: budapest-1", "year: 2016", "status: active"])
    draft.edit(BUDAPEST, line, `${line} # checked`);
  await draft.build();
  expect(worm(draft)).toMatchObject({ title: "null", addressHint: "Vár utca # 2" });
});

test("an emblem of the editor's own is read as a drawing program saves it", async () => {
  const draft = newDraft();
  const file = "content/emblems/plump-worm.svg";
  draft.write(file, `<?xml version="1.0"?>\n${draft.read(file)}`.replaceAll("\n", "\r\n"));
  expect((await draft.check()).ok).toBe(true);
  draft.write(file, "<svg><path></svg>");
  expect((await draft.build()).lines[0]).toContain("the emblem cannot be read");
});

test("a damaged picture is drawn again and a stray one is removed", async () => {
  const draft = newDraft();
  draft.write(`data/${WORM_PICTURE}`, "damaged");
  draft.write("data/pictures/stray.webp", "stray");
  expect((await draft.check()).lines).toContain(`data/${WORM_PICTURE} is out of date`);
  await draft.build();
  expect((await sharp(draft.data().get(WORM_PICTURE)).metadata()).format).toBe("webp");
  expect(draft.data().has("pictures/stray.webp")).toBe(false);
});

function draftWithPhoto(bytes) {
  const draft = newDraft();
  draft.write("content/photos/Worm 1.JPG", bytes);
  draft.edit(BUDAPEST, "emblem: plump-worm", "photo: Worm 1.JPG\n  photoCredit: Own photo, CC0");
  return draft;
}

test("a credited photo replaces the emblem, square and without its tags", async () => {
  const photo = sharp({ create: { width: 900, height: 700, channels: 3, background: "#f00" } });
  const draft = draftWithPhoto(
    await photo
      .withExif({ IFD0: { Make: "x" } })
      .jpeg()
      .toBuffer(),
  );
  expect((await draft.build()).ok).toBe(true);
  expect(worm(draft)).toMatchObject({ imageAsset: WORM_PICTURE, photoCredit: "Own photo, CC0" });
  const picture = sharp(draft.data().get(WORM_PICTURE));
  const { width, height, exif } = await picture.metadata();
  expect([width, height, exif]).toEqual([600, 600, undefined]);
  expect((await picture.stats()).dominant.r).toBeGreaterThan(240);
});

test("a photo that is no picture is refused", async () => {
  const { lines } = await draftWithPhoto("not a picture").build();
  expect(lines[0]).toContain("chief-worm: the photo cannot be read");
});

test('a badge for "all" follows the statues that are in place', async () => {
  const draft = newDraft();
  const needed = () => draft.json("badges").find(({ id }) => id === "all-fairy-tale").threshold;
  const before = needed();
  draft.edit(BUDAPEST, "status: active", "status: stolen");
  await draft.build();
  expect(needed()).toBe(before - 1);
});

test("a statue in a new town brings its district and its offline region", async () => {
  const draft = newDraft();
  const districts = "content/districts.yaml";
  draft.write(
    districts,
    `${draft.read(districts)}- {id: town, region: countryside, town: Town, centre: "46.0, 20.0"}`,
  );
  draft.write(
    "content/statues/town.yaml",
    `- {id: test, title: T, subject: s, category: history, district: town, address: A, emblem: owl,
        position: "46.001, 20.001", accuracyMetres: 9, status: active, description: D, sources: [s]}`,
  );
  await draft.build();
  expect(draft.json("districts").at(-1)).toMatchObject({ id: "town", regionType: "COUNTRYSIDE" });
  expect(draft.json("regions").at(-1)).toMatchObject({
    name: "Town",
    boxes: [[19.985, 45.99, 20.015, 46.015]],
  });
});
