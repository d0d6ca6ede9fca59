import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { Haptics } from "./types";

// A device without a motor may reject, and the screen shows the same thing anyway.
const ignore = () => {};

export const haptics: Haptics = {
  available: true,
  pulse: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore),
  celebrate: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
