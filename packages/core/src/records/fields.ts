import { datetimeRegex, z } from "zod/v3";

// `.datetime()` would compile this pattern again for each value: a thousand times at a launch.
export const instant = z
  .string()
  .regex(datetimeRegex({}), "Expected a UTC time like 2025-05-04T10:00:00Z");

export const catalogueId = z.string().regex(/^[\w-]{1,100}$/);

export const PHOTO_FOLDER = "photos";
/** Relative to the documents directory, which iOS moves on each update. */
export const photoPath = z.string().regex(/^photos\/[a-z0-9-]{1,100}\.jpg$/);
