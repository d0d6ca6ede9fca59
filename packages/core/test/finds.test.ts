import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import sharp from "sharp";
import { newestFirst } from "../src/records/findRules";
import { checkPictureIsWhole, storedSize, thumbnailOf } from "../src/records/pictures";
import { totalsByTown } from "../src/records/totals";

const seeded = { seed: 2048, numRuns: 500 };

describe("a photo's stored size", () => {
  test.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2048, 2048, 2048, 2048],
    [640, 480, 640, 480],
    [30_000, 2, 2048, 1],
  ])("%i by %i is kept at %i by %i", (width, height, keptWidth, keptHeight) => {
    expect(storedSize({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
  });

  test("caps the long edge, never enlarges, and keeps the shape to within a pixel", async () => {
    const side = fc.integer({ min: 1, max: 20_000 });
    await fc.assert(
      fc.property(side, side, (width, height) => {
        const kept = storedSize({ width, height });
        const longEdge = Math.max(width, height);
        const shortEdge = Math.min(kept.width, kept.height);
        expect(Math.max(kept.width, kept.height)).toBe(Math.min(2048, longEdge));
        expect(kept.width <= width && kept.height <= height && shortEdge >= 1).toBe(true);
        expect(Math.abs(kept.width * height - kept.height * width)).toBeLessThanOrEqual(longEdge);
      }),
      seeded,
    );
  });
});

test("finds are ordered by their day, then by when they were logged, newest first", async () => {
  const instant = fc
    .date({ min: new Date("2020-01-01"), max: new Date("2020-01-05"), noInvalidDate: true })
    .map((date) => date.toISOString());
  const find = fc.record({ foundAt: instant.map((iso) => iso.slice(0, 10)), createdAt: instant });
  const since = (a, b, field) => Date.parse(b[field]) - Date.parse(a[field]);
  await fc.assert(
    fc.property(fc.array(find), (finds) => {
      const byClock = finds.toSorted((a, b) => since(a, b, "foundAt") || since(a, b, "createdAt"));
      expect(finds.toSorted(newestFirst)).toEqual(byClock);
    }),
    seeded,
  );
});

test("a thumbnail is the middle square, and is never enlarged", () => {
  expect(thumbnailOf({ width: 1536, height: 2048 })).toEqual({
    left: 0,
    top: 256,
    side: 1536,
    pixels: 352,
  });
  expect(thumbnailOf({ width: 65, height: 48 })).toEqual({ left: 8, top: 0, side: 48, pixels: 48 });
});

describe("a picture", () => {
  const pixels = Uint8Array.from({ length: 48 * 48 * 3 }, (_, at) => (at * at) % 251);
  const drawing = () => sharp(pixels, { raw: { width: 48, height: 48, channels: 3 } });
  async function withPreview() {
    const jpeg = await drawing().jpeg().toBuffer();
    const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 0]);
    header.writeUInt16BE(jpeg.length + 2, 4);
    return Buffer.concat([header, jpeg, jpeg.subarray(2)]);
  }

  test.each([
    ["JPEG", () => drawing().jpeg().toBuffer()],
    ["progressive JPEG", () => drawing().jpeg({ progressive: true }).toBuffer()],
    ["JPEG with a preview inside", withPreview],
    ["PNG", () => drawing().png().toBuffer()],
  ])(
    "in %s is refused wherever it is cut off, and may have data after its end",
    async (_name, draw) => {
      const whole = await draw();
      checkPictureIsWhole(whole);
      checkPictureIsWhole(Buffer.concat([whole, pixels]));
      // A PNG ends in a checksum of nothing.
      for (let length = 4; length < whole.length - 4; length++)
        expect(() => checkPictureIsWhole(whole.subarray(0, length))).toThrow("is missing");
    },
  );
});

test("finds are counted by town, over the statues still in place", () => {
  const districtById = new Map(
    Object.entries({ i: "Budapest", v: "Budapest", vac: "Vác", eger: "Eger" }).map(([id, town]) => [
      id,
      { town },
    ]),
  );
  const statues = ["vac", "i", "v", "v", "eger", "i"].map((districtId, id) => ({
    id,
    districtId,
    status: id === 5 ? "STOLEN" : "ACTIVE",
  }));
  expect(totalsByTown({ 0: {}, 1: {}, 2: {}, 5: {} }, statues, districtById)).toEqual([
    { town: "Budapest", found: 2, total: 3 },
    { town: "Vác", found: 1, total: 1 },
  ]);
});
