export interface Point {
  lat: number;
  lon: number;
}

export interface XY {
  x: number;
  y: number;
}

/** GeoJSON order. */
export type LonLat = [lon: number, lat: number];

export type Box = [west: number, south: number, east: number, north: number];

export interface Fix extends Point {
  /** Null when the device does not say. */
  accuracyMetres: number | null;
  /** Milliseconds since the epoch. */
  takenAt: number;
}
