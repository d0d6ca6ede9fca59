import { UserError } from "@statue-hunt/core/storage/UserError";
import { newId } from "../ids";
import type { WatchedStorageLock } from "./types";

const WRITING = "hunt/writing";
/** Each tab holds a lock of its own for as long as it is open. */
const OPEN_TAB = "hunt/open-tab/";

const tabId = isSecureContext ? newId() : undefined;

export const storageLock: WatchedStorageLock = {
  tabId,

  async exclusively(task) {
    if (!isSecureContext) {
      throw new UserError("A browser keeps finds safe only at an https address, or on localhost.");
    }
    return navigator.locks.request(WRITING, task);
  },

  async otherTabs() {
    const { held = [] } = await navigator.locks.query();
    return held
      .flatMap(({ name }) => (name?.startsWith(OPEN_TAB) ? name.slice(OPEN_TAB.length) : []))
      .filter((id) => id !== tabId);
  },

  startOver: () => location.replace("/"),

  join(onWriteElsewhere) {
    if (!isSecureContext) return () => {};
    const left = new AbortController();
    const untilLeft = new Promise((resolve) => left.signal.addEventListener("abort", resolve));
    void navigator.locks.request(OPEN_TAB + tabId, () => untilLeft);
    window.addEventListener("storage", onWriteElsewhere, { signal: left.signal });
    return () => left.abort();
  },
};
