import { act } from "@testing-library/react-native";
import { Platform } from "react-native";

let mockPhone;

jest.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => mockPhone.switchedOn,
  getForegroundPermissionsAsync: async () => mockPermission(),
  async requestForegroundPermissionsAsync() {
    if (mockPermission().canAskAgain && mockPhone.status !== "granted") {
      mockPhone.lapsed = false;
      mockPhone.prompts++;
      await mockPhone.starting;
      mockPhone.status = mockPhone.answer;
    }
    return mockPermission();
  },
  async watchPositionAsync(options, listener) {
    if (!mockPermission().granted) throw new Error("Not authorized to use location services");
    mockPhone.options = options;
    const subscription = await mockSubscribe(mockPhone.positionWatches, listener);
    // A new watch opens with the current position or, with no signal, the cached one.
    if (mockPhone.signal) mockPhone.location.timestamp = Date.now();
    if (mockPhone.location && mockPhone.switchedOn) listener(mockPhone.location);
    return subscription;
  },
  watchHeadingAsync: (...listeners) => mockWatchHeading(...listeners),
}));

/** Without permission, iOS rejects and Android stays silent. */
async function mockWatchHeading(listener, onError) {
  if (mockPermission().granted) return mockSubscribe(mockPhone.headingWatches, listener, onError);
  if (Platform.OS === "ios") throw new Error("Location permission is required");
  return { remove() {} };
}

function mockPermission() {
  const { status, coarse, switchedOn, lapsed } = mockPhone;
  const canAskAgain = status !== "denied" || !!lapsed;
  if (Platform.OS === "android")
    return {
      status,
      canAskAgain,
      granted: status === "granted",
      android: { accuracy: status !== "granted" ? "none" : coarse ? "coarse" : "fine" },
    };
  return {
    status: switchedOn ? status : "denied",
    canAskAgain,
    granted: switchedOn && status === "granted",
    ios: { accuracy: coarse ? "reduced" : "full" },
  };
}

async function mockSubscribe(watches, listener, onError) {
  const watch = { listener, onError };
  watches.add(watch);
  await mockPhone.starting;
  return { remove: () => watches.delete(watch) };
}

const emit = (watches, event) =>
  act(async () => [...watches].forEach(({ listener }) => listener(event)));

beforeEach(() => {
  mockPhone = {
    status: "undetermined",
    answer: "granted",
    prompts: 0,
    switchedOn: true,
    positionWatches: new Set(),
    headingWatches: new Set(),
  };
});

/** Permission is given from here on. Call it before launch, or the app must ask for it first. */
export function allowLocation({ coarse = false } = {}) {
  Object.assign(mockPhone, { status: "granted", coarse });
}

export function denyLocation() {
  mockPhone.status = "denied";
}

/** A permission for one visit has run out. Android then says "denied", and iOS "undetermined". */
export function endOneTimePermission() {
  const status = Platform.OS === "android" ? "denied" : "undetermined";
  Object.assign(mockPhone, { status, lapsed: true });
}

/** The user has not been asked yet, and will refuse. */
export function refuseLocationPrompt() {
  mockPhone.answer = "denied";
}

export function switchLocation(on) {
  mockPhone.switchedOn = on;
}

/** Puts the user somewhere, and sends one fix. Called before launch, it also gives permission. */
export async function moveTo({ lat, lon }, accuracy = 5, timestamp = Date.now()) {
  if (mockPhone.status === "undetermined") mockPhone.status = mockPhone.answer;
  mockPhone.signal = true;
  mockPhone.location = { coords: { latitude: lat, longitude: lon, accuracy }, timestamp };
  await emit(mockPhone.positionWatches, mockPhone.location);
}

export function loseSignal() {
  mockPhone.signal = false;
}

/** Points the phone's top edge at a true bearing. Accuracy runs from 0 (none) to 3. */
export const face = (bearing, { accuracy = 3, declination = 0, trueHeading = bearing } = {}) =>
  emit(mockPhone.headingWatches, { trueHeading, magHeading: bearing - declination, accuracy });

/** As iOS does near a magnet: each heading watch gets one error, and nothing after it. */
export const disturbCompass = () =>
  act(async () => {
    for (const watch of mockPhone.headingWatches) {
      watch.listener = () => {};
      watch.onError?.("Heading updates not available");
    }
  });

/** Prompts stay open, and new watches run but do not resolve, until the returned function is called. */
export function delaySystem() {
  let release;
  mockPhone.starting = new Promise((resolve) => (release = resolve));
  return () => act(async () => release());
}

export const locationUse = () => ({
  prompts: mockPhone.prompts,
  options: mockPhone.options,
  positionWatches: mockPhone.positionWatches.size,
  headingWatches: mockPhone.headingWatches.size,
});
