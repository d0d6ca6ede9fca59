import { lazyData } from "./lazyData";

/** The statues' stories by id. The map reads a copy of the statues without them. */
export const { load: loadDescriptions, useData: useDescriptions } = lazyData(
  async (): Promise<ReadonlyMap<string, string>> => {
    const { default: statues } = await import("@statue-hunt/catalogue/data/statues.json");
    return new Map(statues.map(({ id, description }) => [id, description]));
  },
);
