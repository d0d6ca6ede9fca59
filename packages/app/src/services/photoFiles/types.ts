import type { PhotoFiles } from "@statue-hunt/core/storage/ports";

export interface DevicePhotoFiles extends PhotoFiles {
  /** Hands over an address that an Image can show. Returns the way to release it. */
  show(path: string, onUri: (uri: string) => void): () => void;
  /** Asks the system neither to evict the user's data nor to copy it to a cloud. Never rejects. */
  protect(): Promise<void>;
}
