import type { Badge, Statue } from "../catalogue/types";
import type { WalkOutline } from "../catalogue/walk";
import type { EarnedByBadge, FindsByStatue, ProgressByWalk } from "../records/schema";
import { totalsOf } from "../records/totals";
import { countWalks } from "../walks/state";
import { countOf } from "../wording";

interface Hunt {
  finds: FindsByStatue;
  walks: ProgressByWalk;
  statues: readonly Pick<Statue, "id" | "status" | "category">[];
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

export function badgeProgress(badge: Badge, hunt: Hunt): BadgeProgress {
  const { finds, walks, statues, outlines } = hunt;
  switch (badge.kind) {
    case "FINDS":
      return progress(totalsOf(finds, statues).found, badge.threshold, "statue");
    case "PHOTOS":
      return progress(totalsOf(finds, statues).photos, badge.threshold, "photo");
    case "WALKS": {
      const statueById = new Map(statues.map((statue) => [statue.id, statue]));
      return progress(countWalks(walks, outlines, statueById).completed, badge.threshold, "walk");
    }
    case "CATEGORY_COMPLETE": {
      const ofCategory = statues.filter(({ category }) => category === badge.category);
      const { found, total } = totalsOf(finds, ofCategory);
      return progress(found, total, "statue");
    }
  }
}

/** The badges that are deserved but not yet held. Nothing ever takes a badge away. */
export const badgesDue = (badges: readonly Badge[], earned: EarnedByBadge, hunt: Hunt): Badge[] =>
  badges.filter((badge) => {
    if (earned[badge.id]) return false;
    const { have, need } = badgeProgress(badge, hunt);
    return need > 0 && have === need;
  });
