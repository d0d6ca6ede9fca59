import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { dialogs } from "@/services/dialogs";
import { useBrowserBack } from "./useBrowserBack";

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
