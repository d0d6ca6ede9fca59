import { pictures } from "@statue-hunt/catalogue/data/pictures.js";
import { CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { GONE_LABEL, isApproximate, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Pin } from "@statue-hunt/map/types";

/** Title, category and state, for a screen reader. */
const describeStatue = (statue: Statue, found: boolean, starred: boolean): string =>
  `${statue.title}, ${CATEGORY_NAMES[statue.category]}, ${found ? "found" : "not found"}` +
  (isInPlace(statue) ? "" : `, ${GONE_LABEL}`) +
  (starred ? ", on my list" : "");

// The same pin each time lets the renderers skip what has not changed.
const lastPin = new WeakMap<Statue, Pin>();

export function toPin(statue: Statue, found: boolean, starred = false): Pin {
  const known = lastPin.get(statue);
  if (known?.found === found && known.starred === starred) return known;
  const pin: Pin = {
    id: statue.id,
    lat: statue.lat,
    lon: statue.lon,
    label: describeStatue(statue, found, starred),
    name: statue.title,
    emblem: pictures[statue.imageAsset],
    category: statue.category,
    found,
    starred,
    gone: !isInPlace(statue),
    searchRadiusMetres: isApproximate(statue) ? statue.accuracyMetres : null,
  };
  lastPin.set(statue, pin);
  return pin;
}
