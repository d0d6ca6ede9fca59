import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

// iOS is "inactive" behind its own permission prompts, which is not leaving the app.
const isAppOpen = () => AppState.currentState !== "background";

/** Whether this screen is the one being looked at. Sensors and timers run only then. */
export function useInFront(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(watchAppState, isAppOpen) && focused;
}
