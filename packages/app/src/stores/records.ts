import {
  DEFAULT_SETTINGS,
  type MadeWalksById,
  type ProgressByWalk,
  type Records,
  type Settings,
} from "@statue-hunt/core/records/schema";
import { SETTINGS_ID } from "@statue-hunt/core/storage/Logbook";
import { putMadeWalks, putWalks, settleProgress } from "@statue-hunt/core/storage/progress";
import { explain } from "@statue-hunt/core/storage/UserError";
import { create } from "zustand";
import { logbook } from "@/storage/logbook";
import { showToast } from "./toasts";

interface RecordsState extends Records {
  /** Part of `settings` already, and still on its way to storage. */
  unsavedSettings: Partial<Settings> | null;
  /** Damaged records, which an export includes. */
  damagedCount: number;
}

export const useRecords = create<RecordsState>(() => ({
  finds: {},
  walks: {},
  badges: {},
  starred: {},
  missed: {},
  madeWalks: {},
  lastExport: null,
  settings: DEFAULT_SETTINGS,
  unsavedSettings: null,
  damagedCount: 0,
}));

/** Shows what the logbook holds. */
export function publishRecords(): void {
  const { settings, ...rest } = logbook.records;
  useRecords.setState(({ unsavedSettings }) => ({
    ...rest,
    settings: unsavedSettings ? { ...settings, ...unsavedSettings } : settings,
    damagedCount: logbook.damage.length + logbook.setAsides.rows.length,
  }));
}

/**
 * Writes a change and the walk and badges that follow from it, and only then shows them. `failure`
 * opens the message that it rejects with.
 */
export async function commit(failure: string, change: () => Promise<void>): Promise<void> {
  try {
    const awarded = await logbook.transact(() => change().then(() => settleProgress(logbook)));
    for (const badge of awarded) showToast(`Badge earned: ${badge.title}`, "ribbon");
  } catch (error) {
    throw explain(failure, error);
  } finally {
    publishRecords();
  }
}

export const changeWalks = (
  change: (records: Records, nowIso: string) => ProgressByWalk,
): Promise<void> =>
  commit("Couldn't save the walk", () =>
    putWalks(logbook, change(logbook.records, logbook.nowIso())),
  );

/** A walk that `change` leaves out is deleted with its progress. */
export const changeMadeWalks = (
  change: (madeWalks: MadeWalksById, walks: ProgressByWalk, nowIso: string) => MadeWalksById,
): Promise<void> =>
  commit("Couldn't save the walk", () =>
    putMadeWalks(logbook, change(logbook.madeWalks.byId, logbook.walks.byId, logbook.nowIso())),
  );

export const setStarred = (statueId: string, isStarred: boolean): Promise<void> =>
  commit("Couldn't save your list", () =>
    isStarred
      ? logbook.starred.put({ statueId, starredAt: logbook.nowIso() })
      : logbook.starred.remove([statueId]),
  );

export const setMissed = (statueId: string, isMissed: boolean): Promise<void> =>
  commit("Couldn't save that", () =>
    isMissed
      ? logbook.missed.put({ statueId, missedAt: logbook.nowIso() })
      : logbook.missed.remove([statueId]),
  );

async function saveSettings(): Promise<void> {
  const patch = useRecords.getState().unsavedSettings;
  if (!patch) return;
  await logbook.settings.put({ ...logbook.records.settings, ...patch });
  if (useRecords.getState().unsavedSettings === patch) {
    useRecords.setState({ unsavedSettings: null });
  }
}

/** Shows at once and saves behind. A patch that fails to save goes along with the next one. */
export function updateSettings(patch: Partial<Settings>): void {
  useRecords.setState(({ settings, unsavedSettings }) => ({
    settings: { ...settings, ...patch },
    unsavedSettings: { ...unsavedSettings, ...patch },
  }));
  logbook.transact(saveSettings, [logbook.settings.keyOf(SETTINGS_ID)]).catch(() => {});
}
