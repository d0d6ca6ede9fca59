import type { Photo } from "../records/schema";
import type { Logbook } from "../storage/Logbook";
import { deleteUnheld, markLoose } from "../storage/looseFiles";
import type { OpenedExport } from "./openExport";
import { planRestore } from "./planRestore";
import type { OnProgress } from "./writeExport";

/**
 * Copies and verifies every photo before it writes the first record, so a damaged file, a full disk
 * or a cancellation during the copy changes nothing.
 */
export async function restore(
  book: Logbook,
  file: OpenedExport,
  onProgress: OnProgress,
): Promise<void> {
  const plan = await planRestore(book, file);
  const copied: string[] = [];

  async function copy(photo: Photo) {
    const bytes = await file.readPhoto(photo.fileUri);
    await markLoose(book, photo);
    copied.push(photo.fileUri);
    await book.device.photos.write(photo.fileUri, bytes);
  }

  try {
    for (const [done, photo] of plan.photosToCopy.entries()) {
      onProgress(done, plan.photosToCopy.length);
      await copy(photo);
    }
    await book.settings.put({ ...book.records.settings, ...plan.preferences });
    // Before the finds, or an interrupted restore would earn them again under today's date.
    for (const badge of plan.badges) await book.badges.put(badge);
    for (const walk of plan.walks) await book.walks.put(walk);
    for (const find of plan.finds) await book.finds.put(find);
  } finally {
    await deleteUnheld(book, copied).catch(() => {});
  }
}
