import outlinesJson from "@statue-hunt/catalogue/data/outlines.json";
import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";

export const walkOutlines: WalkOutline[] = outlinesJson;
