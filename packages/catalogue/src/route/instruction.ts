import type { Manoeuvre, WalkStep } from "@statue-hunt/core/catalogue/walk";
import { compassPoint } from "@statue-hunt/core/geo/wording";
import {
  CORNER_DEGREES,
  dogLegBetween,
  entryHeading,
  type Stretch,
  TURN_DEGREES,
  turnBetween,
} from "./turns";

type Instruction = Pick<WalkStep, "manoeuvre" | "text" | "street">;

interface Move {
  manoeuvre: Manoeuvre;
  words: string;
}

const SHARP_DEGREES = 130;
const TURN_BACK_DEGREES = 160;

const sideOf = (turn: number) => (turn < 0 ? "left" : "right");

function moveFor(turn: number): Move {
  const side = sideOf(turn);
  const angle = Math.abs(turn);
  if (angle < TURN_DEGREES) return { manoeuvre: "straight", words: "Continue" };
  if (angle < CORNER_DEGREES) return { manoeuvre: `slight-${side}`, words: `Bear ${side}` };
  if (angle < SHARP_DEGREES) return { manoeuvre: side, words: `Turn ${side}` };
  if (angle < TURN_BACK_DEGREES) return { manoeuvre: `sharp-${side}`, words: `Turn sharp ${side}` };
  return { manoeuvre: "turn-back", words: "Turn back" };
}

/** Two corners too close for an instruction each share one. */
function moveBetween(before: Stretch, after: Stretch): Move {
  const dogLeg = dogLegBetween(before, after);
  if (!dogLeg) return moveFor(turnBetween(before, after));
  const [first, second] = [sideOf(dogLeg[0]), sideOf(dogLeg[1])] as const;
  return {
    manoeuvre: first,
    words: `Turn ${first}, then ${second}${first === second ? " again" : ""}`,
  };
}

/** After searching for a statue a walker may face any way, so a leg opens by the compass. */
function departure(stretch: Stretch, arrival: Stretch | undefined): Move {
  const goesBack = arrival && Math.abs(turnBetween(arrival, stretch)) >= TURN_BACK_DEGREES;
  const way = compassPoint(entryHeading(stretch));
  return { manoeuvre: "depart", words: goesBack ? `Head back ${way}` : `Head ${way}` };
}

function sentence({ manoeuvre, words }: Move, { street, ground }: Stretch, before?: Stretch) {
  const named = street === null ? "" : ` (${street})`;
  const keepsGoing = manoeuvre === "depart" || manoeuvre === "turn-back";
  if (ground === "steps")
    return `${manoeuvre === "straight" ? "Take" : `${words} and take`} the steps${named}`;
  if (ground === "bridge") return `${words} ${keepsGoing ? "over" : "onto"} the bridge${named}`;
  if (ground === "passage") return `${words} through the passage`;
  if (street === null) return `${words} along the path`;
  if (street !== before?.street) return `${words} ${keepsGoing ? "along" : "onto"} ${street}`;
  return `${words} ${keepsGoing || manoeuvre === "straight" ? "along" : "to stay on"} ${street}`;
}

/** `before` is the leg's previous stretch, and `arrival` the last one of the leg before. */
export function instructionFor(stretch: Stretch, before?: Stretch, arrival?: Stretch): Instruction {
  const move = before ? moveBetween(before, stretch) : departure(stretch, arrival);
  const { ground, street } = stretch;
  const showsGround = before && (ground === "steps" || ground === "bridge");
  const manoeuvre = showsGround ? ground : move.manoeuvre;
  return { manoeuvre, text: sentence(move, stretch, before), street };
}
