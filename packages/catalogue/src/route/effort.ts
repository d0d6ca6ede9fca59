import type { Tags } from "./streets";

/** How many metres of pavement a walker would rather take than one metre of each kind of way. */
const EFFORT: Record<string, number> = {
  pedestrian: 1,
  footway: 1,
  living_street: 1.05,
  residential: 1.15,
  unclassified: 1.2,
  path: 1.25,
  cycleway: 1.3,
  tertiary: 1.2,
  secondary: 1.35,
  service: 1.4,
  track: 1.5,
  steps: 1.6,
  platform: 1.6,
  primary: 1.75,
  corridor: 6,
  trunk: 8,
};

/** Budapest's lower quays are fast roads at water level, and close in a flood. */
const LOWER_QUAYS = new Set(
  [
    "Angelo Rotta",
    "Carl Lutz",
    "Friedrich Born",
    "Henryk Sławik",
    "Id. Antall József",
    "Jane Haining",
    "Raoul Wallenberg",
    "Salkaházi Sára",
    "Slachta Margit",
    "Sztehlo Gábor",
    "Valdemar és Nina Langlet",
  ].map((name) => `${name} rakpart`),
);

const FOOT_WAYS = new Set(["pedestrian", "footway", "path", "steps", "cycleway", "corridor"]);
const CLOSED = new Set(["no", "private"]);

/** OpenStreetMap also writes `bridge=viaduct`, and sometimes `bridge=no`. */
export const isSet = (value: Tags["bridge"]): boolean => value != null && value !== "no";

export const isLowerQuay = (name: Tags["name"]): boolean => LOWER_QUAYS.has(name ?? "");

export const isForWalkers = (tags: Tags): boolean => FOOT_WAYS.has(tags.highway);

/** Null where nobody should walk. */
export function effortOf(tags: Tags): number | null {
  const effort = EFFORT[tags.highway.replace(/_link$/, "")];
  if (effort === undefined || CLOSED.has(tags.foot ?? tags.access ?? "")) return null;
  if (isSet(tags.tunnel)) return isForWalkers(tags) ? effort * 1.5 : null;
  if (isForWalkers(tags)) return effort;
  // Slip roads, flyovers, car parks and drives seldom have a pavement.
  const isForCars = tags.highway.endsWith("_link") || isSet(tags.bridge) || tags.service != null;
  return effort * (isForCars ? 1.6 : 1) * (isLowerQuay(tags.name) ? 5 : 1);
}
