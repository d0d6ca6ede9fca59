import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { badgeProgressIn, badgesDue } from "../src/badges/progress";
import { CATEGORIES, STATUE_STATUSES } from "../src/catalogue/kinds";
import { totalsOf } from "../src/records/totals";
import { deleteFind } from "../src/storage/finds";
import { putWalks } from "../src/storage/progress";
import { startWalk } from "../src/walks/state";
import { save, stage } from "./support/hunter";
import { catalogueOf, commit, launch, MemoryDevice, STATUES } from "./support/memoryDevice";
import { findOf, photoOf } from "./support/records";

const seeded = { seed: 6, numRuns: 300 };
const idsOf = (badges) => badges.map(({ id }) => id);

/** Each row is a statue and what the user has of it. An archived one is out of the catalogue. */
const anyRows = fc
  .array(
    fc.record({
      status: fc.constantFrom(...STATUE_STATUSES, "ACTIVE", "ARCHIVED"),
      category: fc.constantFrom(...CATEGORIES),
      photos: fc.option(fc.nat(3), { freq: 3 }),
    }),
  )
  .map((rows) =>
    rows.map((row, index) => ({ ...row, id: `s${index}`, found: row.photos !== null })),
  );

const huntOf = (rows) => ({
  statues: rows.filter(({ status }) => status !== "ARCHIVED"),
  finds: Object.fromEntries(
    rows
      .filter(({ found }) => found)
      .map(({ id, photos }) => [
        id,
        findOf({ statueId: id, photos: Array(photos).fill(photoOf(id, 1)) }),
      ]),
  ),
  walks: {},
  outlines: [],
});

test("a badge is due exactly when the plain reading of its rule says so", () =>
  fc.assert(
    fc.property(anyRows, fc.integer({ min: 1, max: 6 }), (rows, threshold) => {
      const active = rows.filter(({ status }) => status === "ACTIVE");
      const rules = [
        [
          { id: "finds", kind: "FINDS", threshold },
          active.filter(({ found }) => found).length >= threshold,
        ],
        [
          { id: "photos", kind: "PHOTOS", threshold },
          rows.reduce((sum, row) => sum + row.photos, 0) >= threshold,
        ],
        ...CATEGORIES.map((category) => {
          const wanted = active.filter((row) => row.category === category);
          const badge = { id: category, kind: "CATEGORY_COMPLETE", threshold, category };
          return [badge, wanted.length > 0 && wanted.every(({ found }) => found)];
        }),
      ];
      const due = badgesDue(
        rules.map(([badge]) => badge),
        {},
        huntOf(rows),
      );
      expect(due).toEqual(rules.filter(([, isDue]) => isDue).map(([badge]) => badge));
    }),
    seeded,
  ));

test("each find counts in exactly one total", () =>
  fc.assert(
    fc.property(anyRows, (rows) => {
      const { finds, statues } = huntOf(rows);
      const count = (...statuses) =>
        rows.filter((row) => row.found && statuses.includes(row.status)).length;
      expect(totalsOf(finds, statues)).toMatchObject({
        found: count("ACTIVE"),
        noLongerInPlace: count("REMOVED", "STOLEN"),
        archived: count("ARCHIVED"),
        total: rows.filter(({ status }) => status === "ACTIVE").length,
      });
    }),
    seeded,
  ));

test("progress reads as a line, and stops at the threshold", () => {
  const hunt = huntOf(
    Array.from({ length: 7 }, (_, n) => ({
      id: `s${n}`,
      status: "ACTIVE",
      found: true,
      photos: 1,
    })),
  );
  const lineOf = (kind, threshold) => badgeProgressIn(hunt)({ kind, threshold }).line;
  expect([lineOf("FINDS", 10), lineOf("PHOTOS", 1), lineOf("WALKS", 3)]).toEqual([
    "7/10 statues",
    "1/1 photo",
    "0/3 walks",
  ]);
});

test("over any saves and deletes, a badge is announced once and keeps its date", () =>
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(fc.constantFrom(...idsOf(STATUES)), fc.constantFrom("save", "photo", "delete")),
      ),
      async (acts) => {
        const { book } = await launch(new MemoryDevice());
        const announced = [];
        for (const [id, act] of acts) {
          book.device.minutes++;
          const held = book.records.badges;
          const photos = act === "photo" ? [await stage(book, id)] : [];
          const change =
            act === "delete"
              ? commit(book, () => deleteFind(book, id))
              : save(book, id, { photos });
          announced.push(...idsOf(await change));
          expect(book.records.badges).toMatchObject(held);
        }
        expect(announced).toEqual(Object.keys(book.records.badges));
      },
    ),
    seeded,
  ));

test("a crash after the last find of a walk is healed at the next launch, walk first", async () => {
  const device = new MemoryDevice();
  const { book } = await launch(device);
  await commit(book, () => putWalks(book, startWalk({}, "square", book.nowIso())));
  device.intercept = (_name, apply) =>
    device.texts.has("hunt/find/frog") ? Promise.reject(new Error("Killed")) : apply();
  expect(await save(book, "frog")).toEqual([]);

  const next = await launch(device.copy());
  expect(next.book.walks.get("square").state).toBe("COMPLETED");
  expect(idsOf(next.awarded)).toEqual(["first-find", "first-walk"]);
});

test("a catalogue change can complete a category, and can't take that back", async () => {
  const device = new MemoryDevice();
  await save((await launch(device)).book, "worm");
  const frogStolen = STATUES.map((each) =>
    each.id === "frog" ? { ...each, status: "STOLEN" } : each,
  );
  expect(idsOf((await launch(device, catalogueOf(frogStolen, 2))).awarded)).toEqual([
    "fairy-tales",
  ]);
  expect(
    (await launch(device, catalogueOf(STATUES, 3))).book.badges.get("fairy-tales"),
  ).toBeDefined();
});
