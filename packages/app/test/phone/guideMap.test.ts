import { fireEvent } from "@testing-library/react-native";
import { isDoubleTap } from "@/services/doubleTap";
import { open, screen } from "../support/app";
import { allowLocation, face, moveTo } from "../support/fakes/location";
import { setOnline } from "../support/fakes/network";

const BANNER = "Map tiles unavailable offline";
const mapNames = () =>
  screen.UNSAFE_root.findAllByType("RNSVGTSpan").map(({ props }) => props.content);

test("with no token the guide map is there, and the banner only while offline", async () => {
  await open();
  expect(mapNames()).toEqual(expect.arrayContaining(["Danube", "Parliament", "M2"]));
  expect(screen.queryByText(BANNER)).toBeNull();

  await setOnline(false);
  expect(screen.getByText(BANNER)).toBeVisible();
  expect(mapNames()).toContain("Parliament");
});

test("the small map on a statue's page is the guide map too", async () => {
  await open("/statue/chief-worm");
  expect(mapNames()).toEqual(expect.arrayContaining(["Chief Worm", "Bem rakpart"]));
});

test("the dot shows which way the phone faces once the compass says", async () => {
  allowLocation();
  await open();
  await moveTo({ lat: 47.4979, lon: 19.0547 });
  expect(screen.queryByTestId("facing-cone")).toBeNull();
  await face(91);
  expect(screen.getByTestId("facing-cone")).toHaveStyle({ transform: [{ rotate: "90deg" }] });
});

test("a touch on a pin counts as the first half of a double tap", async () => {
  await open();
  const touch = { pageX: 300, pageY: 600, timestamp: 5e6 };
  fireEvent(screen.getAllByLabelText(/, not found$/)[0], "touchEndCapture", { nativeEvent: touch });
  expect(isDoubleTap({ ...touch, timestamp: touch.timestamp + 200 })).toBe(true);
});
