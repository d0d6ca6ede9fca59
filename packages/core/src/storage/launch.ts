import { eraseEverything } from "./erase";
import type { Logbook } from "./Logbook";
import { sweepLooseFiles } from "./looseFiles";

export interface DamageReport {
  /** The keys of records that could not be understood. */
  damagedKeys: string[];
  /** Photos on a device whose records have all vanished, as iOS does with a corrupt store. */
  photosWithoutRecords: number;
}

/** Finishes an interrupted "Delete all my data", and reports what the user has to be told. */
export async function inspect(
  book: Logbook,
  clearLeftovers: () => Promise<void>,
): Promise<DamageReport> {
  if (book.isErasing) await eraseEverything(book, clearLeftovers);
  // Where photos can't be stored at all, the rest of the app still works.
  const photos = book.isBlank ? await book.device.photos.list().catch(() => []) : [];
  return { damagedKeys: book.damage.map(({ key }) => key), photosWithoutRecords: photos.length };
}

/** Moves damaged records out of the way, once the user has been told of them. */
export async function setDamageAside(book: Logbook): Promise<void> {
  await book.settings.put({ ...book.records.settings, onboardingDone: true });
  for (const table of book.userTables) await table.setDamageAside();
}

/** Carries the records over to this catalogue, and sweeps up after a crash. Safe to interrupt. */
export async function catchUp(book: Logbook): Promise<void> {
  const { version, statueById } = book.catalogue;
  if (book.records.settings.catalogVersion !== version) {
    for (const find of book.finds.rows) {
      const statueTitle = statueById.get(find.statueId)?.title ?? find.statueTitle;
      if (statueTitle !== find.statueTitle) await book.finds.put({ ...find, statueTitle });
    }
    await book.settings.put({ ...book.records.settings, catalogVersion: version });
  }
  await sweepLooseFiles(book);
}
