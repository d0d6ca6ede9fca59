import type { StatueTexts } from "@statue-hunt/core/catalogue/types";
import { lazyData } from "./lazyData";

export const { load: loadStatueTexts, useData: useStatueTexts } = lazyData(
  async (): Promise<ReadonlyMap<string, StatueTexts>> => {
    const { default: statues } = await import("@statue-hunt/catalogue/data/statues.json");
    return new Map(statues.map((statue) => [statue.id, statue]));
  },
);
