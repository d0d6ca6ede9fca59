import regionsJson from "@statue-hunt/catalogue/data/regions.json";
import riverJson from "@statue-hunt/catalogue/data/river.json";
import type { Region } from "@statue-hunt/core/catalogue/types";
import type { LonLat } from "@statue-hunt/core/geo/types";

export const regions = regionsJson as Region[];
export const river = riverJson as LonLat[];
