export const CATEGORIES = ["FAIRY_TALE", "HISTORY", "CULTURE", "POP_CULTURE"] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  FAIRY_TALE: "Fairy Tale",
  HISTORY: "History",
  CULTURE: "Culture",
  POP_CULTURE: "Pop Culture",
};

export const REGION_TYPES = ["CAPITAL", "COUNTRYSIDE", "ABROAD"] as const;
export type RegionType = (typeof REGION_TYPES)[number];

export const STATUE_STATUSES = ["ACTIVE", "REMOVED", "STOLEN"] as const;
export type StatueStatus = (typeof STATUE_STATUSES)[number];

export const ACCESS_KINDS = ["street", "indoors", "ticket", "private"] as const;
export type Access = (typeof ACCESS_KINDS)[number];

/** How high a statue sits, against someone standing beside it. */
export const LEVELS = ["ground", "knee", "waist", "eye", "overhead"] as const;
export type Level = (typeof LEVELS)[number];

export const BANKS = ["Buda", "Pest"] as const;
export type Bank = (typeof BANKS)[number];

export const BADGE_KINDS = ["FINDS", "PHOTOS", "WALKS", "CATEGORY_COMPLETE"] as const;
export type BadgeKind = (typeof BADGE_KINDS)[number];

/** The Ionicons that a badge may wear. */
export const BADGE_ICONS = [
  "aperture",
  "camera",
  "compass",
  "eye",
  "film",
  "footsteps",
  "hourglass",
  "images",
  "map",
  "musical-notes",
  "search",
  "sparkles",
  "trophy",
  "walk",
] as const;
export type BadgeIcon = (typeof BADGE_ICONS)[number];
