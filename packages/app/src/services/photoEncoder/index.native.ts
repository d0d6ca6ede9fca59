import { JPEG_QUALITY, storedSize } from "@statue-hunt/core/records/photoSize";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { EncodePhoto } from "./types";

export const encodePhoto: EncodePhoto = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker's own measurements may be zero, or from before the picture was turned upright.
    original = await context.renderAsync();
    resized = await context.resize(storedSize(original)).renderAsync();
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo is tens of megabytes, which the garbage collector does not see.
    for (const held of [resized, original, context]) held?.release();
  }
};
