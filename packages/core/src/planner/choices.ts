import { z } from "zod/v3";
import type { WalkChoices } from "./madeWalkSchema";

export const WALK_MINUTES = [30, 60, 120, 240];
const USUAL_MINUTES = 60;

type StatueChoices = Pick<WalkChoices, "myList" | "categories" | "districts">;
export const ALL_STATUES: StatueChoices = { myList: false, categories: [], districts: [] };

const flag = z
  .enum(["1", "true"])
  .transform(() => true)
  .catch(false);

/** The query of a link to the planner. A value that makes no sense gives way to the default. */
const linkSchema = z.object({
  minutes: z.coerce
    .number()
    .refine((minutes) => WALK_MINUTES.includes(minutes))
    .optional()
    .catch(undefined),
  back: flag,
  nosteps: flag,
  list: flag,
  /** A place's id. */
  from: z.string().optional().catch(undefined),
});

export type PlannerLink = { [Name in keyof z.infer<typeof linkSchema>]?: string };

/** The choices that the planner opens with: the link's, over the map's filters. */
export function readLink(
  query: object,
  filters: StatueChoices,
): { choices: WalkChoices; placeId: string | undefined } {
  const { minutes, back, nosteps, list, from } = linkSchema.parse(query);
  return {
    choices: {
      ...filters,
      minutes: minutes ?? (list ? null : USUAL_MINUTES),
      back,
      stepFree: nosteps,
      myList: list || filters.myList,
    },
    placeId: from,
  };
}

/** Only "My list" can be walked with no time limit. */
export function changeChoices(choices: WalkChoices, change: Partial<WalkChoices>): WalkChoices {
  const changed = { ...choices, ...change };
  return changed.myList ? changed : { ...changed, minutes: changed.minutes ?? USUAL_MINUTES };
}
