import type { Walk, WalkLeg } from "@statue-hunt/core/catalogue/walk";
import { distanceMetres, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { minutesFor } from "@statue-hunt/core/walks/pace";
import type { WalkPlan } from "./readWalkPlans";
import type { Route } from "./routeFile";

const toDecimetre = (metres: number): number => Math.round(metres * 10) / 10;

/** Every distance is measured here, along the line that ships, so that they cannot disagree. */
function measure(route: Route): { line: Point[]; legs: WalkLeg[]; stopMetres: number[] } {
  const line: Point[] = [];
  const stopMetres = [0];
  let walked = 0;

  const legs = route.legs.map((leg) => {
    const legStart = toDecimetre(walked);
    const steps = leg.steps.map(({ line: points, ...instruction }) => {
      const atMetres = toDecimetre(walked);
      for (const point of points) {
        const last = line.at(-1);
        const metres = last ? distanceMetres(last, point) : 0;
        if (!last || metres > 0) line.push(point);
        walked += metres;
      }
      return { ...instruction, atMetres, lengthMetres: toDecimetre(walked - atMetres) };
    });
    const legEnd = toDecimetre(walked);
    const lengthMetres = toDecimetre(legEnd - legStart);
    const stepsBack = leg.stepsBack.map(({ afterMetres, ...instruction }, index) => ({
      ...instruction,
      atMetres: toDecimetre(legEnd - afterMetres),
      lengthMetres: toDecimetre(
        (leg.stepsBack[index + 1]?.afterMetres ?? lengthMetres) - afterMetres,
      ),
    }));
    stopMetres.push(legEnd);
    return { lengthMetres, minutes: minutesFor(lengthMetres, 0), steps, stepsBack };
  });
  return { line, legs, stopMetres };
}

export function assembleWalk({ order: _order, stops, ...about }: WalkPlan, route: Route): Walk {
  const { line, legs, stopMetres } = measure(route);
  const metres = Math.max(...stopMetres);
  return {
    ...about,
    stopIds: stops.map(({ statue }) => statue.id),
    routeGeoJson: { type: "LineString", coordinates: line.map(toLonLat) },
    lengthKm: Math.round(metres / 10) / 100,
    estMinutes: minutesFor(metres, stops.length),
    hasSteps: route.hasSteps,
    hasIndoorStop: stops.some(({ statue }) => statue.access === "indoors"),
    stops: stops.map(({ statue, story, lookFor }, index) => ({
      statueId: statue.id,
      atMetres: stopMetres[index] ?? 0,
      story,
      lookFor,
    })),
    legs,
  };
}
