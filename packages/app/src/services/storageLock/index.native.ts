import type { WatchedStorageLock } from "./types";

export const storageLock: WatchedStorageLock = {
  isOnlyCopy: true,
  exclusively: (task) => task(),
  isAlone: async () => true,
  join: () => () => {},
};
