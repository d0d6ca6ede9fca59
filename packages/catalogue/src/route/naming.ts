import { partWay } from "@statue-hunt/core/geo/plane";
import { bearingDegrees, RADIANS_PER_DEGREE, signedAngle } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import type { Network, Path, Segment } from "@statue-hunt/core/routing/network";
import { isLevel } from "@statue-hunt/core/routing/stretches";
import { isLowerQuay } from "./effort";
import { lowest, type NearSegment, segmentsNear } from "../network/segmentsNear";

const SAMPLE_METRES = 8;
const ALONGSIDE_METRES = 35;
const PARALLEL_DEGREES = 30;

function streetAlongside(streets: Network, { from, to, path }: Segment, point: Point) {
  const bearing = bearingDegrees(from, to);
  function isAlongside({ segment, at, metres }: NearSegment): boolean {
    const angle = Math.abs(signedAngle(bearingDegrees(segment.from, segment.to) - bearing));
    // A street that only begins further on, or that has ended, is not alongside.
    const ahead = metres * Math.cos((bearingDegrees(point, at) - bearing) * RADIANS_PER_DEGREE);
    return Math.min(angle, 180 - angle) <= PARALLEL_DEGREES && Math.abs(ahead) <= 2 * SAMPLE_METRES;
  }
  const isOnSameLevel = (other: Path) =>
    isLevel(path) ? isLevel(other) : other.ground === path.ground;

  const candidates = segmentsNear(streets, point, ALONGSIDE_METRES).filter(
    (near) => near.segment.path.street && isOnSameLevel(near.segment.path) && isAlongside(near),
  );
  // A promenade between two quays is signposted as the upper one.
  return lowest(
    candidates,
    ({ metres, segment }) => metres + (isLowerQuay(segment.path.street) ? ALONGSIDE_METRES : 0),
  )?.segment.path;
}

/** Pavements are mapped without names, so each takes that of the street it mostly runs beside. */
export function named(streets: Network, segment: Segment): Segment {
  if (segment.path.street !== null) return segment;
  const count = Math.ceil(segment.metres / SAMPLE_METRES);
  const beside = Array.from({ length: count }, (_, index) =>
    streetAlongside(streets, segment, partWay(segment.from, segment.to, (index + 0.5) / count)),
  ).filter((path) => path !== undefined);
  const votesFor = ({ street }: Path) => beside.filter((other) => other.street === street).length;
  const path = lowest(beside, (other) => -votesFor(other));
  return path && beside.length >= count / 2 ? { ...segment, path } : segment;
}
