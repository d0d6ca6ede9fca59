/** Where `npm start -- --tiles <folder>` serves tiles, beside the app. */
export const TILES_PATH = "/tiles";

/** Answers `{"served": boolean}`. The build ships it saying false, so asking never logs a 404. */
export const TILES_SERVED_PATH = "/tiles.json";
