import { answer, useDialog } from "./openDialog";
import type { Dialogs } from "./types";

export const dialogs: Dialogs = {
  confirm: (question) =>
    new Promise((resolve) => {
      answer(false);
      useDialog.setState({ open: { ...question, resolve } });
    }),
};
