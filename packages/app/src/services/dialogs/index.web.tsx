import { create } from "zustand";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Copy } from "@/components/ui/Copy";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { Dialogs, Question } from "./types";

interface OpenQuestion extends Question {
  resolve(agreed: boolean): void;
}

const useDialog = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

function answer(agreed: boolean) {
  useDialog.getState().open?.resolve(agreed);
  useDialog.setState({ open: null });
}

function Host() {
  const open = useDialog((dialog) => dialog.open);
  if (!open) return null;
  const buttons = (
    <ButtonRow>
      <Button title={open.no ?? "Cancel"} onPress={() => answer(false)} />
      <Button
        title={open.yes}
        look={open.destructive ? "danger" : "main"}
        onPress={() => answer(true)}
      />
    </ButtonRow>
  );
  return (
    <ModalSheet key={open.title} title={open.title} footer={buttons} onClose={() => answer(false)}>
      <Copy colour="inkSoft">{open.message}</Copy>
    </ModalSheet>
  );
}

export const dialogs: Dialogs = {
  confirm: (question) =>
    new Promise((resolve) => {
      answer(false);
      useDialog.setState({ open: { ...question, resolve } });
    }),
  Host,
};
