import type { Manoeuvre, WalkStep } from "@statue-hunt/core/catalogue/walk";
import { compassPoint } from "@statue-hunt/core/geo/wording";
import { entryHeading, type Stretch, TURN_DEGREES, turnBetween } from "./stretches";

type Instruction = Pick<WalkStep, "manoeuvre" | "text" | "street">;

interface Move {
  manoeuvre: Manoeuvre;
  words: string;
}

const TURN_BACK_DEGREES = 160;

function moveFor(turn: number): Move {
  const side = turn < 0 ? "left" : "right";
  const angle = Math.abs(turn);
  if (angle < TURN_DEGREES) return { manoeuvre: "straight", words: "Continue" };
  if (angle < 60) return { manoeuvre: `slight-${side}`, words: `Bear ${side}` };
  if (angle < 130) return { manoeuvre: side, words: `Turn ${side}` };
  if (angle < TURN_BACK_DEGREES) return { manoeuvre: `sharp-${side}`, words: `Turn sharp ${side}` };
  return { manoeuvre: "turn-back", words: "Turn back" };
}

/** After searching for a statue a walker may face any way, so a leg opens by the compass. */
function departure(stretch: Stretch, arrival: Stretch | undefined): Move {
  const goesBack = arrival && Math.abs(turnBetween(arrival, stretch)) >= TURN_BACK_DEGREES;
  const way = compassPoint(entryHeading(stretch));
  return { manoeuvre: "depart", words: goesBack ? `Head back ${way}` : `Head ${way}` };
}

function onTheLevel(move: Move, street: string | null, previousStreet: string | null): string {
  if (street === null) return `${move.words} along the path`;
  const staysOn = street === previousStreet;
  if (["depart", "turn-back"].includes(move.manoeuvre)) return `${move.words} along ${street}`;
  if (move.manoeuvre === "straight") return `Continue ${staysOn ? "along" : "onto"} ${street}`;
  return `${move.words} ${staysOn ? "to stay on" : "onto"} ${street}`;
}

function instruct(move: Move, { street, ground }: Stretch, before?: Stretch): Instruction {
  if (ground === "level") {
    const text = onTheLevel(move, street, before?.street ?? null);
    return { manoeuvre: move.manoeuvre, text, street };
  }
  const [verb, object] = {
    steps: ["Take", street ? `the steps (${street})` : "the steps"],
    bridge: ["Cross", street ? `the bridge (${street})` : "the bridge"],
    passage: ["Go", "through the passage"],
  }[ground];
  const opening = move.manoeuvre === "straight" ? verb : `${move.words} and ${verb?.toLowerCase()}`;
  const keepsMove = move.manoeuvre === "depart" || ground === "passage";
  return { manoeuvre: keepsMove ? move.manoeuvre : ground, text: `${opening} ${object}`, street };
}

/** `before` is the leg's previous stretch, and `arrival` the last one of the leg before. */
export const instructionFor = (
  stretch: Stretch,
  before: Stretch | undefined,
  arrival?: Stretch,
): Instruction =>
  instruct(
    before ? moveFor(turnBetween(before, stretch)) : departure(stretch, arrival),
    stretch,
    before,
  );
