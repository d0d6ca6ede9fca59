import { describe, expect, test } from "bun:test";
import { offsetPoint } from "../../src/geo/sphere";
import { calendarDay, dayProblem, noteLength, noteProblem } from "../../src/records/findRules";
import { dropDraft, keepDraft, resumeDraft } from "../../src/storage/drafts";
import { eraseEverything } from "../../src/storage/erase";
import { deleteFind } from "../../src/storage/finds";
import { putWalks } from "../../src/storage/progress";
import { explain } from "../../src/storage/UserError";
import { startWalk } from "../../src/walks/state";
import { phoneWith, save, stage } from "../support/hunter";
import { commit, launch, MemoryDevice, STATUES } from "../support/memoryDevice";
import { madeWalkOf, progressOf } from "../support/records";

const newBook = async (device = new MemoryDevice()) => (await launch(device)).book;
const pathsOf = (photos) => photos.map(({ fileUri }) => fileUri);
const keep = (book, note, photos = []) =>
  book.transact(() =>
    keepDraft(book, { statueId: "frog", foundAt: "2025-05-01", note, photos, opened: null }),
  );
const resume = (book) => book.transact(() => resumeDraft(book, "frog"));

function fillDisk(device) {
  device.intercept = (name, apply) => {
    if (name.startsWith("write")) throw new Error("database or disk is full");
    return apply();
  };
}

describe("the rules of a find", () => {
  test("a note counts what a person would", () => {
    expect(["ő", "o\u030B", "🐸", "\n"].map(noteLength)).toEqual([1, 1, 1, 1]);
    expect(noteProblem("🐸".repeat(2000))).toBeNull();
    expect(noteProblem("x".repeat(2001))).toBe("The note is 1 character too long.");
  });

  test("a day is the user's own, real and not in the future", () => {
    expect(calendarDay(new Date(2025, 0, 1, 0, 5))).toBe("2025-01-01");
    expect(calendarDay(new Date(2025, 11, 31, 23, 55))).toBe("2025-12-31");
    expect(dayProblem("2025-05-04", "2025-05-04")).toBeNull();
    expect(dayProblem("2025-05-05", "2025-05-04")).toContain("future");
    expect(dayProblem("2025-05-05", "2025-05-04", { foundAt: "2025-05-05" })).toBeNull();
    for (const day of ["0024-05-04", "0202-05-04", "1925-05-04"])
      expect(dayProblem(day, "2025-05-04")).toContain("Check the year");
    expect(dayProblem("0024-05-04", "2025-05-04", { foundAt: "0024-05-04" })).toBeNull();
    expect(dayProblem("2025-05-04", "1970-01-01")).toContain("clock says 1970");
    for (const day of ["", "2025-02-30", "4/5/2025"])
      expect(dayProblem(day, "2025-05-04")).toContain("Choose");
  });

  test("Save holds to them, and to ten photos", async () => {
    const book = await newBook();
    const photos = await Promise.all(Array.from({ length: 11 }, () => stage(book, "worm")));
    await expect(save(book, "worm", { photos })).rejects.toThrow("Limit of 10 photos");
    await expect(save(book, "worm", { note: "x".repeat(2001) })).rejects.toThrow("too long");
    await expect(save(book, "worm", { foundAt: "2030-01-01" })).rejects.toThrow("future");
    expect(book.finds.rows).toEqual([]);
  });

  test("the distance is recorded once, for a find made today", async () => {
    const book = await newBook();
    const foundAt = calendarDay(book.device.now());
    await save(book, "worm", { foundAt, fix: offsetPoint(STATUES[0], 0, 12) });
    await save(book, "worm", { fix: offsetPoint(STATUES[0], 0, 900) });
    await save(book, "frog", { fix: STATUES[1] });
    await save(book, "tank", { foundAt });
    expect(book.finds.rows.map((find) => find.foundWithinMetres)).toEqual([12, null, null]);
  });
});

test("a double tap on Save stores one find and awards its badge once", async () => {
  const book = await newBook();
  const fields = { note: "Once", photos: [await stage(book, "worm")] };
  const awards = await Promise.all([save(book, "worm", fields), save(book, "worm", fields)]);
  expect(awards.flat().map(({ id }) => id)).toEqual(["first-find"]);
  expect(book.finds.rows).toMatchObject([fields]);
  expect([...book.device.files.keys()]).toEqual(pathsOf(fields.photos));
});

test("a photo taken out before Save, or discarded, leaves no file", async () => {
  const book = await newBook();
  const [kept] = [await stage(book, "worm"), await stage(book, "worm")];
  await save(book, "worm", { photos: [kept] });
  await stage(book, "worm");
  await book.transact(() => dropDraft(book, "worm"));
  expect([...book.device.files.keys()]).toEqual([kept.fileUri]);
});

test("a full disk refuses a save in plain words, and still lets the user delete", async () => {
  const book = await newBook();
  for (const id of ["worm", "frog"]) await save(book, id, { photos: [await stage(book, id)] });
  fillDisk(book.device);
  const error = await save(book, "tank").catch((cause) => explain("Couldn't save", cause));
  expect(error.message).toBe(
    "Couldn't save. This device is out of space. Free some, then try again.",
  );

  await commit(book, () => deleteFind(book, "worm"));
  expect([book.finds.rows.length, book.device.files.size]).toEqual([1, 1]);
  await book.transact(() => eraseEverything(book, async () => {}));
  expect([book.device.texts.size, book.device.files.size]).toEqual([0, 0]);
});

test("nothing new is accepted while a deletion that the next launch would finish is pending", async () => {
  const book = await newBook();
  const erasing = book.transact(() =>
    eraseEverything(book, () => Promise.reject(new Error("Busy"))),
  );
  await expect(erasing).rejects.toThrow("Busy");
  await expect(save(book, "worm")).rejects.toThrow("Restart the app");
});

test("a crash while going back to an earlier walk never leaves two active", async () => {
  const book = await newBook();
  const start = (id) =>
    commit(book, () => putWalks(book, startWalk(book.walks.byId, id, book.nowIso())));
  await start("quay");
  await start("square");
  let writes = 0;
  book.device.intercept = (name, apply) =>
    name === "write" && writes++ ? Promise.reject(new Error("Killed")) : apply();
  await expect(start("quay")).rejects.toThrow("Killed");
  expect(book.walks.rows.map(({ state }) => state)).toEqual(["NOT_STARTED", "NOT_STARTED"]);
});

test("a draft may be too long to save, but not without limit", async () => {
  const book = await newBook();
  await keep(book, "🐸".repeat(50_000));
  await expect(keep(book, "x".repeat(2e6))).rejects.toThrow("past 50,000 characters");
  expect((await resume(book)).note).toHaveLength(100_000);
});

test("a find clears its statue's miss for good", async () => {
  const book = await phoneWith({ missed: ["worm", "frog"] });
  await save(book, "worm");
  await commit(book, () => deleteFind(book, "worm"));
  expect(Object.keys(book.records.missed)).toEqual(["frog"]);
});

test("a made walk counts to no badge", async () => {
  const done = progressOf("made-1", { state: "COMPLETED", completedAt: "2025-01-01T00:00:00Z" });
  const book = await phoneWith({ madeWalks: [madeWalkOf()], walks: [done] });
  expect([book.walks.rows.length, book.badges.rows]).toEqual([1, []]);
});

describe("two tabs", () => {
  async function bothEditing() {
    const device = new MemoryDevice();
    const first = await newBook(device.newTab());
    await save(first, "worm", { note: "Start", photos: [await stage(first, "worm")] });
    return {
      device,
      first,
      second: await newBook(device.newTab()),
      opened: first.finds.get("worm"),
    };
  }

  test("keep both edits of one find", async () => {
    const { device, first, second, opened } = await bothEditing();
    const [one, two] = [await stage(first, "worm"), await stage(second, "worm")];
    await save(first, "worm", { opened, note: "One", foundAt: "2025-04-01", photos: [one] });
    await save(second, "worm", { opened, note: "Two", photos: [...opened.photos, two] });
    const expected = { note: "One\n\nTwo", foundAt: "2025-04-01", photos: [two, one] };
    expect(second.finds.get("worm")).toMatchObject(expected);
    expect([...device.files.keys()]).toEqual(pathsOf([one, two]));
  });

  test("keep an edit of a find that the other has deleted, without the deleted photos", async () => {
    const { first, second, opened } = await bothEditing();
    await commit(first, () => deleteFind(first, "worm"));
    await save(second, "worm", { opened, note: "Mine", photos: opened.photos });
    expect(second.finds.get("worm")).toMatchObject({ note: "Mine", photos: [] });
  });

  test("each keep a draft, which passes to another only when its own tab has closed", async () => {
    const { device, first, second } = await bothEditing();
    const photos = [await stage(second, "frog")];
    await keep(second, "Two", photos);
    expect(await resume(first)).toBeNull();
    await keep(first, "One");
    await save(first, "frog", { note: "One" });

    device.openTabs = [];
    const third = await newBook(device.newTab());
    const resumed = await resume(third);
    expect(resumed).toMatchObject({ note: "One\n\nTwo", photos });
    expect(await resume(await newBook(device.newTab()))).toBeNull();
    await save(third, "frog", { note: resumed.note, photos });
    expect(third.drafts.rows).toEqual([]);
  });

  test("leave each other's staged photos alone until one tab is left", async () => {
    const { device, first } = await bothEditing();
    const staged = await stage(first, "frog");
    await launch(device);
    expect(device.files.has(staged.fileUri)).toBe(true);
    device.openTabs = [];
    await launch(device);
    await expect(save(first, "frog", { photos: [staged] })).rejects.toThrow(
      "no longer on this device",
    );
  });
});
