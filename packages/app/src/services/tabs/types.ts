import type { Tabs } from "@statue-hunt/core/storage/ports";

export interface WatchedTabs extends Tabs {
  /** Announces this copy of the app and reports the others' writes. Returns the way to stop. */
  join(onWriteElsewhere: () => void): () => void;
}
