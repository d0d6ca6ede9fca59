import { act, waitFor } from "@testing-library/react-native";
import { Alert } from "react-native";

let open = [];

beforeEach(() => {
  open = [];
  Alert.alert = (title, message, buttons) => void open.push({ title, message, buttons });
});

/** Presses a button of the system dialog, and returns what the dialog said. */
export async function answerDialog(buttonText, afterMs = 500) {
  await waitFor(() => expect(open[0]?.buttons.map((button) => button.text)).toContain(buttonText));
  const { title, message, buttons } = open.shift();
  await act(() => jest.advanceTimersByTimeAsync(afterMs));
  await act(async () => buttons.find((button) => button.text === buttonText).onPress());
  return { title, message };
}
