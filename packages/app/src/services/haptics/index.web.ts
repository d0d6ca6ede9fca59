import type { Haptics } from "./types";

const available = "vibrate" in navigator;

function vibrate(pattern: VibratePattern) {
  // Chromium logs an error for a vibration before the page's first tap.
  if (available && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics: Haptics = {
  available,
  pulse: () => vibrate(40),
  celebrate: () => vibrate([80, 60, 200]),
};
