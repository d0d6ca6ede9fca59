import type { Place } from "../catalogue/place";
import type { District, Statue, StatueTexts } from "../catalogue/types";
import { distanceMetres, METRES_PER_DEGREE } from "../geo/sphere";
import type { Area } from "./types";
import { NAME_WEIGHT, WordIndex } from "./WordIndex";
import { wordsOf } from "./words";

export interface Catalogue {
  statues: readonly Statue[];
  districts: readonly District[];
  places: readonly Place[];
  textsById: ReadonlyMap<string, StatueTexts>;
}

/** A place or an area has an entry for each of its names, which has `length` words. */
export type Entry =
  { statue: Statue } | { place: Place; length: number } | { area: Area; length: number };

const WEIGHTS = {
  title: 1,
  alias: NAME_WEIGHT,
  subject: 0.7,
  address: 0.7,
  keyword: 0.65,
  looksLike: 0.55,
  spot: 0.5,
  town: 0.5,
  description: 0.4,
  surroundings: 0.35,
};

const BESIDE_METRES = 250;
const STATUES_BETWEEN_PAUSES = 40;

const wordsOfAll = (...texts: (string | null | undefined)[]) => wordsOf(texts.join(" "));

/** "District V · Belváros-Lipótváros" lies in Belváros, Lipótváros, Pest and Budapest. */
function areasOf(districts: readonly District[]): Map<string, Area> {
  const byName = new Map<string, Area>();
  for (const { id, name, shortName, town, bank } of districts) {
    for (const part of name.split(" · ")[1]?.split("-") ?? []) {
      byName.set(part, { name: shortName, districtIds: [id] });
    }
    for (const wider of [town, bank, name.split(", ")[1]]) {
      if (!wider) continue;
      byName.set(wider, {
        name: wider,
        districtIds: [...(byName.get(wider)?.districtIds ?? []), id],
      });
    }
  }
  return byName;
}

export async function indexCatalogue(
  catalogue: Catalogue,
  pause?: () => Promise<void>,
): Promise<WordIndex<Entry>> {
  const { statues, districts, places, textsById } = catalogue;
  const index = new WordIndex<Entry>();

  for (const [name, area] of areasOf(districts)) {
    const words = wordsOf(name);
    index.add({ area, length: words.length }, words, WEIGHTS.title);
  }
  for (const place of places) {
    const otherWords = wordsOfAll(place.town, place.name, ...place.aliases);
    for (const name of [place.name, place.localName, ...place.aliases]) {
      if (!name) continue;
      const words = wordsOf(name);
      const entry = { place, length: words.length };
      index.add(entry, words, name === place.name ? WEIGHTS.title : WEIGHTS.alias);
      index.add(entry, otherWords, WEIGHTS.town);
    }
  }

  const sights = places
    .filter(({ kind }) => kind !== "quarter")
    .map((place) => ({ ...place, words: wordsOfAll(place.name, place.localName) }));
  const districtWords = new Map(
    districts.map(({ id, name, town, bank, knownAs }) => [
      id,
      { town: wordsOfAll(town, bank, name), knownAs: wordsOfAll(...knownAs) },
    ]),
  );
  for (const [at, statue] of statues.entries()) {
    if (at % STATUES_BETWEEN_PAUSES === 0) await pause?.();
    const entry = { statue };
    const district = districtWords.get(statue.districtId);
    index.add(entry, wordsOfAll(statue.title, statue.localTitle), WEIGHTS.title);
    index.add(entry, wordsOfAll(...statue.aliases), WEIGHTS.alias);
    index.add(entry, wordsOf(statue.subject), WEIGHTS.subject);
    index.add(entry, wordsOf(statue.addressHint), WEIGHTS.address);
    index.add(entry, wordsOfAll(statue.looksLike), WEIGHTS.looksLike);
    index.add(entry, wordsOfAll(statue.spot), WEIGHTS.spot);
    const texts = textsById.get(statue.id);
    index.add(entry, wordsOfAll(texts?.keywords), WEIGHTS.keyword);
    index.add(entry, wordsOfAll(texts?.description), WEIGHTS.description);
    index.add(entry, district?.town ?? [], WEIGHTS.town);
    index.add(entry, district?.knownAs ?? [], WEIGHTS.surroundings);
    for (const sight of sights) {
      const isBeside =
        Math.abs(sight.lat - statue.lat) * METRES_PER_DEGREE <= BESIDE_METRES &&
        distanceMetres(sight, statue) <= BESIDE_METRES;
      if (isBeside) index.add(entry, sight.words, WEIGHTS.surroundings);
    }
  }
  return index;
}
