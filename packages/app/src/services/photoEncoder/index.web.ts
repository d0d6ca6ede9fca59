import { JPEG_QUALITY, storedSize } from "@statue-hunt/core/records/photoSize";
import type { EncodePhoto } from "./types";

// In a browser, expo-image-manipulator resizes in JavaScript and never frees its full-size copies.
export const encodePhoto: EncodePhoto = async (uri) => {
  const original = new Image();
  original.src = uri;
  await original.decode().finally(() => URL.revokeObjectURL(uri));

  const { width, height } = storedSize(original);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The browser has no canvas to draw on");
  // JPEG has no transparency, and would turn it black.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(original, 0, 0, width, height);

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
};
