import { Zip, type ZipInputFile } from "fflate";
import type { Logbook } from "../storage/Logbook";
import { pathsIn } from "../storage/looseFiles";
import type { Bytes } from "../storage/ports";
import { crc32 } from "./crc32";
import { exportedRecords } from "./exportedRecords";
import { checkLimits } from "./limits";
import { encodeManifest, type Manifest, MANIFEST_NAME } from "./manifest";
import { STORED } from "./unpack";

/** Called before each photo. Throwing from it cancels the job. */
export type OnProgress = (done: number, total: number) => void;

export interface WrittenExport {
  manifest: Manifest;
  /** Left out, so that they do not hold back the others. */
  unreadablePhotos: number;
}

/** More than a ZIP spends on the headers of one file. */
const ENTRY_OVERHEAD_BYTES = 300;

/** fflate writes only the years 1980 to 2099, and a device's clock can say anything. */
const zipTime = (now: Date) =>
  Math.min(Math.max(now.getTime(), Date.UTC(1980, 0, 2)), Date.UTC(2099, 11, 30));

/** Streams one ZIP to `append`, with one photo in memory at a time. */
export async function writeExport(
  book: Logbook,
  append: (bytes: Bytes) => void,
  onProgress: OnProgress,
): Promise<WrittenExport> {
  const { photos } = book.device;
  const manifest = await exportedRecords(book);
  const json = encodeManifest(manifest);
  const paths = [...pathsIn(manifest.finds), ...manifest.unclaimedPhotos];
  let bytes = json.length + ENTRY_OVERHEAD_BYTES * (paths.length + 1);
  for (const path of paths) bytes += (await photos.sizeOf(path).catch(() => null)) ?? 0;
  checkLimits(manifest, { photos: paths.length, bytes });

  // fflate would swallow an error thrown from its callback, so the chunks are written from here.
  const chunks: Bytes[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = () => chunks.splice(0).forEach((chunk) => append(chunk));
  const mtime = zipTime(book.device.now());
  function add(filename: string, content: Bytes) {
    const size = content.length;
    // JPEG does not shrink, so nothing is compressed.
    const file: ZipInputFile = { filename, size, mtime, crc: crc32(content), compression: STORED };
    zip.add(file);
    file.ondata?.(null, content, true);
    flush();
  }

  add(MANIFEST_NAME, json);
  let unreadablePhotos = 0;
  for (const [done, path] of paths.entries()) {
    onProgress(done, paths.length);
    const content = await photos.read(path).catch(() => null);
    if (content) add(path, content);
    else unreadablePhotos++;
  }
  zip.end();
  flush();
  return { manifest, unreadablePhotos };
}
