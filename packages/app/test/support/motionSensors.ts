import { act } from "expo-router/testing-library";
import { useEffect } from "react";
import { sensorsOf } from "../../../core/test/support/heldPhone";

// Required after the router's testing library, which replaces Reanimated with its mock.
const reanimated = require("react-native-reanimated");
const { GRAVITY, MAGNETIC_FIELD } = reanimated.SensorType;

const reactions = new Set();
let readings;

beforeEach(() => {
  readings = {};
  jest.spyOn(reanimated, "useAnimatedSensor").mockImplementation((type) => ({
    sensor: { get: () => readings[type] ?? { x: 0, y: 0, z: 0 } },
  }));
  jest.spyOn(reanimated, "useAnimatedReaction").mockImplementation((read, react) =>
    useEffect(() => {
      const reaction = () => react(read());
      reactions.add(reaction);
      reaction();
      return () => void reactions.delete(reaction);
    }),
  );
});

/** Sends a second's worth of gravity and magnetometer samples, as Android gives them. */
export async function holdPhone(pose) {
  [readings[GRAVITY], readings[MAGNETIC_FIELD]] = sensorsOf(pose);
  await act(async () => {
    for (let sample = 0; sample < 20; sample++) reactions.forEach((reaction) => reaction());
    await jest.advanceTimersByTimeAsync(0);
  });
}
