import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { describePlan } from "../../src/backup/describePlan";
import { openExport } from "../../src/backup/openExport";
import { changesNothing, planRestore } from "../../src/backup/planRestore";
import { resumeDraft } from "../../src/storage/drafts";
import { UserError } from "../../src/storage/UserError";
import { exportOf, restoreInto, save, sourceOf, stage } from "../support/hunter";
import { bytesFor, deviceWith, launch, MemoryDevice } from "../support/memoryDevice";
import { findOf, photoOf, storedEntries } from "../support/records";

const AT = "2024-05-04T10:00:00.000Z";

async function phoneWith(records) {
  const paths = (records.finds ?? []).flatMap(({ photos }) => photos.map((each) => each.fileUri));
  return (await launch(deviceWith(storedEntries(records), paths))).book;
}

async function preview(book, zip) {
  const file = await openExport(sourceOf(zip));
  const plan = await book.transact(() => planRestore(book, file));
  return { plan, text: describePlan(file.manifest, plan, "4 May 2025") };
}

const anyFind = (statueId, firstSerial) =>
  fc.record({
    note: fc.oneof(fc.constantFrom("", "Rainy", "Rainy day"), fc.string({ unit: "grapheme" })),
    foundAt: fc.constantFrom("2024-05-01", "2024-05-02"),
    photos: fc.subarray(
      [...Array(12).keys()].map((n) => photoOf(statueId, firstSerial + n)),
      { maxLength: 10 },
    ),
    statueId: fc.constant(statueId),
  });
const anyWalk = (walkId) =>
  fc
    .constantFrom(["NOT_STARTED", null], ["ACTIVE", null], ["ACTIVE", AT], ["COMPLETED", AT])
    .map(([state, completedAt]) => ({
      walkId,
      state,
      startedAt: AT,
      completedAt,
      skippedStopIds: [],
    }));
const someOf = (...items) =>
  fc.tuple(...items.map((item) => fc.option(item, { freq: 3 }))).map((all) => all.filter(Boolean));
const activeIn = (walks) => Object.values(walks).filter(({ state }) => state === "ACTIVE");
const anyRecords = fc.record({
  finds: someOf(anyFind("worm", 100), anyFind("frog", 200), anyFind("gone", 300)),
  walks: someOf(anyWalk("quay"), anyWalk("square")).filter((walks) => activeIn(walks).length < 2),
});
const seeded = { seed: 6, numRuns: 200 };

test("a new phone gets identical records and photo bytes", () =>
  fc.assert(
    fc.property(anyRecords, async (records) => {
      const old = await phoneWith({ ...records, settings: { radarMuted: true } });
      const fresh = await phoneWith({ settings: {} });
      await restoreInto(fresh, await exportOf(old));
      expect(fresh.records).toEqual(old.records);
      expect(fresh.device.files).toEqual(old.device.files);
    }),
    seeded,
  ));

test("a merge keeps every note, photo, badge and completion, and a second one changes nothing", () =>
  fc.assert(
    fc.property(anyRecords, anyRecords, async (here, there) => {
      const [book, other] = [await phoneWith(here), await phoneWith(there)];
      const before = book.records;
      const zip = await exportOf(other);
      await restoreInto(book, zip);

      const { finds, walks, badges } = book.records;
      for (const side of [before, other.records]) {
        for (const { statueId, note, photos } of Object.values(side.finds)) {
          expect(finds[statueId].note).toContain(note);
          expect(finds[statueId].photos).toEqual(expect.arrayContaining(photos));
          for (const { fileUri } of photos)
            expect(book.device.files.get(fileUri)).toEqual(bytesFor(fileUri));
        }
        for (const { walkId, completedAt } of Object.values(side.walks)) {
          if (completedAt) expect(walks[walkId].completedAt).not.toBeNull();
        }
        expect(Object.keys(badges)).toEqual(expect.arrayContaining(Object.keys(side.badges)));
      }
      for (const { statueId, foundAt } of here.finds) expect(finds[statueId].foundAt).toBe(foundAt);
      expect(activeIn(walks).length).toBeLessThan(2);

      const once = new Map(book.device.texts);
      expect(changesNothing((await preview(book, zip)).plan)).toBe(true);
      expect(await restoreInto(book, zip)).toEqual([]);
      expect(book.device.texts).toEqual(once);
    }),
    seeded,
  ));

const photosOf = (statueId, from, count) =>
  Array.from({ length: count }, (_, index) => photoOf(statueId, from + index));
const worm = findOf({ statueId: "worm", note: "There", photos: photosOf("worm", 1, 8) });
const wormExport = await exportOf(await phoneWith({ finds: [worm] }));

describe("a merge that passes 10 photos and 2,000 characters", () => {
  const here = { statueId: "worm", note: "x".repeat(2000), photos: photosOf("worm", 7, 7) };
  async function merged() {
    const book = await phoneWith({ finds: [here] });
    await restoreInto(book, wormExport);
    return (await launch(book.device)).book;
  }

  test("is announced with what else is new", async () => {
    const { text } = await preview(await phoneWith({ finds: [here] }), wormExport);
    expect(text.split("\n\n")).toEqual([
      "Exported on 4 May 2025: 1 find, 8 photos, 2 badges.",
      "New to this device: 6 photos, 1 note. Nothing here is removed or overwritten.",
      "Where a find has two different notes, both are kept.",
      "1 find will hold more than the usual 10 photos or 2,000 characters. Nothing is cut. You can edit such a find, but not add to it.",
    ]);
    expect((await preview(await phoneWith({}), wormExport)).text).not.toContain("usual");
  });

  test("can be edited without giving anything up, and cannot grow", async () => {
    const book = await merged();
    const { note, photos } = book.finds.get("worm");
    expect([note, photos.length]).toEqual([`${here.note}\n\nThere`, 13]);

    const edit = {
      note: note.replace("There", "Where"),
      photos: [...photos.slice(1), await stage(book, "worm")],
    };
    await save(book, "worm", edit);
    expect(book.finds.get("worm")).toMatchObject(edit);

    await expect(save(book, "worm", { note: `${note}!` })).rejects.toThrow("1 character too long");
    const oneMore = [...edit.photos, await stage(book, "worm")];
    await expect(save(book, "worm", { photos: oneMore })).rejects.toThrow("Limit of 13 photos");
  });

  test("moves whole to a new phone", async () => {
    const [book, fresh] = [await merged(), await phoneWith({})];
    await restoreInto(fresh, await exportOf(book));
    expect(fresh.records.finds).toEqual(book.records.finds);
    expect(fresh.device.files).toEqual(book.device.files);
  });
});

test("two phones that keep swapping exports hold each note once", async () => {
  const [one, two] = [
    await phoneWith({ finds: [findOf({ statueId: "worm", note: "Rain" })] }),
    await phoneWith({ finds: [findOf({ statueId: "worm", note: "Sun" })] }),
  ];
  for (let swap = 0; swap < 2; swap++) {
    const [fromOne, fromTwo] = [await exportOf(one), await exportOf(two)];
    await restoreInto(one, fromTwo);
    await restoreInto(two, fromOne);
  }
  expect([one, two].map((book) => book.finds.get("worm").note)).toEqual([
    "Rain\n\nSun",
    "Sun\n\nRain",
  ]);
});

test("a short note is kept when its letters happen to stand in the other note", async () => {
  const book = await phoneWith({ finds: [findOf({ statueId: "worm", note: "here" })] });
  await restoreInto(book, wormExport);
  expect(book.finds.get("worm").note).toBe("here\n\nThere");
});

test("a walk that was left unfinished is not announced as something to restore", async () => {
  const left = { state: "NOT_STARTED", startedAt: null, completedAt: null, skippedStopIds: [] };
  const zip = await exportOf(await phoneWith({ walks: [{ ...left, walkId: "quay" }] }));
  expect((await preview(await phoneWith({}), zip)).text.split("\n\n")).toEqual([
    "Exported on 4 May 2025: no records.",
    "It holds nothing that this device lacks.",
  ]);
});

test("an export does not tell where the map was left, and a restore leaves the map be", async () => {
  const [there, here] = [47.09, 47.5].map((lat) => ({ lat, lon: 17.9, zoom: 15 }));
  const zip = await exportOf(await phoneWith({ settings: { mapCamera: there } }));
  expect((await openExport(sourceOf(zip))).manifest.settings.mapCamera).toBeNull();

  const book = await phoneWith({ settings: { mapCamera: here } });
  await restoreInto(book, zip);
  expect(book.records.settings.mapCamera).toEqual(here);
});

test("a draft from before a restore resumes with what the restore added", async () => {
  const book = await phoneWith({});
  const draft = { statueId: "worm", foundAt: "2025-05-01", note: "Here", photos: [], opened: null };
  await book.transact(() => book.drafts.put({ ...draft, updatedAt: AT }));
  await restoreInto(book, wormExport);
  expect(await resumeDraft(book, "worm")).toMatchObject({
    note: "There\n\nHere",
    photos: worm.photos,
  });
});

test("two partial logs together earn a badge that neither had", async () => {
  const book = await phoneWith({ finds: [findOf("frog")] });
  expect((await restoreInto(book, wormExport)).map(({ id }) => id)).toEqual(["fairy-tales"]);
});

test("a photo taken out of the ZIP is announced, and the rest is restored", async () => {
  const { [worm.photos[0].fileUri]: _, ...rest } = unzipSync(wormExport);
  const { book } = await launch(new MemoryDevice());
  expect((await preview(book, zipSync(rest))).text).toEndWith(
    "Can't be restored: 1 missing photo.",
  );
  await restoreInto(book, zipSync(rest));
  expect(book.finds.get("worm").photos).toEqual(worm.photos.slice(1));
});

test("a photo whose file has gone from the device is brought back", async () => {
  const book = await phoneWith({ finds: [worm] });
  book.device.files.delete(worm.photos[3].fileUri);
  expect(Object.keys(unzipSync(await exportOf(book)))).toHaveLength(8);
  await restoreInto(book, wormExport);
  expect(book.device.files.size).toBe(8);
});

test("cancelling halfway leaves no trace", async () => {
  const { book } = await launch(new MemoryDevice());
  const before = book.device.copy();
  const cancel = (done) => {
    if (done === 4) throw new UserError("Cancelled");
  };
  await expect(restoreInto(book, wormExport, cancel)).rejects.toThrow("Cancelled");
  expect([book.device.texts, book.device.files]).toEqual([before.texts, before.files]);
});
