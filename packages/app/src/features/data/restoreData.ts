import { describePlan } from "@statue-hunt/core/backup/describePlan";
import { openExport } from "@statue-hunt/core/backup/openExport";
import { changesNothing, planRestore } from "@statue-hunt/core/backup/planRestore";
import { restore } from "@statue-hunt/core/backup/restore";
import type { ByteSource } from "@statue-hunt/core/backup/zipDirectory";
import { formatDay } from "@/components/finds/formatDay";
import { dialogs } from "@/services/dialogs";
import { pickZip } from "@/services/zipPicker";
import { logbook } from "@/storage/logbook";
import { reportProgress, runJob, showStep } from "@/stores/dataJob";
import { protectStorage, reloadPhotos } from "@/stores/photoStorage";
import { commit } from "@/stores/records";

const FAILURE = "Couldn't restore your data";

async function restoreFrom(source: ByteSource): Promise<string | null> {
  const file = await openExport(source);
  const plan = await logbook.transact(() => planRestore(logbook, file));
  const message = describePlan(file.manifest, plan, formatDay(file.manifest.exportedAt));
  showStep(null);
  if (changesNothing(plan)) return message;
  if (!(await dialogs.confirm({ title: "Restore this export?", message, yes: "Restore" }))) {
    return null;
  }
  await commit(FAILURE, () => restore(logbook, file, reportProgress("Restoring"))).finally(
    reloadPhotos,
  );
  void protectStorage();
  return "Your export has been restored.";
}

export const restoreData = (): Promise<void> =>
  runJob(FAILURE, async () => {
    showStep("Opening the export…");
    const picked = await pickZip();
    return picked && restoreFrom(picked).finally(picked.close);
  });
