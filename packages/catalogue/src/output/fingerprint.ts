import { createHash } from "node:crypto";

/** Twelve hex digits that change when any part does. */
export const fingerprint = (...parts: (string | Uint8Array)[]): string =>
  parts
    .reduce((hash, part) => hash.update(part), createHash("sha256"))
    .digest("hex")
    .slice(0, 12);
