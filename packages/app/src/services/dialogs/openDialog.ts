import { create } from "zustand";
import type { Question } from "./types";

interface OpenQuestion extends Question {
  resolve(agreed: boolean): void;
}

export const useDialog = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

export function answer(agreed: boolean): void {
  useDialog.getState().open?.resolve(agreed);
  useDialog.setState({ open: null });
}
