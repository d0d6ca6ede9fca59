import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { compassPoint, formatDistance, formatDistanceFrom } from "../src/geo/wording";
import { countOf, formatBytes } from "../src/wording";

const seeded = { seed: 1848, numRuns: 1000 };
const ofAnySize = (digits) =>
  fc.integer({ min: 0, max: digits * 1000 }).map((power) => 10 ** (power / 1000));

test.each([
  [0, "0 m"],
  [85.4, "85 m"],
  [999.4, "999 m"],
  [999.5, "1.0 km"],
  [1249, "1.2 km"],
  [99_949, "99.9 km"],
  [99_950, "100 km"],
  [340_460, "340 km"],
])("%p metres reads %p", (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test("a distance reads back to within half of its last digit", async () => {
  await fc.assert(
    fc.property(ofAnySize(7), (metres) => {
      const [, whole, tenth, kilo] = formatDistance(metres).match(/^(\d+)(\.\d)? (k?)m$/);
      const unit = kilo ? 1000 : 1;
      const error = Math.abs(Number(whole + (tenth ?? "")) * unit - metres);
      expect(error).toBeLessThanOrEqual((tenth ? unit / 10 : unit) / 2 + 1e-6);
    }),
    seeded,
  );
});

test("a distance from a rough fix says so", () => {
  const from = (accuracyMetres) =>
    formatDistanceFrom({ lat: 47.5008993, lon: 19.04, accuracyMetres }, { lat: 47.5, lon: 19.04 });
  expect([5, null, 80].map(from)).toEqual(["100 m", "100 m", "About 100 m"]);
});

test.each([
  [0, "north"],
  [22, "north"],
  [23, "north-east"],
  [90, "east"],
  [135, "south-east"],
  [180, "south"],
  [225, "south-west"],
  [-90, "west"],
  [337, "north-west"],
  [338, "north"],
])("a bearing of %p° is %s", (bearing, point) => {
  expect(compassPoint(bearing)).toBe(point);
});

test("only one of something is singular", () => {
  expect([0, 1, 2].map((count) => countOf(count, "photo"))).toEqual([
    "0 photos",
    "1 photo",
    "2 photos",
  ]);
});

test.each([
  [0, "0 kB"],
  [640_000, "640 kB"],
  [999_499, "999 kB"],
  [999_500, "1.0 MB"],
  [4_240_000, "4.2 MB"],
  [9_950_000, "10 MB"],
  [999_500_000, "1.0 GB"],
  [1.5e9, "1.5 GB"],
])("%p bytes reads %p", (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test("a size has three digits at most, and reads back to within 5%", async () => {
  await fc.assert(
    fc.property(ofAnySize(7), (tensOfKilobytes) => {
      const bytes = tensOfKilobytes * 1e4;
      const [, amount, unit] = formatBytes(bytes).match(/^(\d{1,3}|\d\.\d) ([kMG])B$/);
      expect(Math.abs((amount * { k: 1e3, M: 1e6, G: 1e9 }[unit]) / bytes - 1)).toBeLessThan(0.05);
    }),
    seeded,
  );
});
