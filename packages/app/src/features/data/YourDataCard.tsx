import { unexportedFinds } from "@statue-hunt/core/backup/lastExport";
import { countOf } from "@statue-hunt/core/wording";
import { formatDay } from "@/components/finds/formatDay";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Heading, Text } from "@/components/ui/Text";
import { MAY_BE_CLEARED } from "@/features/finds/ExportReminder";
import { useJob } from "@/stores/dataJob";
import { exportData } from "@/stores/exportData";
import { usePhotoStorage } from "@/stores/photoStorage";
import { useRecords } from "@/stores/records";
import { deleteData } from "./deleteData";
import { restoreData } from "./restoreData";

function LastExport() {
  const finds = useRecords((records) => records.finds);
  const last = useRecords((records) => records.lastExport);
  const newer = unexportedFinds(finds, last).length;
  if (!last) {
    return (
      newer > 0 && (
        <Text variant="strong">{`No export yet of your ${countOf(newer, "find")}.`}</Text>
      )
    );
  }
  const since = newer > 0 ? `${countOf(newer, "find")} new or changed since` : "No find is newer";
  return <Text variant="strong">{`Last export: ${formatDay(last.exportedAt)}. ${since}.`}</Text>;
}

export function YourDataCard() {
  const damagedCount = useRecords((records) => records.damagedCount);
  const mayBeCleared = usePhotoStorage((storage) => storage.mayBeCleared);
  const disabled = useJob((job) => job.isRunning);
  return (
    <Card>
      <Heading>Your data</Heading>
      <Text color="textSecondary">
        Your finds and photos are on this device only. Export them to keep a copy, or to move to a
        new phone.
      </Text>
      <LastExport />
      {mayBeCleared && <Notice tone="warning" icon="warning-outline" text={MAY_BE_CLEARED} />}
      {damagedCount > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          text={`Kept aside: ${countOf(damagedCount, "damaged record")}. An export includes what is left of any note.`}
        />
      )}
      <ButtonRow>
        <Button
          title="Export my data"
          icon="share-outline"
          disabled={disabled}
          onPress={exportData}
        />
        <Button
          title="Restore from export"
          icon="arrow-undo-outline"
          disabled={disabled}
          onPress={restoreData}
        />
      </ButtonRow>
      <Button
        title="Delete all my data"
        icon="trash-outline"
        variant="danger"
        disabled={disabled}
        onPress={deleteData}
      />
    </Card>
  );
}
