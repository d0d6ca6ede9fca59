import {
  bearingDegrees,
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

/** A route as evenly spaced marks, for searching. */
export type Track = Mark[];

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

function cornersOf(line: LonLat[]): Mark[] {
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
  return marks;
}

const laid = new WeakMap<LonLat[], Track>();

export function trackOf({ line }: { line: LonLat[] }): Track {
  const track = laid.get(line) ?? layTrack(line);
  laid.set(line, track);
  return track;
}

/** Every mark within a radius, in route order: one run for each time the route passes. */
export function marksNear(marks: Track, point: Point, radiusMetres: number): NearMark[] {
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

/** The nearest mark within a radius, and of two passes along one street the earlier. */
export function nearestMark(track: Track, point: Point, radiusMetres: number): Mark | undefined {
  const near = marksNear(track, point, radiusMetres);
  const least = Math.min(...near.map(({ awayMetres }) => awayMetres));
  return near.find(({ awayMetres }) => awayMetres <= least + MARK_SPACING_METRES / 2)?.mark;
}

export function markAt(marks: Track, atMetres: number): Mark {
  const index = Math.round(atMetres / MARK_SPACING_METRES);
  const mark = marks[Math.min(marks.length - 1, Math.max(0, index))];
  if (!mark) throw new Error("A route needs at least one point");
  return mark;
}

/** The way that the route runs from one distance along it to another. */
export const bearingAlong = (track: Track, fromMetres: number, toMetres: number): number =>
  bearingDegrees(markAt(track, fromMetres), markAt(track, toMetres));

/** The part of a line between two distances along it: two points or more, or none. */
export function lineBetween(line: LonLat[], fromMetres: number, toMetres: number): LonLat[] {
  const corners = cornersOf(line);
  const part: Mark[] = [];
  corners.forEach((to, index) => {
    const from = corners[index - 1] ?? to;
    const [start, end] = [Math.max(fromMetres, from.atMetres), Math.min(toMetres, to.atMetres)];
    if (start >= end) return;
    if (part.length === 0) part.push(between(from, to, start));
    part.push(between(from, to, end));
  });
  return part.map(toLonLat);
}
