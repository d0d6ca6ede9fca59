import { clearPhotoCaches } from "@/services/photoFiles";
import { share } from "@/services/share";
import { removeAllPacks } from "@/stores/packs";
import { showToast } from "@/stores/toasts";

/** What "Delete all my data" removes besides records and photos. */
export async function clearLeftovers(): Promise<void> {
  await clearPhotoCaches();
  await share.clearCopies();
  // Maps are not personal, so a pack that won't go must not keep the app from opening.
  await removeAllPacks().catch(() => showToast("Couldn't remove the offline maps"));
}
