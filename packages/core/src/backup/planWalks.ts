import { isMadeWalkId, type MadeWalk } from "../planner/madeWalkSchema";
import type { WalkProgress } from "../records/schema";
import type { Logbook } from "../storage/Logbook";
import { walkProgressSchema } from "../walks/progressSchema";
import { activeProgress, settleWalks, stopWalk } from "../walks/state";
import type { Manifest } from "./manifest";

export interface WalksPlan {
  madeWalks: MadeWalk[];
  walks: WalkProgress[];
  /** Made walks that are new or changed, and walks that become completed or active. */
  newWalks: number;
  /** Completed here too, but earlier in the file. */
  redatedWalks: number;
  /** The file's active walk gives way to another that is active here. */
  leavesWalkStopped: boolean;
}

const isEarlier = (a: string | null, b: string | null) => a !== null && (b === null || a < b);

/** Takes the other side's first result, if it is the earlier one. */
function withFirstResult(walk: WalkProgress, other: WalkProgress): WalkProgress {
  const { completedAt } = other;
  if (!isEarlier(completedAt, walk.completedAt)) return walk;
  const startedAt = other.firstStartedAt ?? other.startedAt;
  return walk.state === "ACTIVE"
    ? { ...walk, completedAt, firstStartedAt: startedAt }
    : { ...walk, state: "COMPLETED", completedAt, startedAt, firstStartedAt: null, endedAt: null };
}

/** Whether the outing that is under way in the file has since been walked to its end here. */
function endedHere(book: Logbook, local: WalkProgress, active: WalkProgress): boolean {
  const ends = [withFirstResult(local, active).completedAt, local.endedAt].filter((end) => end);
  if (ends.length === 0) return false;
  if (ends.some((end) => isEarlier(active.startedAt, end))) return true;
  // A second completion is not dated, but the finds show it.
  const { outlines, statueById } = book.catalogue;
  const resumed = { ...book.records, walks: { [active.walkId]: active } };
  return !activeProgress(settleWalks(resumed, outlines, statueById, book.nowIso()));
}

export function planWalks(book: Logbook, manifest: Manifest): WalksPlan {
  const madeWalks = manifest.madeWalks.flatMap((walk) => {
    const local = book.madeWalks.get(walk.id);
    if (local && local.updatedAt >= walk.updatedAt) return [];
    return { ...walk, start: local?.start ?? null, kept: walk.kept || !!local?.kept };
  });
  const newIds = new Set(madeWalks.map(({ id }) => id));
  const plan = {
    madeWalks,
    walks: [] as WalkProgress[],
    redatedWalks: 0,
    leavesWalkStopped: false,
  };
  let activeId = activeProgress(book.walks.byId)?.walkId;

  for (const exported of manifest.walks) {
    const incoming = walkProgressSchema.parse(exported);
    const { walkId } = incoming;
    if (isMadeWalkId(walkId) && !newIds.has(walkId) && !book.madeWalks.get(walkId)) continue;

    const local = book.walks.get(walkId);
    const isUnderWay = incoming.state === "ACTIVE" && !(local && endedHere(book, local, incoming));
    const resumes = isUnderWay && !activeId;
    if (resumes) activeId = walkId;
    else if (isUnderWay && activeId !== walkId) plan.leavesWalkStopped = true;

    const atRest = stopWalk({ [walkId]: incoming })[walkId]!;
    const merged = resumes
      ? withFirstResult(incoming, local ?? incoming)
      : withFirstResult(local ?? atRest, incoming);
    if (merged === local) continue;
    plan.walks.push(merged);
    if (!resumes && local?.completedAt) plan.redatedWalks++;
    else if (resumes || merged.completedAt) newIds.add(walkId);
  }
  return { ...plan, newWalks: newIds.size };
}
