import { z } from "zod/v3";
import { instant, photoPath } from "../records/fields";

/** Raise it with any change to a stored shape that an older app would misread or drop. */
export const SCHEMA_VERSION = 2;

export const KEY_PREFIX = "hunt/";
export const VERSION_KEY = `${KEY_PREFIX}schemaVersion`;
/** A random id, written when storage is blank. Another id, or none, means that all was deleted. */
export const LOG_ID_KEY = `${KEY_PREFIX}logId`;
/** Present from the start of "Delete all my data" to its end. */
export const ERASING_KEY = `${KEY_PREFIX}erasing`;

/** A photo file that may be held by no record. Only such files are ever swept away. */
export const looseFileSchema = z.object({
  fileUri: photoPath,
  statueId: z.string(),
  /** An open editor may hold it, whatever the stored draft says. */
  staged: z.boolean(),
});

/** A stored value that could not be understood, exactly as it was. */
export const setAsideSchema = z.object({
  id: z.string(),
  key: z.string(),
  text: z.string(),
  setAsideAt: instant,
});
