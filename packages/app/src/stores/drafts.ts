import type { Draft, Photo } from "@statue-hunt/core/records/schema";
import * as drafts from "@statue-hunt/core/storage/drafts";
import { logbook } from "@/storage/logbook";

// Trouble with a draft is not shown: the form still holds the edit, and Save reports its own faults.

/** Runs on each keystroke, so it reads only this tab's draft. */
const changeDraft = (statueId: string, change: () => Promise<void>) =>
  logbook
    .transact(change, [logbook.drafts.keyOf(drafts.ownDraftId(logbook, statueId))])
    .catch(() => {});

export const keepDraft = (draft: drafts.NewDraft): Promise<void> =>
  changeDraft(draft.statueId, () => drafts.keepDraft(logbook, draft));

export const forgetDraft = (statueId: string): Promise<void> =>
  changeDraft(statueId, () => drafts.forgetDraft(logbook, statueId));

export const hasDraft = (statueId: string): boolean =>
  logbook.drafts.rows.some((draft) => draft.statueId === statueId);

export const loadDraft = (statueId: string): Promise<Draft | null> =>
  logbook.transact(() => drafts.resumeDraft(logbook, statueId)).catch(() => null);

/** The newest draft that no other open tab is working on. */
export async function latestDraft(): Promise<Draft | undefined> {
  const [newest] = await logbook
    .transact(() => drafts.resumableDrafts(logbook), [])
    .catch(() => []);
  return newest;
}

export const discardDraft = (statueId: string): Promise<void> =>
  logbook.transact(() => drafts.dropDraft(logbook, statueId)).catch(() => {});

export const stagePhoto = (photo: drafts.NewPhoto): Promise<Photo> =>
  logbook.transact(() => drafts.stagePhoto(logbook, photo), []);
