import { markerDrawing } from "../look/MarkerArt";
import { markerLook } from "../look/markerLook";
import type { Marker } from "../scene/markers";
import { svgNodes } from "./svgNodes";

/** Far more than a screen holds. */
const MOST_KEPT = 500;

const pictures = new Map<string, DocumentFragment>();

/** Many markers look alike, and copying a picture is much quicker than building it. */
export function pictureOf(marker: Marker): Node {
  const look = markerLook(marker);
  const key = JSON.stringify(look);
  const picture = pictures.get(key) ?? svgNodes(markerDrawing(look));
  if (pictures.size >= MOST_KEPT) pictures.clear();
  pictures.set(key, picture);
  return picture.cloneNode(true);
}
