import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { dialogs } from "@/services/dialogs";
import { goBack } from "@/services/navigation";

/**
 * The router does not report a browser's own Back to screens. Where a browser will not hold that
 * step back, the draft stays, and returns with the form.
 */
function useBrowserBack(unsaved: boolean, discard: () => void): void {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== "traverse") return;
    if (!unsaved) return discard();
    if (!event.cancelable) return;
    event.preventDefault();
    goBack();
  });

  useEffect(() => {
    if (Platform.OS !== "web") return;
    window.navigation?.addEventListener("navigate", onNavigate);
    return () => window.navigation?.removeEventListener("navigate", onNavigate);
  }, []);
}

/** Asks before unsaved changes are left by any way back. Whoever does leave drops the draft. */
export function useLeaveGuard(unsaved: boolean, discard: () => Promise<void>): void {
  const navigation = useNavigation();
  useBrowserBack(unsaved, discard);

  usePreventRemove(unsaved, async ({ data: { action } }) => {
    const agreed = await dialogs.confirm({
      title: "Discard your changes?",
      message: "What you have changed here is not saved yet.",
      yes: "Discard",
      no: "Keep editing",
      destructive: true,
    });
    if (!agreed) return;
    await discard();
    navigation.dispatch(action);
  });

  // Not on unmount, which also happens when Android closes the app behind the picker.
  useEffect(() => {
    if (!unsaved) return navigation.addListener("beforeRemove", discard);
  }, [navigation, unsaved, discard]);
}
