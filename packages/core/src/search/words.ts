/** The words of a text as a visitor might type them: no case, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/['’‘`´ʼ]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .match(/\d+|[a-z\u0400-\u04ff]+/g) ?? [];
