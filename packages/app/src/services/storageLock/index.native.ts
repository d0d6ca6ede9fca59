import type { WatchedStorageLock } from "./types";

export const storageLock: WatchedStorageLock = {
  isOnlyCopy: true,
  exclusively: (task) => task(),
  otherTabs: async () => [],
  join: () => () => {},
};
