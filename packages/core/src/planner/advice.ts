import { GONE_LABEL } from "../catalogue/statue";
import { minutesFor } from "../walks/pace";
import { formatMinutes } from "../walks/wording";
import { ALL_STATUES, WALK_MINUTES } from "./choices";
import type { WalkChoices } from "./madeWalkSchema";
import type { Omission, Plan } from "./planWalk";

export const OMISSION_WORDS: Record<Omission, string> = {
  found: "Already found",
  gone: GONE_LABEL,
  private: "On private grounds",
  missed: "You couldn't find it",
  indoors: "Indoors",
  "may-be-gone": "May be gone",
  dropped: "Dropped from this walk",
  "no-way": "Can't be walked to from this start",
  steps: "No way there without steps",
  "no-time": "Doesn't fit this walk",
};

export interface Advice {
  title: string;
  text: string;
  /** A button's title, and what the button does. */
  action: string;
  remedy: Partial<WalkChoices> | "other-start" | "put-back";
}

const USE_ALL = { action: "Use all statues", remedy: ALL_STATUES };
const OTHER_START = { action: "Choose another start", remedy: "other-start" } as const;

function adviseOnTime(metres: number, { minutes, back }: WalkChoices): Advice {
  const title = `Nothing fits in ${formatMinutes(minutes ?? 0)}`;
  const nearest = `The nearest is ${formatMinutes(minutesFor(metres, 0))} away`;
  const enough = WALK_MINUTES.find((limit) => minutesFor(back ? 2 * metres : metres, 1) <= limit);
  if (!enough) return { title, text: `${nearest}: start closer to it.`, ...OTHER_START };
  const time = formatMinutes(enough);
  return {
    title,
    text: `${nearest}: try ${time}, to have time to look${back ? " and to walk back" : " for it"}.`,
    action: `Try ${time}`,
    remedy: { minutes: enough },
  };
}

/** Says why a plan has no stops, and what would give it some. */
export function adviseOn({ nearestMetres, leftOut }: Plan, choices: WalkChoices): Advice {
  if (nearestMetres !== null) return adviseOnTime(nearestMetres, choices);
  const some = (omission: Omission) => leftOut.some(({ why }) => why === omission);
  if (some("dropped")) {
    const text = "You have dropped every statue in reach.";
    return { title: "No stops left", text, action: "Put them back", remedy: "put-back" };
  }
  if (some("steps")) {
    const text = "Every way that we know from this start has steps.";
    return {
      title: "No walk without steps",
      text,
      action: "Allow steps",
      remedy: { stepFree: false },
    };
  }
  if (choices.myList && leftOut.length === 0) {
    const text = "Tap the star on any statue to add it.";
    return { title: "Your list is empty", text, ...USE_ALL };
  }
  if (some("no-way")) {
    const text = "The statues still to find can't be walked to from this start.";
    return { title: "None in walking reach", text, ...OTHER_START };
  }
  const isNarrowed = choices.myList || choices.categories.length + choices.districts.length > 0;
  const text =
    leftOut.length === 0
      ? "No statue matches these filters."
      : "These statues are all found, searched for in vain, gone or off the street.";
  return { title: "Nothing to look for", text, ...(isNarrowed ? USE_ALL : OTHER_START) };
}
