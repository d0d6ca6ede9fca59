import { z } from "zod/v3";
import { catalogueId, instant } from "../records/fields";

const point = z.object({ lat: z.number(), lon: z.number() });

/** The leg being followed and the step reached on it, from which guidance resumes with no location. */
const bookmarkSchema = z.object({
  from: point,
  toId: z.string(),
  atMetres: z.number().nonnegative(),
  /** Where that is, which tells whether a leg worked out again is the same one. */
  at: point.nullable().default(null),
  /** The time of the fix that put the walker there. Null by hand. */
  seenAt: z.number().nullable().default(null),
  /** By the walker's own word. An arrival by location is not kept, since it goes out of date. */
  arrived: z.boolean().default(false),
});

export const walkProgressSchema = z.object({
  walkId: catalogueId,
  state: z.enum(["NOT_STARTED", "ACTIVE", "COMPLETED"]),
  startedAt: instant.nullable(),
  /** The first completion. It stays while the walk is followed again. */
  completedAt: instant.nullable(),
  /** With every stop found, these are the stops passed so far. */
  skippedStopIds: z.array(z.string()),
  /** Holds the first result's `startedAt` while the walk is followed again. */
  firstStartedAt: instant.nullable().default(null),
  /** When an outing came to its end with stops still not found. */
  endedAt: instant.nullable().default(null),
  /** A walk that began with nothing to find waits for "Finish". Format 1 does not say. */
  startedAllFound: z.boolean().nullable().default(null),
  /** The stops in the order that suits where the walker joined. Never exported. */
  order: z.array(z.string()).nullable().default(null),
  /** Holds a position. Never exported. */
  bookmark: bookmarkSchema.nullable().default(null),
});

export const exportedWalkProgressSchema = walkProgressSchema.pick({
  walkId: true,
  state: true,
  startedAt: true,
  completedAt: true,
  skippedStopIds: true,
  firstStartedAt: true,
  endedAt: true,
  startedAllFound: true,
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
