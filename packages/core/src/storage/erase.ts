import { ERASING_KEY, VERSION_KEY } from "./format";
import type { Logbook } from "./Logbook";

/**
 * Removes every record and photo, and whatever else `clearLeftovers` knows of. The mark that it
 * begins with makes the next launch finish the job.
 */
export async function eraseEverything(
  book: Logbook,
  clearLeftovers: () => Promise<void>,
): Promise<void> {
  const { repository, photos } = book.device;
  book.forgetLog();
  // A full disk must not stop anyone from deleting.
  await repository.write(ERASING_KEY, "true").catch(() => {});
  const keys = await book.storedKeys();
  await repository.remove(keys.filter((key) => key !== ERASING_KEY && key !== VERSION_KEY));
  await photos.removeAll();
  await clearLeftovers();
  await repository.remove([VERSION_KEY, ERASING_KEY]);
  await book.refresh();
}
