import { strFromU8 } from "fflate";
import type { Bytes } from "../storage/ports";
import { UserError } from "../storage/UserError";
import { LIMITS } from "./limits";
import { NOT_AN_EXPORT } from "./manifest";

// fflate reads a ZIP either whole or from front to back. Going by the directory at its end gives a
// preview at once, and exact sizes however the file was zipped. Offsets follow PKWARE's APPNOTE.

/** A file that can be read at any position without being loaded. */
export interface ByteSource {
  size: number;
  read(start: number, length: number): Promise<Bytes>;
}

export interface ZipEntry {
  /** With forward slashes. */
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  packedBytes: number;
  bytes: number;
  headerAt: number;
}

const CUT_OFF = "This file is incomplete or damaged. Copy or download the export again.";

const SIGNATURE = { file: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, zip64: 0x07064b50 };
const END_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_ENTRY_BYTES = 400;
const SEE_ZIP64 = 0xffffffff;

/** Little-endian fields. Reading past the end throws a RangeError. */
function fieldsOf(bytes: Bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number) => view.getUint32(at, true);
  return {
    u16: (at: number) => view.getUint16(at, true),
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
  };
}

async function locateDirectory(source: ByteSource) {
  const tailBytes = Math.min(source.size, ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = fieldsOf(await source.read(source.size - tailBytes, tailBytes));
  let end = tailBytes - END_BYTES;
  while (end >= 0 && tail.u32(end) !== SIGNATURE.end) end--;
  if (end < 0) {
    const isZip = source.size >= 4 && fieldsOf(await source.read(0, 4)).u32(0) === SIGNATURE.file;
    throw new UserError(isZip ? CUT_OFF : NOT_AN_EXPORT);
  }

  const locator = end - ZIP64_LOCATOR_BYTES;
  if (locator < 0 || tail.u32(locator) !== SIGNATURE.zip64) {
    return { count: tail.u16(end + 10), bytes: tail.u32(end + 12), at: tail.u32(end + 16) };
  }
  const wide = fieldsOf(await source.read(Math.min(tail.u64(locator + 8), source.size), 56));
  return { count: wide.u64(32), bytes: wide.u64(40), at: wide.u64(48) };
}

/** Reads the values that did not fit in 32 bits, which must be asked for in their stored order. */
function widener(extra: Bytes) {
  const { u16, u64 } = fieldsOf(extra);
  let used = 0;
  return (value: number) => {
    if (value !== SEE_ZIP64) return value;
    let block = 0;
    while (u16(block) !== 1) block += 4 + u16(block + 2);
    return u64(block + 4 + 8 * used++);
  };
}

async function readEntries(source: ByteSource): Promise<ZipEntry[]> {
  const place = await locateDirectory(source);
  if (place.at + place.bytes > source.size) throw new UserError(CUT_OFF);
  if (place.count > LIMITS.entries || place.bytes > LIMITS.entries * MAX_ENTRY_BYTES) {
    throw new UserError(
      `This ZIP holds more than ${LIMITS.entries} files, too many for an export.`,
    );
  }

  const directory = await source.read(place.at, place.bytes);
  const { u16, u32 } = fieldsOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < place.count;) {
    if (u32(at) !== SIGNATURE.entry) throw new UserError(CUT_OFF);
    const extraAt = at + 46 + u16(at + 28);
    const commentAt = extraAt + u16(at + 30);
    const widen = widener(directory.subarray(extraAt, commentAt));
    entries.push({
      path: strFromU8(directory.subarray(at + 46, extraAt)).replaceAll("\\", "/"),
      isEncrypted: (u16(at + 8) & 1) === 1,
      method: u16(at + 10),
      crc: u32(at + 16),
      bytes: widen(u32(at + 24)),
      packedBytes: widen(u32(at + 20)),
      headerAt: widen(u32(at + 42)),
    });
    at = commentAt + u16(at + 32);
  }
  return entries;
}

export const readZipDirectory = (source: ByteSource): Promise<ZipEntry[]> =>
  readEntries(source).catch((error: unknown) => {
    throw error instanceof RangeError ? new UserError(CUT_OFF) : error;
  });

/** An entry's bytes as they lie in the file. */
export async function readPacked(source: ByteSource, entry: ZipEntry): Promise<Bytes> {
  const { headerAt, packedBytes } = entry;
  if (headerAt + 30 + packedBytes > source.size) throw new UserError(CUT_OFF);
  const { u16 } = fieldsOf(await source.read(headerAt, 30));
  return source.read(headerAt + 30 + u16(26) + u16(28), packedBytes);
}
