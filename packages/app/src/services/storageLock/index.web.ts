import { UserError } from "@statue-hunt/core/storage/UserError";
import type { WatchedStorageLock } from "./types";

const WRITING = "hunt/writing";
const OPEN_TAB = "hunt/open-tab";

export const storageLock: WatchedStorageLock = {
  async exclusively(task) {
    if (!isSecureContext) {
      throw new UserError("A browser keeps finds safe only at an https address, or on localhost.");
    }
    return navigator.locks.request(WRITING, task);
  },

  async isAlone() {
    const { held = [] } = await navigator.locks.query();
    return held.filter(({ name }) => name === OPEN_TAB).length <= 1;
  },

  join(onWriteElsewhere) {
    if (!isSecureContext) return () => {};
    const left = new AbortController();
    const untilLeft = new Promise((resolve) => left.signal.addEventListener("abort", resolve));
    void navigator.locks.request(OPEN_TAB, { mode: "shared" }, () => untilLeft);
    window.addEventListener("storage", onWriteElsewhere, { signal: left.signal });
    return () => left.abort();
  },
};
