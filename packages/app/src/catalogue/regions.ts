import regionsJson from "@statue-hunt/catalogue/data/regions.json";
import type { Region } from "@statue-hunt/core/catalogue/types";

export const regions = regionsJson as Region[];
