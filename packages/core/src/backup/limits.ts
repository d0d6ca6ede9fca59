import { UserError } from "../storage/UserError";
import { formatBytes } from "../wording";

/** Well above a full catalogue with ten photos each. */
export const LIMITS = {
  /** Inside what a ZIP without 64-bit extensions can address. */
  archiveBytes: 4e9,
  /** A Mac adds an entry beside each file when it zips. */
  entries: 50_000,
  manifestBytes: 20e6,
  finds: 2_000,
  photos: 20_000,
  photoBytes: 20e6,
} as const;

/** Export and restore share it, so that the app never writes a file that it would refuse. */
export function checkSize(size: { finds: number; photos: number; bytes: number }): void {
  const refuse = (limit: string) => new UserError(`An export can hold at most ${limit}.`);
  if (size.finds > LIMITS.finds) throw refuse(`${LIMITS.finds} finds`);
  if (size.photos > LIMITS.photos) throw refuse(`${LIMITS.photos} photos`);
  if (size.bytes > LIMITS.archiveBytes) throw refuse(formatBytes(LIMITS.archiveBytes));
}
