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

export async function setOnline(online) {
  mockState = { isConnected: online, isInternetReachable: online };
  await act(async () => mockListeners.forEach((listener) => listener(mockState)));
}
