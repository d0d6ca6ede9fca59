import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { rememberExport, unexportedFinds } from "../../src/backup/lastExport";
import { changesNothing } from "../../src/backup/planRestore";
import { exportOf, phoneWith, preview, restoreInto, save, stage } from "../support/hunter";
import { madeWalkOf, progressOf } from "../support/records";

const LAST_SUMMER = "2024-07-10T10:00:00.000Z";
const THIS_SPRING = "2025-04-10T10:00:00.000Z";

const noteOn = (book) => book.finds.get("worm").note;

/** Two phones, the second set up from the first's export. */
async function twins(note) {
  const [one, two] = [await phoneWith({}), await phoneWith({})];
  await save(one, "worm", { note });
  await restoreInto(two, await exportOf(one));
  return [one, two];
}

describe("a note", () => {
  test("is left as last written by every earlier export, and ends so on a new phone", () => {
    const wording = fc.constantFrom("By the rail.", "By the rail. Wet day.", "By the gate.");
    return fc.assert(
      fc.property(fc.array(wording, { minLength: 2 }), fc.boolean(), async (notes, backwards) => {
        const [book, fresh] = [await phoneWith({}), await phoneWith({})];
        const zips = [];
        for (const note of notes)
          zips.push(await save(book, "worm", { note }).then(() => exportOf(book)));
        for (const zip of backwards ? zips.reverse() : zips) {
          expect(changesNothing((await preview(book, zip)).plan)).toBe(true);
          await restoreInto(fresh, zip);
        }
        expect(noteOn(fresh)).toBe(notes.at(-1));
      }),
      { seed: 17, numRuns: 100 },
    );
  });

  test("that was erased comes back from an export", async () => {
    const [book] = await twins("By the rail.");
    const zip = await exportOf(book);
    await save(book, "worm", { note: "" });
    await restoreInto(book, zip);
    expect(noteOn(book)).toBe("By the rail.");
  });

  test("is replaced on a phone that logged the statue without one", async () => {
    const [one, two] = [await phoneWith({}), await phoneWith({})];
    await save(two, "worm");
    for (const note of ["By the rail.", "By the wall."]) {
      await save(one, "worm", { note });
      await restoreInto(two, await exportOf(one));
      expect(noteOn(two)).toBe(note);
    }
  });

  test("edited on one phone replaces the other's, though that one gained a photo", async () => {
    const [one, two] = await twins("By the rail.");
    await save(one, "worm", { note: "By the gate." });
    await save(two, "worm", { photos: [await stage(two, "worm")] });
    const zip = await exportOf(one);
    expect((await preview(two, zip)).text).toEndWith("which replaces it: The worm.");
    await restoreInto(two, zip);
    expect(two.finds.get("worm")).toMatchObject({ note: "By the gate.", photos: [{}] });
  });

  test("edited on both keeps both, by name, and can then be tidied for good", async () => {
    const [one, two] = await twins("By the rail.");
    await save(one, "worm", { note: "By the rail.\n\nWet day." });
    await save(two, "worm", { note: "By the rail.\n\nWith Gran." });
    const zip = await exportOf(one);
    expect((await preview(two, zip)).text).toEndWith("both are kept: The worm.");
    await restoreInto(two, zip);
    expect(noteOn(two)).toBe("By the rail.\n\nWith Gran.\n\nWet day.");

    await save(two, "worm", { note: "Gran, rain" });
    await restoreInto(two, zip);
    await restoreInto(one, await exportOf(two));
    expect([one, two].map(noteOn)).toEqual(["Gran, rain", "Gran, rain"]);
  });

  test.each([
    ["reworded since its first save", undefined, "By the gate.", "By the gate."],
    ["added to", LAST_SUMMER, "By the rail. Wet day.", "By the rail. Wet day."],
    ["that may have been written apart", LAST_SUMMER, "Wet day.", "Wet day.\n\nBy the rail."],
  ])("of format 1 %s loses no word", async (_name, savedAt, note, expected) => {
    const old = { statueId: "worm", note: "By the rail.", ...(savedAt && { updatedAt: savedAt }) };
    const book = await phoneWith({ finds: [{ ...old, note, updatedAt: THIS_SPRING }] });
    await restoreInto(book, await exportOf(await phoneWith({ finds: [old] })));
    expect(noteOn(book)).toBe(expected);
  });

  test("of format 1 that is reworded after the update stays so", async () => {
    const book = await phoneWith({
      finds: [{ statueId: "worm", note: "Old", updatedAt: LAST_SUMMER }],
    });
    const zip = await exportOf(book);
    await save(book, "worm", { note: "New" });
    await restoreInto(book, zip);
    expect(noteOn(book)).toBe("New");
  });

  test("that a merge would take past the limit is refused by name", async () => {
    const phone = (letter) =>
      phoneWith({ finds: [{ statueId: "worm", note: letter.repeat(30_000) }] });
    const restoring = restoreInto(await phone("a"), await exportOf(await phone("b")));
    await expect(restoring).rejects.toThrow("notes on The worm come to over 50,000");
  });
});

describe("dates", () => {
  const completed = (at) =>
    progressOf("square", { state: "COMPLETED", startedAt: at, completedAt: at });
  const lastSummer = {
    finds: [{ statueId: "frog", foundAt: "2024-07-10" }],
    walks: [completed(LAST_SUMMER)],
    badges: ["first-find", "first-walk"].map((badgeId) => ({ badgeId, earnedAt: LAST_SUMMER })),
  };

  test("on a new phone become last summer's, and never the other way round", async () => {
    const [old, book] = [
      await phoneWith(lastSummer),
      await phoneWith({ walks: [completed(THIS_SPRING)] }),
    ];
    await save(book, "frog");
    expect(changesNothing((await preview(old, await exportOf(book))).plan)).toBe(true);

    const zip = await exportOf(old);
    expect((await preview(book, zip)).text).toEndWith(
      "date: The frog, 1 completed walk, 2 badges.",
    );
    await restoreInto(book, zip);
    expect(book.finds.get("frog").foundAt).toBe("2024-07-10");
    expect([book.walks.byId, book.badges.byId]).toEqual([old.walks.byId, old.badges.byId]);
  });

  test.each([
    ["the exported find", lastSummer],
    ["a find logged again", {}],
  ])("corrected on %s after the export stay", async (_name, records) => {
    const zip = await exportOf(await phoneWith(lastSummer));
    const book = await phoneWith(records);
    await save(book, "frog");
    book.device.minutes++;
    await save(book, "frog", { foundAt: "2024-07-12" });
    await restoreInto(book, zip);
    expect(book.finds.get("frog").foundAt).toBe("2024-07-12");
  });

  test("corrected on one phone reach the other", async () => {
    const [one, two] = await twins("");
    await save(one, "worm", { foundAt: "2025-05-03" });
    two.device.minutes++;
    await save(two, "worm", { note: "Later" });
    await restoreInto(two, await exportOf(one));
    expect(two.finds.get("worm")).toMatchObject({ foundAt: "2025-05-03", note: "Later" });
  });
});

describe("the export's active walk", () => {
  const active = progressOf("quay", { startedAt: LAST_SUMMER, skippedStopIds: ["worm"] });
  async function restoredOver(walks) {
    const book = await phoneWith({ walks });
    const zip = await exportOf(await phoneWith({ walks: [active] }));
    const { text } = await preview(book, zip);
    await restoreInto(book, zip);
    return { text, quay: book.walks.get("quay") };
  }

  test("is active again where it was once started and stopped", async () => {
    const { text, quay } = await restoredOver([
      progressOf("quay", { state: "NOT_STARTED", startedAt: null }),
    ]);
    expect(text).toContain("New to this device: 1 walk.");
    expect(quay).toMatchObject(active);
  });

  test("stays finished where it has been finished since", async () => {
    const finished = { ...active, state: "COMPLETED", completedAt: THIS_SPRING };
    expect((await restoredOver([finished])).quay).toMatchObject(finished);
  });

  test("gives way to one that is active here, and says so", async () => {
    const { text, quay } = await restoredOver([progressOf("square")]);
    expect(text).toContain("not resumed, because another is active here");
    expect(quay.state).toBe("NOT_STARTED");
  });
});

test("stars, marks and made walks are added, but a mark never outlasts a find", async () => {
  const there = {
    finds: ["frog"],
    starred: ["cube"],
    missed: ["worm", "tank"],
    madeWalks: [madeWalkOf()],
  };
  const zip = await exportOf(await phoneWith(there));
  const book = await phoneWith({ finds: ["worm"], starred: ["tank"], missed: ["frog"] });
  expect((await preview(book, zip)).text).toContain(
    "1 find, 1 walk, 1 star, 1 “Couldn't find it” mark.",
  );
  await restoreInto(book, zip);
  const { starred, missed, madeWalks } = book.records;
  expect([starred, missed, madeWalks].map(Object.keys)).toEqual([
    ["tank", "cube"],
    ["tank"],
    ["made-1"],
  ]);
});

test("the finds that no export holds are known, whatever the clock said", async () => {
  const book = await phoneWith({ finds: ["worm", "frog"] });
  const unexported = () =>
    unexportedFinds(book.finds.byId, book.records.lastExport).map((find) => find.statueId);
  expect(unexported()).toEqual(["worm", "frog"]);

  book.device.minutes = 40e6;
  const { manifest } = await preview(book, await exportOf(book));
  await book.transact(() => rememberExport(book, manifest));
  book.device.minutes = 0;
  await save(book, "frog", { note: "Changed" });
  await restoreInto(book, await exportOf(await phoneWith({ finds: ["frog", "tank"] })));
  expect(unexported()).toEqual(["frog"]);
  expect(book.records.lastExport.exportedAt).toBe(book.nowIso());
});
