import { countOf } from "../wording";
import type { Manifest } from "./manifest";
import { changesNothing, type RestorePlan } from "./planRestore";

/** "3 finds, 1 photo", without what there is none of. */
const listOf = (counts: Record<string, number>): string =>
  Object.entries(counts)
    .flatMap(([noun, count]) => (count > 0 ? countOf(count, noun) : []))
    .join(", ");

/** What the file holds and what restoring it would do, for the user to agree to. */
export function describePlan(manifest: Manifest, plan: RestorePlan, exportDay: string): string {
  const holds = listOf({
    find: manifest.finds.length,
    photo: manifest.finds.reduce((sum, { photos }) => sum + photos.length, 0),
    walk: manifest.walks.length,
    badge: manifest.badges.length,
  });
  const adds = listOf({
    find: plan.newFinds,
    photo: plan.photosToCopy.length,
    note: plan.addedNotes,
    walk: plan.walks.length,
    badge: plan.badges.length,
  });
  const leftOut = listOf({
    "missing photo": plan.missingPhotos,
    "damaged record": manifest.damaged.length,
    "unclaimed photo": manifest.unclaimedPhotos.length,
  });
  return [
    `Exported on ${exportDay}: ${holds || "no records"}.`,
    changesNothing(plan)
      ? "It holds nothing that this device lacks."
      : `New to this device: ${adds}. Nothing here is removed or overwritten.`,
    plan.addedNotes > 0 && "Where a find has two different notes, both are kept.",
    leftOut && `Can't be restored: ${leftOut}.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}
