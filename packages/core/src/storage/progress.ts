import { badgesDue } from "../badges/progress";
import type { Badge } from "../catalogue/types";
import type { ProgressByWalk } from "../records/schema";
import { settleWalks } from "../walks/state";
import type { Logbook } from "./Logbook";

/** The active walk is written last, so that no crash leaves two. */
export async function putWalks(book: Logbook, walks: ProgressByWalk): Promise<void> {
  const all = Object.values(walks);
  for (const walk of all) if (walk.state !== "ACTIVE") await book.walks.put(walk);
  for (const walk of all) if (walk.state === "ACTIVE") await book.walks.put(walk);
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
    await putWalks(book, settleWalks(book.walks.byId, finds, outlines, statueById, now));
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
