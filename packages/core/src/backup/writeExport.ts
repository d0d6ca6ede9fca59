import { Zip, ZipPassThrough } from "fflate";
import type { Logbook } from "../storage/Logbook";
import { pathsIn } from "../storage/looseFiles";
import type { Bytes } from "../storage/ports";
import { checkSize } from "./limits";
import {
  encodeManifest,
  EXPORT_FORMAT,
  EXPORT_KIND,
  type Manifest,
  MANIFEST_NAME,
} from "./manifest";

/** Called before each photo. Throwing from it cancels the job. */
export type OnProgress = (done: number, total: number) => void;

/** More than a ZIP spends on the headers of one file. */
const ENTRY_OVERHEAD_BYTES = 300;

async function manifestOf(book: Logbook): Promise<Manifest> {
  const finds = book.finds.rows;
  const claimed = pathsIn([...finds, ...book.drafts.rows]);
  const onDevice = await book.device.photos.list();
  // A loose file is on its way out, unless a damaged record may hold it.
  const isLeaving = (path: string) => book.damage.length === 0 && book.looseFiles.get(path);
  const damaged = [...book.setAsides.rows, ...book.setAsides.damage, ...book.damage];
  return {
    kind: EXPORT_KIND,
    format: EXPORT_FORMAT,
    exportedAt: book.nowIso(),
    finds,
    walks: book.walks.rows,
    badges: book.badges.rows,
    // Where the map was left is often where the user is.
    settings: { ...book.records.settings, mapCamera: null },
    damaged: damaged.map(({ key, text }) => ({ key, text: text ?? "" })),
    unclaimedPhotos: onDevice.filter((path) => !claimed.has(path) && !isLeaving(path)),
  };
}

/**
 * Streams one ZIP to `append`, with one photo in memory at a time. A photo that can't be read does
 * not hold back the others: it returns how many were left out.
 */
export async function writeExport(
  book: Logbook,
  append: (bytes: Bytes) => void,
  onProgress: OnProgress,
): Promise<number> {
  const { photos } = book.device;
  const manifest = await manifestOf(book);
  const json = encodeManifest(manifest);
  const paths = [...pathsIn(manifest.finds), ...manifest.unclaimedPhotos];
  let bytes = json.length + ENTRY_OVERHEAD_BYTES * (paths.length + 1);
  for (const path of paths) bytes += (await photos.sizeOf(path).catch(() => null)) ?? 0;
  checkSize({ finds: manifest.finds.length, photos: paths.length, bytes });

  // fflate would swallow an error thrown from its callback, so the chunks are written from here.
  const chunks: Bytes[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = () => chunks.splice(0).forEach((chunk) => append(chunk));
  function add(path: string, content: Bytes) {
    // JPEG does not shrink, so nothing is compressed.
    const file = new ZipPassThrough(path);
    zip.add(file);
    file.push(content, true);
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
  return unreadablePhotos;
}
