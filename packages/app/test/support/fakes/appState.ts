import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = "active";
  AppState.addEventListener = (event, listener) => {
    if (event === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}
