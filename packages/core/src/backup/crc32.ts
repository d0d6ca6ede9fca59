import type { Bytes } from "../storage/ports";

// A phone interprets JavaScript, so this checksum is most of an export's time. The libraries take a
// byte a step (fflate, crc-32); this takes four.

const POLYNOMIAL = 0xedb88320;

function makeTables() {
  const byByte = new Int32Array(256).map((_, crc) => {
    for (let bit = 0; bit < 8; bit++) crc = (crc & 1 ? POLYNOMIAL : 0) ^ (crc >>> 1);
    return crc;
  });
  const step = (crc: number) => byByte[crc & 0xff]! ^ (crc >>> 8);
  const byHighHalf = new Int32Array(2 ** 16).map((_, half) => step(step(half)));
  return { step, byHighHalf, byLowHalf: byHighHalf.map((crc) => step(step(crc))) };
}

let tables: ReturnType<typeof makeTables> | undefined;

/** ZIP's checksum, on a little-endian device. */
export function crc32(input: Bytes): number {
  const { step, byHighHalf, byLowHalf } = (tables ??= makeTables());
  const bytes = input.byteOffset % 4 === 0 ? input : new Uint8Array(input);
  const count = bytes.length >>> 2;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, count);
  let crc = -1;
  for (let at = 0; at < count; at++) {
    crc ^= words[at]!;
    crc = byLowHalf[crc & 0xffff]! ^ byHighHalf[crc >>> 16]!;
  }
  for (const byte of bytes.subarray(4 * count)) crc = step(crc ^ byte);
  return ~crc >>> 0;
}
