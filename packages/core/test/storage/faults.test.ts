import { expect, test } from "bun:test";
import assert from "node:assert/strict";
import * as fc from "fast-check";
import { badgesDue } from "../../src/badges/progress";
import { dropDraft, keepDraft } from "../../src/storage/drafts";
import { eraseEverything } from "../../src/storage/erase";
import { deleteFind } from "../../src/storage/finds";
import { catchUp } from "../../src/storage/launch";
import { Logbook } from "../../src/storage/Logbook";
import { putMadeWalks, putWalks } from "../../src/storage/progress";
import { startWalk } from "../../src/walks/state";
import { exportOf, restoreInto, save, stage } from "../support/hunter";
import {
  bytesFor,
  catalogueOf,
  commit,
  deviceWith,
  launch,
  MemoryDevice,
  STATUES,
} from "../support/memoryDevice";
import {
  findOf,
  madeWalkOf,
  photoOf,
  progressOf,
  recordsIn,
  storedEntries,
} from "../support/records";

const HISTORIES = 1400;
const same = Bun.deepEquals;

const oldFinds = [
  findOf({ statueId: "worm", note: "Old", photos: [photoOf("worm", 1), photoOf("worm", 2)] }),
  findOf({ statueId: "gone", note: "Archived", photos: [photoOf("gone", 3)] }),
];
const pathsOf = (holders) => holders.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri));
const RECOVERED = photoOf("lost", 4).fileUri;
const oldPhone = deviceWith(
  storedEntries({
    finds: oldFinds,
    starred: ["cube"],
    missed: ["tank"],
    madeWalks: [madeWalkOf({ id: "made-old" })],
    walks: [progressOf("made-old")],
  }),
  [...pathsOf(oldFinds), RECOVERED],
);
const oldExport = await exportOf((await launch(oldPhone)).book);

/** Each version renames every statue, and every other one drops the cube. */
const catalogueAt = (version) =>
  catalogueOf(
    STATUES.filter(({ id }) => version % 2 === 1 || id !== "cube").map((statue) => ({
      ...statue,
      title: `${statue.title} ${version}`,
    })),
    version,
  );

async function edit(book, { statueId, note, keep, add }) {
  const photos = (book.finds.get(statueId)?.photos ?? []).slice(0, keep);
  for (let count = 0; count < add; count++) photos.push(await stage(book, statueId));
  const draft = { statueId, foundAt: "2025-05-01", note, photos, opened: null };
  await book.transact(() => keepDraft(book, draft), [book.drafts.keyOf(statueId)]);
  return { note, photos };
}

const start = (book, id) =>
  commit(book, () => putWalks(book, startWalk(book.walks.byId, id, book.nowIso())));

const ACTS = {
  save: async (book, act) => save(book, act.statueId, await edit(book, act)),
  leaveDraft: edit,
  discard: (book, act) =>
    edit(book, act).then(() => book.transact(() => dropDraft(book, act.statueId))),
  delete: (book, { statueId }) => commit(book, () => deleteFind(book, statueId)),
  startWalk: (book, { keep }) => start(book, keep % 2 ? "quay" : "square"),
  star: (book, { statueId, add }) =>
    commit(book, () =>
      add
        ? book.starred.put({ statueId, starredAt: book.nowIso() })
        : book.starred.remove([statueId]),
    ),
  miss: (book, { statueId, add }) =>
    commit(book, () =>
      add ? book.missed.put({ statueId, missedAt: book.nowIso() }) : book.missed.remove([statueId]),
    ),
  /** In place of any other, active or not. */
  async makeWalk(book, { keep }) {
    const id = `made-${keep}`;
    await commit(book, () => putMadeWalks(book, { [id]: madeWalkOf({ id }) }));
    await start(book, id);
  },
  restore: (book) => restoreInto(book, oldExport),
  migrate: (book) => commit(book, () => catchUp(book)),
  erase: (book) => book.transact(() => eraseEverything(book, async () => {})),
};

const fail = () => {
  throw new Error("Injected fault");
};

/** Each takes a storage call, and how many calls have passed since the chosen one. */
const FAULTS = {
  killedBefore: () => fail(),
  killedDuring: (since, _name, _apply, tear) => fail(since === 0 && tear()),
  failsOnce: (since, _name, apply, tear) => (since === 0 ? fail(tear()) : apply()),
  diskFull: (_since, name, apply, tear) => (name.startsWith("write") ? fail(tear()) : apply()),
};

const anyAct = fc.record({
  name: fc.constantFrom("save", "save", "save", ...Object.keys(ACTS)),
  statueId: fc.constantFrom("worm", ...STATUES.map(({ id }) => id)),
  note: fc.constantFrom("", "By the river", "Árvíztűrő 🐸"),
  keep: fc.nat(3),
  add: fc.nat(2),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  at: fc.nat(40),
});

/** Does the act on a copy of the device, with its fault at call `at`, then restarts the app. */
async function attempt(start, act, version, at) {
  const device = start.copy();
  device.lock.isOnlyCopy = act.isOnlyCopy;
  const book = new Logbook(device, catalogueAt(version));
  await book.refresh();
  device.minutes++;
  let calls = 0;
  device.intercept = (name, apply, tear) =>
    calls++ < at ? apply() : FAULTS[act.fault](calls - 1 - at, name, apply, tear);
  const succeeded = await ACTS[act.name](book, act).then(
    () => true,
    () => false,
  );
  const left = recordsIn(device.texts);
  device.intercept = (_name, apply) => apply();
  const { settings, lastExport, ...known } = await book.transact(() => book.records);
  assert(same({ ...left, ...known }, left), "The app has lost track of its storage");
  const restarted = device.copy();
  return {
    ...(await launch(restarted, catalogueAt(version))),
    device: restarted,
    left,
    succeeded,
    calls,
  };
}

function checkAfterRestart(act, before, after, run) {
  const { book, device, report, left, succeeded } = run;
  const { finds, walks, badges } = book.records;
  const wasKilled = act.fault.startsWith("killed");

  for (const id of Object.keys({ ...before.finds, ...after.finds, ...finds })) {
    for (const find of [left.finds[id], finds[id]]) {
      assert(same(find, before.finds[id]) || same(find, after.finds[id]), `${id} is a mixture`);
    }
  }
  for (const kind of ["finds", "starred", "missed", "madeWalks"]) {
    const now = book.records[kind];
    if (succeeded) assert(same(now, after[kind]), `A confirmed change to ${kind} is lost`);
    for (const id in before[kind]) assert(now[id] || !after[kind][id], `${id} is lost`);
  }
  for (const id in book.records.missed) assert(!finds[id], `${id} is both found and missed`);
  for (const id in left.walks) {
    const isWhole = !id.startsWith("made-") || left.madeWalks[id];
    assert(isWhole || (act.name === "erase" && !walks[id]), `${id} has progress but no stops`);
  }
  if (!succeeded && ["save", "delete"].includes(act.name)) {
    assert(same(finds, before.finds), "A change that was refused happened");
  }

  const kept = new Set(pathsOf([...book.finds.rows, ...book.drafts.rows]));
  if (device.files.has(RECOVERED) || (succeeded && act.name === "restore")) kept.add(RECOVERED);
  for (const path of kept) assert(same(device.files.get(path), bytesFor(path)), `${path} is lost`);
  assert.deepEqual(report.damagedKeys, []);
  assert(Object.values(walks).filter(({ state }) => state === "ACTIVE").length <= 1);
  assert.deepEqual(
    badgesDue(book.catalogue.badges, badges, { ...book.catalogue, finds, walks }),
    [],
  );

  if (act.name !== "erase") {
    for (const { badgeId, earnedAt } of Object.values(before.badges))
      assert(badges[badgeId]?.earnedAt <= earnedAt, "A badge was revoked or earned twice");
  } else if (wasKilled) {
    assert(same(finds, before.finds) || book.finds.rows.length + device.files.size === 0);
  }
  // A device that also fails to note a file as loose may keep it, which loses nothing.
  const strays = [...device.files.keys()].filter((path) => !kept.has(path));
  if (wasKilled)
    assert.deepEqual(
      strays.filter((path) => !before.strays.includes(path)),
      [],
    );
  return strays;
}

test(`${HISTORIES} histories survive a fault at every step of their last act`, async () => {
  const histories = await fc.sample(fc.array(anyAct, { minLength: 2, maxLength: 8 }), {
    seed: 6,
    numRuns: HISTORIES,
    unbiased: true,
  });
  const faultsByAct = Object.fromEntries(Object.keys(ACTS).map((name) => [name, 0]));

  const inBrowserAndOnPhone = (history) =>
    [false, true].map((isOnlyCopy) => history.map((act) => ({ ...act, isOnlyCopy })));

  for (const history of histories.flatMap(inBrowserAndOnPhone)) {
    let version = 1;
    let { device } = (await launch(new MemoryDevice(), catalogueAt(version))).book;
    let strays = [];
    for (const [index, act] of history.entries()) {
      if (act.name === "migrate") version++;
      const start = device;
      const before = { ...recordsIn(start.texts), strays };
      const clean = await attempt(start, act, version, Infinity);
      assert(clean.succeeded);
      const isLast = index === history.length - 1;
      for (const at of isLast ? Array(clean.calls).keys() : [act.at]) {
        const run = await attempt(start, act, version, at);
        try {
          strays = checkAfterRestart(act, before, clean.book.records, run);
        } catch (cause) {
          const acts = JSON.stringify(history.slice(0, index + 1));
          throw new Error(`${cause.message}, with a fault at call ${at} of ${acts}`, { cause });
        }
        device = run.device;
        if (at < clean.calls) faultsByAct[act.name]++;
      }
    }
  }
  for (const count of Object.values(faultsByAct)) expect(count).toBeGreaterThan(300);
}, 300_000);
