import type { Statue } from "../catalogue/types";
import { GONE_LABEL, isInPlace } from "../catalogue/statue";
import { toPoint } from "../geo/sphere";
import type { Point } from "../geo/types";
import type { RoutedWalk } from "./routedWalk";

type Stop = Pick<Statue, "title" | "lat" | "lon" | "status" | "spot" | "addressHint">;

/** XML 1.0 has no way to write control characters, so they are dropped. */
const escapeXml = (text: string): string =>
  text
    .replace(/[^\t\n\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, "")
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

const element = (name: string, text: string): string => `<${name}>${escapeXml(text)}</${name}>`;

// GPX takes plain decimals, and JavaScript writes small numbers with an exponent.
const position = ({ lat, lon }: Point): string => `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;

/** GPX 1.1: the stops as numbered waypoints, and the route from the first to the last as a track. */
export function walkToGpx(walk: RoutedWalk, statueById: ReadonlyMap<string, Stop>): string {
  const waypoints = walk.stopIds.flatMap((statueId, index) => {
    const statue = statueById.get(statueId);
    if (!statue) return [];
    const name = element("name", `${index + 1}. ${statue.title}`);
    const lookFor = walk.theme?.stops[index]?.lookFor ?? statue.spot ?? statue.addressHint;
    const hint = element("desc", isInPlace(statue) ? lookFor : GONE_LABEL);
    return `  <wpt ${position(statue)}>${name}${hint}</wpt>`;
  });
  const track = walk.stopsLine.map((corner) => `      <trkpt ${position(toPoint(corner))}/>`);

  // The schema fixes the order of these elements.
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Statue Hunt" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    ${element("name", walk.title)}
    ${element("desc", walk.theme?.summary ?? "A walk made with Statue Hunt")}
    <copyright author="OpenStreetMap contributors">
      <license>https://opendatacommons.org/licenses/odbl/1-0/</license>
    </copyright>
  </metadata>
${waypoints.join("\n")}
  <trk>
    ${element("name", walk.title)}
    <type>walking</type>
    <trkseg>
${track.join("\n")}
    </trkseg>
  </trk>
</gpx>
`;
}
