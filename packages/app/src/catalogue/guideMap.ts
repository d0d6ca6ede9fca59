import { lazyData } from "./lazyData";
import { loadNetwork } from "./network";

export const { load: loadGuideMap, useData: useGuideMap } = lazyData(async () => {
  const [{ guideMapWith }, { paths }] = await Promise.all([
    import("./guideMapFile"),
    loadNetwork(),
  ]);
  return guideMapWith(paths);
});
