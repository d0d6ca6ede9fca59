import type { Walk } from "../catalogue/walk";
import {
  distanceMetres,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  toLonLat,
  toPoint,
} from "../geo/sphere";
import type { LonLat, Point } from "../geo/types";

const MARK_SPACING_METRES = 4;

/** A place on the route, with its distance from the route's start. */
export interface Mark extends Point {
  atMetres: number;
}

/** A route as its own corners, for drawing, and as evenly spaced marks, for searching. */
export interface Track {
  corners: Mark[];
  marks: Mark[];
}

export interface NearMark {
  mark: Mark;
  awayMetres: number;
}

function between(from: Mark, to: Mark, atMetres: number): Mark {
  const share = (atMetres - from.atMetres) / (to.atMetres - from.atMetres || 1);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
    atMetres,
  };
}

export function cornersOf(line: LonLat[]): Mark[] {
  const corners: Mark[] = [];
  for (const point of line.map(toPoint)) {
    const last = corners.at(-1);
    corners.push({ ...point, atMetres: last ? last.atMetres + distanceMetres(last, point) : 0 });
  }
  return corners;
}

function layTrack(line: LonLat[]): Track {
  const corners = cornersOf(line);
  const marks: Mark[] = [];
  corners.forEach((corner, index) => {
    while (marks.length * MARK_SPACING_METRES <= corner.atMetres)
      marks.push(between(corners[index - 1] ?? corner, corner, marks.length * MARK_SPACING_METRES));
  });
  return { corners, marks };
}

const laid = new WeakMap<LonLat[], Track>();

export function trackOf({ routeGeoJson: { coordinates } }: Pick<Walk, "routeGeoJson">): Track {
  const track = laid.get(coordinates) ?? layTrack(coordinates);
  laid.set(coordinates, track);
  return track;
}

/** Every mark within a radius, in route order: one run for each time the route passes. */
export function marksNear({ marks }: Track, point: Point, radiusMetres: number): NearMark[] {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE);
  const near: NearMark[] = [];
  let index = 0;
  for (let mark = marks[0]; mark; mark = marks[index]) {
    const east = (mark.lon - point.lon) * metresPerLon;
    const north = (mark.lat - point.lat) * METRES_PER_DEGREE;
    const awayMetres = Math.sqrt(east * east + north * north);
    if (awayMetres <= radiusMetres) near.push({ mark, awayMetres });
    // The route cannot close the gap faster than it runs, so the marks until then are out too.
    index += Math.max(1, Math.floor((awayMetres - radiusMetres) / MARK_SPACING_METRES));
  }
  return near;
}

export const markAt = ({ marks }: Track, atMetres: number): Mark | undefined =>
  marks[Math.min(marks.length - 1, Math.max(0, Math.round(atMetres / MARK_SPACING_METRES)))];

/** The line before and after a distance along it. Each has two points or more, or none. */
export function splitTrack({ corners }: Track, atMetres: number): [LonLat[], LonLat[]] {
  const before = corners.filter((corner) => corner.atMetres < atMetres);
  const after = corners.filter((corner) => corner.atMetres >= atMetres);
  const [from, to] = [before.at(-1), after[0]];
  const cut = from && to ? [between(from, to, atMetres)] : [];
  return [[...before, ...cut].map(toLonLat), [...cut, ...after].map(toLonLat)];
}
