/** On a phone, Mapbox's view draws its own. */
export const mapboxLogo = undefined;
