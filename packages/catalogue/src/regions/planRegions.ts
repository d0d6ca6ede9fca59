import type { District, Region, Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { boxAround, growBox } from "@statue-hunt/core/geo/box";
import { tilesCovering } from "@statue-hunt/core/geo/tiles";
import type { Box } from "@statue-hunt/core/geo/types";
import { routeBox } from "@statue-hunt/core/walks/sketch";
import { mergeBoxes } from "./mergeBoxes";

/** About a quarter of an hour on foot: enough to arrive from a station or a car park. */
const WALKING_MARGIN_METRES = 1000;

/** One zoom more would multiply Mapbox's tile packs a hundredfold. */
const ZOOMS: Region["zooms"] = [0, 14];

/** Rounded up from the mean of OpenMapTiles tiles of Hungarian towns. */
const BYTES_PER_TILE = 80_000;

/** The capital, each country town, and everything abroad together. */
export function planRegions(districts: District[], statues: Statue[], walks: Walk[]): Region[] {
  const areas = new Map<string, { name: string; boxes: Box[] }>();
  for (const district of districts) {
    const { id, name } = regionOf(district);
    const own = statues.filter((statue) => statue.districtId === district.id);
    const starting = walks.filter((walk) => own.some((statue) => statue.id === walk.stopIds[0]));
    const boxes = [
      ...own.map((statue) => withMargin(boxAround([statue]), statue.accuracyMetres)),
      ...starting.map((walk) => withMargin(routeBox(walk))),
    ];
    areas.set(id, { name, boxes: [...(areas.get(id)?.boxes ?? []), ...boxes] });
  }
  return [...areas].map(([id, area]) => {
    const boxes = mergeBoxes(area.boxes).sort((a, b) => size(b) - size(a));
    const estimatedBytes = tilesCovering(boxes, ZOOMS).length * BYTES_PER_TILE;
    return { id, name: area.name, boxes, zooms: ZOOMS, estimatedBytes };
  });
}

const regionOf = ({ id, town, regionType }: District) =>
  ({
    CAPITAL: { id: "budapest", name: town },
    COUNTRYSIDE: { id, name: town },
    ABROAD: { id: "abroad", name: "Abroad" },
  })[regionType];

const size = ([west, south, east, north]: Box) => (east - west) * (north - south);

/** Rounded outwards to 0.005°, so that a nudged pin rarely changes a download. */
function withMargin(box: Box, extraMetres = 0): Box {
  const [west, south, east, north] = growBox(box, WALKING_MARGIN_METRES + extraMetres);
  const down = (degrees: number) => Math.floor(degrees * 200) / 200;
  const up = (degrees: number) => Math.ceil(degrees * 200) / 200;
  return [down(west), down(south), up(east), up(north)];
}
