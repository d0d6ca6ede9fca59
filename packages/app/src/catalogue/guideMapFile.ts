// The guide map's data and code, which one import() fetches together after the first pins.
import features from "@statue-hunt/catalogue/data/guideFeatures.json";
import names from "@statue-hunt/catalogue/data/guideNames.json";
import type { GuideMapData } from "@statue-hunt/core/catalogue/guideMap";
import type { Path } from "@statue-hunt/core/routing/network";
import { openGuideMap } from "@statue-hunt/map/guide/GuideMap";

export const guideMapWith = (paths: readonly Path[]) =>
  openGuideMap({ features, names } as GuideMapData, paths);
