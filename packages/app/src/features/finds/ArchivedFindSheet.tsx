import type { Find } from "@statue-hunt/core/records/schema";
import { Button } from "@/components/ui/Button";
import { Figure } from "@/components/ui/Figure";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Notice } from "@/components/ui/Notice";
import { deleteFind } from "@/stores/findActions";
import { confirmDelete } from "./confirmDelete";
import { FindSummary } from "./FindSummary";
import { formatDay } from "@/components/finds/formatDay";
import { useWrite } from "./useWrite";

/** A find whose statue has left the guide has no page of its own, so it is read here. */
export function ArchivedFindSheet({ find, onClose }: { find: Find; onClose(): void }) {
  const { phase, failure, write } = useWrite();
  async function remove() {
    if (await confirmDelete(find)) write(() => deleteFind(find.statueId).then(onClose));
  }
  const footer = (
    <>
      {!!failure && <Notice tone="danger" icon="alert-circle-outline" text={failure} />}
      <Button
        title="Delete find"
        variant="danger"
        icon="trash-outline"
        disabled={phase !== "ready"}
        onPress={remove}
      />
    </>
  );
  return (
    <ModalSheet title={find.statueTitle} footer={footer} onClose={onClose}>
      <Figure icon="calendar-outline" text={`Found on ${formatDay(find.foundAt)}`} />
      <FindSummary find={find} />
    </ModalSheet>
  );
}
