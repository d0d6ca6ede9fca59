import {
  checkPictureIsWhole,
  JPEG_QUALITY,
  storedSize,
  thumbnailOf,
  unreadablePicture,
} from "@statue-hunt/core/records/pictures";
import { File } from "expo-file-system";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import type { PhotoEncoder } from "./types";

type Change = (context: ImageManipulatorContext, original: ImageRef) => ImageManipulatorContext;

async function redraw(uri: string, change: Change) {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let changed: ImageRef | undefined;
  try {
    // The picker's own measurements may be zero, or from before the picture was turned upright.
    original = await context.renderAsync().catch((cause) => {
      throw unreadablePicture(cause);
    });
    changed = await change(context, original).renderAsync();
    return await changed.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo is tens of megabytes, which the garbage collector does not see.
    for (const held of [changed, original, context]) held?.release();
  }
}

export const photoEncoder: PhotoEncoder = {
  async photo(uri) {
    checkPictureIsWhole(await new File(uri).bytes());
    return redraw(uri, (context, original) => context.resize(storedSize(original)));
  },

  async thumbnail(uri) {
    const saved = await redraw(uri, (context, original) => {
      const { left, top, side, pixels } = thumbnailOf(original);
      return context
        .crop({ originX: left, originY: top, width: side, height: side })
        .resize({ width: pixels, height: pixels });
    });
    return saved.uri;
  },
};
