import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { deleteFind } from "../../src/storage/finds";
import { setDamageAside } from "../../src/storage/launch";
import { exportOf, save } from "../support/hunter";
import { catalogueOf, commit, deviceWith, launch, STATUES } from "../support/memoryDevice";
import { findOf, photoOf, SETTINGS_KEY, storedEntries } from "../support/records";

const WORM_KEY = "hunt/find/worm";
const photo = photoOf("worm", 1);
const worm = findOf({ statueId: "worm", note: "By the river", photos: [photo] });
const phone = () =>
  deviceWith(storedEntries({ finds: [worm, "tank"], settings: {} }), [photo.fileUri]);

async function exported(book) {
  const files = unzipSync(await exportOf(book));
  return { ...JSON.parse(strFromU8(files["records.json"])), paths: Object.keys(files) };
}

const wormText = JSON.stringify(worm);
const anyDamage = fc.oneof(
  fc.nat(wormText.length - 1).map((length) => wormText.slice(0, length)),
  fc.json(),
  fc.constant(JSON.stringify(findOf("frog"))),
);
const NEXT_STEPS = {
  nothing: async () => {},
  acknowledge: (book) => book.transact(() => setDamageAside(book)),
  logAgain: (book) => save(book, "worm", { note: "Again" }),
  delete: (book) => commit(book, () => deleteFind(book, "worm")),
};

test("a damaged find is reported, kept with its photo and exported, whatever happens next", () =>
  fc.assert(
    fc.property(anyDamage, fc.constantFrom(...Object.values(NEXT_STEPS)), async (text, next) => {
      const device = phone();
      device.texts.set(WORM_KEY, text);
      // As after a crash in the middle of a save.
      device.texts.set(`hunt/loose/${photo.fileUri}`, JSON.stringify({ ...photo, staged: true }));
      const { book, report } = await launch(device);
      expect(report.damagedKeys).toEqual([WORM_KEY]);
      expect(Object.keys(book.records.finds)).toEqual(["tank"]);
      expect(device.texts.get(WORM_KEY)).toBe(text);

      await next(book);
      const { damaged, paths } = await exported((await launch(device)).book);
      const words = (json) => json.replace(/null|[\d.\s]/g, "");
      expect(damaged.map((each) => [each.key, words(each.text)])).toEqual([
        [WORM_KEY, words(text)],
      ]);
      expect(paths).toContain(photo.fileUri);
    }),
    { seed: 6, numRuns: 200 },
  ));

test("damage is reported until it is acknowledged, and is not replaced on a full disk", async () => {
  const device = phone();
  device.texts.set(WORM_KEY, "{");
  const { book } = await launch(device);
  const { write } = device.repository;
  device.repository.write = (key, text) =>
    key.includes("/aside/") ? Promise.reject(new Error("Full")) : write(key, text);
  await expect(save(book, "worm")).rejects.toThrow("Full");
  expect((await launch(device)).report.damagedKeys).toEqual([WORM_KEY]);

  device.repository.write = write;
  await book.transact(() => setDamageAside(book));
  expect((await launch(device)).report.damagedKeys).toEqual([]);
});

test("a value that the device can't read is never written over", async () => {
  const device = phone();
  device.texts.set(WORM_KEY, null);
  const { book, report } = await launch(device);
  expect(report.damagedKeys).toEqual([WORM_KEY]);
  await book.transact(() => setDamageAside(book));
  await expect(save(book, "worm")).rejects.toThrow("can't be read just now");
  expect(device.texts.get(WORM_KEY)).toBeNull();
});

test("damaged settings are not a fresh install", async () => {
  const device = phone();
  device.texts.set(SETTINGS_KEY, '{"onboardingDo');
  const { book, report } = await launch(device);
  expect(report.damagedKeys).toEqual([SETTINGS_KEY]);
  expect(book.records.settings.onboardingDone).toBe(true);
});

test("a store that comes back empty is not a fresh install, and costs no photo", async () => {
  const device = deviceWith([], [photo.fileUri]);
  expect((await launch(device)).report.photosWithoutRecords).toBe(1);
  const { book } = await launch(device);
  expect((await exported(book)).unclaimedPhotos).toEqual([photo.fileUri]);
});

test("data from a newer version is left untouched, also by a tab that was already open", async () => {
  const device = phone();
  const { book } = await launch(device);
  device.texts.set("hunt/schemaVersion", "3");
  const before = new Map(device.texts);
  await expect(launch(device)).rejects.toThrow("newer version");
  await expect(save(book, "frog")).rejects.toThrow("newer version");
  expect(device.texts).toEqual(before);
});

test("a find keeps the last title that its statue had in the catalogue", async () => {
  const device = phone();
  const renamed = STATUES.map((statue) => ({ ...statue, title: `New ${statue.id}` }));
  await launch(device, catalogueOf(renamed, 2));
  const { book } = await launch(device, catalogueOf(STATUES.slice(1), 3));
  expect(book.finds.get("worm")).toEqual({ ...worm, statueTitle: "New worm" });
  expect(book.finds.get("tank").statueTitle).toBe("The tank");
  expect([...device.files.keys()]).toEqual([photo.fileUri]);
});
