import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { create } from "zustand";

export const useConnection = create(() => ({ online: true }));

/** Follows the system's connection state, which sends nothing. Returns the way to stop. */
export function watchConnection(): () => void {
  let reports = 0;

  // Not `isConnected`: on Android it is true behind a hotel's sign-in page, and false over USB.
  function report({ isInternetReachable }: NetworkState) {
    reports++;
    useConnection.setState({ online: isInternetReachable !== false });
  }

  // A reading can take iOS five seconds and then say "offline", so any newer event outranks it.
  function read() {
    const reportsBefore = reports;
    getNetworkStateAsync().then(
      (state) => reports === reportsBefore && report(state),
      () => {},
    );
  }

  read();
  const subscriptions = [
    addNetworkStateListener(report),
    // Changes are missed while the app is suspended.
    AppState.addEventListener("change", (state) => state === "active" && read()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
