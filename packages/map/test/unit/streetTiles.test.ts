import { expect, test } from "bun:test";
import VectorTileLayer from "ol/layer/VectorTile";
import RenderFeature from "ol/render/Feature";
import { resolutionAt } from "../../src/browser/olCamera";
import { joinLines } from "../../src/browser/tiles/joinLines";
import { labelLayer } from "../../src/browser/tiles/labelLayer";
import { streetColors } from "../../src/browser/tiles/streetColors";
import { streetStyle } from "../../src/browser/tiles/streetStyle";

const lineOf = (properties) => new RenderFeature("LineString", [0, 0, 9, 9], [4], 2, properties);
const street = lineOf({ layer: "transportation_name", class: "minor", name: "Fő utca" });
const river = lineOf({ layer: "waterway", class: "river", name: "Duna" });
const roadway = lineOf({ layer: "transportation", class: "minor" });

test("names follow the tiles and the zoom, and are left alone while the map moves", () => {
  const ground = new VectorTileLayer();
  const source = labelLayer(ground, streetStyle(streetColors(false), "serif").labels).getSource();
  function namesAfterFrame(features, zoom, isMoving = false) {
    ground.getFeaturesInExtent = () => features;
    const viewState = { resolution: resolutionAt(zoom) };
    const frameState = { extent: [0, 0, 9, 9], viewState, viewHints: [0, Number(isMoving)] };
    ground.dispatchEvent({ type: "postrender", frameState });
    return source.getFeatures().map((feature) => feature.get("name"));
  }

  expect(namesAfterFrame([street, roadway], 16)).toEqual(["Fő utca"]);
  const revision = source.getRevision();
  namesAfterFrame([street, roadway], 16);
  namesAfterFrame([river], 16, true);
  expect(source.getRevision()).toBe(revision);
  expect(namesAfterFrame([street, river], 12)).toEqual(["Duna"]);
  expect(namesAfterFrame([], 12)).toEqual([]);
});

test("the pieces of a street are joined whichever way each runs", () => {
  const along = (...eastings) => eastings.map((east) => [east, 0]);
  const joined = joinLines([along(0, 1), along(3, 2), along(7, 8), along(1, 2)]);
  expect(joined.map((line) => line.map(([east]) => east).sort())).toEqual([
    [0, 1, 2, 3],
    [7, 8],
  ]);
});
