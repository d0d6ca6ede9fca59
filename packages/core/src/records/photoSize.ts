const LONG_EDGE_PIXELS = 2048;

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
