import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { Bank } from "./kinds";

export const PLACE_KINDS = [
  "metro",
  "station",
  "bridge",
  "square",
  "landmark",
  "park",
  "hill",
  "quarter",
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Somewhere to steer by. A quarter's point is only where its label goes. */
export interface Place extends Point {
  id: string;
  name: string;
  /** Null where it is the same as `name`. */
  localName: string | null;
  aliases: string[];
  kind: PlaceKind;
  town: string;
  /** Set for Budapest's stations. */
  bank: Bank | null;
  /** The metro lines that stop there, such as "M2". */
  lines: string[];
}

export const isStation = ({ kind }: Place): boolean => kind === "metro" || kind === "station";

/** "Batthyány tér (M2)", "Keleti Station". */
export const stationName = ({ name, lines }: Place): string =>
  lines.length > 0 ? `${name} (${lines.join(", ")})` : name;

/** A station further off than this is no help to someone on foot. */
const STATION_REACH_METRES = 5000;

/** In a straight line, but never across the Danube when the point says which bank it is on. */
export function nearestStation(
  places: readonly Place[],
  point: Point & { bank?: Bank | null },
): { station: Place; metres: number } | undefined {
  return places
    .filter(isStation)
    .filter(({ bank }) => !bank || !point.bank || bank === point.bank)
    .map((station) => ({ station, metres: distanceMetres(station, point) }))
    .filter(({ metres }) => metres <= STATION_REACH_METRES)
    .sort((a, b) => a.metres - b.metres)[0];
}
