import { mkdirSync, writeFileSync } from "node:fs";
import GeoJSONVT from "geojson-vt";
import { PNG } from "pngjs";
import vtpbf from "vt-pbf";
import { tilesCovering } from "../../../packages/core/src/geo/tiles";

/** Budapest and Vác, with the country between them. */
const AREA = [18.9, 47.38, 19.32, 47.82];
const STRIPE_DEGREES = 0.002;

/** Made-up terrain that is easy to count on screen: canals over half the land, a street beside each. */
function layers() {
  const [west, south, east, north] = AREA;
  const [water, transportation] = [[], []];
  const feature = (type, coordinates, properties) => ({
    type: "Feature",
    geometry: { type, coordinates },
    properties,
  });
  const across = (lat) => [west, east].map((lon) => [lon, lat]);
  for (let lat = south; lat < north; lat += 2 * STRIPE_DEGREES) {
    const ring = [...across(lat), ...across(lat + STRIPE_DEGREES).reverse(), [west, lat]];
    water.push(feature("Polygon", [ring], { class: "river" }));
    transportation.push(
      feature("LineString", across(lat + 1.5 * STRIPE_DEGREES), { class: "minor" }),
    );
  }
  return { water, transportation };
}

/** Writes OpenMapTiles-style tiles as {z}/{x}/{y}.pbf. */
export function writeTestTiles(folder) {
  const indexes = Object.entries(layers()).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: "FeatureCollection", features }, { maxZoom: 14, tolerance: 0 }),
  ]);
  for (const { z, x, y } of tilesCovering([AREA], [0, 14])) {
    const tile = indexes.map(([name, index]) => [name, index.getTile(z, x, y) ?? { features: [] }]);
    mkdirSync(`${folder}/${z}/${x}`, { recursive: true });
    const bytes = vtpbf.fromGeojsonVt(Object.fromEntries(tile), { version: 2 });
    writeFileSync(`${folder}/${z}/${x}/${y}.pbf`, bytes);
  }
}

/** How much of the middle of the screen is drawn as water, from 0 to 1, in the light theme. */
export async function waterShare(page) {
  const clip = { x: 20, y: 280, width: 290, height: 330 };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  let wet = 0;
  for (let at = 0; at < data.length; at += 4) if (data[at + 2] - data[at] > 30) wet++;
  return wet / (data.length / 4);
}
