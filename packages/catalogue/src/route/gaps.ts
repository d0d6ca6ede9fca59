import { bearingDegrees, signedAngle } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { type Network, type Path, reversed } from "@statue-hunt/core/routing/network";
import { isLevel } from "@statue-hunt/core/routing/stretches";
import { isLowerQuay } from "./effort";
import { lowest, type NearSegment, segmentsNear } from "../network/segmentsNear";
import type { Street } from "./streets";

/** From the kerb to the middle of a road: for a footway, and for a street closed to traffic. */
const KERB_GAP_METRES = { unnamed: 6, named: 12 };
const AHEAD_DEGREES = 70;

/** Some exports stop a walkers' way at the kerb. Gives each such end, and the road that it meets. */
export function gapsAtKerbs(network: Network, streets: Street[]): (NearSegment & { end: Point })[] {
  const roads = new Set<Path>(streets.filter(({ isRoad }) => isRoad));
  return network.nodes.flatMap((node) => {
    const [link, ...others] = node.links;
    if (!link || others.length > 0) return [];
    const [last] = link.from === node ? link.segments : reversed(link.segments);
    if (!last || roads.has(last.path) || !isLevel(last.path)) return [];

    const heading = bearingDegrees(last.to, node.at);
    const reach = KERB_GAP_METRES[last.path.street ? "named" : "unnamed"];
    const ahead = segmentsNear(network, node.at, reach).filter(
      ({ segment: { path }, at }) =>
        roads.has(path) &&
        isLevel(path) &&
        !isLowerQuay(path.street) &&
        Math.abs(signedAngle(bearingDegrees(node.at, at) - heading)) < AHEAD_DEGREES,
    );
    const road = lowest(ahead, ({ metres }) => metres);
    return road ? { ...road, end: node.at } : [];
  });
}
