import { photoPath } from "../records/fields";
import { pathsIn } from "../storage/looseFiles";
import type { Bytes } from "../storage/ports";
import { UserError } from "../storage/UserError";
import { checkArchiveSize, checkLimits, LIMITS } from "./limits";
import { decodeManifest, type Manifest, MANIFEST_NAME, NOT_AN_EXPORT } from "./manifest";
import { checkEntry, unpack } from "./unpack";
import { type ByteSource, readZipDirectory, type ZipEntry } from "./zipDirectory";

export interface OpenedExport {
  manifest: Manifest;
  /** Every photo that the records name, with a find or without. */
  photoPaths: string[];
  /** Null when the file lacks it. */
  sizeOfPhoto(path: string): number | null;
  readPhoto(path: string): Promise<Bytes>;
}

const LEAVES_ARCHIVE = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Zipping an unzipped export again often puts it inside a folder or two. */
function findManifest(entries: readonly ZipEntry[]): ZipEntry {
  const [manifest, another] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (another) throw new UserError("This ZIP holds more than one export. Zip each on its own.");
  if (manifest) return manifest;
  const isWrapped = entries.some(({ path }) => path.endsWith(".zip"));
  throw new UserError(isWrapped ? "This ZIP holds another ZIP. Unzip it first." : NOT_AN_EXPORT);
}

/** Checks all that can be checked without reading the photos, and writes nothing. */
export async function openExport(source: ByteSource): Promise<OpenedExport> {
  checkArchiveSize(source.size);
  const entries = await readZipDirectory(source);
  if (entries.some(({ path }) => LEAVES_ARCHIVE.test(path))) {
    throw new UserError("This ZIP names files outside its own folder, which an export never does.");
  }

  const manifestEntry = findManifest(entries);
  checkEntry(manifestEntry, LIMITS.manifestBytes);
  const manifest = decodeManifest(await unpack(source, manifestEntry));

  const root = manifestEntry.path.slice(0, -MANIFEST_NAME.length);
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  // Format 1 listed whatever lay in the photo folder.
  const unclaimed = manifest.unclaimedPhotos.filter((path) => photoPath.safeParse(path).success);
  const photoPaths = [...new Set([...pathsIn(manifest.finds), ...unclaimed])];
  const photoEntries = photoPaths.flatMap((path) => byPath.get(root + path) ?? []);
  for (const entry of photoEntries) checkEntry(entry, LIMITS.photoBytes);
  checkLimits(manifest, {
    photos: photoPaths.length,
    bytes: photoEntries.reduce((sum, { bytes }) => sum + bytes, 0),
  });

  return {
    manifest,
    photoPaths,
    sizeOfPhoto: (path) => byPath.get(root + path)?.bytes ?? null,
    async readPhoto(path) {
      const entry = byPath.get(root + path);
      if (!entry) throw new UserError(`${path} is missing from this file.`);
      return unpack(source, entry);
    },
  };
}
