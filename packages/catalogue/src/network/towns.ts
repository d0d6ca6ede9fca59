import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Entry } from "../content/ContentFolder";
import type { DistrictsById } from "../statues/loadDistricts";
import type { WalkPlan } from "../walks/readWalkPlans";
import { stopWaypoint, type Waypoint } from "../walks/waypoints";

/** What the routes of one town have to join. */
export interface Town {
  name: string;
  statues: Waypoint[];
  walks: Entry<WalkPlan>[];
}

export function townsOf(
  districts: DistrictsById,
  statues: Statue[],
  walks: Entry<WalkPlan>[],
): Town[] {
  const stops = walks.flatMap(({ value }) => value.stops);
  const townOf = (statue?: Statue) => districts.get(statue?.districtId ?? "")?.district.town ?? "";
  return [...new Set(statues.map(townOf))].map((name) => ({
    name,
    statues: statues
      .filter(
        (statue) => townOf(statue) === name && isInPlace(statue) && statue.access !== "private",
      )
      .map((statue) => {
        const standAt = stops.find((stop) => stop.statue === statue && stop.standAt)?.standAt;
        return stopWaypoint({ statue, standAt: standAt ?? null });
      }),
    walks: walks.filter(({ value }) => townOf(value.stops[0]?.statue) === name),
  }));
}
