import walksJson from "@statue-hunt/catalogue/data/walks.json";
import type { Walk } from "@statue-hunt/core/catalogue/walk";

export const walks = walksJson as Walk[];
