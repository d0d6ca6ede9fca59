import { isOverUsualLimits } from "../records/findRules";
import { MAX_NOTE_CHARACTERS, MAX_PHOTOS_PER_FIND } from "../records/schema";
import { wasBegun } from "../walks/state";
import { countOf, grouped } from "../wording";
import type { Manifest } from "./manifest";
import { changesNothing, type RestorePlan } from "./planRestore";

const USUAL_LIMITS = `${MAX_PHOTOS_PER_FIND} photos or ${grouped(MAX_NOTE_CHARACTERS)} characters`;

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
    walk: manifest.walks.filter(wasBegun).length,
    badge: manifest.badges.length,
  });
  const adds = listOf({
    find: plan.newFinds,
    photo: plan.photosToCopy.length,
    note: plan.addedNotes,
    walk: plan.walks.filter(wasBegun).length,
    badge: plan.badges.length,
  });
  const leftOut = listOf({
    "missing photo": plan.missingPhotos,
    "damaged record": manifest.damaged.length,
    "unclaimed photo": manifest.unclaimedPhotos.length,
  });
  const overLimits = plan.finds.filter(isOverUsualLimits).length;
  return [
    `Exported on ${exportDay}: ${holds || "no records"}.`,
    changesNothing(plan)
      ? "It holds nothing that this device lacks."
      : `New to this device: ${adds}. Nothing here is removed or overwritten.`,
    plan.addedNotes > 0 && "Where a find has two different notes, both are kept.",
    overLimits > 0 &&
      `${countOf(overLimits, "find")} will hold more than the usual ${USUAL_LIMITS}. Nothing is cut. You can edit such a find, but not add to it.`,
    leftOut && `Can't be restored: ${leftOut}.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}
