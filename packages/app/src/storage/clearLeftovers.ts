import { clearPhotoCaches } from "@/services/photoFiles";
import { share } from "@/services/share";

/** What "Delete all my data" removes besides records and photos. */
export async function clearLeftovers(): Promise<void> {
  await clearPhotoCaches();
  await share.clearCopies();
}
