import { stopWhenStarted } from "../stopWhenStarted";
import type { KeepAwake } from "./types";

// Async, so that a browser without wake locks rejects like one that refuses.
const requestLock = async () => navigator.wakeLock.request("screen");

export const keepAwake: KeepAwake = {
  hold: () => stopWhenStarted(requestLock(), (lock) => lock.release()),
};
