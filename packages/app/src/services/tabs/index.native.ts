import type { WatchedTabs } from "./types";

export const tabs: WatchedTabs = {
  exclusively: (task) => task(),
  isAlone: async () => true,
  join: () => () => {},
};
