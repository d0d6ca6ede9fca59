import { describe, expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { LIMITS } from "../../src/backup/limits";
import { openExport } from "../../src/backup/openExport";
import { UserError } from "../../src/storage/UserError";
import { readFormatOne } from "../support/formatOne";
import { exportOf, restoreInto, sourceOf } from "../support/hunter";
import { catalogueOf, deviceWith, launch, MemoryDevice } from "../support/memoryDevice";
import { findOf, storedEntries } from "../support/records";

const fixture = (path) => new Uint8Array(readFileSync(`${import.meta.dir}/../fixtures/${path}`));
const {
  entries: storedPairs,
  records: expected,
  photos,
  zip: original,
} = readFormatOne(`${import.meta.dir}/../..`);
const photoPaths = [...photos.keys()];
const files = unzipSync(original);
const json = strFromU8(files["records.json"]);

const withJson = (text) => zipSync({ ...files, "records.json": strToU8(text) });
const withFields = (fields) => withJson(JSON.stringify({ ...JSON.parse(json), ...fields }));
const noBadges = { ...catalogueOf(), badges: [] };
const newPhone = async () =>
  (await launch(deviceWith(storedEntries({ settings: {} })), noBadges)).book;

function expectFormatOne({ records, device }) {
  expect(records).toEqual(expected);
  expect(device.files).toEqual(photos);
}

test("data stored in format 1 opens unchanged", async () => {
  const { book, report } = await launch(deviceWith(storedPairs), noBadges);
  expect(report.damagedKeys).toEqual([]);
  expect(book.records).toEqual(expected);
});

test.each([
  ["an export of format 1", original],
  ["one zipped again as a Mac does", fixture("rezipped/mac-style.zip")],
  ["one zipped again as Windows does", fixture("rezipped/windows-style.zip")],
  ["one with a 64-bit directory", fixture("rezipped/zip64.zip")],
  ["one whose JSON was saved by Notepad", withJson(`\uFEFF${json.replaceAll("\n", "\r\n")}`)],
])("%s restores", async (_name, zip) => {
  const book = await newPhone();
  await restoreInto(book, zip);
  expectFormatOne(book);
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
  const manyFinds = Array.from({ length: LIMITS.finds + 1 }, (_, n) => findOf(`s${n}`));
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
    ["a newer format", withFields({ format: 2, finds: "new" }), "newer version"],
    ["a format in quotes", withFields({ format: "1" }), "mistake at format"],
    ["broken JSON", withJson(json.slice(0, -5)), "not valid JSON"],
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
