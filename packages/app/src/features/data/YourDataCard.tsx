import { countOf } from "@statue-hunt/core/wording";
import { deleteData } from "./deleteData";
import { exportData } from "./exportData";
import { cancelJob, useJob } from "./job";
import { restoreData } from "./restoreData";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { Text, Heading } from "@/components/ui/Text";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Notice } from "@/components/ui/Notice";
import { Grow, Row } from "@/components/ui/Row";
import { useRecords } from "@/stores/records";

function JobStatus() {
  const { progress, outcome } = useJob();
  if (outcome) return <Notice role="status" {...outcome} />;
  if (!progress) return null;
  const { verb, done, total } = progress;
  return (
    <>
      <Row>
        <Grow>
          <Text>{`${verb} photo ${done + 1} of ${total}`}</Text>
        </Grow>
        <Button title="Cancel" variant="ghost" onPress={cancelJob} />
      </Row>
      <ProgressBar share={(done + 1) / total} label={verb} />
    </>
  );
}

export function YourDataCard() {
  const damagedCount = useRecords((records) => records.damagedCount);
  const disabled = useJob((job) => job.isRunning);
  return (
    <Card>
      <Heading>Your data</Heading>
      <Text color="textSecondary">
        Your finds and photos are on this device only. Export them to keep a copy, or to move to a
        new phone.
      </Text>
      {damagedCount > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          text={`Kept aside and included in every export: ${countOf(damagedCount, "damaged record")}.`}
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
      <JobStatus />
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
