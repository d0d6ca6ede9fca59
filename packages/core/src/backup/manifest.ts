import { strToU8 } from "fflate";
import { z } from "zod/v3";
import { exportedMadeWalkSchema } from "../planner/madeWalkSchema";
import { instant } from "../records/fields";
import {
  earnedBadgeSchema,
  findSchema,
  missSchema,
  settingsSchema,
  starSchema,
} from "../records/schema";
import { setAsideSchema } from "../storage/format";
import { UserError } from "../storage/UserError";
import { exportedWalkProgressSchema } from "../walks/progressSchema";

export const MANIFEST_NAME = "records.json";
export const EXPORT_KIND = "statue-hunt-export";
export const EXPORT_FORMAT = 2;

export const NOT_AN_EXPORT =
  "This is not an export from this app. Choose the ZIP file that “Export my data” made.";

// Browsers and Expo both have it, but it is no part of the language's own types.
declare const TextDecoder: new (
  encoding: "utf-8",
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const headerSchema = z.object({ kind: z.literal(EXPORT_KIND), format: z.unknown() });

/** Parsing drops every field that is not named here, so a new one is not exported by accident. */
export const manifestSchema = headerSchema.extend({
  format: z.number().int().min(1),
  exportedAt: instant,
  finds: z.array(findSchema),
  walks: z.array(exportedWalkProgressSchema),
  badges: z.array(earnedBadgeSchema),
  starred: z.array(starSchema).default([]),
  missed: z.array(missSchema).default([]),
  madeWalks: z.array(exportedMadeWalkSchema).default([]),
  settings: settingsSchema.pick({
    filterCategories: true,
    filterDistricts: true,
    filterFound: true,
    filterStarred: true,
    radarMuted: true,
  }),
  damaged: z.array(setAsideSchema.pick({ key: true, text: true })),
  /** Photos whose record is damaged or gone. */
  unclaimedPhotos: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const encodeManifest = (manifest: Manifest) => strToU8(JSON.stringify(manifest, null, 2));

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new UserError(
      error instanceof SyntaxError
        ? `${MANIFEST_NAME} in this file is not valid JSON in UTF-8.`
        : `${MANIFEST_NAME} in this file was not saved as UTF-8, so its accented letters would be garbled. Save it as UTF-8, then zip it again.`,
    );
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
