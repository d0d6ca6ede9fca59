import { strFromU8, strToU8 } from "fflate";
import { z } from "zod/v3";
import { instant } from "../records/fields";
import { earnedBadgeSchema, findSchema, settingsSchema } from "../records/schema";
import { walkProgressSchema } from "../walks/progressSchema";
import { setAsideSchema } from "../storage/format";
import { UserError } from "../storage/UserError";

export const MANIFEST_NAME = "records.json";
export const EXPORT_KIND = "statue-hunt-export";
export const EXPORT_FORMAT = 1;

export const NOT_AN_EXPORT =
  "This is not an export from this app. Choose the ZIP file that “Export my data” made.";

const headerSchema = z.object({ kind: z.literal(EXPORT_KIND), format: z.unknown() });

const manifestSchema = headerSchema.extend({
  format: z.literal(EXPORT_FORMAT),
  exportedAt: instant,
  finds: z.array(findSchema),
  walks: z.array(walkProgressSchema),
  badges: z.array(earnedBadgeSchema),
  settings: settingsSchema,
  damaged: z.array(setAsideSchema.pick({ key: true, text: true })),
  /** Photos whose record is damaged or gone. */
  unclaimedPhotos: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const encodeManifest = (manifest: Manifest) => strToU8(JSON.stringify(manifest, null, 2));

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new UserError(`${MANIFEST_NAME} in this file is not valid JSON in UTF-8.`);
  }
}

export function decodeManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new UserError(NOT_AN_EXPORT);
  if (Number(header.data.format) > EXPORT_FORMAT) {
    throw new UserError("This export is from a newer version of the app. Update the app first.");
  }
  const manifest = manifestSchema.safeParse(json);
  if (manifest.success) return manifest.data;
  const [issue] = manifest.error.issues;
  throw new UserError(
    `${MANIFEST_NAME} has a mistake at ${issue?.path.join(".")}: ${issue?.message}.`,
  );
}
