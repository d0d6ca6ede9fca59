import { type NetworkFile, readNetwork } from "@statue-hunt/core/routing/networkFile";
import { lazyData } from "./lazyData";

export const { load: loadNetwork, useData: useNetwork } = lazyData(async () => {
  const { default: file } = await import("@statue-hunt/catalogue/data/network.json");
  return readNetwork(file as unknown as NetworkFile);
});
