import { compassPoint } from "../geo/wording";
import { formatWalkingDistance } from "../walks/wording";
import type { Advice } from "./advice";

const NOW_METRES = 12;

interface AdviceWords {
  /** How far off the thing is, where that is known. */
  figure: string | null;
  text: string;
  detail: string | null;
}

export interface Destination {
  title: string;
  addressHint: string;
  /** Where the walk starts, when the stop is its first. */
  startsAt: string | null;
}

export function wordAdvice(
  advice: Advice,
  { title, addressHint, startsAt }: Destination,
): AdviceWords {
  switch (advice.kind) {
    case "step": {
      const { step, soonAfter, inMetres } = advice;
      const figure =
        inMetres !== null && inMetres >= NOW_METRES ? formatWalkingDistance(inMetres) : "Now";
      const length = formatWalkingDistance(step.lengthMetres);
      const detail = soonAfter
        ? `After ${length}: ${soonAfter.text}`
        : `Then keep on for ${length}`;
      return { figure: inMetres === null ? null : figure, text: step.text, detail };
    }
    case "last-stretch": {
      const detail = advice.street && `Along ${advice.street}`;
      return {
        figure: formatWalkingDistance(advice.inMetres),
        text: `Keep on to ${title}`,
        detail,
      };
    }
    case "arrived":
      return { figure: null, text: `Look for ${title}`, detail: addressHint };
    case "wrong-way":
      return {
        figure: null,
        text: "Wrong way",
        detail: `Turn round and head ${compassPoint(advice.pointer.bearing)} for ${title}`,
      };
    case "off-route":
      return {
        figure: formatWalkingDistance(advice.pointer.metres),
        text: "Off route",
        detail: `Head ${compassPoint(advice.pointer.bearing)} to rejoin it`,
      };
    case "join":
      return {
        figure: formatWalkingDistance(advice.pointer.metres),
        text: `Head ${compassPoint(advice.pointer.bearing)} to the route`,
        detail: null,
      };
    case "approach":
      return {
        figure: formatWalkingDistance(advice.pointer.metres),
        text: `Head ${compassPoint(advice.pointer.bearing)} to ${startsAt ? "the start" : title}`,
        detail: startsAt,
      };
  }
}
