import { z } from "zod/v3";
import { CATEGORIES } from "../catalogue/kinds";
import { instant } from "../records/fields";

export const MAX_WALK_TITLE_CHARACTERS = 60;

const ID_PREFIX = "made-";
export const madeWalkId = (uuid: string): string => `${ID_PREFIX}${uuid}`;
export const isMadeWalkId = (id: string): boolean => id.startsWith(ID_PREFIX);

const choicesSchema = z.object({
  /** Null is no limit, which only "My list" offers. */
  minutes: z.number().int().positive().nullable(),
  /** The walk leads back to its start. */
  back: z.boolean(),
  stepFree: z.boolean(),
  /** The starred statues, in place of the categories and districts. */
  myList: z.boolean(),
  categories: z.array(z.enum(CATEGORIES)),
  districts: z.array(z.string()),
});

/** `name` is null for where the walker stood. */
const startSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  name: z.string().nullable(),
});

/** It holds no geometry, so that a catalogue update cannot break it. */
export const madeWalkSchema = z.object({
  id: z.string().regex(/^made-[\w-]{1,95}$/),
  title: z.string(),
  stopIds: z.array(z.string()).min(1),
  choices: choicesSchema,
  /** May be someone's hotel, so it is never exported. Without it a walk begins at its first stop. */
  start: startSchema.nullable().default(null),
  /** Listed under "My walks" until it is deleted. Any other goes when the next walk is made. */
  kept: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

export const exportedMadeWalkSchema = madeWalkSchema.pick({
  id: true,
  title: true,
  stopIds: true,
  choices: true,
  kept: true,
  createdAt: true,
  updatedAt: true,
});

export type WalkChoices = z.infer<typeof choicesSchema>;
export type WalkStart = z.infer<typeof startSchema>;
export type MadeWalk = z.infer<typeof madeWalkSchema>;
