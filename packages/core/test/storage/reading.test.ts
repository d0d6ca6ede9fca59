import { expect, test } from "bun:test";
import { SCHEMA_VERSION, VERSION_KEY } from "../../src/storage/format";
import { save } from "../support/hunter";
import { deviceWith, launch } from "../support/memoryDevice";
import { photoOf, storedEntries } from "../support/records";

function deviceWithLog(isOnlyCopy) {
  const finds = [{ statueId: "worm", photos: [photoOf("worm", 1)] }, "tank"];
  const badges = [{ badgeId: "first-find", earnedAt: "2024-05-04T10:00:00.000Z" }];
  const device = deviceWith(storedEntries({ finds, badges, settings: { catalogVersion: 1 } }));
  device.texts.set(VERSION_KEY, String(SCHEMA_VERSION));
  device.lock.isOnlyCopy = isOnlyCopy;
  return device;
}

test("on a phone, a launch is one batched read and a save is one write", async () => {
  const device = deviceWithLog(true);
  const calls = [];
  device.intercept = (name, apply) => (calls.push(name), apply());
  const { book } = await launch(device);
  await save(book, "worm", { note: "Again" });
  expect(calls).toEqual(["keys", "read", "write"]);
});

test("on a phone, a value that could not be read is tried again", async () => {
  const device = deviceWithLog(true);
  const text = device.texts.get("hunt/find/tank");
  device.texts.set("hunt/find/tank", null);
  const { book } = await launch(device);
  device.texts.set("hunt/find/tank", text);
  await save(book, "frog");
  expect(book.finds.get("tank")).toEqual(JSON.parse(text));
});

test.each([
  ["on a phone", true],
  ["in a browser", false],
])("%s, what a save leaves alone stays the same object", async (_place, isOnlyCopy) => {
  const { book } = await launch(deviceWithLog(isOnlyCopy));
  const before = book.records;
  await save(book, "worm", { note: "Again" });
  const after = await book.transact(() => book.records);
  for (const kind of ["walks", "badges", "settings"]) expect(after[kind]).toBe(before[kind]);
  expect(after.finds.tank).toBe(before.finds.tank);
  expect(after.finds.worm.photos[0]).toBe(before.finds.worm.photos[0]);
  expect((await book.transact(() => book.records)).finds).toBe(after.finds);
});
