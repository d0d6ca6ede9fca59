import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { newestFirst } from "../src/records/findOrder";
import { storedSize } from "../src/records/photoSize";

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
