import { type CSSProperties, useEffect, useEffectEvent, useRef } from "react";
import type { ThumbnailProps } from "./types";

/** A browser keeps the pixels of every image that it has shown. A canvas gives them back. */
export function Thumbnail({ uri, onError }: ThumbnailProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const surface = canvas.current?.getContext("bitmaprenderer");
    let isShown = true;
    fetch(uri)
      .then((response) => response.blob())
      .then((blob) => createImageBitmap(blob))
      .then((bitmap) => {
        if (!surface || !isShown) return bitmap.close();
        surface.canvas.width = bitmap.width;
        surface.canvas.height = bitmap.height;
        surface.transferFromImageBitmap(bitmap);
      })
      .catch(() => isShown && fail());
    return () => {
      isShown = false;
      if (surface) surface.canvas.width = 0;
      surface?.transferFromImageBitmap(null);
    };
  }, [uri]);

  return <canvas ref={canvas} aria-hidden width={0} height={0} style={fill} />;
}

const fill: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};
