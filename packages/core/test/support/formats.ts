import { readFileSync } from "node:fs";
import { join } from "node:path";
import { recordsIn } from "./records";

/** What a release stored and exported in its format, given the path of `packages/core`. */
export function readFormat(format, corePackage) {
  const read = (path) =>
    new Uint8Array(readFileSync(join(corePackage, `test/fixtures/format-${format}`, path)));
  const entries = Object.entries(JSON.parse(Buffer.from(read("stored.json")).toString()));
  const records = recordsIn(entries);
  const paths = Object.values(records.finds).flatMap(({ photos }) =>
    photos.map((photo) => photo.fileUri),
  );
  const photos = new Map(paths.map((path) => [path, read(path)]));
  return { entries, records, photos, zip: read("export.zip") };
}
