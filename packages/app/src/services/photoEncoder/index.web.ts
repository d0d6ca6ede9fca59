import {
  checkPictureIsWhole,
  JPEG_QUALITY,
  type PixelSize,
  storedSize,
  thumbnailOf,
  unreadablePicture,
} from "@statue-hunt/core/records/pictures";
import type { PhotoEncoder } from "./types";

// In a browser, expo-image-manipulator resizes in JavaScript and never frees its full-size copies.

type Part = [left: number, top: number, width: number, height: number];

const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** Also frees the bitmap. */
async function redraw(bitmap: ImageBitmap, part: Part, { width, height }: PixelSize) {
  const canvas = new OffscreenCanvas(width, height);
  try {
    const pen = canvas.getContext("2d");
    if (!pen) throw new Error("The browser has no canvas to draw on");
    // JPEG has no transparency, and would turn it black.
    pen.fillStyle = "white";
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = "high";
    pen.drawImage(bitmap, ...part, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return URL.createObjectURL(jpeg);
  } finally {
    bitmap.close();
    canvas.width = 0;
  }
}

export const photoEncoder: PhotoEncoder = {
  async photo(uri) {
    const file = await blobAt(uri).finally(() => URL.revokeObjectURL(uri));
    checkPictureIsWhole(new Uint8Array(await file.arrayBuffer()));
    const bitmap = await createImageBitmap(file).catch((cause) => {
      throw unreadablePicture(cause);
    });
    const size = storedSize(bitmap);
    return { ...size, uri: await redraw(bitmap, [0, 0, bitmap.width, bitmap.height], size) };
  },

  async thumbnail(uri) {
    const bitmap = await createImageBitmap(await blobAt(uri));
    const { left, top, side, pixels } = thumbnailOf(bitmap);
    return redraw(bitmap, [left, top, side, side], { width: pixels, height: pixels });
  },
};
