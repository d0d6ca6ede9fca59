import { badgesDue } from "../badges/progress";
import type { Badge } from "../catalogue/types";
import { isMadeWalkId } from "../planner/madeWalkSchema";
import type { MadeWalksById, ProgressByWalk } from "../records/schema";
import { settleWalks } from "../walks/state";
import type { Logbook } from "./Logbook";

/** The active walk is written last, so that no crash leaves two. */
export async function putWalks(book: Logbook, walks: ProgressByWalk): Promise<void> {
  const all = Object.values(walks);
  for (const walk of all) if (walk.state !== "ACTIVE") await book.walks.put(walk);
  for (const walk of all) if (walk.state === "ACTIVE") await book.walks.put(walk);
}

/** A removed walk's progress goes first, so that no crash leaves an active walk without stops. */
export async function putMadeWalks(book: Logbook, walks: MadeWalksById): Promise<void> {
  for (const walk of Object.values(walks)) await book.madeWalks.put(walk);
  const removed = Object.keys(book.madeWalks.byId).filter((id) => !walks[id]);
  await book.walks.remove(removed);
  await book.madeWalks.remove(removed);
}

/**
 * Writes what follows from the finds: cleared misses, a completed walk, then badges, which it
 * returns. It never fails, because it runs again after the next change and at the next launch.
 */
export async function settleProgress(book: Logbook): Promise<Badge[]> {
  const { statueById, outlines, badges } = book.catalogue;
  const finds = book.finds.byId;
  const now = book.nowIso();
  const awarded: Badge[] = [];
  try {
    await book.missed.remove(Object.keys(book.missed.byId).filter((id) => finds[id]));
    // A made walk's record may have been damaged and set aside.
    await book.walks.remove(
      Object.keys(book.walks.byId).filter((id) => isMadeWalkId(id) && !book.madeWalks.has(id)),
    );
    await putWalks(book, settleWalks(book.records, outlines, statueById, now));
    const hunt = { ...book.catalogue, finds, walks: book.walks.byId };
    for (const badge of badgesDue(badges, book.badges.byId, hunt)) {
      await book.badges.put({ badgeId: badge.id, earnedAt: now });
      awarded.push(badge);
    }
  } catch {
    // What was written before the failure is still announced.
  }
  return awarded;
}
