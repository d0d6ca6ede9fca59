import { compassPoint } from "../geo/wording";
import { wordStep } from "../routing/wording";
import { formatWalkingDistance } from "../walks/wording";
import type { Advice } from "./advice";

const NOW_METRES = 12;

interface AdviceWords {
  /** How far off the thing is, where that is known. */
  figure: string | null;
  text: string;
  detail: string | null;
}

export interface DestinationWords {
  title: string;
  /** Where a statue stands. Null for the start that a walk leads back to. */
  address: string | null;
  /** The distance in a straight line, from any fix however rough: "About 2.9 km". */
  distance: string | null;
}

function wordTurn({ step, soonAfter, inMetres }: Advice & { kind: "step" }): AdviceWords {
  const length = formatWalkingDistance(step.lengthMetres);
  // A leg's first turn rests on a guess at which way the walker faces. The compass does not.
  const isGuessed = step.atMetres === 0 && step.turn !== "depart";
  const onward = `${isGuessed ? `Head ${compassPoint(step.bearing)}` : "Then keep on"} for ${length}`;
  return {
    figure:
      inMetres === null ? null : inMetres < NOW_METRES ? "Now" : formatWalkingDistance(inMetres),
    text: wordStep(step),
    detail: soonAfter && !isGuessed ? `After ${length}: ${wordStep(soonAfter)}` : onward,
  };
}

export function wordAdvice(
  advice: Advice,
  { title, address, distance }: DestinationWords,
): AdviceWords {
  const words = (text: string, detail: string | null, metres: number | null = null) => ({
    figure: metres === null ? null : formatWalkingDistance(metres),
    text,
    detail,
  });
  switch (advice.kind) {
    case "set-out":
      return words(
        `Make your way to ${title}`,
        [address, distance && `${distance} away`].filter(Boolean).join(" · "),
      );
    case "no-route":
      return distance
        ? words(`${distance} away`, "No directions from here. The radar points the way")
        : words(`Make your way to ${title}`, "No directions from here");
    case "step":
      return wordTurn(advice);
    case "off-path":
      return words(wordStep(advice.step), "Take any street that leads that way");
    case "off-route":
      return words("Off route", wordStep(advice.step));
    case "last-stretch":
      return words(
        `Keep on to ${title}`,
        advice.street && `Along ${advice.street}`,
        advice.inMetres,
      );
    case "approach":
      return words(`Head ${compassPoint(advice.bearing)} to ${title}`, null, advice.metres);
    case "wrong-way":
      return words("Wrong way", `Turn round and head ${compassPoint(advice.bearing)} for ${title}`);
    case "arrived":
      if (address === null) return words(`You're back at ${title}`, null);
      return words(
        `Look for ${title}`,
        advice.onward ? `Then: ${wordStep(advice.onward)}` : address,
      );
  }
}
