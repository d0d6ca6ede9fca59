import type { MadeWalk } from "@statue-hunt/core/planner/madeWalkSchema";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { dialogs } from "@/services/dialogs";
import { goBack } from "@/services/navigation";
import { deleteWalk, keepWalk } from "@/stores/madeWalks";
import { useRecords } from "@/stores/records";
import { showFailure, showToast } from "@/stores/toasts";
import { RenameSheet } from "./RenameSheet";

export const showKept = (): void => showToast("Kept under My walks", "bookmark");

export const keep = (id: string): Promise<void> => keepWalk(id).then(showKept, showFailure);

async function confirmDelete({ id, title }: MadeWalk) {
  const agreed = await dialogs.confirm({
    title: "Delete this walk?",
    message: `“${title}” will be deleted. Your finds stay.`,
    yes: "Delete walk",
    destructive: true,
  });
  if (!agreed) return;
  goBack("/walks");
  await deleteWalk(id).catch(showFailure);
}

/** Keep, rename and delete, on a made walk's own page. Nothing for any other walk. */
export function MadeWalkActions({ id }: { id: string }) {
  const walk = useRecords((records) => records.madeWalks[id]);
  const [renaming, setRenaming] = useState(false);
  if (!walk) return null;
  return (
    <>
      <ButtonRow>
        {!walk.kept && (
          <Button
            icon="bookmark-outline"
            title="Keep"
            label="Keep under My walks"
            onPress={() => keep(id)}
          />
        )}
        <Button icon="create-outline" title="Rename" onPress={() => setRenaming(true)} />
        <Button icon="trash-outline" title="Delete" onPress={() => confirmDelete(walk)} />
      </ButtonRow>
      {renaming && <RenameSheet walk={walk} onClose={() => setRenaming(false)} />}
    </>
  );
}
