import { readNetwork } from "@statue-hunt/core/routing/networkFile";
import type { ContentFolder } from "./content/ContentFolder";
import { loadBadges } from "./guide/loadBadges";
import { loadPlaces } from "./guide/loadPlaces";
import { loadSculptor } from "./guide/loadSculptor";
import { loadGuideMap } from "./guideMap/loadGuideMap";
import { loadNetwork } from "./network/loadNetwork";
import { townsOf } from "./network/towns";
import type { DataFiles } from "./output/dataFolder";
import { fingerprint } from "./output/fingerprint";
import { drawPictures, recipeOf } from "./pictures/drawPictures";
import { planRegions } from "./regions/planRegions";
import { loadDistricts } from "./statues/loadDistricts";
import { loadStatues } from "./statues/loadStatues";
import { assembleWalk } from "./walks/assembleWalk";
import { readWalkPlans } from "./walks/readWalkPlans";

/**
 * What the data folder should hold, or undefined when `content.problems` says why it cannot be
 * built. Each stage runs only on sound input, so that one mistake is not reported as many.
 */
export async function buildCatalogue(
  content: ContentFolder,
  present: DataFiles,
): Promise<{ files: DataFiles; notices: string[] } | undefined> {
  const isFaulty = () => content.problems.length > 0;

  const knownDistricts = loadDistricts(content);
  if (isFaulty()) return undefined;
  const { statues, pictures } = loadStatues(content, knownDistricts);
  const artist = loadSculptor(content);
  const places = loadPlaces(content);
  if (isFaulty()) return undefined;
  const guideMap = loadGuideMap(content, { districts: knownDistricts, statues, places });
  if (isFaulty()) return undefined;
  const plans = readWalkPlans(content, new Map(statues.map((statue) => [statue.id, statue])));
  const towns = townsOf(knownDistricts, statues, plans);
  const { network, notices } = loadNetwork(content, { towns, places, rivers: guideMap.rivers });
  if (isFaulty()) return undefined;
  const shipped = readNetwork(network);
  const walks = plans.map(({ value }) => assembleWalk(value, shipped));
  const badges = loadBadges(content, statues, walks);
  const pictureFiles = await drawPictures(pictures, present);
  if (isFaulty()) return undefined;

  const districts = [...knownDistricts.values()]
    .map(({ district }) => district)
    .filter(({ id }) => statues.some((statue) => statue.districtId === id));
  const regions = planRegions(districts, statues, walks);
  const outlines = walks.map(({ id, title, stopIds }) => ({ id, title, stopIds }));
  const lists = {
    statues,
    mapStatues: statues.map((statue) => ({
      ...statue,
      description: undefined,
      keywords: undefined,
    })),
    districts,
    walks,
    outlines,
    badges,
    artist,
    regions,
    places,
    network,
    ...guideMap.files,
  };

  const digest = fingerprint(JSON.stringify(lists), ...pictures.map(recipeOf));
  const catalogVersion = Number.parseInt(digest.slice(0, 7), 16) + 1;
  const files = new Map([
    ...Object.entries(lists).map(([name, list]) => [`${name}.json`, toJson(list)] as const),
    ["version.json", Buffer.from(`${JSON.stringify({ catalogVersion })}\n`)],
    ...pictureFiles,
  ]);
  return { files, notices };
}

/** A list has a record on each line, so that a change to one shows as one line. */
const toJson = (data: object): Buffer =>
  Buffer.from(
    Array.isArray(data)
      ? `[\n${data.map((record) => JSON.stringify(record)).join(",\n")}\n]\n`
      : `${JSON.stringify(data)}\n`,
  );
