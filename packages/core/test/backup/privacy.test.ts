import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { keepDraft } from "../../src/storage/drafts";
import { eraseEverything } from "../../src/storage/erase";
import { setDamageAside } from "../../src/storage/launch";
import { exportOf, phoneWith, restoreInto, save, stage } from "../support/hunter";
import { deviceWith, launch, MemoryDevice } from "../support/memoryDevice";
import { findOf, madeWalkOf, progressOf, storedEntries } from "../support/records";

const HOME = { lat: 47.987654, lon: 19.876987 };
const GIVEAWAYS = /987|876|Hotel|"order"/;

const worm = findOf({ statueId: "worm", note: "Since 1956", foundWithinMetres: 9876 });
const atHome = {
  finds: [worm],
  drafts: [{ ...worm, opened: worm }],
  madeWalks: [madeWalkOf({ start: { ...HOME, name: "Hotel Gellért" } })],
  walks: [
    progressOf("made-1", {
      order: ["frog"],
      bookmark: { from: HOME, toId: "frog", atMetres: 987 },
    }),
  ],
  settings: { mapCamera: { ...HOME, zoom: 15 } },
};

const jsonOf = async (book) => strFromU8(unzipSync(await exportOf(book))["records.json"]);

test("an export holds nothing that tells where the user was", async () => {
  const json = await jsonOf(await phoneWith(atHome));
  expect(json).not.toMatch(GIVEAWAYS);
  expect(JSON.parse(json)).toMatchObject({
    finds: [{ note: worm.note }],
    madeWalks: [{ id: "made-1" }],
    walks: [{ state: "ACTIVE" }],
  });
});

test("a distance is exported up to 200 m, roughly unless at the statue, and stays whole on the device", async () => {
  const distances = [0, 12, 77, 172, 200, 201, 3683];
  const finds = distances.map((metres) => ({ statueId: `s${metres}`, foundWithinMetres: metres }));
  const book = await phoneWith({ finds });
  const exported = JSON.parse(await jsonOf(book)).finds;
  expect(exported.map((find) => find.foundWithinMetres)).toEqual([
    0,
    12,
    100,
    200,
    200,
    null,
    null,
  ]);
  await restoreInto(book, await exportOf(book));
  expect(book.finds.rows.map((find) => find.foundWithinMetres)).toEqual(distances);
});

test("nor does a record that is damaged anywhere, before or after it is set aside", () => {
  const [, ...records] = storedEntries(atHome);
  const damage = fc.constantFrom("cut", "\0", '"', "}");
  return fc.assert(
    fc.property(
      fc.constantFrom(...records),
      fc.nat(),
      damage,
      fc.boolean(),
      async ([key, text], place, how, isAside) => {
        const at = place % text.length;
        const damaged = text.slice(0, at) + (how === "cut" ? "" : how + text.slice(at + 1));
        const { book } = await launch(deviceWith([...storedEntries(atHome), [key, damaged]]));
        if (isAside) await book.transact(() => setDamageAside(book));
        expect(await jsonOf(book)).not.toMatch(GIVEAWAYS);
      },
    ),
    { seed: 17, numRuns: 1500, unbiased: true },
  );
});

test("a restore leaves the map and a made walk's start as they are here", async () => {
  const book = await phoneWith(atHome);
  const renamed = madeWalkOf({ title: "Renamed", updatedAt: "2025-01-01T00:00:00.000Z" });
  await restoreInto(book, await exportOf(await phoneWith({ madeWalks: [renamed] })));
  expect(book.records.settings.mapCamera).toMatchObject(HOME);
  expect(book.madeWalks.rows).toMatchObject([{ title: "Renamed", start: HOME }]);
});

test.each([
  ["begun in format 1", () => deviceWith(storedEntries(atHome))],
  ["begun in this format", () => new MemoryDevice()],
])("once one tab has deleted a log %s, another can write nothing back", async (_name, create) => {
  for (const isUsedAgain of [false, true]) {
    const device = create();
    const [first, second] = [(await launch(device)).book, (await launch(device.newTab())).book];
    await first.transact(() => eraseEverything(first, async () => {}));
    if (isUsedAgain) await save(first, "frog");
    const after = device.copy();

    for (const write of [
      () => second.transact(() => second.settings.put(second.records.settings), []),
      () => second.transact(() => keepDraft(second, { ...worm, opened: worm }), []),
      () => stage(second, "worm"),
      () => save(second, "worm"),
    ])
      await expect(write()).rejects.toThrow("deleted in another tab");
    expect([device.texts, device.files]).toEqual([after.texts, after.files]);
    expect([first, second].map((book) => book.device.lock.hasStartedOver)).toEqual([false, true]);
  }
});
