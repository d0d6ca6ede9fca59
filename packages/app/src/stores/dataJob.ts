import type { OnProgress } from "@statue-hunt/core/backup/writeExport";
import { explain, UserError } from "@statue-hunt/core/storage/UserError";
import { create } from "zustand";
import { keepAwake } from "@/services/keepAwake";

interface Outcome {
  tone: "success" | "warning" | "danger";
  text: string;
}

interface JobState {
  isRunning: boolean;
  /** It has a `share` while photos are being copied, which is when a job can be cancelled. */
  progress: { text: string; share?: number } | null;
  isCancelled: boolean;
  outcome: Outcome | null;
}

/** The one export, restore or deletion that may run at a time. */
export const useJob = create<JobState>(() => ({
  isRunning: false,
  progress: null,
  isCancelled: false,
  outcome: null,
}));

export const cancelJob = (): void => useJob.setState({ isCancelled: true });

export const dismissOutcome = (): void => useJob.setState({ outcome: null });

export const showStep = (text: string | null): void =>
  useJob.setState({ progress: text ? { text } : null });

export const reportProgress =
  (verb: string): OnProgress =>
  (done, total) => {
    if (useJob.getState().isCancelled) throw new UserError("Cancelled. Nothing was changed.");
    const text = `${verb} photo ${done + 1} of ${total}`;
    useJob.setState({ progress: { text, share: (done + 1) / total } });
  };

/** Shows the text that `work` returns, or why it failed. */
export async function runJob(failure: string, work: () => Promise<string | null>): Promise<void> {
  if (useJob.getState().isRunning) return;
  useJob.setState({ isRunning: true, isCancelled: false, outcome: null });
  // A phone that locks its screen suspends the app.
  const letSleep = keepAwake.hold();
  const outcome = await work().then(
    (text): Outcome | null => (text ? { tone: "success", text } : null),
    (error): Outcome => ({
      tone: useJob.getState().isCancelled ? "warning" : "danger",
      text: explain(failure, error).message,
    }),
  );
  letSleep();
  useJob.setState({ isRunning: false, progress: null, outcome });
}
