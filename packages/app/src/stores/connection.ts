import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { create } from "zustand";

export const useConnection = create(() => ({ online: true }));

const report = ({ isConnected, isInternetReachable }: NetworkState) =>
  useConnection.setState({ online: isConnected !== false && isInternetReachable !== false });

/** Follows the system's connection state, which sends nothing. Returns the way to stop. */
export function watchConnection(): () => void {
  getNetworkStateAsync().then(report, () => {});
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
