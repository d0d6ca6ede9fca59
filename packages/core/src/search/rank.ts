import type { Place } from "../catalogue/place";
import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { Entry } from "./indexCatalogue";
import type { Area } from "./types";
import { FILLER_WORDS } from "./vocabulary";
import type { WordIndex } from "./WordIndex";

/** What a score is multiplied by. */
const FACTORS = {
  wholeArea: 1.2,
  wholePlace: 1.15,
  partOfPlace: 0.9,
  elsewhere: 0.75,
  gone: 0.74,
};
const SAME_TOWN_METRES = 25_000;
/** A rare word weighs about 6. */
const FILLER_WEIGHT = 0.3;
/** Unless the query names it or its town, a statue has to answer this much of the query. */
const LEAST_OF_QUERY = 0.22;

interface Tally {
  score: number;
  /** Of the query's words, fillers aside: how many it holds, and how many stand in its names. */
  held: number;
  named: number;
  /** Words of its names that were typed to their end. */
  finished: number;
}

/** Adds up each word's best match in each entry. Rare words weigh most. */
export function tallyWords(
  index: WordIndex<Entry>,
  words: string[],
  typing: boolean,
  size: number,
) {
  const tallies = new Map<Entry, Tally>();
  let [keyWords, fullScore] = [0, 0];
  for (const [at, word] of words.entries()) {
    const unfinished = typing && at === words.length - 1;
    // "kermit sta" is on its way to "kermit statue", but a lone "an" to "Andy".
    const isFiller =
      unfinished && keyWords > 0
        ? [...FILLER_WORDS].some((filler) => filler.startsWith(word))
        : FILLER_WORDS.has(word) && !(unfinished && word.length < 3);
    const matches = index.find(word, unfinished);
    let commonness = 0;
    matches.forEach(({ strength }) => (commonness += strength));
    const weight = isFiller ? FILLER_WEIGHT : Math.log(1 + size / Math.max(1, commonness));
    if (!isFiller) [keyWords, fullScore] = [keyWords + 1, fullScore + weight];

    matches.forEach(({ strength, inName, finished }, entry) => {
      const tally = tallies.get(entry) ?? { score: 0, held: 0, named: 0, finished: 0 };
      tallies.set(entry, tally);
      tally.score += strength * weight;
      if (inName && finished) tally.finished++;
      if (!isFiller) tally.held++;
      if (!isFiller && inName) tally.named++;
    });
  }
  return { tallies, keyWords, fullScore };
}

export interface Ranked<Item> {
  item: Item;
  tally: Tally;
  score: number;
  metres: number;
}

const bestFirst = <Item>(a: Ranked<Item>, b: Ranked<Item>) =>
  b.score - a.score || a.metres - b.metres;

/** The statues, places and areas that answer a query, each best first. */
export function rank(
  { tallies, keyWords, fullScore }: ReturnType<typeof tallyWords>,
  near: Point | null,
) {
  const namedAreas = [...tallies].flatMap(([entry, tally]): Ranked<Area>[] =>
    "area" in entry && tally.finished >= entry.length
      ? [{ item: entry.area, tally, score: tally.score * FACTORS.wholeArea, metres: 0 }]
      : [],
  );
  // A town in the query says where to look better than the user's position does.
  const meantDistricts = new Set(namedAreas.flatMap(({ item }) => item.districtIds));

  function ranked<Item extends Statue | Place>(
    item: Item,
    tally: Tally,
    factor: number,
  ): Ranked<Item> {
    const metres = near ? distanceMetres(near, item) : 0;
    const isElsewhere =
      "districtId" in item && meantDistricts.size > 0
        ? !meantDistricts.has(item.districtId)
        : metres > SAME_TOWN_METRES && meantDistricts.size === 0;
    return {
      item,
      tally,
      metres,
      score: tally.score * factor * (isElsewhere ? FACTORS.elsewhere : 1),
    };
  }

  const statues: Ranked<Statue>[] = [];
  const places: Ranked<Place>[] = [];
  // Unlike a statue, a place or an area has to answer every word.
  const answersAll = ({ held, named }: Tally) => held === keyWords && named > 0;
  tallies.forEach((tally, entry) => {
    if ("statue" in entry) {
      const isNamed = tally.named > 0 || meantDistricts.has(entry.statue.districtId);
      if (!isNamed && tally.score < fullScore * LEAST_OF_QUERY) return;
      statues.push(ranked(entry.statue, tally, isInPlace(entry.statue) ? 1 : FACTORS.gone));
    } else if ("place" in entry && answersAll(tally)) {
      const isWhole = tally.finished >= entry.length;
      places.push(ranked(entry.place, tally, isWhole ? FACTORS.wholePlace : FACTORS.partOfPlace));
    }
  });
  return {
    statues: statues.sort(bestFirst),
    places: places.sort(bestFirst),
    areas: namedAreas.filter(({ tally }) => answersAll(tally)).sort(bestFirst),
  };
}
