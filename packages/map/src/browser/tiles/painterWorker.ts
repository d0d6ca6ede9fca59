import type { Tile } from "@statue-hunt/core/geo/tiles";
import { buffer, intersects } from "ol/extent";
import { loadVectorTile, tileUrl } from "../../packs/tileCache";
import type { PaintRequest, PaintTarget } from "./painter";
import { paintNames } from "./paintNames";
import { readVectorTile, type ShapeGroup } from "./readVectorTile";
import { streetColors } from "./streetColors";
import { paintsOf } from "./streetStyle";

const TILES_KEPT = 24;
/** Points by which a wide road can reach into a picture from outside it. */
const REACH = 40;

/** By URL, the one used longest ago first. A missing tile is not kept, so it is asked for again. */
const recent = new Map<string, Promise<ShapeGroup[] | null>>();

async function shapesOf(tile: Tile, urlTemplate: string): Promise<ShapeGroup[] | null> {
  const url = tileUrl(urlTemplate, tile);
  const reading =
    recent.get(url) ??
    loadVectorTile(url)
      .then((bytes) => bytes && readVectorTile(bytes, tile))
      .catch(() => null);
  recent.delete(url);
  recent.set(url, reading);
  if (recent.size > TILES_KEPT) recent.delete(recent.keys().next().value!);
  if (!(await reading)) recent.delete(url);
  return reading;
}

/** Opaque, so that it hides the guide map exactly where there is a tile. */
function paintGround({ context, groups, project, zoom, colors }: PaintTarget) {
  context.fillStyle = colors.land;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  const passes = groups
    .flatMap(({ layer, kind, shapes }) =>
      paintsOf(layer, kind, zoom, colors).map((paint) => ({ ...paint, shapes })),
    )
    .sort((a, b) => a.order - b.order);

  for (const { shapes, color, width, dash } of passes) {
    context.fillStyle = context.strokeStyle = color;
    context.lineWidth = width ?? 1;
    context.lineCap = dash ? "butt" : "round";
    context.setLineDash(dash ?? []);
    for (const { lines } of shapes) {
      context.beginPath();
      for (const line of lines)
        line.forEach((place, index) => context[index ? "lineTo" : "moveTo"](...project(place)));
      if (width) context.stroke();
      else context.fill();
    }
  }
}

async function answer(request: PaintRequest): Promise<ImageBitmap | null> {
  const { extent, resolution, pixelRatio, zoom } = request;
  const read = await Promise.all(request.tiles.map((tile) => shapesOf(tile, request.urlTemplate)));
  if (!read.some(Boolean)) return null;

  const [west = 0, south = 0, east = 0, north = 0] = extent;
  const pixels = (metres: number) => Math.round((metres / resolution) * pixelRatio);
  const canvas = new OffscreenCanvas(pixels(east - west), pixels(north - south));
  const context = canvas.getContext("2d")!;
  context.scale(pixelRatio, pixelRatio);
  context.lineJoin = "round";
  const near = buffer(extent, REACH * resolution);
  (request.what === "ground" ? paintGround : paintNames)({
    context,
    groups: read
      .flatMap((groups) => groups ?? [])
      .map((group) => ({
        ...group,
        shapes: group.shapes.filter((shape) => intersects(shape.extent, near)),
      })),
    project: ([x = 0, y = 0]) => [(x - west) / resolution, (north - y) / resolution],
    zoom,
    colors: streetColors(request.dark),
  });
  return canvas.transferToImageBitmap();
}

self.onmessage = async ({ data, ports: [port] }: MessageEvent<PaintRequest>) => {
  const picture = await answer(data);
  port?.postMessage(picture, picture ? [picture] : []);
};
