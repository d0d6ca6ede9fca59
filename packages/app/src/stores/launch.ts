import {
  catchUp,
  type DamageReport,
  inspect,
  setDamageAside,
} from "@statue-hunt/core/storage/launch";
import { UserError } from "@statue-hunt/core/storage/UserError";
import { create } from "zustand";
import { share } from "@/services/share";
import { storageLock } from "@/services/storageLock";
import { logbook } from "@/storage/logbook";
import { clearLeftovers } from "./clearLeftovers";
import { protectStorage } from "./photoStorage";
import { commit, publishRecords } from "./records";

export type Launch =
  | { stage: "loading" | "ready" | "unreadable" }
  | { stage: "refused"; message: string }
  | { stage: "damaged"; report: DamageReport };

export const useLaunch = create<{ launch: Launch; restarts: number }>(() => ({
  launch: { stage: "loading" },
  restarts: 0,
}));

const enter = (launch: Launch) => useLaunch.setState({ launch });

/** Builds every screen anew, so that none holds on to deleted data, such as where the map was. */
export const restartScreens = (): void =>
  useLaunch.setState(({ restarts }) => ({ restarts: restarts + 1 }));

/** The app opens without waiting for clean-up. What fails is tried again at the next launch. */
function openApp(): void {
  publishRecords();
  enter({ stage: "ready" });
  commit("Couldn't update your records", () => catchUp(logbook)).catch(() => {});
  share.clearCopies().catch(() => {});
  if (logbook.finds.rows.length > 0) void protectStorage();
}

export async function loadRecords(): Promise<void> {
  logbook.markStale();
  try {
    const report = await logbook.transact(() => inspect(logbook, clearLeftovers));
    if (report.damagedKeys.length + report.photosWithoutRecords > 0)
      enter({ stage: "damaged", report });
    else openApp();
  } catch (error) {
    if (error instanceof UserError) enter({ stage: "refused", message: error.message });
    else enter({ stage: "unreadable" });
  }
}

/** Damage that can't be set aside yet stays where it is, and no write replaces it. */
export async function continuePastDamage(): Promise<void> {
  await logbook.transact(() => setDamageAside(logbook)).catch(() => {});
  openApp();
}

/** Shows what other browser tabs save. Returns the way to stop. */
export function followOtherTabs(): () => void {
  let isWaiting = false;
  return storageLock.join(() => {
    // A restore elsewhere reports each of its writes, and one read after it covers them all.
    if (isWaiting) return;
    isWaiting = true;
    logbook
      .transact(() => void (isWaiting = false), [])
      .then(() => logbook.transact(publishRecords))
      .catch(() => (isWaiting = false));
  });
}
