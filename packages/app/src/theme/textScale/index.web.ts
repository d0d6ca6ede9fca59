/** The reader's choice of font size, which a browser does not apply to sizes in pixels. */
export const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
