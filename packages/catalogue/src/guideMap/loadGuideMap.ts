import type { FeatureKind, GuideFeature } from "@statue-hunt/core/catalogue/guideMap";
import type { Place } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { boxAround, boxHolds, growBox } from "@statue-hunt/core/geo/box";
import { toWorld } from "@statue-hunt/core/geo/mercator";
import { offsetPoint, toLonLat } from "@statue-hunt/core/geo/sphere";
import type { LonLat, Point } from "@statue-hunt/core/geo/types";
import type { ContentFolder, Entry } from "../content/ContentFolder";
import type { DistrictsById } from "../statues/loadDistricts";
import { drawCountries } from "./countries";
import { banksOf, measureRing, ringHolds, smooth } from "./curves";
import { placeNames, sketchNames, townNames } from "./listNames";
import { isArea, readSketches, type Sketch } from "./readSketches";

/** Steps of about 0.8 m in Budapest, and of 400 m for coasts. */
const SKETCH_BITS = 25;
const COUNTRY_BITS = 16;
/** How far off a sketched bank may be. */
const BANK_METRES = 20;

interface LoadedGuideMap {
  /** What to write to the data folder, by file name without ".json". */
  files: Record<string, object>;
  /** The middle of each river, which a route crosses only on a bridge. */
  rivers: LonLat[][];
}

/** Small whole numbers keep the file short, and leave the device nothing to project. */
function toFeature(kind: FeatureKind, points: Point[], bits = SKETCH_BITS): GuideFeature {
  const whole = points
    .map(toWorld)
    .flatMap(({ x, y }) => [x, y].map((at) => Math.round(at * 2 ** bits)));
  return { kind, bits, steps: whole.map((at, index) => at - (whole[index - 2] ?? 0)) };
}

function outlineOf({ kind, points }: Sketch): Point[] {
  const isRound = kind === "lake" || kind === "island" || kind === "hill" || kind === "town";
  const ring =
    kind === "river" ? banksOf(smooth(points, false)) : isRound ? smooth(points, true) : points;
  // Rings of one kind are filled as one path, where two that turn opposite ways would cancel out.
  return measureRing(ring).area < 0 ? [...ring].reverse() : ring;
}

function featuresOf(sketch: Sketch): GuideFeature[] {
  const { kind, points } = sketch;
  const name = sketch.name.replace(/ \(.*\)$/, "");
  if (kind === "district" || kind === "bank") return [];
  if (isArea(sketch)) return [toFeature(kind, outlineOf(sketch))];
  if (kind !== "river") return [{ name, ...toFeature(kind, points) }];
  return [
    { name, ...toFeature(kind, smooth(points, false)) },
    toFeature("water", outlineOf(sketch)),
  ];
}

function checkStatuesAreAshore(sketches: Entry<Sketch>[], statues: Statue[]) {
  const dry = sketches
    .filter(({ value }) => value.kind === "bridge" || value.kind === "island")
    .map(({ value }) => growBox(boxAround(value.points), BANK_METRES));
  const ashore = statues.filter((statue) => !dry.some((box) => boxHolds(box, statue)));
  for (const { value, complain } of sketches) {
    if (value.kind !== "river" && value.kind !== "lake") continue;
    const water = outlineOf(value);
    for (const statue of ashore) {
      const reach = BANK_METRES + statue.accuracyMetres;
      const around = [-reach, reach].flatMap((metres) => [
        offsetPoint(statue, metres, 0),
        offsetPoint(statue, 0, metres),
      ]);
      if (around.every((point) => ringHolds(water, point)))
        complain(`puts the statue "${statue.id}" in the water; move one or the other`, "points");
    }
  }
}

export function loadGuideMap(
  content: ContentFolder,
  { districts, statues, places }: { districts: DistrictsById; statues: Statue[]; places: Place[] },
): LoadedGuideMap {
  const entries = readSketches(content);
  checkStatuesAreAshore(entries, statues);
  const sketches = entries.map(({ value }) => value);
  const towns = townNames(districts, statues);
  const countries = drawCountries(towns);

  const guideFeatures = [
    ...countries.land.map((ring) => toFeature("land", ring, COUNTRY_BITS)),
    ...countries.borders.map((line) => toFeature("border", line, COUNTRY_BITS)),
    ...sketches.flatMap(featuresOf),
  ];
  const isSketched = (place: Place) =>
    sketches.some(
      ({ kind, name }) => (kind === "bridge" || kind === "bank") && name === place.name,
    );
  const guideNames = [
    ...towns,
    ...placeNames(
      content,
      places.filter((place) => !isSketched(place)),
    ),
    ...sketchNames(sketches, places),
    ...countries.names,
  ].map((name) => ({
    ...name,
    lat: Number(name.lat.toFixed(5)),
    lon: Number(name.lon.toFixed(5)),
  }));
  const rivers = sketches
    .filter(({ kind }) => kind === "river")
    .map(({ points }) => points.map(toLonLat));
  return { files: { guideFeatures, guideNames }, rivers };
}
