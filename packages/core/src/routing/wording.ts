import { compassPoint, formatDistance } from "../geo/wording";
import type { Leg, Step, Turn } from "./leg";
import { isSquareName } from "./stretches";

/** What the sign beside a step shows. */
export type Manoeuvre = Step["turn"] | "steps" | "bridge";

/** Any less is a few paces on a square, and not a crossing of it. */
const CROSSING_METRES = 70;

const TURN_WORDS: Record<Turn, string> = {
  straight: "Continue",
  "slight-left": "Bear left",
  left: "Turn left",
  "sharp-left": "Turn sharp left",
  "slight-right": "Bear right",
  right: "Turn right",
  "sharp-right": "Turn sharp right",
  "turn-back": "Turn round and go back",
};

/** A turn matters more than what is underfoot. */
export const manoeuvreOf = ({ turn, ground }: Step): Manoeuvre =>
  turn === "straight" && (ground === "steps" || ground === "bridge") ? ground : turn;

function wordMove({ turn, secondTurn, bearing }: Step): string {
  const first = turn === "depart" ? `Head ${compassPoint(bearing)}` : TURN_WORDS[turn];
  if (!secondTurn) return first;
  return `${first}, then ${secondTurn.side}${turn.endsWith(secondTurn.side) ? " again" : ""}`;
}

/** The rest of a step that keeps to the way before it, which needs no second introduction. */
function wordSameWay(step: Step): string {
  const { ground, street, lengthMetres } = step;
  const move = wordMove(step);
  if (ground === "steps" || ground === "bridge") return `${move} on the ${ground}`;
  if (ground === "passage") return `${move} in the passage`;
  if (!isSquareName(street)) return `${move} to stay on ${street ?? "the path"}`;
  if (lengthMetres < CROSSING_METRES) return `${move} on the square`;
  return `${move} ${ground === "square" ? "and cross" : "along"} the square`;
}

function wordNewWay(step: Step): string {
  const { turn, ground, street, leadsTo } = step;
  const move = wordMove(step);
  const onward = street === null && leadsTo !== null ? ` to ${leadsTo}` : "";
  const named = (what: string) => (street === null ? what + onward : `${what} (${street})`);
  const entersStreet = step.atMetres === 0 ? /left|right/.test(turn) : turn !== "depart";
  const cross = (what: string) => {
    if (turn === "straight") return `Cross ${what}`;
    return `${move} ${turn === "depart" || turn === "turn-back" ? "across" : "and cross"} ${what}`;
  };

  switch (ground) {
    case "off-path": {
      const metres = Math.max(10, Math.round(step.lengthMetres / 10) * 10);
      return `${move} for ${formatDistance(metres)}${onward}`;
    }
    case "steps":
      if (turn === "turn-back") return `${move} by ${named("the steps")}`;
      return `${turn === "straight" ? "Take" : `${move} and take`} ${named("the steps")}`;
    case "bridge":
      return cross(street?.match(/bridge|viaduct|híd/i) ? street : named("the bridge"));
    case "passage":
      return `${move} through the passage${onward}`;
    case "square":
      return cross(street ?? "the square");
    case "street":
      if (street === null) return `${move} along the path${onward}`;
      return `${move} ${entersStreet ? "onto" : "along"} ${street}`;
  }
}

/** "Turn left onto Tárnok utca". It holds a distance only where there is no path to follow. */
export function wordStep(step: Step): string {
  const { sight, ground, staysOn } = step;
  const way = staysOn ? wordSameWay(step) : wordNewWay(step);
  if (!sight) return way;
  if (!sight.side) return `${way}, towards ${sight.name}`;
  return `${way}, ${ground === "square" ? "with" : "passing"} ${sight.name} on your ${sight.side}`;
}

/** "Past Fisherman's Bastion and Matthias Church", or null for a leg that passes no landmark. */
export function wordSights({ sights }: Pick<Leg, "sights">): string | null {
  const names = sights.map(({ name }) => name);
  const last = names.pop();
  if (last === undefined) return null;
  return names.length > 0 ? `Past ${names.join(", ")} and ${last}` : `Past ${last}`;
}
