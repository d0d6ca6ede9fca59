import type { OnProgress } from "@statue-hunt/core/backup/writeExport";
import { explain, UserError } from "@statue-hunt/core/storage/UserError";
import { create } from "zustand";

interface Outcome {
  tone: "success" | "warning" | "danger";
  text: string;
}

interface JobState {
  isRunning: boolean;
  /** While photos are being copied, which is when a job can be cancelled. */
  progress: { verb: string; done: number; total: number } | null;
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

export const reportProgress =
  (verb: string): OnProgress =>
  (done, total) => {
    if (useJob.getState().isCancelled) throw new UserError("Cancelled. Nothing was changed.");
    useJob.setState({ progress: { verb, done, total } });
  };

/** Shows the text that `work` returns, or why it failed. */
export async function runJob(failure: string, work: () => Promise<string | null>): Promise<void> {
  if (useJob.getState().isRunning) return;
  useJob.setState({ isRunning: true, isCancelled: false, outcome: null });
  const outcome = await work().then(
    (text): Outcome | null => (text ? { tone: "success", text } : null),
    (error): Outcome => ({
      tone: useJob.getState().isCancelled ? "warning" : "danger",
      text: explain(failure, error).message,
    }),
  );
  useJob.setState({ isRunning: false, progress: null, outcome });
}
