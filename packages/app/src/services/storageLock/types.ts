import type { StorageLock } from "@statue-hunt/core/storage/ports";

export interface WatchedStorageLock extends StorageLock {
  /** Announces this copy of the app and reports the others' writes. Returns the way to stop. */
  join(onWriteElsewhere: () => void): () => void;
}
