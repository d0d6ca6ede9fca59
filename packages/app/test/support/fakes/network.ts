import { act } from "@testing-library/react-native";

const mockListeners = new Set();
let mockState;

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => mockState,
  addNetworkStateListener(listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

beforeEach(() => {
  mockState = { isConnected: true, isInternetReachable: true };
});

/** A change that sends no event, as when the app is suspended. */
export function setOnlineUnheard(online) {
  mockState = { isConnected: online, isInternetReachable: online };
}

export async function setOnline(online) {
  setOnlineUnheard(online);
  await act(async () => mockListeners.forEach((listener) => listener(mockState)));
}
