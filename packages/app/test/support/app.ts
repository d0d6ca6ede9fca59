import { act, cleanupAsync, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { forgetStores } from "./fakes/zustand";
import { skipOnboarding } from "./records";

export { screen };

/** Lets timers and the promises that follow them run. */
export const wait = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets what an action began finish, and then what waits for its frame to be drawn. */
export async function settle() {
  await wait();
  await wait(20);
}

/** Starts, or restarts, the real app on whatever the fake phone has stored. */
export async function launch(path = "/") {
  await cleanupAsync();
  forgetStores();
  const app = renderRouter("./app", { initialUrl: path });
  await settle();
  return app;
}

/** Launches as a returning user would find the app. */
export async function open(path = "/") {
  skipOnboarding();
  return launch(path);
}

let touchClock = 0;

/** Presses with a finger that lifts `afterMs` after the last press, on the same spot. */
export function press(element, afterMs = 1000) {
  touchClock += afterMs;
  fireEvent.press(element, { nativeEvent: { pageX: 100, pageY: 100, timestamp: touchClock } });
}

export async function tap(label, afterMs) {
  press(await screen.findByLabelText(label), afterMs);
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
