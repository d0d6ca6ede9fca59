import { describe, expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { crc32 as zlibCrc32 } from "node:zlib";
import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { crc32 } from "../../src/backup/crc32";
import { LIMITS } from "../../src/backup/limits";
import { openExport } from "../../src/backup/openExport";
import { UserError } from "../../src/storage/UserError";
import { readFormat } from "../support/formats";
import { exportOf, restoreInto, sourceOf } from "../support/hunter";
import { catalogueOf, deviceWith, launch, MemoryDevice } from "../support/memoryDevice";
import { findOf, storedEntries } from "../support/records";

const fixture = (path) => new Uint8Array(readFileSync(`${import.meta.dir}/../fixtures/${path}`));
const {
  entries: storedPairs,
  records: expected,
  photos,
  zip: original,
} = readFormat(1, `${import.meta.dir}/../..`);
const photoPaths = [...photos.keys()];
const files = unzipSync(original);
const json = strFromU8(files["records.json"]);

const withJson = (text) => zipSync({ ...files, "records.json": strToU8(text) });
const withFields = (fields) => withJson(JSON.stringify({ ...JSON.parse(json), ...fields }));
const noBadges = { ...catalogueOf(), badges: [] };
const newPhone = async () =>
  (await launch(deviceWith(storedEntries({ settings: {} })), noBadges)).book;

function expectRestored({ records, device }, from = { records: expected, photos }) {
  const { finds, badges, starred, missed, walks, madeWalks, settings } = from.records;
  expect(records.finds).toEqual(finds);
  expect(records).toMatchObject({ badges, starred, missed });
  for (const { order, bookmark, ...walk } of Object.values(walks))
    expect(records.walks[walk.walkId]).toMatchObject(walk);
  for (const walk of Object.values(madeWalks))
    expect(records.madeWalks[walk.id]).toEqual({ ...walk, start: null });
  expect(records.settings).toMatchObject({ ...settings, mapCamera: null });
  expect(device.files).toEqual(from.photos);
}

test.each([1, 2])("format %i opens whole, as stored and as exported", async (format) => {
  const released = readFormat(format, `${import.meta.dir}/../..`);
  const { book, report } = await launch(deviceWith(released.entries), noBadges);
  expect(report.damagedKeys).toEqual([]);
  expect(book.records).toMatchObject(released.records);

  const fresh = await newPhone();
  await restoreInto(fresh, released.zip);
  expectRestored(fresh, released);
});

test.each([
  ["an export zipped again as a Mac does", fixture("rezipped/mac-style.zip")],
  ["an export zipped again as Windows does", fixture("rezipped/windows-style.zip")],
  ["an export with a 64-bit directory", fixture("rezipped/zip64.zip")],
  ["an export whose JSON was saved by Notepad", withJson(`\uFEFF${json.replaceAll("\n", "\r\n")}`)],
])("%s restores", async (_name, zip) => {
  const book = await newPhone();
  await restoreInto(book, zip);
  expectRestored(book);
});

function flipped(bytes, at) {
  const copy = bytes.slice();
  copy[at] ^= 0x55;
  return copy;
}

/** Declares a small size for the first entry, whatever it really holds. */
function understated(zip) {
  const directory = Buffer.from(zip).indexOf("PK\x01\x02");
  new DataView(zip.buffer).setUint32(directory + 24, 1000, true);
  return zip;
}

describe("a refusal names the cause and changes nothing", () => {
  const huge = new Uint8Array(LIMITS.photoBytes + 1);
  const lastPhotoAt = Buffer.from(original).lastIndexOf(Buffer.from([0xff, 0xd9]));
  const manyFinds = Array.from({ length: LIMITS.records + 1 }, (_, n) => findOf(`s${n}`));
  const withFind = (fields) => withFields({ finds: [findOf({ statueId: "worm", ...fields })] });
  // Windows-1250 has ő where Latin-1 has õ.
  const savedAs = (encoding) =>
    zipSync({ "records.json": Buffer.from(json.replace(/"Árv.*"/, '"Fõkukac"'), encoding) });
  const manyFiles = Array.from({ length: LIMITS.entries + 1 }, (_, n) => [
    `f${n}`,
    new Uint8Array(),
  ]);

  test.each([
    ["an empty file", new Uint8Array(), "not an export"],
    ["a photo", files[photoPaths[0]], "not an export"],
    ["the JSON alone", files["records.json"], "not an export"],
    ["some other ZIP", zipSync({ "cv.txt": strToU8("Hello") }), "not an export"],
    ["another app's records.json", withJson('{"records":[]}'), "not an export"],
    ["a ZIP of the ZIP", zipSync({ "export.zip": original }), "holds another ZIP"],
    ["two exports in one", zipSync({ a: files, b: files }), "more than one export"],
    ["a cut-off file", original.subarray(0, -30), "incomplete or damaged"],
    ["a damaged photo", flipped(original, lastPhotoAt), `${photoPaths[2]} in this file is damaged`],
    ["a password", fixture("rezipped/password.zip"), "has a password"],
    ["bzip2", fixture("rezipped/bzip2.zip"), "unusual compression"],
    ["a newer format", withFields({ format: 3, finds: "new" }), "newer version"],
    ["a format in quotes", withFields({ format: "1" }), "mistake at format"],
    ["broken JSON", withJson(json.slice(0, -5)), "not valid JSON"],
    ["Windows-1250", savedAs("latin1"), "not saved as UTF-8"],
    ["UTF-16", savedAs("utf16le"), "not saved as UTF-8"],
    ["a huge note", withFind({ note: "x".repeat(2e6) }), "50,000 characters in a note"],
    ["a huge title", withFind({ statueTitle: "x".repeat(2e6) }), "characters in each of its finds"],
    ["a mistyped date", withJson(json.replace("2024-05-03", "03/05/2024")), "finds.1.foundAt"],
    ["a record's path out of the archive", withJson(json.replace('"photos/', '"../')), "fileUri"],
    ...["../x", "a/../../x", "..\\x", "/etc/x", "C:\\x"].map((path) => [
      `the path ${path}`,
      zipSync({ ...files, [path]: strToU8("x") }),
      "outside its own folder",
    ]),
    ["an oversized photo", zipSync({ ...files, [photoPaths[0]]: huge }), "over the limit of 20 MB"],
    ["an entry larger than it says", understated(zipSync({ "records.json": huge })), "is damaged"],
    ["too many finds", withFields({ finds: manyFinds }), "at most 2000 finds"],
    [
      "too many files",
      zipSync(Object.fromEntries(manyFiles), { level: 0 }),
      "more than 50000 files",
    ],
  ])("%s", async (_name, zip, cause) => {
    const book = await newPhone();
    const before = book.device.copy();
    await expect(restoreInto(book, zip)).rejects.toThrow(cause);
    expect([book.device.texts, book.device.files]).toEqual([before.texts, before.files]);
  });
});

test("an oversized file is refused unread, and a preview reads no photo", async () => {
  const unreadable = { size: LIMITS.archiveBytes + 1, read: () => expect.unreachable() };
  await expect(openExport(unreadable)).rejects.toThrow("over the limit of 4.0 GB");

  const source = sourceOf(
    zipSync({ ...files, [photoPaths[0]]: new Uint8Array(5e6) }, { level: 0 }),
  );
  let bytesRead = 0;
  await openExport({
    ...source,
    read: (start, length) => ((bytesRead += length), source.read(start, length)),
  });
  expect(bytesRead).toBeLessThan(100_000);
});

test("the app does not write an export that it would refuse", async () => {
  const device = deviceWith(storedPairs, photoPaths);
  device.photos.sizeOf = async () => LIMITS.archiveBytes / 2;
  await expect(exportOf((await launch(device)).book)).rejects.toThrow("at most 4.0 GB");
});

test("whichever byte is wrong or last, nothing but true records and photos gets in", () => {
  const zips = [original, fixture("rezipped/mac-style.zip"), fixture("rezipped/zip64.zip")];
  return fc.assert(
    fc.property(fc.constantFrom(...zips), fc.nat(), fc.boolean(), async (zip, place, isCut) => {
      const at = place % zip.length;
      const { book } = await launch(new MemoryDevice());
      const outcome = await restoreInto(book, isCut ? zip.subarray(0, at) : flipped(zip, at)).catch(
        (error) => error,
      );
      if (outcome instanceof Error) {
        expect(outcome).toBeInstanceOf(UserError);
        expect([book.finds.rows.length, book.device.files.size]).toEqual([0, 0]);
      }
      for (const { photos: _, ...find } of book.finds.rows)
        expect(expected.finds[find.statueId]).toMatchObject(find);
      for (const [path, bytes] of book.device.files) expect(bytes).toEqual(files[path]);
    }),
    { seed: 6, numRuns: 1500, unbiased: true },
  );
});

test.each(["1970-01-01", "2100-01-01"])(
  "with the clock at %s, an export still restores",
  async (day) => {
    const device = Object.assign(deviceWith(storedPairs), {
      files: photos,
      now: () => new Date(day),
    });
    const book = await newPhone();
    await restoreInto(book, await exportOf((await launch(device, noBadges)).book));
    expectRestored(book);
  },
);

test("a photo without a find is restored into the photo folder only", async () => {
  const book = await newPhone();
  const listed = JSON.stringify({ ...JSON.parse(json), unclaimedPhotos: ["notes.txt"] });
  await restoreInto(
    book,
    zipSync({ ...files, "records.json": strToU8(listed), "notes.txt": strToU8("x") }),
  );
  expectRestored(book);
});

test("the checksum is zlib's, at any length and alignment", () =>
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: "max" }), fc.nat(7), (all, start) => {
      expect(crc32(all.subarray(start))).toBe(zlibCrc32(all.subarray(start)));
    }),
    { seed: 6, numRuns: 500 },
  ));
