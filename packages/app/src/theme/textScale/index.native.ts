/** A phone enlarges text by itself, and reports that as the window's `fontScale`. */
export const browserTextScale: number = 1;
