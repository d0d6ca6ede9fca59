import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";
import type { SystemSettings } from "./types";

export const systemSettings: SystemSettings = {
  openPermissions: openSettings,
  // iOS lets an app link only to its own page.
  openLocationSwitch: () =>
    Platform.OS === "android"
      ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : openSettings(),
};
