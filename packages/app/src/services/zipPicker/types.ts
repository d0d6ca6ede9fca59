import type { ByteSource } from "@statue-hunt/core/backup/zipDirectory";

interface PickedFile extends ByteSource {
  /** Also removes the app's own copy, if it made one. */
  close(): void;
}

/** Resolves null when the user cancels. */
export type PickZip = () => Promise<PickedFile | null>;
