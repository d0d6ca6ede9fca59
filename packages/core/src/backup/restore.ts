import type { Logbook } from "../storage/Logbook";
import { deleteUnheld, markLoose } from "../storage/looseFiles";
import { rememberExport } from "./lastExport";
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
  const copied = new Set<string>();

  async function copy(fileUri: string) {
    const bytes = await file.readPhoto(fileUri);
    await markLoose(book, { fileUri, statueId: "" });
    copied.add(fileUri);
    await book.device.photos.write(fileUri, bytes);
  }

  try {
    for (const [done, path] of plan.photosToCopy.entries()) {
      onProgress(done, plan.photosToCopy.length);
      await copy(path);
    }
    await book.settings.put({ ...book.records.settings, ...plan.preferences });
    for (const star of plan.starred) await book.starred.put(star);
    for (const miss of plan.missed) await book.missed.put(miss);
    for (const walk of plan.madeWalks) await book.madeWalks.put(walk);
    // Before the finds, or an interrupted restore would earn them again under today's date.
    for (const badge of plan.badges) await book.badges.put(badge);
    for (const walk of plan.walks) await book.walks.put(walk);
    for (const { merged } of plan.finds) await book.finds.put(merged);

    // With its mark gone, a photo that no find holds stays as a recovered one.
    for (const path of file.manifest.unclaimedPhotos) copied.delete(path);
    await book.looseFiles.remove(file.manifest.unclaimedPhotos);
  } finally {
    await deleteUnheld(book, [...copied]).catch(() => {});
  }
  await rememberExport(book, file.manifest);
}
