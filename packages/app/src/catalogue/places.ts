import placesJson from "@statue-hunt/catalogue/data/places.json";
import type { Place } from "@statue-hunt/core/catalogue/place";

export const places = placesJson as Place[];
export const placeById = new Map(places.map((place) => [place.id, place]));
