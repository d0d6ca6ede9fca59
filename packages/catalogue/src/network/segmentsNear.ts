import { nearestOnSegment, partWay, planeAround } from "@statue-hunt/core/geo/plane";
import type { Point } from "@statue-hunt/core/geo/types";
import type { Link, Network, Segment } from "@statue-hunt/core/routing/network";

export interface NearSegment {
  link: Link;
  segment: Segment;
  /** The point of the segment that is nearest. */
  at: Point;
  metres: number;
}

export const lowest = <T>(items: T[], score: (item: T) => number): T | undefined =>
  items.toSorted((a, b) => score(a) - score(b))[0];

export function segmentsNear(network: Network, point: Point, radius: number): NearSegment[] {
  const toPlane = planeAround(point);
  return network.linksNear(point, radius).flatMap((link) =>
    link.segments.flatMap((segment) => {
      const { from, to } = segment;
      const { share, metres } = nearestOnSegment(toPlane(from), toPlane(to), toPlane(point));
      return metres <= radius ? { link, segment, at: partWay(from, to, share), metres } : [];
    }),
  );
}
