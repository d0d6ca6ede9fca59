import { BADGE_ICONS, BADGE_KINDS, CATEGORIES } from "@statue-hunt/core/catalogue/kinds";
import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Badge, Statue } from "@statue-hunt/core/catalogue/types";
import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";
import { MAX_PHOTOS_PER_FIND } from "@statue-hunt/core/records/schema";
import { isAvailable } from "@statue-hunt/core/walks/stops";
import { z } from "zod/v3";
import { type ContentFolder, indexById } from "../content/ContentFolder";
import { id, oneOf, optional, text } from "../content/fields";

const badgeSchema = z
  .object({
    id,
    title: text,
    description: text,
    kind: oneOf(BADGE_KINDS),
    category: optional(oneOf(CATEGORIES)),
    needs: text.pipe(
      z
        .string()
        .toLowerCase()
        .regex(/^(all|[1-9]\d*)$/, 'must be a number above 0, or "all"'),
    ),
    icon: oneOf(BADGE_ICONS),
  })
  .strict();

export function loadBadges(
  content: ContentFolder,
  statues: Statue[],
  walks: WalkOutline[],
): Badge[] {
  const inPlace = statues.filter(isInPlace);
  const statueById = new Map(statues.map((statue) => [statue.id, statue]));
  const entries = indexById(content.readList("badges.yaml", badgeSchema));

  return [...entries.values()].map(({ value, complain }) => {
    const { needs, ...badge } = value;
    const available = {
      FINDS: inPlace.length,
      PHOTOS: statues.length * MAX_PHOTOS_PER_FIND,
      WALKS: walks.filter((walk) => isAvailable(walk, statueById)).length,
      CATEGORY_COMPLETE: inPlace.filter((statue) => statue.category === badge.category).length,
    }[badge.kind];
    const threshold = needs === "all" ? available : Number(needs);
    const isForCategory = badge.kind === "CATEGORY_COMPLETE";

    if (isForCategory && (!badge.category || needs !== "all"))
      complain('a "category complete" badge must have a category and "needs: all"', "kind");
    else if (!isForCategory && badge.category)
      complain('only a "category complete" badge can have a category', "category");
    else if (available === 0 || threshold > available)
      complain(
        `nobody can earn it: it needs ${needs}, and the catalogue offers ${available}`,
        "needs",
      );
    return { ...badge, threshold };
  });
}
