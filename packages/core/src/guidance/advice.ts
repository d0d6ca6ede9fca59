import { bearingDegrees, distanceMetres } from "../geo/sphere";
import { withHeading } from "../routing/directions";
import type { Leg, Step } from "../routing/leg";
import { minutesFor } from "../walks/pace";
import { ARRIVAL_METRES } from "./arrival";
import type { Guidance } from "./guidance";
import { metresLeftOn, onwardLegs, START_ID, totalMetres } from "./itinerary";
import { isOffPath, stepIndexAt } from "./steps";
import { bearingAlong, trackOf } from "./track";

const LOOK_AHEAD_METRES = 30;
const SOON_METRES = 35;

/** The one thing to tell the walker now. `inMetres` is null by hand. */
export type Advice =
  /** Nobody knows where the walker is. */
  | { kind: "set-out" }
  /** No path serves from where they are. */
  | { kind: "no-route" }
  /** `soonAfter` follows too closely to wait. */
  | { kind: "step"; step: Step; soonAfter: Step | undefined; inMetres: number | null }
  /** On a dashed stretch, of which `step` is what is left. */
  | { kind: "off-path" | "off-route"; step: Step }
  /** The stop comes before any further turn. */
  | { kind: "last-stretch"; street: string | null; inMetres: number | null }
  /** The path has run out short of the statue. */
  | { kind: "approach"; metres: number; bearing: number }
  | { kind: "wrong-way"; bearing: number }
  /** On a revisit, `onward` is the turn to take for the stop after. */
  | { kind: "arrived"; onward: Step | undefined };

function onwardStep({ itinerary, leg }: Guidance): Step | undefined {
  const [onward] = itinerary.isRevisit ? onwardLegs(itinerary) : [];
  const knowsHeading =
    leg && leg.lengthMetres > ARRIVAL_METRES && !isOffPath(leg, leg.lengthMetres);
  return (onward && knowsHeading ? withHeading(onward, leg.arrivalBearing) : onward)?.steps[0];
}

function adviseAlong(leg: Leg, guidance: Guidance): Advice {
  const { fix, atMetres, destination } = guidance;
  const index = stepIndexAt(leg, atMetres);
  const step = leg.steps[index];
  const left = metresLeftOn({ leg, atMetres });

  if (step?.ground === "off-path" && atMetres >= step.atMetres) {
    const kind = fix && guidance.rerouted === "strayed" && index === 0 ? "off-route" : "off-path";
    return { kind, step: { ...step, lengthMetres: step.atMetres + step.lengthMetres - atMetres } };
  }
  if (fix && guidance.wrongWay) {
    const bearing = bearingAlong(trackOf(leg), atMetres, atMetres + LOOK_AHEAD_METRES);
    return { kind: "wrong-way", bearing };
  }
  if (fix && left <= ARRIVAL_METRES) {
    const metres = distanceMetres(fix, destination);
    return { kind: "approach", metres, bearing: bearingDegrees(fix, destination) };
  }
  if (!step)
    return {
      kind: "last-stretch",
      street: leg.steps.at(-1)?.street ?? null,
      inMetres: fix && left,
    };
  const soonAfter = step.lengthMetres < SOON_METRES ? leg.steps[index + 1] : undefined;
  return { kind: "step", step, soonAfter, inMetres: fix && Math.max(0, step.atMetres - atMetres) };
}

export function advise(guidance: Guidance): Advice {
  if (guidance.arrived) return { kind: "arrived", onward: onwardStep(guidance) };
  if (guidance.leg) return adviseAlong(guidance.leg, guidance);
  return { kind: guidance.from ? "no-route" : "set-out" };
}

/** Whether the advice tells the walker that they are not going where they should. */
export const isWarning = (advice: Advice): boolean =>
  advice.kind === "wrong-way" ||
  advice.kind === "off-route" ||
  (advice.kind === "step" && advice.step.turn === "turn-back" && advice.step.atMetres === 0);

/** What one fix brought about that someone who is looking at the street should not miss. */
export function eventBetween(before: Guidance, now: Guidance): "arrived" | "astray" | null {
  if (!now.fix || now.destination !== before.destination) return null;
  if (now.arrived) return before.arrived ? null : "arrived";
  if (isWarning(advise(before))) return null;
  const hasLeftLeg = now.rerouted === "strayed" && now.leg !== before.leg;
  return hasLeftLeg || isWarning(advise(now)) ? "astray" : null;
}

/** The way to the next destination, where that is known, and on to all the others. */
export function leftToWalk({ itinerary, leg, atMetres }: Guidance) {
  const metres = (leg ? metresLeftOn({ leg, atMetres }) : 0) + totalMetres(onwardLegs(itinerary));
  const stops = itinerary.destinations.filter(({ id }) => id !== START_ID).length;
  return { metres, minutes: minutesFor(metres, itinerary.isWalk ? stops : 0) };
}
