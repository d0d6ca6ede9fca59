import { nearestStation } from "@statue-hunt/core/catalogue/place";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Fix } from "@statue-hunt/core/geo/types";
import type { WalkStart } from "@statue-hunt/core/planner/madeWalkSchema";
import { distancesFrom } from "@statue-hunt/core/routing/route";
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

function useCanWalkFrom(here: WalkStart | null): boolean {
  const network = useNetwork();
  if (!here) return false;
  return !network || distancesFrom(network, here, [...network.stops.keys()]).some(Number.isFinite);
}

/**
 * Where the walk begins: at the chosen place, or else where the user is. When that is unknown or
 * out of reach, the station nearest to the middle of the Map tab stands in.
 */
export function useStart(placeId: string | undefined) {
  const places = usePlaces();
  const mapCentre = useRecords((records) => records.settings.mapCamera);
  const here = useHere();
  const canWalk = useCanWalkFrom(here);
  const chosen = places.find(({ id }) => id === placeId);
  const standIn =
    (mapCentre && nearestStation(places, mapCentre)?.station) ??
    places.find(({ id }) => id === CENTRAL_STATION_ID);
  const elsewhere: WalkStart | null = chosen ?? standIn ?? null;
  const isHere = canWalk && !chosen;
  return {
    start: elsewhere && (isHere ? here : elsewhere),
    standsIn: !!elsewhere && !isHere && !chosen,
    isOutOfReach: !!here && !canWalk,
  };
}
