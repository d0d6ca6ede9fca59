import type { Badge, Statue } from "../catalogue/types";
import type { WalkOutline } from "../catalogue/walk";
import type { EarnedByBadge, FindsByStatue, ProgressByWalk } from "../records/schema";
import { totalsOf } from "../records/totals";
import { countWalks } from "../walks/state";
import { countOf } from "../wording";

type Counted = Pick<Statue, "id" | "status" | "category">;

interface Hunt {
  finds: FindsByStatue;
  walks: ProgressByWalk;
  statues: readonly Counted[];
  statueById: ReadonlyMap<string, Counted>;
  outlines: readonly WalkOutline[];
}

export interface BadgeProgress {
  /** Never more than `need`. */
  have: number;
  need: number;
  /** "7/10 statues". */
  line: string;
}

function progress(count: number, need: number, noun: string): BadgeProgress {
  const have = Math.min(count, need);
  return { have, need, line: `${have}/${countOf(need, noun)}` };
}

/** Counts the hunt once, and returns the way to read any badge's progress from it. */
export function badgeProgressIn(hunt: Hunt): (badge: Badge) => BadgeProgress {
  const { finds, walks, statues, statueById, outlines } = hunt;
  const totals = totalsOf(finds, statues);
  const { completed } = countWalks(walks, outlines, statueById);
  return (badge) => {
    switch (badge.kind) {
      case "FINDS":
        return progress(totals.found, badge.threshold, "statue");
      case "PHOTOS":
        return progress(totals.photos, badge.threshold, "photo");
      case "WALKS":
        return progress(completed, badge.threshold, "walk");
      case "CATEGORY_COMPLETE": {
        const ofCategory = statues.filter(({ category }) => category === badge.category);
        const { found, total } = totalsOf(finds, ofCategory);
        return progress(found, total, "statue");
      }
    }
  };
}

/** The badges that are deserved but not yet held. Nothing ever takes a badge away. */
export function badgesDue(badges: readonly Badge[], earned: EarnedByBadge, hunt: Hunt): Badge[] {
  const progressOf = badgeProgressIn(hunt);
  return badges.filter((badge) => {
    if (earned[badge.id]) return false;
    const { have, need } = progressOf(badge);
    return need > 0 && have === need;
  });
}
