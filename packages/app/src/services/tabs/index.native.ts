import type { WatchedTabs } from "./types";

export const tabs: WatchedTabs = {
  isOnlyCopy: true,
  exclusively: (task) => task(),
  isAlone: async () => true,
  join: () => () => {},
};
