import { describePlan } from "../../src/backup/describePlan";
import { openExport } from "../../src/backup/openExport";
import { planRestore } from "../../src/backup/planRestore";
import { restore } from "../../src/backup/restore";
import { writeExport } from "../../src/backup/writeExport";
import { stagePhoto } from "../../src/storage/drafts";
import { saveFind } from "../../src/storage/finds";
import { commit, deviceWith, launch } from "./memoryDevice";
import { findOf, storedEntries } from "./records";

let phones = 0;

/** An open logbook with these records and their photos. No two phones make the same ids. */
export async function phoneWith(records) {
  const photos = (records.finds ?? []).flatMap((find) => findOf(find).photos);
  const device = deviceWith(
    storedEntries(records),
    photos.map(({ fileUri }) => fileUri),
  );
  device.ids = ++phones * 1000;
  return (await launch(device)).book;
}

export const stage = (book, statueId) =>
  book.transact(
    () => stagePhoto(book, { statueId, source: "CAMERA", uri: "shot", width: 4, height: 3 }),
    [],
  );

/** Saves as an editor that opened just now would, unless `opened` is among the fields. */
export function save(book, statueId, fields = {}) {
  const opened = book.finds.get(statueId) ?? null;
  const { foundAt = "2025-05-01", note = "", photos = [] } = opened ?? {};
  const input = { statueId, foundAt, note, photos, fix: null, opened, ...fields };
  return commit(book, () => saveFind(book, input));
}

export const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
});

export async function exportOf(book) {
  const chunks = [];
  const append = (chunk) => chunks.push(chunk);
  await book.transact(() => writeExport(book, append, () => {}));
  return Buffer.concat(chunks);
}

export async function restoreInto(book, zip, onProgress = () => {}) {
  const file = await openExport(sourceOf(zip));
  return commit(book, () => restore(book, file, onProgress));
}

export async function preview(book, zip) {
  const file = await openExport(sourceOf(zip));
  const plan = await book.transact(() => planRestore(book, file));
  return { plan, manifest: file.manifest, text: describePlan(file.manifest, plan, "4 May 2025") };
}
