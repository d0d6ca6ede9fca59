import { CATEGORY_NAMES } from "../catalogue/kinds";
import type { MadeWalksById } from "../records/schema";
import { formatMinutes } from "../walks/wording";
import { type MadeWalk, MAX_WALK_TITLE_CHARACTERS, type WalkChoices } from "./madeWalkSchema";

/**
 * "1 h Fairy Tale loop around District V", from the name of each stop's district. A title is exported,
 * so it says nothing of the start.
 */
export function titleFor(choices: WalkChoices, districtNames: readonly string[]): string {
  const { minutes, back, myList, categories } = choices;
  const stopsIn = (name: string) => districtNames.filter((other) => other === name).length;
  const [mostly] = [...districtNames].sort((a, b) => stopsIn(b) - stopsIn(a));
  if (myList || minutes === null) return `My list around ${mostly}`;
  const theme = categories.length === 1 ? categories.map((one) => CATEGORY_NAMES[one]) : [];
  return [formatMinutes(minutes), ...theme, back ? "loop" : "walk", "around", mostly].join(" ");
}

/** Why a typed name cannot be a walk's title, if it cannot. */
export function titleProblem(typed: string): string | null {
  const length = [...typed.trim()].length;
  if (length === 0) return "Give the walk a name.";
  if (length <= MAX_WALK_TITLE_CHARACTERS) return null;
  return `Keep it to ${MAX_WALK_TITLE_CHARACTERS} characters. This has ${length}.`;
}

/** Walks that were not kept go, and their starts with them, except the one still being walked. */
export const withNewWalk = (
  madeWalks: MadeWalksById,
  walk: MadeWalk,
  activeId?: string,
): MadeWalksById => ({
  ...Object.fromEntries(
    Object.entries(madeWalks).filter(([id, { kept }]) => kept || id === activeId),
  ),
  [walk.id]: walk,
});

/** Keeps a walk, under a new title if one is given. */
export function withKeptWalk(
  madeWalks: MadeWalksById,
  id: string,
  now: string,
  title?: string,
): MadeWalksById {
  const walk = madeWalks[id];
  if (!walk) return madeWalks;
  const kept = { ...walk, kept: true, title: title?.trim() ?? walk.title, updatedAt: now };
  return { ...madeWalks, [id]: kept };
}

export function withoutWalk(madeWalks: MadeWalksById, id: string): MadeWalksById {
  const { [id]: _deleted, ...rest } = madeWalks;
  return rest;
}

export const newestFirst = (madeWalks: MadeWalksById): MadeWalk[] =>
  Object.values(madeWalks).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
