import { compassPoint, formatDistance } from "../geo/wording";
import type { Leg, Step, Turn } from "./leg";

/** What the sign beside a step shows. */
export type Manoeuvre = Step["turn"] | "steps" | "bridge";

const TURN_WORDS: Record<Turn, string> = {
  straight: "Continue",
  "slight-left": "Bear left",
  left: "Turn left",
  "sharp-left": "Turn sharp left",
  "slight-right": "Bear right",
  right: "Turn right",
  "sharp-right": "Turn sharp right",
  "turn-back": "Turn round",
};

/** A turn matters more than what is underfoot. */
export const manoeuvreOf = ({ turn, ground }: Step): Manoeuvre =>
  turn === "straight" && (ground === "steps" || ground === "bridge") ? ground : turn;

function wordMove({ turn, secondTurn, bearing }: Step): string {
  const first = turn === "depart" ? `Head ${compassPoint(bearing)}` : TURN_WORDS[turn];
  if (!secondTurn) return first;
  return `${first}, then ${secondTurn.side}${turn.endsWith(secondTurn.side) ? " again" : ""}`;
}

function wordWay(step: Step): string {
  const { turn, ground, street, staysOn } = step;
  const move = wordMove(step);
  /** "Take the steps", or "Turn left and take the steps". */
  const moveAnd = (verb: string, what: string) =>
    `${turn === "straight" ? verb : `${move} and ${verb.toLowerCase()}`} ${what}`;
  const named = (what: string) => (street === null ? what : `${what} (${street})`);

  switch (ground) {
    case "off-path": {
      const distance = formatDistance(Math.max(10, Math.round(step.lengthMetres / 10) * 10));
      return `${move} for ${distance}${street === null ? "" : ` to ${street}`}`;
    }
    case "steps":
      return staysOn ? `${move} with the steps` : moveAnd("Take", named("the steps"));
    case "bridge":
      if (staysOn) return `${move} on the bridge`;
      return moveAnd("Cross", street?.match(/bridge|viaduct|híd/i) ? street : named("the bridge"));
    case "passage":
      return `${move} ${staysOn ? "in" : "through"} the passage`;
    case "square":
      return staysOn ? `${move} across the square` : moveAnd("Cross", street ?? "the square");
    case "street":
      if (street === null) return `${move} along the path`;
      if (turn === "depart" || turn === "turn-back") return `${move} along ${street}`;
      return `${move} ${staysOn ? "to stay on" : "onto"} ${street}`;
  }
}

/** "Turn left onto Tárnok utca". It holds a distance only where there is no path to follow. */
export function wordStep(step: Step): string {
  const { sight } = step;
  return sight ? `${wordWay(step)}, with ${sight.name} on your ${sight.side}` : wordWay(step);
}

/** "Past Fisherman's Bastion and Matthias Church", or null for a leg that passes no landmark. */
export function wordSights({ sights }: Pick<Leg, "sights">): string | null {
  const names = sights.map(({ name }) => name);
  const last = names.pop();
  if (last === undefined) return null;
  return names.length > 0 ? `Past ${names.join(", ")} and ${last}` : `Past ${last}`;
}
