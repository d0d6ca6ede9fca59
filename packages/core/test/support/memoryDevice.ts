import { catchUp, inspect } from "../../src/storage/launch";
import { Logbook } from "../../src/storage/Logbook";
import { settleProgress } from "../../src/storage/progress";

const statue = (id, category, status = "ACTIVE") => ({
  id,
  title: `The ${id}`,
  category,
  status,
  lat: 47.5,
  lon: 19.04,
});
const badge = (id, kind, threshold, category = null) => ({ id, kind, threshold, category });

export const STATUES = [
  statue("worm", "FAIRY_TALE"),
  statue("frog", "FAIRY_TALE"),
  statue("tank", "HISTORY"),
  statue("cube", "CULTURE"),
  statue("axe", "HISTORY", "STOLEN"),
];

export const catalogueOf = (statues = STATUES, version = 1) => ({
  version,
  statues,
  statueById: new Map(statues.map((each) => [each.id, each])),
  outlines: [
    { id: "quay", title: "Quay", stopIds: ["worm", "tank", "axe"] },
    { id: "square", title: "Square", stopIds: ["frog"] },
  ],
  badges: [
    badge("first-find", "FINDS", 1),
    badge("three-finds", "FINDS", 3),
    badge("two-photos", "PHOTOS", 2),
    badge("first-walk", "WALKS", 1),
    badge("fairy-tales", "CATEGORY_COMPLETE", 2, "FAIRY_TALE"),
  ],
});

/** A different, predictable content for each path. */
export const bytesFor = (path) => new TextEncoder().encode(`JPEG at ${path}`);

/** A device in memory, which outlives the app's launches. Its clock moves a minute at a time. */
export class MemoryDevice {
  texts = new Map();
  files = new Map();
  minutes = 0;
  ids = 0;
  openTabs = [];
  /** Wraps each storage call. `tear` does half of a write that is not atomic. */
  intercept = (_name, apply, _tear) => apply();

  #step =
    (name, apply, tear = () => {}) =>
    async (...args) =>
      this.intercept(
        name,
        () => apply(...args),
        () => tear(...args),
      );

  repository = {
    keys: this.#step("keys", () => [...this.texts.keys()]),
    read: this.#step(
      "read",
      (keys) =>
        new Map(keys.filter((key) => this.texts.has(key)).map((key) => [key, this.texts.get(key)])),
    ),
    write: this.#step("write", (key, text) => void this.texts.set(key, text)),
    remove: this.#step(
      "remove",
      (keys) => keys.forEach((key) => this.texts.delete(key)),
      (keys) => keys.forEach((key, index) => index % 2 && this.texts.delete(key)),
    ),
  };

  photos = {
    list: this.#step("list", () => [...this.files.keys()]),
    sizeOf: this.#step("size", (path) => this.files.get(path)?.length ?? null),
    read: this.#step("read photo", (path) => this.files.get(path).slice()),
    write: this.#step(
      "write photo",
      (path, bytes) => void this.files.set(path, bytes),
      (path, bytes) => this.files.set(path, bytes.slice(0, 4)),
    ),
    adopt: this.#step(
      "write photo",
      (path) => void this.files.set(path, bytesFor(path)),
      (path) => this.files.set(path, new Uint8Array(4)),
    ),
    remove: this.#step("remove photo", (path) => void this.files.delete(path)),
    removeAll: this.#step(
      "remove photos",
      () => this.files.clear(),
      () => this.files.delete([...this.files.keys()][0]),
    ),
  };

  lock = this.#lockOf(undefined);
  now = () => new Date(Date.UTC(2025, 4, 4, 12, this.minutes));
  newId = () => `10000000-0000-4000-8000-${String(++this.ids).padStart(12, "0")}`;

  #lockOf(tabId) {
    return {
      tabId,
      hasStartedOver: false,
      exclusively: (task) => task(),
      otherTabs: async () => this.openTabs.filter((id) => id !== tabId),
      startOver() {
        this.hasStartedOver = true;
      },
    };
  }

  /** The same storage, as a browser tab sees it. It is open until it leaves `openTabs`. */
  newTab() {
    const lock = this.#lockOf(this.newId());
    this.openTabs.push(lock.tabId);
    return { ...this, lock };
  }

  copy() {
    const { texts, files, minutes, ids } = this;
    const state = { texts: new Map(texts), files: new Map(files), minutes, ids };
    return Object.assign(new MemoryDevice(), state);
  }
}

export const deviceWith = (entries, paths = []) =>
  Object.assign(new MemoryDevice(), {
    texts: new Map(entries),
    files: new Map(paths.map((path) => [path, bytesFor(path)])),
  });

/** Runs a change as the app does: in turn, with walks and badges settled after it. */
export const commit = (book, change) =>
  book.transact(() => change().then(() => settleProgress(book)));

export async function launch(device, catalogue = catalogueOf()) {
  const book = new Logbook(device, catalogue);
  const report = await book.transact(() => inspect(book, async () => {}));
  const awarded = await commit(book, () => catchUp(book));
  return { book, report, awarded };
}
