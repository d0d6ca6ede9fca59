import { act, fireEvent, render } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { Svg } from "react-native-svg";
import { screen, tap, wait } from "../support/app";
import { deliverTiles, mapbox, panMapboxTo } from "../support/fakes/mapbox";
import { HOME, pinAt, STACKED } from "../../../core/test/support/pins";

// Required after the router's testing library, which replaces Reanimated with its mock.
const { MapView } = require("@statue-hunt/map/view");

const STOPS = [
  pinAt("First stop", 0, 0, { stopNumber: 1, found: true }),
  pinAt("Second stop", 5, 0, { stopNumber: 2 }),
];
let tokens = 0;

beforeEach(() => jest.useFakeTimers());

async function show(overrides = {}) {
  const props = {
    label: "Map",
    dark: false,
    start: { ...HOME, zoom: 15 },
    pins: STOPS,
    // Mapbox is set up once for each token.
    tiles: { kind: "mapbox", token: `pk.${++tokens}` },
    tilesReachable: true,
    onPressPins: jest.fn(),
    onPressBackground: jest.fn(),
    onUserMove: jest.fn(),
    onCameraRest: jest.fn(),
    onBackgroundChange: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  await wait();
  const change = async (changes) => {
    screen.rerender(<MapView {...props} {...changes} />);
    await wait();
  };
  return { ...props, change, backgrounds: () => props.onBackgroundChange.mock.calls.flat() };
}

const onMapbox = () => screen.queryAllByTestId("mapbox-marker").length;

test.each(["", "  "])(
  "a blank token (%j) shows the grid and never touches Mapbox",
  async (token) => {
    const map = await show({ tiles: { kind: "mapbox", token } });
    expect(screen.getByRole("button", { name: "First stop" })).toBeVisible();
    expect(map.backgrounds()).toEqual(["grid"]);
    expect(mapbox.calls).toEqual([]);
  },
);

test("the token is set, then telemetry turned off, before a map mounts with its logo", async () => {
  const map = await show();
  expect(mapbox.calls.slice(0, 3)).toEqual([
    ["setAccessToken", map.tiles.token],
    ["setTelemetryEnabled", false],
    ["mount", "mapbox://styles/mapbox/streets-v12"],
  ]);
  expect(screen.getByTestId("mapbox").props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
  });
  expect(map.backgrounds()).toEqual(["streets"]);
});

test("on Mapbox, stop numbers are drawn by the app, so they need no map font", async () => {
  await show();
  const markers = screen.getAllByTestId("mapbox-marker");
  const numbers = markers.map((marker) => marker.findByType("RNSVGTSpan").props.content);
  expect(numbers).toEqual(["1", "2"]);
  expect(markers.map((marker) => marker.props.allowOverlap)).toEqual([true, true]);
});

test("with no style and no error, the grid carries the pins until the streets come", async () => {
  mapbox.styleLoads = false;
  const map = await show();
  await tap("Second stop");
  expect(map.onPressPins).toHaveBeenCalledWith(["Second stop"]);
  expect(map.backgrounds()).toEqual([]);
  await wait(5000);
  expect(map.backgrounds()).toEqual(["grid"]);
  expect(onMapbox()).toBe(0);

  mapbox.styleLoads = true;
  await wait(10_000);
  await wait(2500);
  expect(map.backgrounds()).toEqual(["grid", "streets"]);
  expect(onMapbox()).toBe(2);
  expect(screen.getAllByLabelText("Second stop")).toHaveLength(1);
});

describe("with a style but no tiles", () => {
  const route = { done: [], remaining: STOPS.map(({ lon, lat }) => [lon, lat]) };
  const callsOf = (name) => mapbox.calls.filter(([called]) => called === name);

  test("the grid takes over, though the route is drawn, and gives way when they come", async () => {
    mapbox.hasTilesAt = () => false;
    const map = await show({ route });
    await wait(4999);
    expect(map.backgrounds()).toEqual(["streets"]);
    await wait(1);
    expect(map.backgrounds()).toEqual(["streets", "grid"]);
    expect(screen.queryByTestId("mapbox")).toBeNull();
    await tap("Second stop");
    expect(map.onPressPins).toHaveBeenCalledWith(["Second stop"]);

    await deliverTiles();
    expect(map.backgrounds()).toEqual(["streets", "grid", "streets"]);
    expect(onMapbox()).toBe(2);
  });

  test("new maps try again, ever less often, and none is shown until it has streets", async () => {
    mapbox.hasTilesAt = () => false;
    const map = await show();
    for (const seconds of [5, 15, 30, 59]) await wait(seconds * 1000);
    expect(callsOf("mount")).toHaveLength(3);
    expect(map.backgrounds()).toEqual(["streets", "grid"]);

    mapbox.hasTilesAt = () => true;
    await wait(1000);
    await wait(2500);
    expect(map.backgrounds()).toEqual(["streets", "grid", "streets"]);
  });

  test("a pan out of the tiles brings the grid, and a move back the streets", async () => {
    mapbox.hasTilesAt = ([lon]) => lon < 20;
    const ref = { current: null };
    const map = await show({ ref });
    await panMapboxTo({ lat: 48, lon: 22, zoom: 15 });
    await wait(5000);
    expect(map.backgrounds()).toEqual(["streets", "grid"]);

    await act(async () => ref.current.flyTo(HOME));
    await wait(2500);
    expect(map.backgrounds()).toEqual(["streets", "grid", "streets"]);
    expect(map.onCameraRest.mock.lastCall[0].lon).toBeCloseTo(HOME.lon);
  });

  test("tiles that are only slow bring no grid, and a map at rest is asked no more", async () => {
    mapbox.hasTilesAt = () => false;
    const map = await show();
    await wait(4000);
    mapbox.hasTilesAt = () => true;
    await wait(1000);
    mapbox.calls = [];
    await wait(600_000);
    expect([map.backgrounds(), mapbox.calls]).toEqual([["streets"], []]);
  });

  test("a map that cannot say what it has drawn stays on show", async () => {
    mapbox.hasTilesAt = () => {
      throw new Error("failed to query features");
    };
    const map = await show();
    await wait(10_000);
    expect(callsOf("query")).toHaveLength(1);
    expect(map.backgrounds()).toEqual(["streets"]);
  });
});

test("the camera stays put from Mapbox to the grid and back", async () => {
  const map = await show({ pins: [pinAt("Far", 8000, 0)] });
  expect(screen.queryByLabelText("Far")).toBeNull();
  const { lat, lon } = map.pins[0];
  await panMapboxTo({ lat, lon, zoom: 16 });
  expect(map.onUserMove).toHaveBeenCalledTimes(1);

  await map.change({ tilesReachable: false });
  expect(onMapbox()).toBe(0);
  expect(screen.getByLabelText("Far")).toBeVisible();
  await map.change({ tilesReachable: true });
  expect(mapbox.calls.at(-1)).toMatchObject([
    "setCamera",
    { centerCoordinate: [lon, lat], zoomLevel: 16 },
  ]);
  expect(map.onCameraRest.mock.lastCall[0]).toEqual({ lat, lon, zoom: 16 });
  expect(map.backgrounds()).toEqual(["streets", "grid", "streets"]);
});

test("a Mapbox map behind another screen, or still sliding in, jumps to where it is sent", async () => {
  const ref = { current: null };
  const map = await show({ ref, inFront: false });
  async function expectToReach(east) {
    const { lat, lon } = pinAt("", east, 0);
    await act(async () => ref.current.flyTo({ lat, lon }));
    await wait(200);
    expect(map.onCameraRest.mock.lastCall[0].lon).toBeCloseTo(lon, 6);
    return mapbox.calls.findLast(([name]) => name === "setCamera")[1].animationMode;
  }
  mapbox.isCovered = true;
  await expectToReach(300);
  await map.change({ inFront: true });
  await expectToReach(600);

  mapbox.isCovered = false;
  await wait(1000);
  expect(await expectToReach(900)).toBe("easeTo");
});

test.each([true, false])(
  "Mapbox has a surface of its own only if interactive: %s",
  async (interactive) => {
    await show({ interactive });
    expect(screen.getByTestId("mapbox").props.surfaceView).toBe(interactive);
  },
);

test("on the grid, a pan keeps the sheets that stay in view, and none is larger than 257 points", async () => {
  const ref = { current: null };
  const guide = { groundOn: jest.fn(() => [{ d: "M0 0H9" }]), createLabeller: () => () => [] };
  await show({ ref, guide, pins: [], tiles: { kind: "none" }, inFront: false });
  const before = screen.UNSAFE_getAllByType(Svg);
  expect(before.map(({ props }) => Math.max(props.width, props.height))).toEqual(
    before.map(() => 257),
  );

  guide.groundOn.mockClear();
  // At zoom 15 in Budapest, 412 m is one sheet.
  await act(async () => ref.current.flyTo(pinAt("", 0, 412)));
  const added = screen.UNSAFE_getAllByType(Svg).filter((sheet) => !before.includes(sheet));
  expect(new Set(guide.groundOn.mock.calls.map(([{ row }]) => row)).size).toBe(1);
  expect(guide.groundOn).toHaveBeenCalledTimes(added.length);
});

test("on the grid, the position's accuracy is drawn to scale without a sheet of its own", async () => {
  // At zoom 15 in Budapest, a point is 1.61 m.
  const fix = { ...HOME, accuracyMetres: 161 };
  await show({
    tiles: { kind: "none" },
    pins: [],
    user: { get: () => fix, subscribe: () => () => {} },
  });
  const { width, transform } = StyleSheet.flatten(screen.getByTestId("accuracy-disc").props.style);
  expect(width * transform.at(-1).scale).toBeCloseTo(200, 0);
  expect(screen.UNSAFE_queryAllByType(Svg)).toEqual([]);
});

test("on Mapbox, a tap on the user's dot goes to the pin that it covers, or to the ground", async () => {
  const fix = { ...HOME, accuracyMetres: 20 };
  const user = { get: () => fix, subscribe: () => () => {} };
  const map = await show({ user, pins: [pinAt("Worm", 0, -20), pinAt("Duck", 200, 0)] });
  await tap("Your position");
  expect(map.onPressPins.mock.calls).toEqual([[["Worm"]]]);

  await map.change({ pins: [pinAt("Worm", 0, 40)] });
  await tap("Your position");
  expect(map.onPressPins).toHaveBeenCalledTimes(1);
  expect(map.onPressBackground).toHaveBeenCalledTimes(1);
});

test("the grid's ground hears a tap through React, which gives each touch to one view", async () => {
  const map = await show({ tiles: { kind: "none" } });
  fireEvent.press(screen.getByTestId("grid-ground"));
  expect(map.onPressBackground).toHaveBeenCalledTimes(1);
});

describe.each([
  ["Mapbox", {}],
  ["the grid", { tiles: { kind: "none" } }],
])("on %s", (_, tiles) => {
  test("a cluster opens, and three statues on one spot are offered together", async () => {
    const pins = [...STACKED, pinAt("Worm", 200, 0)];
    const map = await show({ ...tiles, pins, start: { ...HOME, zoom: 11 } });
    await tap("4 statues, zoom in");
    expect(screen.getByRole("button", { name: "Worm" })).toBeVisible();
    await tap("3 statues on one spot, choose one");
    expect(map.onPressPins.mock.calls).toEqual([[["Axe", "Hat", "Frog"]]]);
  });

  test("a finger that rolls has tapped, wherever React takes the pin to be; a pan has not", async () => {
    const map = await show(tiles);
    const { props: pin } = screen.getByLabelText("Second stop");
    const touchAt = (pageX) => ({
      persist() {},
      currentTarget: { measure: (answer) => answer(0, 0, 44, 44, 0, 0) },
      nativeEvent: { pageX, pageY: 400 },
    });
    const slide = (points) =>
      act(async () => {
        pin.onResponderGrant(touchAt(200));
        pin.onResponderMove(touchAt(200 + points));
        pin.onResponderRelease(touchAt(200 + points));
      });
    await slide(3);
    expect(map.onPressPins).toHaveBeenCalledTimes(1);
    await slide(30);
    expect(map.onPressPins).toHaveBeenCalledTimes(1);
    // A screen reader's press.
    await act(async () => pin.onClick({ nativeEvent: {} }));
    expect(map.onPressPins).toHaveBeenCalledTimes(2);
  });

  test("a still map offers no buttons, and shows the user's position", async () => {
    const fix = { ...HOME, accuracyMetres: 20 };
    await show({
      ...tiles,
      interactive: false,
      user: { get: () => fix, subscribe: () => () => {} },
    });
    expect(screen.queryByRole("button")).toBeNull();
    expect(screen.getByLabelText("Your position")).toBeVisible();
  });
});
