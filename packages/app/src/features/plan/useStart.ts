import { isStation, type Place } from "@statue-hunt/core/catalogue/place";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Fix, Point } from "@statue-hunt/core/geo/types";
import type { WalkStart } from "@statue-hunt/core/planner/madeWalkSchema";
import type { Network } from "@statue-hunt/core/routing/network";
import { canWalkFrom } from "@statue-hunt/core/routing/route";
import { useEffect, useState } from "react";
import { useNetwork } from "@/catalogue/network";
import { usePlaces } from "@/catalogue/places";
import { fixSource } from "@/stores/position";
import { useRecords } from "@/stores/records";

const CENTRAL_STATION_ID = "metro-deak-ferenc-ter";
/** Enough for a fix indoors, as in a hotel room. */
const ROUGHEST_METRES = 200;
/** The walk on the screen must not change with every wobble of GPS. */
const MOVED_METRES = 50;
const SAME_TOWN_METRES = 5000;

function followFix(here: WalkStart | null, fix: Fix | null): WalkStart | null {
  if (!fix || (fix.accuracyMetres ?? 0) > ROUGHEST_METRES) return here;
  if (here && distanceMetres(here, fix) < MOVED_METRES) return here;
  return { lat: fix.lat, lon: fix.lon, name: null };
}

function useHere(): WalkStart | null {
  const [here, setHere] = useState(() => followFix(null, fixSource.get()));
  useEffect(
    () => fixSource.subscribe(() => setHere((last) => followFix(last, fixSource.get()))),
    [],
  );
  return here;
}

/** The nearest station that paths lead from, or in a town without one, its nearest such place. */
function startNear(network: Network, places: readonly Place[], centre: Point): Place | undefined {
  return places
    .map((place) => ({ place, metres: distanceMetres(place, centre) }))
    .filter(({ place, metres }) => metres <= SAME_TOWN_METRES && place.kind !== "quarter")
    .sort((a, b) => Number(isStation(b.place)) - Number(isStation(a.place)) || a.metres - b.metres)
    .find(({ place }) => canWalkFrom(network, place))?.place;
}

/**
 * Where the walk begins: at the chosen place, or else where the user is. When that is unknown or
 * out of reach, the station nearest to the middle of the Map tab stands in.
 */
export function useStart(placeId: string | undefined) {
  const places = usePlaces();
  const mapCentre = useRecords((records) => records.settings.mapCamera);
  const here = useHere();
  const network = useNetwork();
  const canWalk = !!here && (!network || canWalkFrom(network, here));
  const chosen = places.find(({ id }) => id === placeId);
  const standIn =
    (mapCentre && network && startNear(network, places, mapCentre)) ??
    places.find(({ id }) => id === CENTRAL_STATION_ID);
  const elsewhere: WalkStart | null = chosen ?? standIn ?? null;
  const isHere = canWalk && !chosen;
  return {
    start: elsewhere && (isHere ? here : elsewhere),
    standsIn: !!elsewhere && !isHere && !chosen,
    isOutOfReach: !!here && !canWalk,
  };
}
