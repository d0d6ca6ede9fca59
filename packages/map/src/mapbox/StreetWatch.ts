import type { MapView } from "@rnmapbox/maps";
import type { Size } from "../camera/projection";
import type { Background } from "../types";

/** The property that tells the app's own lines and circles from Mapbox's features. */
export const OWN_SHAPE = "ownShape";

/** Two empty looks this far apart count as missing tiles. One alone may have caught a fast pan. */
const LOOK_AFTER_MS = 2500;
/** An answer carries whole geometries, so the view is searched from its middle outwards. */
const SHARES_OF_VIEW = [0.03, 0.2, 1];

async function drawsAnything(map: MapView, { width, height }: Size): Promise<boolean> {
  for (const share of SHARES_OF_VIEW) {
    const [near, far] = [(1 - share) / 2, (1 + share) / 2];
    const drawn = await map.queryRenderedFeaturesInRect(
      [near * height, near * width, far * height, far * width],
      [],
      [],
    );
    if (drawn?.features.some(({ properties }) => !properties?.[OWN_SHAPE])) return true;
  }
  return false;
}

/**
 * Finds missing tiles by asking Mapbox what it has drawn. Its errors would not do: Android sends
 * none, and a tile that fails may well be covered by a coarser one from a pack.
 */
export class StreetWatch {
  private map: MapView | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly sizeOf: () => Size,
    private readonly onBackground: (background: Background) => void,
  ) {}

  /** Null when the map has gone. */
  follow(map: MapView | null) {
    this.map = map;
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** Reports streets if they are there now. Resolves with whether this map is still without them. */
  async look(): Promise<boolean> {
    const { map } = this;
    if (!map) return false;
    // A map that cannot answer is left to show what it has.
    const hasStreets = await drawsAnything(map, this.sizeOf()).catch(() => true);
    if (map !== this.map) return false;
    if (hasStreets) this.onBackground("streets");
    return !hasStreets;
  }

  /** Call whenever the map needs other tiles. */
  lookSoon(wasEmpty = false) {
    if (wasEmpty) clearTimeout(this.timer);
    else if (this.timer !== undefined) return;
    this.timer = setTimeout(async () => {
      this.timer = undefined;
      if (!(await this.look())) return;
      if (wasEmpty) this.onBackground("grid");
      else this.lookSoon(true);
    }, LOOK_AFTER_MS);
  }
}
