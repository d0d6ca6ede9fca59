import { create } from "zustand";
import type { IconName } from "@/theme/icons";

interface Toast {
  text: string;
  icon: IconName;
}

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(text: string, icon: IconName = "information-circle"): void {
  useToasts.setState((queue) =>
    queue.toasts.some((toast) => toast.text === text)
      ? queue
      : { toasts: [...queue.toasts, { text, icon }] },
  );
}

export const showFailure = (error: Error): void => showToast(error.message, "alert-circle");

export const dismissToast = (): void =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.slice(1) }));
