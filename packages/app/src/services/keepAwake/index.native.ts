import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { stopWhenStarted } from "../stopWhenStarted";
import type { KeepAwake } from "./types";

let holds = 0;

export const keepAwake: KeepAwake = {
  hold() {
    // Its own tag, so that a late release cannot end the next hold.
    const tag = `hold-${++holds}`;
    return stopWhenStarted(activateKeepAwakeAsync(tag), () => deactivateKeepAwake(tag));
  },
};
