import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Text } from "@/components/ui/Text";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { answer, useDialog } from "@/services/dialogs/openDialog";

/** Shows questions in a browser, where `Alert` does nothing. */
export function DialogHost() {
  const open = useDialog((dialog) => dialog.open);
  if (!open) return null;
  const buttons = (
    <ButtonRow>
      <Button title={open.no ?? "Cancel"} onPress={() => answer(false)} />
      <Button
        title={open.yes}
        variant={open.destructive ? "danger" : "primary"}
        onPress={() => answer(true)}
      />
    </ButtonRow>
  );
  return (
    <ModalSheet key={open.title} title={open.title} footer={buttons} onClose={() => answer(false)}>
      <Text color="textSecondary">{open.message}</Text>
    </ModalSheet>
  );
}
