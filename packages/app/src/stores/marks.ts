import { setMissed, setStarred, useRecords } from "./records";
import { showFailure } from "./toasts";

export const useStarred = (statueId: string): boolean =>
  useRecords((records) => !!records.starred[statueId]);

/** When the statue was marked "Couldn't find it", if it was. */
export const useMissed = (statueId: string): string | undefined =>
  useRecords((records) => records.missed[statueId]?.missedAt);

export const markStarred = (statueId: string, isStarred: boolean): Promise<void> =>
  setStarred(statueId, isStarred).catch(showFailure);

export const markMissed = (statueId: string, isMissed: boolean): Promise<void> =>
  setMissed(statueId, isMissed).catch(showFailure);
