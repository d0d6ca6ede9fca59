import type { Category } from "@statue-hunt/core/catalogue/kinds";

/** Each colour holds 4.5:1 against white, and each symbol (an Ionicons name) reads without colour. */
export const CATEGORY_LOOK = {
  FAIRY_TALE: { colour: "#7e22ce", symbol: "sparkles" },
  HISTORY: { colour: "#c2410c", symbol: "hourglass" },
  CULTURE: { colour: "#1d4ed8", symbol: "musical-notes" },
  POP_CULTURE: { colour: "#be185d", symbol: "film" },
} as const satisfies Record<Category, { colour: string; symbol: string }>;

export const GONE_LOOK = { colour: "#64748b", symbol: "ban" } as const;
export const FOUND_COLOUR = "#15803d";
