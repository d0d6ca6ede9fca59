import { isFresh } from "@statue-hunt/core/geo/fix";
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { stopWhenStarted } from "../stopWhenStarted";
import type { Position, PositionAccess } from "./types";

const ON_FOOT: LocationOptions = {
  // At any lower accuracy, Android waits for 25 to 100 m of movement by default.
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would otherwise refuse to use GPS alone, which is all there is offline.
  mayShowUserSettingsDialog: false,
};

async function toAccess(permission: LocationPermissionResponse): Promise<PositionAccess> {
  if (permission.status === "undetermined") return "unasked";
  // With the switch off, iOS reports every app as denied.
  if (!(await hasServicesEnabledAsync())) return "off";
  // Android reports a lapsed "Only this time" just as it does a first refusal.
  if (!permission.granted) return permission.canAskAgain ? "askAgain" : "denied";
  const coarse =
    permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return coarse ? "coarse" : "granted";
}

export const position: Position = {
  ask: () =>
    requestForegroundPermissionsAsync().catch(getForegroundPermissionsAsync).then(toAccess),

  watch({ onAccess, onFix }) {
    let stopped = false;
    let access: PositionAccess | undefined;
    let previousTimestamp = Infinity;

    async function checkAccess() {
      const permission = await getForegroundPermissionsAsync();
      access = await toAccess(permission);
      if (!stopped) onAccess(access);
      return permission.granted;
    }

    function onLocation({ coords, timestamp }: LocationObject) {
      // A watch may open with an old, cached location. Timestamps that advance are live,
      // even if the phone's clock disagrees with the satellites'.
      const live = isFresh({ takenAt: timestamp }, Date.now()) || timestamp > previousTimestamp;
      previousTimestamp = timestamp;
      if (stopped || !live) return;
      // Android's switch is in the quick settings, and sends no event of its own.
      if (access === "off") void checkAccess();
      const { latitude: lat, longitude: lon, accuracy: accuracyMetres } = coords;
      onFix({ lat, lon, accuracyMetres, takenAt: Date.now() });
    }

    const stop = stopWhenStarted(
      checkAccess().then((granted) =>
        granted && !stopped ? watchPositionAsync(ON_FOOT, onLocation, checkAccess) : null,
      ),
      (subscription) => subscription?.remove(),
    );
    return () => {
      stopped = true;
      stop();
    };
  },
};
