import SearchableMap from "minisearch/SearchableMap";
import { FILLER_WORDS, singular, spellingsOf, synonymsOf } from "./vocabulary";

/** The least weight of a word that stands in a name. */
export const NAME_WEIGHT = 0.95;

/** What a match is worth, by how the typed word differs from the indexed one. */
const WORTH = {
  same: 1,
  unfinished: 0.85,
  synonym: 0.8,
  stem: 0.75,
  slip: 0.75,
  twoSlips: 0.6,
  /** "bear" is seldom a slip for "bean". */
  slipOfRealWord: 0.45,
};

const LOOSE_FROM_LETTERS = 4;
/** In shorter words another first letter makes another word. */
const FIRST_LETTER_SLIPS_FROM = 6;
const TWO_SLIPS_FROM = 7;
/** Also bounds the work: a long run of letters can be parted in very many ways. */
const MOST_PARTS = 4;

const ENDING = /(e|ed|en|er|i|ie|ing|ian|y)$/;

export interface Match {
  /** From 0 to 1. */
  strength: number;
  inName: boolean;
  /** False when only the start of the word was typed, or another real word. */
  finished: boolean;
}

interface Term<Entry> {
  weights: Map<Entry, number>;
  inName: boolean;
}

/** The word with each pair of neighbouring letters swapped, which edit distance counts as two. */
const swapsOf = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/**
 * Finds the entries that hold a word, or something close to it. It uses MiniSearch's term tree but
 * not its BM25 scores, which never tie, so that nearness could not decide between equal names.
 */
export class WordIndex<Entry> {
  private readonly terms = new SearchableMap<Term<Entry>>();

  /** A word counts once for an entry, at its greatest weight, so that equal names score equally. */
  add(entry: Entry, words: readonly string[], weight: number): void {
    const inName = weight >= NAME_WEIGHT;
    for (const word of words) {
      if (!inName && FILLER_WORDS.has(word)) continue;
      const term = this.terms.fetch(singular(word), () => ({ weights: new Map(), inName }));
      term.inName ||= inName;
      if (weight > (term.weights.get(entry) ?? 0)) term.weights.set(entry, weight);
    }
  }

  /** Joins "foot print" and parts "teddybear", where the index has them the other way. */
  respace(words: readonly string[]): string[] {
    const spaced: string[] = [];
    for (let at = 0; at < words.length; at++) {
      const [word = "", next] = words.slice(at);
      if (next && this.isName(word + next) && !(this.isName(word) && this.beginsName(next))) {
        spaced.push(word + next);
        at++;
      } else spaced.push(...((this.isUnknown(word) && this.part(word)) || [word]));
    }
    return spaced;
  }

  /** `typing` says that the word may be unfinished. */
  find(typed: string, typing: boolean): Map<Entry, Match> {
    const { terms } = this;
    const word = singular(typed);
    const matches = new Map<Entry, Match>();
    function take(term: Term<Entry> | undefined, worth: number, finished = true) {
      term?.weights.forEach((weight, entry) => {
        const strength = weight * worth;
        if (strength <= (matches.get(entry)?.strength ?? 0)) return;
        matches.set(entry, { strength, inName: weight >= NAME_WEIGHT, finished });
      });
    }
    function takeBeginning(start: string, worth: number, onlyNames = false) {
      for (const term of terms.atPrefix(start).values()) {
        if (term.inName || !onlyNames) take(term, worth, false);
      }
    }

    for (const spelling of [word, ...spellingsOf(word)]) take(terms.get(spelling), WORTH.same);
    for (const synonym of synonymsOf(word)) take(terms.get(synonym), WORTH.synonym);
    if (/\d/.test(word)) return matches;
    if (typing) takeBeginning(typed, WORTH.unfinished, typed.length === 1);
    if (typed.length < LOOSE_FROM_LETTERS || FILLER_WORDS.has(typed)) return matches;

    const isRealWord = matches.size > 0;
    const stem = word.replace(ENDING, "");
    if (stem.length >= LOOSE_FROM_LETTERS) takeBeginning(stem, WORTH.stem);

    const slip = isRealWord ? WORTH.slipOfRealWord : WORTH.slip;
    for (const swapped of swapsOf(typed)) take(terms.get(singular(swapped)), slip, !isRealWord);
    const most = !isRealWord && typed.length >= TWO_SLIPS_FROM ? 2 : 1;
    terms.fuzzyGet(word, most).forEach(([term, slips], near) => {
      if (near[0] !== word[0] && (slips > 1 || word.length < FIRST_LETTER_SLIPS_FROM)) return;
      if (slips === 1) take(term, slip, !isRealWord);
      else if (slips === 2 && term.inName) take(term, WORTH.twoSlips);
    });

    // The last keys may be a slip that the next ones will make good: "garfe", "garfei", "garfeild".
    for (const start of typing ? [...swapsOf(typed), typed.slice(0, -1)] : []) {
      if (matches.size === 0 && start.length >= LOOSE_FROM_LETTERS) {
        takeBeginning(start, WORTH.twoSlips, true);
      }
    }
    return matches;
  }

  private isName(word: string): boolean {
    return this.terms.get(singular(word))?.inName ?? false;
  }

  /** "ruinal" is not: it is a slip for "urinal", rather than "ruin" and "al". */
  private isUnknown(word: string): boolean {
    const beginsNoWord = !!this.terms.atPrefix(singular(word)).keys().next().done;
    return beginsNoWord && ![...this.find(word, false).values()].some(({ inName }) => inName);
  }

  private beginsName(start: string): boolean {
    return [...this.terms.atPrefix(singular(start)).values()].some((term) => term.inName);
  }

  /** The names and fillers that a run of letters is made of. */
  private part(letters: string, mostParts = MOST_PARTS): string[] | null {
    if (mostParts === 0) return null;
    for (let end = letters.length; end >= 2; end--) {
      const head = letters.slice(0, end);
      if (!FILLER_WORDS.has(head) && !this.isName(head)) continue;
      const tail = end === letters.length ? [] : this.part(letters.slice(end), mostParts - 1);
      if (tail) return [head, ...tail];
    }
    return null;
  }
}
