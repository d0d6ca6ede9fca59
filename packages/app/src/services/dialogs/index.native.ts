import { Alert } from "react-native";
import { DOUBLE_TAP_MS } from "../doubleTap";
import type { Dialogs, Question } from "./types";

function confirm(question: Question): Promise<boolean> {
  const { title, message, yes, no = "Cancel", destructive } = question;
  const shownAt = performance.now();
  return new Promise((resolve) => {
    // A yes that comes before anyone could read the question is a double tap, so ask again.
    const agree = () => resolve(performance.now() - shownAt >= DOUBLE_TAP_MS || confirm(question));
    Alert.alert(
      title,
      message,
      [
        { text: no, style: "cancel", onPress: () => resolve(false) },
        { text: yes, style: destructive ? "destructive" : "default", onPress: agree },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const dialogs: Dialogs = { confirm };
