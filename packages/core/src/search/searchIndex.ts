import uFuzzy from "@leeoniya/ufuzzy";
import type { District, Statue } from "../catalogue/types";
import { foldWords } from "./fold";
import { beginsKnownWord, FILLER_WORDS, joinDistrict, LOCAL_WORDS } from "./vocabulary";

export const MAX_QUERY_CHARACTERS = 100;

/** Shorter words match only at a word's start, and with no slip. */
const LOOSE_FROM_LETTERS = 4;

/** In shorter words another first letter makes another word. */
const FIRST_LETTER_SLIPS_FROM = 6;

const ONE_SLIP: uFuzzy.Options = {
  intraMode: 1,
  interLft: 2,
  intraRules: ({ length }) => ({
    intraSlice: [length < FIRST_LETTER_SLIPS_FROM ? 1 : 0, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
};

interface Entry {
  statue: Statue;
  title: string;
  names: string;
  everything: string;
}

const spaced = (...texts: (string | null | undefined)[]) =>
  ` ${foldWords(texts.join(" ")).join(" ")} `;

function entryFor(statue: Statue, district: District | undefined): Entry {
  const title = spaced(statue.title);
  // The title also goes in run together, for "mrbean" and "winniethepooh".
  const names = title + title.replaceAll(" ", "") + spaced(statue.localTitle);
  const rest = spaced(statue.subject, statue.addressHint, district?.town, district?.name);
  return { statue, title, names, everything: names + rest };
}

function termsOf(words: string[]): string[] {
  // As the first keys of a query, "an" and "the" are more likely the start of a name.
  if (words.join(" ").length < LOOSE_FROM_LETTERS) return words;
  return joinDistrict(words).filter((word) => !FILLER_WORDS.has(word));
}

type Test = (entry: Entry) => boolean;

function holding(term: string): Test {
  const needles = [
    term.length < LOOSE_FROM_LETTERS ? ` ${term}` : term,
    ...(LOCAL_WORDS.get(term) ?? []).map((local) => ` ${local} `),
  ];
  return ({ everything }) => needles.some((needle) => everything.includes(needle));
}

function matching(all: Entry[], term: string): Test {
  const holds = holding(term);
  const isNumbered = /[\d ]/.test(term);
  if (term.length < LOOSE_FROM_LETTERS || isNumbered || all.some(holds)) return holds;
  // A word that stands nowhere is taken for a slip of one letter.
  const near = new uFuzzy(ONE_SLIP).filter(
    all.map((entry) => entry.everything),
    term,
  );
  const entries = new Set(near?.map((index) => all[index]));
  return (entry) => entries.has(entry);
}

function relevance({ title, names }: Entry, terms: string[]): number {
  const inNames = terms.filter((term) => names.includes(` ${term}`)).length;
  return inNames * 2 + (title.startsWith(` ${terms[0]}`) ? 1 : 0);
}

/** Its `search` gives the statues matching every word of a query, best first. */
export function createSearch(
  statues: readonly Statue[],
  districtById: ReadonlyMap<string, District>,
) {
  let entries: Entry[] | undefined;
  const indexed = () =>
    (entries ??= statues.map((statue) => entryFor(statue, districtById.get(statue.districtId))));

  function find(terms: string[]): Statue[] {
    const all = indexed();
    const tests = terms.map((term) => matching(all, term));
    return all
      .filter((entry) => tests.every((passes) => passes(entry)))
      .map((entry) => ({ statue: entry.statue, score: relevance(entry, terms) }))
      .sort((a, b) => b.score - a.score)
      .map(({ statue }) => statue);
  }

  function search(query: string): readonly Statue[] {
    if (query.trim() === "") return statues;
    const words = foldWords(query.slice(0, MAX_QUERY_CHARACTERS));
    if (words.length === 0) return [];
    const terms = termsOf(words);
    const found = find(terms);
    // "kermit st" is on its way to "kermit statue", and should not flash an empty map.
    return found.length === 0 && beginsKnownWord(terms.at(-1)) ? find(terms.slice(0, -1)) : found;
  }

  /** The index is built at the first key, unless this has done it sooner. */
  const prepare = () => void indexed();

  return { search, prepare };
}
