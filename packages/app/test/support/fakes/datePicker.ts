import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

let mockCalendar;

jest.mock("@react-native-community/datetimepicker", () => {
  const { createElement } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props) => createElement(View, props),
    DateTimePickerAndroid: { open: (props) => void (mockCalendar = props) },
  };
});

/** Chooses a date as the platform offers it, and returns what the calendar was opened with. */
export async function pickDate(label, date) {
  const input = screen.getByLabelText(label);
  if (Platform.OS === "ios") mockCalendar = input.props;
  else fireEvent.press(input, { nativeEvent: {} });
  await act(async () => mockCalendar.onValueChange({}, date));
  return mockCalendar;
}
