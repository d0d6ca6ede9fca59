// Answers each request with one picture, and reports how each tile's loading ends.
import type { Tile } from "@statue-hunt/core/geo/tiles";
import { buffer, type Extent, getBottomRight, getTopLeft, intersects } from "ol/extent";
import { fromLonLat } from "ol/proj";
import { Space } from "../../guide/Space";
import { loadVectorTile, tileUrl } from "../../packs/tileCache";
import type { Obstacle } from "../useStreets";
import { paintGround, type PaintTarget } from "./paintGround";
import { paintNames } from "./paintNames";
import { extentOf, readVectorTile, type ShapeGroup } from "./readVectorTile";
import { streetColors } from "./streetColors";

export interface PaintRequest {
  tiles: Tile[];
  urlTemplate: string;
  extent: Extent;
  /** Metres a point. */
  resolution: number;
  zoom: number;
  pixelRatio: number;
  dark: boolean;
  obstacles: Obstacle[];
}

export type PainterMessage = { picture: ImageBitmap } | { tile: Tile; found: boolean };

/** Tiles kept besides those of the picture. */
const SPARE_TILES = 12;
/** Points by which a wide road can reach into a picture from outside it. */
const REACH = 40;
/** The last picture stays up this long, rather than give way to one with tiles still to come. */
const PATIENCE_MS = 1000;

/** By URL, the one used longest ago first. A missing tile is not kept, so it is asked for again. */
const recent = new Map<string, ShapeGroup[]>();
const loading = new Set<string>();

const send = (message: PainterMessage, transfer: Transferable[] = []) =>
  self.postMessage(message, { transfer });

async function load(tile: Tile, url: string) {
  if (recent.has(url) || loading.has(url)) return;
  loading.add(url);
  const groups = await loadVectorTile(url)
    .then((bytes) => bytes && readVectorTile(bytes, tile))
    .catch(() => null);
  loading.delete(url);
  if (groups) recent.set(url, groups);
  send({ tile, found: !!groups });
}

function tilesAtHand({ tiles, urlTemplate }: PaintRequest) {
  const atHand = tiles.flatMap((tile) => {
    const url = tileUrl(urlTemplate, tile);
    const groups = recent.get(url);
    if (!groups) return [];
    recent.delete(url);
    recent.set(url, groups);
    return { square: extentOf(tile), groups };
  });
  for (const url of [...recent.keys()].slice(0, -tiles.length - SPARE_TILES)) recent.delete(url);
  return atHand;
}

function paint(request: PaintRequest): ImageBitmap {
  const { extent, resolution, pixelRatio, zoom } = request;
  const [west = 0, south = 0, east = 0, north = 0] = extent;
  const project: PaintTarget["project"] = ([x = 0, y = 0]) => [
    (x - west) / resolution,
    (north - y) / resolution,
  ];
  const pixels = (metres: number) => Math.round((metres / resolution) * pixelRatio);
  const canvas = new OffscreenCanvas(pixels(east - west), pixels(north - south));
  const context = canvas.getContext("2d")!;
  context.scale(pixelRatio, pixelRatio);
  context.lineJoin = "round";

  // The picture stays clear exactly where there is no tile, and the guide map shows there.
  const tiles = tilesAtHand(request);
  for (const { square } of tiles) {
    const [left = 0, top = 0, right = 0, bottom = 0] = [getTopLeft(square), getBottomRight(square)]
      .flatMap(project)
      .map(Math.round);
    context.rect(left, top, right - left, bottom - top);
  }
  context.clip();

  const near = buffer(extent, REACH * resolution);
  const groups = tiles
    .flatMap((tile) => tile.groups)
    .map((group) => ({
      ...group,
      shapes: group.shapes.filter((shape) => intersects(shape.extent, near)),
    }));
  const target = { context, groups, project, zoom, colors: streetColors(request.dark) };
  paintGround(target);

  const space = new Space({ width: canvas.width / pixelRatio, height: canvas.height / pixelRatio });
  for (const { lat, lon, left, top, width, height } of request.obstacles) {
    const [x, y] = project(fromLonLat([lon, lat]));
    space.block(x + left + width / 2, y + top + height / 2, width, height);
  }
  paintNames(target, space);
  return canvas.transferToImageBitmap();
}

self.onmessage = async ({ data }: MessageEvent<PaintRequest>) => {
  await Promise.race([
    Promise.all(data.tiles.map((tile) => load(tile, tileUrl(data.urlTemplate, tile)))),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  const picture = paint(data);
  send({ picture }, [picture]);
};
