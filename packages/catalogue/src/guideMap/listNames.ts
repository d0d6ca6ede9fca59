import { type GuideName, SIGHT_SYMBOLS } from "@statue-hunt/core/catalogue/guideMap";
import type { Place } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { z } from "zod/v3";
import type { ContentFolder } from "../content/ContentFolder";
import { id, oneOf, yesOrNo } from "../content/fields";
import type { DistrictsById } from "../statues/loadDistricts";
import { measureRing } from "./curves";
import type { Sketch } from "./readSketches";

const sightSchema = z.object({ place: id, symbol: oneOf(SIGHT_SYMBOLS), major: yesOrNo }).strict();

/** A square this near a metro station is the station's namesake, and would say it twice. */
const NAMESAKE_METRES = 110;

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Each town with a statue, named amid its statues. Those with the most come first. */
export function townNames(districts: DistrictsById, statues: Statue[]): GuideName[] {
  const townOf = (statue: Statue) => districts.get(statue.districtId)?.district.town ?? "";
  return [...new Set(statues.map(townOf))]
    .map((name) => ({ name, own: statues.filter((statue) => townOf(statue) === name) }))
    .sort((a, b) => b.own.length - a.own.length)
    .map(({ name, own }, rank) => ({
      kind: "town",
      ...(rank === 0 && { major: true }),
      name,
      lat: median(own.map(({ lat }) => lat)),
      lon: median(own.map(({ lon }) => lon)),
    }));
}

/** The sights in their order, then the other places. */
export function placeNames(content: ContentFolder, places: Place[]): GuideName[] {
  const nameOf = ({ kind, name, lat, lon, lines }: Place): GuideName => ({
    ...{ kind, name, lat, lon },
    ...(lines.length > 0 && { lines }),
    ...(["station", "park", "hill"].includes(kind) && { major: true }),
  });
  const left = new Map(places.map((place) => [place.id, place]));
  const sights = content
    .readList("sights.yaml", sightSchema)
    .flatMap(({ value, complain }): GuideName[] => {
      const { symbol, major } = value;
      const place = left.get(value.place);
      left.delete(value.place);
      if (!place) complain(`"${value.place}" is not in places.yaml, or is listed twice`, "place");
      return place ? [{ ...nameOf(place), kind: "landmark", symbol, ...(major && { major }) }] : [];
    });
  const isNamesake = (place: Place) =>
    place.kind === "square" &&
    places.some(
      (other) => other.kind === "metro" && distanceMetres(place, other) < NAMESAKE_METRES,
    );
  return [...sights, ...[...left.values()].filter((place) => !isNamesake(place)).map(nameOf)];
}

/** Buda and Pest, district numbers, and the parks and lakes that no place names. */
export const sketchNames = (sketches: Sketch[], places: Place[]): GuideName[] =>
  sketches.flatMap(({ kind, name, points }): GuideName[] => {
    if (kind === "bank")
      return points.map(({ lat, lon }) => ({ kind: "quarter", name, lat, lon, major: true }));
    if (kind === "district") return points.map(({ lat, lon }) => ({ kind, name, lat, lon }));
    if ((kind !== "park" && kind !== "lake") || places.some((place) => place.name === name))
      return [];
    const { lat, lon, area } = measureRing(points);
    return [{ kind, name, lat, lon, ...(Math.abs(area) > 0.01 && { major: true }) }];
  });
