import type { Category } from "@statue-hunt/core/catalogue/kinds";

/** Each colour holds 4.5:1 against white, and each symbol (an Ionicons name) reads without colour. */
export const CATEGORY_LOOK = {
  FAIRY_TALE: { color: "#7e22ce", symbol: "sparkles" },
  HISTORY: { color: "#c2410c", symbol: "hourglass" },
  CULTURE: { color: "#1d4ed8", symbol: "musical-notes" },
  POP_CULTURE: { color: "#be185d", symbol: "film" },
} as const satisfies Record<Category, { color: string; symbol: string }>;

export const GONE_LOOK = { color: "#64748b", symbol: "ban" } as const;
export const FOUND_COLOR = "#15803d";
