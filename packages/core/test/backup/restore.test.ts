import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { changesNothing } from "../../src/backup/planRestore";
import { resumeDraft } from "../../src/storage/drafts";
import { unclaimedPhotos } from "../../src/storage/looseFiles";
import { UserError } from "../../src/storage/UserError";
import { exportOf, phoneWith, preview, restoreInto, save, stage } from "../support/hunter";
import { bytesFor, deviceWith, launch, MemoryDevice } from "../support/memoryDevice";
import { findOf, madeWalkOf, photoOf } from "../support/records";

const AT = "2024-05-04T10:00:00.000Z";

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
  starred: fc.subarray(["worm", "cube"]),
  missed: fc.subarray(["worm", "tank"]),
  madeWalks: fc.subarray([madeWalkOf(), madeWalkOf({ id: "made-2" })]),
});
const seeded = { seed: 6, numRuns: 200 };

test("a new phone gets identical records and photo bytes", () =>
  fc.assert(
    fc.property(anyRecords, async (records) => {
      const old = await phoneWith({ ...records, settings: { radarMuted: true } });
      const fresh = await phoneWith({ settings: {} });
      await restoreInto(fresh, await exportOf(old));
      expect({ ...fresh.records, lastExport: null }).toEqual(old.records);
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
          for (const word of note.split(/\s+/)) expect(finds[statueId].note).toContain(word);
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

      // A restore that finishes the walk here leaves room for the next one to resume the export's.
      fc.pre(activeIn(walks).length >= activeIn(before.walks).length);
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
      "New to this device: 6 photos. Nothing here is removed or overwritten.",
      "Two notes were written apart, and both are kept: The worm.",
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

const cancel = (done) => {
  if (done === 4) throw new UserError("Cancelled");
};
const wormPaths = worm.photos.map(({ fileUri }) => fileUri);
const damagedPhone = async (paths) =>
  (await launch(deviceWith([["hunt/find/worm", "{"]], paths))).book;
const damagedExport = await exportOf(await damagedPhone(wormPaths));

test.each([
  ["on a new phone", [], wormExport],
  ["where some of the photos have lost their find", wormPaths.slice(0, 2), wormExport],
  ["through photos that have no find", [], damagedExport],
])("cancelling halfway %s leaves no trace", async (_name, paths, zip) => {
  const { book } = await launch(deviceWith([], paths));
  const before = book.device.copy();
  await expect(restoreInto(book, zip, cancel)).rejects.toThrow("Cancelled");
  expect([book.device.texts, book.device.files]).toEqual([before.texts, before.files]);
});

test("photos whose record was damaged are restored, and an older export gives them their find", async () => {
  const fresh = await phoneWith({});
  expect((await preview(fresh, damagedExport)).text).toContain("8 photos whose record was damaged");
  await restoreInto(fresh, damagedExport);
  const { book } = await launch(fresh.device);
  expect(await unclaimedPhotos(book)).toEqual(wormPaths);
  expect(changesNothing((await preview(book, damagedExport)).plan)).toBe(true);

  await restoreInto(book, wormExport);
  expect([await unclaimedPhotos(book), book.finds.get("worm").photos]).toEqual([[], worm.photos]);
});
