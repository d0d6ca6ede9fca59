/** Words that say nothing about which statue is meant. */
export const FILLER_WORDS = new Set(
  "a an and at by in near of on the kolodko mini statue statues sculpture szobor".split(" "),
);

/** Addresses are in the local language; visitors often type the English word. */
export const LOCAL_WORDS = new Map([
  ["street", ["utca", "ut"]],
  ["road", ["ut"]],
  ["avenue", ["ut"]],
  ["boulevard", ["korut"]],
  ["square", ["ter"]],
  ["bridge", ["hid"]],
  ["quay", ["rakpart"]],
  ["embankment", ["rakpart"]],
  ["promenade", ["setany", "korzo"]],
  ["ungvar", ["uzhhorod"]],
  ["uzhgorod", ["uzhhorod"]],
]);

export const beginsKnownWord = (start = ""): boolean =>
  [...FILLER_WORDS, ...LOCAL_WORDS.keys()].some((word) => word.startsWith(start));

const NUMERALS =
  "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii".split(
    " ",
  );
const DISTRICT = /\b(?:district (\d+|[ivx]+)|(\d+|[ivx]+)(?:st|nd|rd|th)? (?:district|kerulet))\b/;

/** Makes one term of "district V", "5th district" or "V. kerület", which VI and VII don't match. */
export function joinDistrict(words: string[]): string[] {
  const text = words.join(" ");
  const [phrase, after, before] = DISTRICT.exec(text) ?? [];
  if (!phrase) return words;
  const number = after ?? before;
  const rest = text.replace(DISTRICT, "").split(" ").filter(Boolean);
  return [`district ${NUMERALS[Number(number) - 1] ?? number} `, ...rest];
}
