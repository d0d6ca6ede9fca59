import { Alert } from "react-native";
import type { Dialogs } from "./types";

export const dialogs: Dialogs = {
  confirm: ({ title, message, yes, no = "Cancel", destructive }) =>
    new Promise((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: no, style: "cancel", onPress: () => resolve(false) },
          {
            text: yes,
            style: destructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    ),
  Host: () => null,
};
