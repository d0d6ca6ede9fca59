import type { PhotoFiles } from "@statue-hunt/core/storage/ports";

export type PhotoSize = "full" | "thumbnail";

/** A thumbnail goes by its photo's path, and is removed with it. */
export interface DevicePhotoFiles extends PhotoFiles {
  /** An address that an Image can show, until it is released. Null when there is no such file. */
  uriOf(path: string, size: PhotoSize): Promise<string | null>;
  release(uri: string): void;
  /** Moves a temporary file in, unless its photo has been deleted meanwhile. */
  adoptThumbnail(path: string, temporaryUri: string): Promise<void>;
  /**
   * Asks the system neither to evict the user's data nor to copy it to a cloud. Resolves false
   * where it may still be evicted, and never rejects.
   */
  protect(): Promise<boolean>;
}
