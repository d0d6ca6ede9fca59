import { wordsOf } from "./words";

/** Makes one word of "bear", "bears" and "bear's". */
export const singular = (word: string): string =>
  word.length > 3 && word.endsWith("s") && !word.endsWith("ss") ? word.slice(0, -1) : word;

/** Words that fit any statue. They can decide between matches, but make none. */
export const FILLER_WORDS = new Set(
  wordsOf(`a an and at az by for from her his in is its me near of on the to with side hungary
    kolodko bronze little mini miniature small smallest tiny figure sculpture sculptures statue
    statues szobor miniszobor`),
);

const ORDINALS = wordsOf(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`);
const CARDINALS = wordsOf(`one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`);
const NUMERALS = wordsOf(`i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx
  xxi xxii xxiii`);

/** Ways to write one word. Addresses are in the local language, and visitors often use English. */
const SPELLINGS = [
  "street utca u st",
  "street road avenue ut",
  "boulevard korut krt",
  "square ter tere sq",
  "bridge hid",
  "quay embankment rakpart rkp",
  "promenade setany korzo",
  "saint szent st",
  "doctor dr",
  "mister mr",
  "uzhhorod uzhgorod ungvar ужгород",
  ...CARDINALS.map((word, index) => `${word} ${index + 1}`),
].map(wordsOf);

/** Everyday words for one thing. None of them names a particular statue. */
const SYNONYMS = [
  "rabbit bunny hare",
  "dog puppy hound",
  "cat kitten",
  "rat mouse",
  "frog toad",
  "hen chicken",
  "worm caterpillar",
  "spyglass telescope binocular",
  "car auto automobile",
  "bicycle bike",
  "ship boat",
  "caravan camper trailer",
  "gun pistol cannon",
  "axe ax hatchet",
  "hat cap",
  "boot shoe",
  "cushion pillow",
  "suitcase luggage",
  "television tv",
  "telephone phone",
  "urinal toilet",
  "king emperor",
  "queen empress",
  "nicholas santa",
].map((group) => wordsOf(group).map(singular));

const groupedWith = (groups: string[][]) => (word: string) =>
  groups.filter((group) => group.includes(word)).flat();

export const spellingsOf = groupedWith(SPELLINGS);
export const synonymsOf = groupedWith(SYNONYMS);

const DISTRICT = /^(d[ie]s\w{0,5}t|distr\w*|ker|kerulet|bezirk)$/;
const ORDINAL_ENDING = /^(st|nd|rd|th)$/;

function numberOf(word = ""): number {
  if (/^\d\d?$/.test(word)) return Number(word);
  return Math.max(...[NUMERALS, ORDINALS, CARDINALS].map((list) => list.indexOf(word))) + 1;
}

/** Takes "district 7", "7th district", "seventh district" or "VII. kerület" out of a query. */
export function takeDistrict(words: string[]): { name: string; rest: string[] } | null {
  const at = words.findIndex((word) => DISTRICT.test(word));
  if (at < 0) return null;
  const before = ORDINAL_ENDING.test(words[at - 1] ?? "") ? at - 2 : at - 1;
  const numberAt = [at + 1, before].find((index) => numberOf(words[index]) > 0);
  if (numberAt === undefined) return null;
  const [from, to] = [Math.min(at, numberAt), Math.max(at, numberAt)];
  return {
    name: `District ${NUMERALS[numberOf(words[numberAt]) - 1]?.toUpperCase()}`,
    rest: words.filter((_, index) => index < from || index > to),
  };
}
