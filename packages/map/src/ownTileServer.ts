/** Where `npm start -- --tiles <path>` serves tiles, beside the app. */
export const TILES_PATH = "/tiles";

/** OpenMapTiles stops here. Closer views are drawn from these tiles. */
export const LAST_VECTOR_ZOOM = 14;

/** Answers `{"served": boolean}`. The build ships it saying false, so asking never logs a 404. */
export const TILES_SERVED_PATH = "/tiles.json";
