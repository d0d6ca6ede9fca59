import { CATEGORIES } from "../../src/catalogue/kinds";
import { offsetPoint } from "../../src/geo/sphere";

export const HOME = { lat: 47.5, lon: 19.04 };

/** A pin so many metres east and north of HOME, labelled with its id. */
export const pinAt = (id, east, north, more = {}) => ({
  id,
  label: id,
  ...offsetPoint(HOME, east, north),
  category: CATEGORIES[0],
  found: false,
  gone: false,
  searchRadiusMetres: null,
  ...more,
});

/** Two statues on the same coordinates, and a third 3 m away. */
export const STACKED = [pinAt("Axe", 0, 0), pinAt("Hat", 0, 0), pinAt("Frog", 3, 0)];

export const phoneAt = (camera) => ({ camera, width: 390, height: 700 });
