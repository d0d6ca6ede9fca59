import type { PixelSize } from "@statue-hunt/core/records/pictures";

export interface PhotoEncoder {
  /**
   * Redraws a picture upright, at its stored size, as a temporary JPEG. Only the pixels are carried
   * over, which leaves location tags behind. A fault in the picture itself is a UserError.
   */
  photo(uri: string): Promise<PixelSize & { uri: string }>;
  /** Draws a stored photo's thumbnail, as a temporary JPEG. */
  thumbnail(uri: string): Promise<string>;
}
