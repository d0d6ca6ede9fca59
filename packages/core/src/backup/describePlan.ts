import { isOverUsualLimits } from "../records/findRules";
import { MAX_NOTE_CHARACTERS, MAX_PHOTOS_PER_FIND } from "../records/schema";
import { countOf, grouped } from "../wording";
import type { Manifest } from "./manifest";
import { changesNothing, type FindChange, type RestorePlan } from "./planRestore";

const USUAL_LIMITS = `${MAX_PHOTOS_PER_FIND} photos or ${grouped(MAX_NOTE_CHARACTERS)} characters`;
/** What still fits a phone's dialog. */
const MAX_NAMED = 8;

/** "3 finds, 1 photo", without what there is none of. */
const listOf = (counts: Record<string, number>): string =>
  Object.entries(counts)
    .flatMap(([noun, count]) => (count > 0 ? countOf(count, noun) : []))
    .join(", ");

function titlesOf(changes: readonly FindChange[]): string {
  const titles = changes.slice(0, MAX_NAMED).map(({ merged }) => merged.statueTitle);
  const others = changes.length - titles.length;
  return titles.join(", ") + (others > 0 ? ` and ${others} more` : "");
}

function contentsOf(manifest: Manifest): string {
  const begun = manifest.walks.filter(({ state }) => state !== "NOT_STARTED");
  const walkIds = [...begun.map(({ walkId }) => walkId), ...manifest.madeWalks.map(({ id }) => id)];
  return listOf({
    find: manifest.finds.length,
    photo: manifest.finds.flatMap(({ photos }) => photos).length + manifest.unclaimedPhotos.length,
    walk: new Set(walkIds).size,
    badge: manifest.badges.length,
    star: manifest.starred.length,
    "“Couldn't find it” mark": manifest.missed.length,
  });
}

/** What the file holds and what restoring it would do, for the user to agree to. */
export function describePlan(manifest: Manifest, plan: RestorePlan, exportDay: string): string {
  const adds = listOf({
    find: plan.finds.filter(({ local }) => !local).length,
    photo: plan.newPhotos,
    note: plan.finds.filter(({ local, merged }) => local?.note === "" && merged.note).length,
    walk: plan.newWalks,
    badge: plan.badges.length - plan.redatedBadges,
    star: plan.starred.length,
    "“Couldn't find it” mark": plan.missed.length,
  });
  const reworded = plan.finds.filter(
    ({ local, merged }) => local?.note && local.note !== merged.note,
  );
  const replaced = titlesOf(
    reworded.filter(({ incoming, merged }) => merged.note === incoming.note),
  );
  const joined = titlesOf(reworded.filter(({ incoming, merged }) => merged.note !== incoming.note));
  const redated = [
    titlesOf(plan.finds.filter(({ local, merged }) => local && local.foundAt !== merged.foundAt)),
    listOf({ "completed walk": plan.redatedWalks, badge: plan.redatedBadges }),
  ]
    .filter(Boolean)
    .join(", ");
  const overLimits = plan.finds.filter(({ merged }) => isOverUsualLimits(merged)).length;
  const copied = new Set(plan.photosToCopy);
  const recovered = manifest.unclaimedPhotos.filter((path) => copied.has(path)).length;
  const leftOut = listOf({
    "missing photo": plan.missingPhotos,
    "damaged record": manifest.damaged.length,
  });
  return [
    `Exported on ${exportDay}: ${contentsOf(manifest) || "no records"}.`,
    changesNothing(plan) && "It holds nothing that this device lacks.",
    adds &&
      `New to this device: ${adds}.${replaced || redated ? "" : " Nothing here is removed or overwritten."}`,
    redated && `These take the export's earlier or corrected date: ${redated}.`,
    replaced && `The export has a later version of your note, which replaces it: ${replaced}.`,
    joined && `Two notes were written apart, and both are kept: ${joined}.`,
    overLimits > 0 &&
      `${countOf(overLimits, "find")} will hold more than the usual ${USUAL_LIMITS}. Nothing is cut. You can edit such a find, but not add to it.`,
    recovered > 0 &&
      `My Finds will show ${countOf(recovered, "photo")} whose record was damaged, under “Recovered photos”.`,
    plan.leavesWalkStopped &&
      "The export's walk in progress is not resumed, because another is active here.",
    leftOut && `Can't be restored: ${leftOut}.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}
