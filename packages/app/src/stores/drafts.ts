import type { Draft, Photo } from "@statue-hunt/core/records/schema";
import * as drafts from "@statue-hunt/core/storage/drafts";
import { logbook } from "@/storage/logbook";

// A draft is a safety net under the editor, so trouble with one never gets in the user's way.

export const hasDraft = (statueId: string): boolean => !!logbook.drafts.get(statueId);

export const loadDraft = (statueId: string): Promise<Draft | null> =>
  logbook
    .transact(
      () => drafts.resumeDraft(logbook, statueId),
      [logbook.drafts.keyOf(statueId), logbook.finds.keyOf(statueId)],
    )
    .catch(() => null);

/** The newest of the drafts that were there at launch or have been kept since. */
export const latestDraft = (): Promise<Draft | null> =>
  logbook.transact(() => drafts.newestDraft(logbook), []).catch(() => null);

export const keepDraft = (draft: Omit<Draft, "updatedAt">): Promise<void> =>
  logbook
    .transact(
      () => logbook.drafts.put({ ...draft, updatedAt: logbook.nowIso() }),
      [logbook.drafts.keyOf(draft.statueId)],
    )
    .catch(() => {});

export const discardDraft = (statueId: string): Promise<void> =>
  logbook.transact(() => drafts.dropDraft(logbook, statueId)).catch(() => {});

export const stagePhoto = (photo: drafts.NewPhoto): Promise<Photo> =>
  logbook.transact(() => drafts.stagePhoto(logbook, photo), []);
