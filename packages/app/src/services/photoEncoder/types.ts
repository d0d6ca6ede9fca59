import type { PixelSize } from "@statue-hunt/core/records/photoSize";

/**
 * Redraws a picture upright, at its stored size, as a temporary JPEG. Only the pixels are carried
 * over, which leaves location tags behind.
 */
export type EncodePhoto = (uri: string) => Promise<PixelSize & { uri: string }>;
