import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { Leg } from "@statue-hunt/core/routing/leg";
import type { Network } from "@statue-hunt/core/routing/network";
import { scenicLeg } from "@statue-hunt/core/routing/route";
import { minutesFor } from "@statue-hunt/core/walks/pace";
import type { WalkPlan } from "./readWalkPlans";

const metresOf = (legs: Leg[]): number =>
  Math.round(legs.reduce((sum, { lengthMetres }) => sum + lengthMetres, 0) * 10) / 10;

/** Every figure is measured on the legs that the app will guide along, so they cannot disagree. */
export function assembleWalk({ order: _order, stops, ...about }: WalkPlan, network: Network): Walk {
  const stopIds = stops.map(({ statue }) => statue.id);
  const legs = stopIds.flatMap(
    (id, index) => scenicLeg(network, about.id, id, stopIds[index + 1] ?? id) ?? [],
  );
  const metres = metresOf(legs);
  return {
    ...about,
    stopIds,
    routeGeoJson: {
      type: "LineString",
      coordinates: legs.flatMap(({ line }, index) => (index === 0 ? line : line.slice(1))),
    },
    lengthKm: Math.round(metres / 10) / 100,
    estMinutes: minutesFor(metres, stops.length),
    hasSteps: legs.some(({ hasSteps }) => hasSteps),
    hasIndoorStop: stops.some(({ statue }) => statue.access === "indoors"),
    stops: stops.map(({ statue, story, lookFor }, index) => ({
      statueId: statue.id,
      atMetres: metresOf(legs.slice(0, index)),
      story,
      lookFor,
    })),
  };
}
