import badgesJson from "@statue-hunt/catalogue/data/badges.json";
import type { Badge } from "@statue-hunt/core/catalogue/types";

export const badges = badgesJson as Badge[];
