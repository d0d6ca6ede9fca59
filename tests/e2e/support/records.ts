import { randomUUID } from "node:crypto";
import {
  recordsIn,
  SETTINGS_KEY,
  storedEntries,
} from "../../../packages/core/test/support/records";

export { photoOf } from "../../../packages/core/test/support/records";

/** Stores `[key, text]` pairs before the page's next load, and never again. */
export const seedStorage = (page, entries) =>
  page.addInitScript(
    ([entries, done]) => {
      if (location.protocol === "about:" || localStorage.getItem(done)) return;
      for (const [key, text] of entries) localStorage.setItem(key, text);
      localStorage.setItem(done, "true");
    },
    [entries, `test/seeded/${randomUUID()}`],
  );

/** Stores `{ finds, walks, badges, settings }` before the page's next load. */
export const seedRecords = (page, records) => seedStorage(page, storedEntries(records));

/** Acts once for each browser profile, so that it does not undo "Delete all my data". */
export const skipOnboarding = (page) =>
  page.addInitScript((key) => {
    if (location.protocol === "about:" || localStorage.getItem("test/onboarded")) return;
    const settings = JSON.parse(localStorage.getItem(key) ?? "{}");
    localStorage.setItem(key, JSON.stringify({ ...settings, onboardingDone: true }));
    localStorage.setItem("test/onboarded", "true");
  }, SETTINGS_KEY);

export const storedRecords = async (page) =>
  recordsIn(await page.evaluate(() => Object.entries(localStorage)));

/** The bytes of each stored photo and thumbnail, by key. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === "hunt-photos")) return {};
    const database = await result(indexedDB.open("hunt-photos"));
    const store = database.transaction("photos").objectStore("photos");
    const [paths, blobs] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    const bytes = await Promise.all(blobs.map((blob) => blob.arrayBuffer()));
    return Object.fromEntries(paths.map((path, at) => [path, [...new Uint8Array(bytes[at])]]));
  });

export const storedPhotos = async (page) =>
  Object.fromEntries(
    Object.entries(await storedFiles(page)).filter(([key]) => key.startsWith("photos/")),
  );
