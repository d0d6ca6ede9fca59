import type { Bytes } from "@statue-hunt/core/storage/ports";

export interface FileLabel {
  name: string;
  mimeType: string;
}

/** Both ways resolve once the file is handed over, which does not mean that the user kept it. */
export interface Share {
  text(file: FileLabel & { text: string }): Promise<void>;
  /** For a file too large to hold in memory. Nothing is shared or kept if `fill` rejects. */
  stream<Result>(
    file: FileLabel,
    fill: (append: (bytes: Bytes) => void) => Promise<Result>,
  ): Promise<Result>;
  /** Whether the file last handed over was kept. A share sheet does not say, so a phone asks. */
  wasKept(name: string): Promise<boolean>;
  /** Removes the app's own copies of what it shared. */
  clearCopies(): Promise<void>;
}
