import { boxAround, boxHolds, growBox } from "../geo/box";
import { toPoint } from "../geo/sphere";
import type { LonLat, Point } from "../geo/types";
import type { Leg } from "../routing/leg";
import { lineBetween, nearestMark, trackOf } from "./track";

/** About a minute's detour. */
const NEAR_ROUTE_METRES = 80;

/** The part of a leg between two distances that follows known paths. */
export const pathOf = (leg: Leg, fromMetres = 0, toMetres = Infinity): LonLat[] =>
  lineBetween(
    leg.line,
    Math.max(fromMetres, leg.offPath.startMetres),
    Math.min(
      toMetres,
      leg.offPath.endMetres > 0 ? leg.lengthMetres - leg.offPath.endMetres : Infinity,
    ),
  );

/** The dashed ends of a leg that lie beyond a distance along it. */
export const dashesOf = ({ line, lengthMetres, offPath }: Leg, fromMetres = 0): LonLat[][] =>
  [
    lineBetween(line, fromMetres, offPath.startMetres),
    lineBetween(line, Math.max(fromMetres, lengthMetres - offPath.endMetres), lengthMetres),
  ].filter((dashes) => dashes.length > 0);

/** Those of some points that a line passes near. */
export function nearLine<P extends Point>(line: LonLat[], points: readonly P[]): P[] {
  const box = growBox(boxAround(line.map(toPoint)), NEAR_ROUTE_METRES);
  return points.filter(
    (point) => boxHolds(box, point) && nearestMark(trackOf({ line }), point, NEAR_ROUTE_METRES),
  );
}
