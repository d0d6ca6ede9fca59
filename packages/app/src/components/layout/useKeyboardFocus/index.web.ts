import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";

const isFocusLost = () => document.activeElement?.matches("body, [aria-hidden=true] *");

/** The keyboard follows to a new screen, and on return is on the button where it left off. */
export function useKeyboardFocus(screenRef: RefObject<HTMLElement | null>): void {
  const lastButton = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const element = screenRef.current;
      const remember = () => {
        lastButton.current = document.activeElement?.closest("button") ?? null;
      };
      const target = lastButton.current?.isConnected ? lastButton.current : element;
      if (isFocusLost()) target?.focus({ preventScroll: true });
      element?.addEventListener("focusin", remember);
      return () => element?.removeEventListener("focusin", remember);
    }, [screenRef]),
  );
}
