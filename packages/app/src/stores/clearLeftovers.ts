import { clearPhotoCaches } from "@/services/photoFiles";
import { share } from "@/services/share";
import { tileService } from "@/services/tileSource";
import { removeAllPacks } from "./packs";
import { showToast } from "./toasts";

/** What "Delete all my data" removes besides records and photos. */
export async function clearLeftovers(): Promise<void> {
  await clearPhotoCaches();
  await share.clearCopies();
  // Map data that won't go must not keep the app from opening.
  await removeAllPacks().catch(() => showToast("Couldn't remove the offline maps"));
  await tileService.clearViewedTiles?.().catch(() => showToast("Couldn't clear the map's cache"));
}
