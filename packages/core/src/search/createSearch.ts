import { isStation, type Place } from "../catalogue/place";
import { goneLast, nearestFirst } from "../filters/nearest";
import { distanceMetres } from "../geo/sphere";
import type { Point } from "../geo/types";
import { type Catalogue, indexCatalogue } from "./indexCatalogue";
import { rank, type Ranked, tallyWords } from "./rank";
import { statuesNear } from "./statuesNear";
import { type Area, MAX_QUERY_CHARACTERS, type Search, type SearchResults } from "./types";
import { FILLER_WORDS, takeDistrict } from "./vocabulary";
import { wordsOf } from "./words";

/** A result has to score this much of the best one's score. */
const LEAST_OF_BEST = 0.5;

const MAX_PLACES = 3;
/** A station this near a better match is the same place to a visitor. */
const SAME_PLACE_METRES = 300;

const NOTHING: SearchResults = { first: "statue", statues: [], places: [], area: null };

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
    const inside = statues.filter((statue) => area.districtIds.includes(statue.districtId));
    const rows = goneLast(near ? nearestFirst(inside, near) : inside.map((statue) => ({ statue })));
    return { first: "area", statues: rows.map(({ statue }) => statue), places: [], area };
  }

  function searchWords(words: string[], typing: boolean, near: Point | null): SearchResults {
    const size = statues.length + places.length;
    const tallied = tallyWords(index, words, typing, size);
    const { keyWords } = tallied;
    const ranked = rank(tallied, near);
    const [[statue], [place], [area]] = [ranked.statues, ranked.places, ranked.areas];
    const best = place && place.score > (statue?.score ?? 0) ? place : statue;
    if (area && area.score >= (best?.score ?? 0)) return inArea(area.item, near);

    const least = (best?.tally.score ?? 0) * LEAST_OF_BEST;
    const isGood = ({ tally }: Ranked<unknown>) => tally.score >= least;
    const good = ranked.statues.filter(isGood);
    const found = distinctPlaces(ranked.places.filter(isGood));
    if (found[0] && best === place) {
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
