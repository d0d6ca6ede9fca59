/** The words of a text as a visitor might type them: no case, accents or punctuation. */
export const foldWords = (text: string): string[] =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, "")
    .split(/[^a-z0-9\u0400-\u04ff]+/)
    .filter(Boolean);
