import { unexportedFinds } from "@statue-hunt/core/backup/lastExport";
import { countOf } from "@statue-hunt/core/wording";
import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { exportData } from "@/stores/exportData";
import { usePhotoStorage } from "@/stores/photoStorage";
import { updateSettings, useRecords } from "@/stores/records";

/** About a day's hunting. */
const FINDS_WORTH_A_REMINDER = 5;
const FINDS_BETWEEN_REMINDERS = 10;

export const MAY_BE_CLEARED =
  "This browser has not agreed to keep your finds, and may clear them without asking.";

function exportNow() {
  router.navigate("/more");
  void exportData();
}

export function ExportReminder() {
  const finds = useRecords((records) => records.finds);
  const lastExport = useRecords((records) => records.lastExport);
  const remindAtFinds = useRecords((records) => records.settings.remindAtFinds);
  const mayBeCleared = usePhotoStorage((storage) => storage.mayBeCleared);
  const all = Object.keys(finds).length;
  const atRisk = unexportedFinds(finds, lastExport).length;
  const worthReminding = mayBeCleared && !lastExport ? 1 : FINDS_WORTH_A_REMINDER;
  if (all < remindAtFinds || atRisk < worthReminding) return null;
  return (
    <Notice
      tone={mayBeCleared ? "warning" : "neutral"}
      icon="share-outline"
      title={`${countOf(atRisk, "find")} not exported`}
      text={mayBeCleared ? MAY_BE_CLEARED : "Losing this device would lose them."}
    >
      <ButtonRow>
        <Button title="Export now" onPress={exportNow} />
        <Button
          title="Not now"
          onPress={() => updateSettings({ remindAtFinds: all + FINDS_BETWEEN_REMINDERS })}
        />
      </ButtonRow>
    </Notice>
  );
}
