import type { Find, FindsByStatue, LastExport } from "../records/schema";
import type { Logbook } from "../storage/Logbook";
import type { Manifest } from "./manifest";

/** The finds that were logged or changed since an export last held them. */
export const unexportedFinds = (finds: FindsByStatue, last: LastExport | null): Find[] =>
  Object.values(finds).filter((find) => last?.finds[find.statueId] !== find.updatedAt);

/**
 * Notes that a file, just written or restored, holds these finds. A failure to note it costs only a
 * needless reminder, so it is not reported.
 */
export async function rememberExport(book: Logbook, manifest: Manifest): Promise<void> {
  const last = book.records.lastExport;
  const held = manifest.finds.filter(
    ({ statueId, updatedAt }) => book.finds.get(statueId)?.updatedAt === updatedAt,
  );
  const stamps = Object.fromEntries(held.map((find) => [find.statueId, find.updatedAt]));
  // A time in the future came from a wrong clock.
  const isLastLater =
    last && last.exportedAt > manifest.exportedAt && last.exportedAt <= book.nowIso();
  const { exportedAt } = isLastLater ? last : manifest;
  await book.lastExport.put({ exportedAt, finds: { ...last?.finds, ...stamps } }).catch(() => {});
}
