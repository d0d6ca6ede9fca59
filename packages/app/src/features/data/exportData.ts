import { writeExport } from "@statue-hunt/core/backup/writeExport";
import { calendarDay } from "@statue-hunt/core/records/findRules";
import { UserError } from "@statue-hunt/core/storage/UserError";
import { countOf } from "@statue-hunt/core/wording";
import { share } from "@/services/share";
import { logbook } from "@/storage/logbook";
import { reportProgress, runJob } from "./job";

export const exportData = (): Promise<void> =>
  runJob("Couldn't export your data", async () => {
    const name = `statue-hunt-${calendarDay(new Date())}.zip`;
    let unreadablePhotos: number | undefined;
    try {
      await share.stream({ name, mimeType: "application/zip" }, async (append) => {
        unreadablePhotos = await logbook.transact(() =>
          writeExport(logbook, append, reportProgress("Exporting")),
        );
      });
    } catch (error) {
      if (unreadablePhotos === undefined) throw error;
      throw new UserError("Couldn't hand the export to another app. Your data is unchanged.");
    }
    // The share sheet does not say whether the user saved the file or cancelled.
    const advice = `Check that ${name} is saved somewhere other than this device.`;
    if (!unreadablePhotos) return advice;
    const leftOut = countOf(unreadablePhotos, "photo");
    throw new UserError(`${leftOut} could not be read and had to be left out. ${advice}`);
  });
