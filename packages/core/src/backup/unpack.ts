import { Inflate } from "fflate";
import type { Bytes } from "../storage/ports";
import { UserError } from "../storage/UserError";
import { formatBytes } from "../wording";
import { crc32 } from "./crc32";
import { type ByteSource, readPacked, type ZipEntry } from "./zipDirectory";

export const STORED = 0;
const DEFLATED = 8;
/** Deflate can expand a thousandfold, so it is fed a little at a time. */
const FEED_BYTES = 16_384;

/** Refuses, without reading it, an entry that `unpack` could not or should not read. */
export function checkEntry(entry: ZipEntry, maxBytes: number): void {
  if (entry.isEncrypted) {
    throw new UserError("This ZIP has a password. Unzip it, then zip it again without one.");
  }
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw new UserError(
      "This ZIP uses an unusual compression. Zip it again with standard settings.",
    );
  }
  if (entry.bytes > maxBytes || entry.packedBytes > 2 * maxBytes) {
    throw new UserError(`${entry.path} is over the limit of ${formatBytes(maxBytes)}.`);
  }
}

/** Null when the data is broken, or holds more than it declared. */
function inflate(packed: Bytes, declaredBytes: number): Bytes | null {
  const bytes = new Uint8Array(declaredBytes);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += FEED_BYTES) {
      stream.push(packed.subarray(at, at + FEED_BYTES), at + FEED_BYTES >= packed.length);
    }
    return bytes;
  } catch {
    return null;
  }
}

export async function unpack(source: ByteSource, entry: ZipEntry): Promise<Bytes> {
  const packed = await readPacked(source, entry);
  const bytes = entry.method === STORED ? packed : inflate(packed, entry.bytes);
  if (bytes && crc32(bytes) === entry.crc) return bytes;
  throw new UserError(`${entry.path} in this file is damaged. Copy or download the export again.`);
}
