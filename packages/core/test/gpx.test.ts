import { expect, test } from "bun:test";
import { gpx } from "@tmcw/togeojson";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import * as fc from "fast-check";
import { walkToGpx } from "../src/walks/gpx";
import { routeThemedWalk } from "../src/walks/routedWalk";

const walk = {
  stopIds: ["tank", "worm"],
  title: "Quay & <Castle>",
  summary: "Along the river",
  routeGeoJson: {
    type: "LineString",
    coordinates: [
      [19.03948, 47.505437],
      [19.039665, 47.504768],
      [19.03992, 47.502405],
    ],
  },
  stops: [
    { statueId: "tank", lookFor: "Beside the stone" },
    { statueId: "worm", lookFor: "On the parapet" },
  ],
};
const tank = { title: "Szomorú tank", lat: 47.505437, lon: 19.03948, status: "ACTIVE" };
const worm = { title: "Főkukac", lat: 47.502405, lon: 19.03992, status: "ACTIVE" };

function exported(changes = {}) {
  const xml = walkToGpx(routeThemedWalk(walk), new Map(Object.entries({ tank, worm, ...changes })));
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    xml,
    "text/xml",
  );
  const [track, ...waypoints] = gpx(document).features;
  return { xml, root: document.documentElement, track, waypoints };
}

test("another parser reads back the route and the numbered stops", () => {
  const { track, waypoints } = exported();
  expect(track.geometry).toEqual(walk.routeGeoJson);
  expect(track.properties.name).toBe("Quay & <Castle>");
  expect(waypoints).toMatchObject([
    {
      geometry: { coordinates: [19.03948, 47.505437] },
      properties: { name: "1. Szomorú tank", desc: "Beside the stone" },
    },
    {
      geometry: { coordinates: [19.03992, 47.502405] },
      properties: { name: "2. Főkukac", desc: "On the parapet" },
    },
  ]);
});

test("the file is GPX 1.1, in the schema's order, and credits OpenStreetMap", () => {
  const { root, xml } = exported();
  expect(root.namespaceURI).toBe("http://www.topografix.com/GPX/1/1");
  expect(root.getAttribute("version")).toBe("1.1");
  const children = [...root.childNodes].flatMap((node) => node.tagName ?? []);
  expect(children).toEqual(["metadata", "wpt", "wpt", "trk"]);
  expect(xml).toContain("OpenStreetMap contributors");
});

test("a stolen stop keeps its number and says that it has gone", () => {
  const { waypoints } = exported({ worm: { ...worm, status: "STOLEN" } });
  expect(waypoints[1].properties).toMatchObject({ name: "2. Főkukac", desc: "Removed/Stolen" });
});

test("a title stays text, whatever it holds", async () => {
  const markup = fc.constantFrom("</name>", "&amp;", "]]>", "<!--", '"', "🐛", "ő");
  await fc.assert(
    fc.property(fc.array(fc.oneof(markup, fc.string())), (parts) => {
      const title = parts.join("");
      const { waypoints } = exported({ tank: { ...tank, title: `\u0000${title}\u001b` } });
      expect(waypoints.map(({ properties }) => properties.name)).toEqual([
        `1. ${title}`,
        "2. Főkukac",
      ]);
    }),
    { seed: 11 },
  );
});
