import { isStation, type Place } from "../catalogue/place";
import { isInPlace } from "../catalogue/statue";
import type { Statue } from "../catalogue/types";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import { type Catalogue, type Entry, indexCatalogue } from "./indexCatalogue";
import { statuesNear } from "./statuesNear";
import { type Area, MAX_QUERY_CHARACTERS, type Search, type SearchResults } from "./types";
import { FILLER_WORDS, takeDistrict } from "./vocabulary";
import type { WordIndex } from "./WordIndex";
import { wordsOf } from "./words";

/** What a score is multiplied by. */
const FACTORS = {
  wholeArea: 1.2,
  wholePlace: 1.15,
  partOfPlace: 0.9,
  otherTown: 0.85,
  gone: 0.84,
};
const SAME_TOWN_METRES = 25_000;
/** A rare word weighs about 6. */
const FILLER_WEIGHT = 0.3;
/** With no word in its names, a result has to answer this much of the query. */
const LEAST_OF_QUERY = 0.22;
/** And any result has to score this much of the best one's score. */
const LEAST_OF_BEST = 0.5;

const MAX_PLACES = 3;
/** A station this near a better match is the same place to a visitor. */
const SAME_PLACE_METRES = 300;

const NOTHING: SearchResults = { first: "statue", statues: [], places: [], area: null };

interface Tally {
  score: number;
  /** Of the query's words, fillers aside: how many it holds, and how many stand in its names. */
  held: number;
  named: number;
  /** Words of its names that were typed to their end. */
  finished: number;
}

/** Adds up each word's best match in each entry. Rare words weigh most. */
function tallyWords(index: WordIndex<Entry>, words: string[], typing: boolean, size: number) {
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

interface Ranked<Item> {
  item: Item;
  tally: Tally;
  score: number;
  metres: number;
}

function rank<Item extends Point>(item: Item, tally: Tally, factor: number, near: Point | null) {
  const metres = near ? distanceMetres(near, item) : 0;
  const score = tally.score * factor * (metres > SAME_TOWN_METRES ? FACTORS.otherTown : 1);
  return { item, tally, score, metres };
}

const bestFirst = <Item>(a: Ranked<Item>, b: Ranked<Item>) =>
  b.score - a.score || a.metres - b.metres;

function distinctPlaces(ranked: Ranked<Place>[]): Place[] {
  const all = [...new Set(ranked.map(({ item }) => item))].slice(0, 2 * MAX_PLACES);
  // A station stands for the square that it is named after.
  const merged = all.map(
    (place) =>
      (isStation(place) &&
        all.find(
          (other) => other.kind !== "metro" && distanceMetres(other, place) <= SAME_PLACE_METRES,
        )) ||
      place,
  );
  return [...new Set(merged)].slice(0, MAX_PLACES);
}

/** `pause` is awaited between batches of statues, so that indexing leaves the keyboard alive. */
export async function createSearch(
  catalogue: Catalogue,
  pause?: () => Promise<void>,
): Promise<Search> {
  const { statues, districts, places } = catalogue;
  const index = await indexCatalogue(catalogue, pause);

  function inArea(area: Area, near: Point | null): SearchResults {
    const inside = statues
      .filter((statue) => area.districtIds.includes(statue.districtId))
      .map((statue) => ({ statue, metres: near ? distanceMetres(near, statue) : 0 }))
      .sort(
        (a, b) => Number(isInPlace(b.statue)) - Number(isInPlace(a.statue)) || a.metres - b.metres,
      );
    return { first: "area", statues: inside.map(({ statue }) => statue), places: [], area };
  }

  function searchWords(words: string[], typing: boolean, near: Point | null): SearchResults {
    const size = statues.length + places.length;
    const { tallies, keyWords, fullScore } = tallyWords(index, words, typing, size);
    const matched: Ranked<Statue>[] = [];
    const sights: Ranked<Place>[] = [];
    const areas: Ranked<Area>[] = [];
    tallies.forEach((tally, entry) => {
      if ("statue" in entry) {
        if (tally.named === 0 && tally.score < fullScore * LEAST_OF_QUERY) return;
        matched.push(rank(entry.statue, tally, isInPlace(entry.statue) ? 1 : FACTORS.gone, near));
        return;
      }
      // Unlike a statue, a place has to answer every word.
      if (tally.held < keyWords || tally.named === 0) return;
      const isWhole = tally.finished >= entry.length;
      if ("place" in entry) {
        sights.push(
          rank(entry.place, tally, isWhole ? FACTORS.wholePlace : FACTORS.partOfPlace, near),
        );
      } else if (isWhole) {
        areas.push({ item: entry.area, tally, score: tally.score * FACTORS.wholeArea, metres: 0 });
      }
    });

    const [statue] = matched.sort(bestFirst);
    const [sight] = sights.sort(bestFirst);
    const [area] = areas.sort(bestFirst);
    const best = Math.max(statue?.score ?? 0, sight?.score ?? 0);
    if (area && area.score >= best) return inArea(area.item, near);

    const isGood = ({ tally }: { tally: Tally }) => tally.score >= best * LEAST_OF_BEST;
    const good = matched.filter(isGood);
    const found = distinctPlaces(sights.filter(isGood));
    if (found[0] && best > (statue?.score ?? 0)) {
      const named = good.filter(({ tally }) => tally.named === keyWords).map(({ item }) => item);
      const around = statuesNear(statues, found[0]).map(({ statue }) => statue);
      return {
        first: "place",
        statues: [...new Set([...around, ...named])],
        places: found,
        area: null,
      };
    }
    // "Kolodko mini statues" asks for them all.
    const rest = keyWords === 0 ? statues : [];
    const listed = [...new Set([...good.map(({ item }) => item), ...rest])];
    return { first: "statue", statues: listed, places: found, area: null };
  }

  return (query, near) => {
    const text = query.slice(0, MAX_QUERY_CHARACTERS);
    const words = wordsOf(text);
    if (words.length === 0) return NOTHING;
    const numbered = takeDistrict(words);
    const rest = index.respace(numbered?.rest ?? words);
    if (!numbered) return searchWords(rest, !/\s$/.test(text), near);

    const district = districts.find(({ shortName }) => shortName === numbered.name);
    if (!district) return NOTHING;
    const results = searchWords(rest, !/\s$/.test(text), near);
    if (results.first === "area" || rest.every((word) => FILLER_WORDS.has(word))) {
      return inArea({ name: district.shortName, districtIds: [district.id] }, near);
    }
    const inside = results.statues.filter((statue) => statue.districtId === district.id);
    return { ...results, statues: inside };
  };
}
