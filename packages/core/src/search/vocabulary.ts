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
