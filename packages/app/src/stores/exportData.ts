import { rememberExport } from "@statue-hunt/core/backup/lastExport";
import { writeExport, type WrittenExport } from "@statue-hunt/core/backup/writeExport";
import { calendarDay } from "@statue-hunt/core/records/findRules";
import { UserError } from "@statue-hunt/core/storage/UserError";
import { countOf } from "@statue-hunt/core/wording";
import { share } from "@/services/share";
import { logbook } from "@/storage/logbook";
import { reportProgress, runJob, showStep } from "./dataJob";
import { commit } from "./records";

const FAILURE = "Couldn't export your data";

async function shareExport(name: string): Promise<WrittenExport> {
  let written: WrittenExport | undefined;
  try {
    return await share.stream({ name, mimeType: "application/zip" }, async (append) => {
      written = await logbook.transact(() =>
        writeExport(logbook, append, reportProgress("Exporting")),
      );
      showStep(null);
      return written;
    });
  } catch (error) {
    if (!written) throw error;
    throw new UserError("Couldn't hand the export to another app. Your data is unchanged.");
  }
}

export const exportData = (): Promise<void> =>
  runJob(FAILURE, async () => {
    const name = `statue-hunt-${calendarDay(new Date())}.zip`;
    const { manifest, unreadablePhotos } = await shareExport(name);
    if (!(await share.wasKept(name))) return "Nothing was exported.";
    await commit(FAILURE, () => rememberExport(logbook, manifest));
    const advice = `Check that ${name} is saved somewhere other than this device.`;
    if (unreadablePhotos === 0) return advice;
    const leftOut = countOf(unreadablePhotos, "photo");
    throw new UserError(`${leftOut} could not be read and had to be left out. ${advice}`);
  });
