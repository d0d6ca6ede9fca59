import { UserError } from "../storage/UserError";

const LONG_EDGE_PIXELS = 2048;
/** Twice the width of a tile on My Finds. */
const THUMBNAIL_PIXELS = 352;

export const JPEG_QUALITY = 0.8;

export interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is kept: the same shape, and never larger than it came. */
export function storedSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LONG_EDGE_PIXELS / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The square in the middle of a photo, and the size to draw it at. */
export function thumbnailOf({ width, height }: PixelSize) {
  const side = Math.min(width, height);
  const [left, top] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  return { left, top, side, pixels: Math.min(side, THUMBNAIL_PIXELS) };
}

export const unreadablePicture = (cause: unknown): UserError =>
  new UserError(
    "The file is damaged, or in a format that can't be opened here, such as HEIC. Choose a JPEG copy.",
    { cause },
  );

const JPEG = { start: [0xff, 0xd8], scan: [0xff, 0xda], end: [0xff, 0xd9] };
const PNG = { start: [0x89, 0x50, 0x4e, 0x47], end: [0x49, 0x45, 0x4e, 0x44] };

const holdsAt = (bytes: Uint8Array, at: number, mark: number[]) =>
  mark.every((byte, index) => bytes[at + index] === byte);

/** From the back, where an end mark usually is. A motion photo has its film after the mark. */
function holdsAfter(bytes: Uint8Array, start: number, mark: number[]): boolean {
  let at = bytes.length;
  while (at > start && !holdsAt(bytes, at, mark)) at = bytes.lastIndexOf(mark[0]!, at - 1);
  return at > start;
}

function isCutOff(bytes: Uint8Array): boolean {
  if (holdsAt(bytes, 0, PNG.start)) return !holdsAfter(bytes, 0, PNG.end);
  if (!holdsAt(bytes, 0, JPEG.start)) return false;
  // Past the headers, whose preview picture has an end mark of its own.
  let at = JPEG.start.length;
  while (bytes[at] === 0xff && !holdsAt(bytes, at, JPEG.scan)) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  return !holdsAfter(bytes, at, JPEG.end);
}

/** Decoders draw what there is of a half-downloaded picture, and leave the rest blank unsaid. */
export function checkPictureIsWhole(bytes: Uint8Array): void {
  if (isCutOff(bytes))
    throw new UserError("Part of the file is missing. Download or copy it again.");
}
