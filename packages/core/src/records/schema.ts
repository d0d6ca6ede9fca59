import { z } from "zod/v3";
import { CATEGORIES } from "../catalogue/kinds";
import type { MadeWalk } from "../planner/madeWalkSchema";
import type { walkProgressSchema } from "../walks/progressSchema";
import { catalogueId, instant, photoPath } from "./fields";

export const MAX_NOTE_CHARACTERS = 2000;
export const MAX_PHOTOS_PER_FIND = 10;
/** A draft, or two merged notes, may pass the usual limit, but not this one. */
export const MAX_STORED_NOTE_CHARACTERS = 50_000;
export const MAX_NOTE_EDITS = 1000;

const photoSchema = z.object({
  id: z.string().uuid(),
  statueId: catalogueId,
  fileUri: photoPath,
  source: z.enum(["CAMERA", "GALLERY"]),
  addedAt: instant,
  width: z.number().int().positive(),
  height: z.number().int().positive(),
});

/** A find holds its photos, so that one write saves both or neither. */
export const findSchema = z.object({
  statueId: catalogueId,
  /** Names the find after its statue has left the catalogue. */
  statueTitle: z.string(),
  /** A calendar day in the user's own time. */
  foundAt: z.string().date("Expected a day like 2025-05-04"),
  note: z.string(),
  createdAt: instant,
  updatedAt: instant,
  foundWithinMetres: z.number().nonnegative().nullable(),
  photos: z.array(photoSchema),
  /** A random id for each wording that the note has had, which tells a later one from a rival. */
  noteEdits: z.array(z.string()).optional(),
  /** When the user last changed `foundAt`. */
  dayCorrectedAt: instant.optional(),
});

/** What the editor holds. It may break the rules that Save checks. `opened` is the find it began from. */
export const draftSchema = findSchema
  .pick({ statueId: true, note: true, photos: true, updatedAt: true })
  .extend({
    foundAt: z.string(),
    opened: findSchema.nullable(),
    id: z.string().optional(),
    /** The browser tab that is working on it. */
    tabId: z.string().optional(),
  });

/** Format 1 kept one draft a statue. */
export const draftId = (draft: Draft): string => draft.id ?? draft.statueId;

export const earnedBadgeSchema = z.object({ badgeId: catalogueId, earnedAt: instant });

/** A statue on "My list". */
export const starSchema = z.object({ statueId: catalogueId, starredAt: instant });

/** "Couldn't find it". A find of the statue clears it. */
export const missSchema = z.object({ statueId: catalogueId, missedAt: instant });

/** `finds` has the `updatedAt` that each find had in its last export, by statue. */
export const lastExportSchema = z.object({ exportedAt: instant, finds: z.record(z.string()) });

export const settingsSchema = z.object({
  onboardingDone: z.boolean().default(false),
  filterCategories: z.array(z.enum(CATEGORIES)).default([]),
  filterDistricts: z.array(z.string()).default([]),
  filterFound: z.enum(["ALL", "FOUND", "NOT_FOUND"]).default("ALL"),
  filterStarred: z.boolean().default(false),
  downloadedRegions: z.array(z.string()).default([]),
  catalogVersion: z.number().int().default(0),
  mapCamera: z
    .object({ lat: z.number(), lon: z.number(), zoom: z.number() })
    .nullable()
    .default(null),
  radarMuted: z.boolean().default(false),
  /** The reminder to export stays away until there are this many finds. */
  remindAtFinds: z.number().int().default(0),
});

export type Photo = z.infer<typeof photoSchema>;
export type Find = z.infer<typeof findSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type WalkProgress = z.infer<typeof walkProgressSchema>;
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;
export type Star = z.infer<typeof starSchema>;
export type Miss = z.infer<typeof missSchema>;
export type LastExport = z.infer<typeof lastExportSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type FindsByStatue = Readonly<Record<string, Find>>;
export type ProgressByWalk = Readonly<Record<string, WalkProgress>>;
export type EarnedByBadge = Readonly<Record<string, EarnedBadge>>;
export type StarsByStatue = Readonly<Record<string, Star>>;
export type MissesByStatue = Readonly<Record<string, Miss>>;
export type MadeWalksById = Readonly<Record<string, MadeWalk>>;

export interface Records {
  finds: FindsByStatue;
  walks: ProgressByWalk;
  badges: EarnedByBadge;
  starred: StarsByStatue;
  missed: MissesByStatue;
  madeWalks: MadeWalksById;
  lastExport: LastExport | null;
  settings: Settings;
}

export const DEFAULT_SETTINGS = settingsSchema.parse({});
