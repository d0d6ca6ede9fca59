import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import { Linking, Platform, StyleSheet } from "react-native";
import { statueById } from "@/catalogue/statues";
import { askForPosition, freshFix } from "@/stores/position";
import { launch, open, screen, tap, wait } from "../support/app";
import { setAppState } from "../support/fakes/appState";
import { breakCamera, denyCamera, runningCameras } from "../support/fakes/camera";
import { takeHaptics } from "../support/fakes/haptics";
import { isKeptAwake } from "../support/fakes/keepAwake";
import {
  allowLocation,
  delaySystem,
  denyLocation,
  disturbCompass,
  endOneTimePermission,
  face,
  locationUse,
  loseSignal,
  moveTo,
  refuseLocationPrompt,
  switchLocation,
} from "../support/fakes/location";
import { holdPhone } from "../support/motionSensors";
import { storedRecords } from "../support/records";

const worm = statueById.get("chief-worm");
const PROMPT = "You're here! Mark as found";
const onAndroid = Platform.OS === "android";

const radarOf = (statue) => `/statue/${statue.id}/radar`;
const north = (metres, statue = worm) => offsetPoint(statue, 0, metres);
const shows = (text) => screen.queryByText(text) !== null;
const arrow = () => screen.getByLabelText(/^Arrow at/);
const arrowLabel = () => arrow().props["aria-label"];
const markerLabel = () => screen.queryByLabelText(/^Marker/)?.props["aria-label"];

async function openRadar(metresNorth, statue = worm) {
  await moveTo(north(metresNorth, statue));
  return open(radarOf(statue));
}

async function hapticsDuring(milliseconds) {
  takeHaptics();
  await wait(milliseconds);
  return takeHaptics().length;
}

async function visitSettings(change) {
  await setAppState("background");
  await change();
  await setAppState("active");
  await wait();
}

describe("pointing the way", () => {
  test("check 7: 100 m due north and heading north, the arrow points down", async () => {
    await openRadar(100);
    await face(0);
    expect(screen.getByText("100 m")).toBeVisible();
    expect(arrowLabel()).toBe("Arrow at 180°, behind you");
    expect(locationUse().options).toMatchObject({ accuracy: 6, distanceInterval: 0 });
  });

  if (!onAndroid)
    test("a compass error drops the old heading, and the compass starts again", async () => {
      await openRadar(100);
      await face(180);
      await disturbCompass();
      expect(shows("100 m south")).toBe(true);
      await wait(2000);
      await face(0);
      expect(arrowLabel()).toBe("Arrow at 180°, behind you");
      expect(locationUse().headingWatches).toBe(1);
    });

  test("the arrow crosses north in small steps", async () => {
    await openRadar(-100);
    const drawn = [];
    for (const heading of [358, 359, 0, 1, 359]) {
      await face(heading);
      const turned = arrow().find(({ props }) => StyleSheet.flatten(props.style)?.transform);
      drawn.push(StyleSheet.flatten(turned.props.style).transform[0].rotate);
    }
    expect(drawn).toEqual(["2deg", "1deg", "0deg", "-1deg", "1deg"]);
  });

  test("an unknown true heading falls back to magnetic, and other negatives are bearings", async () => {
    await openRadar(-100);
    await face(90, { trueHeading: -1 });
    expect(arrowLabel()).toMatch("270°");
    await face(-4);
    expect(arrowLabel()).toMatch("at 4°");
  });

  test("with no compass, the way is given from north, and Back still works", async () => {
    const app = await openRadar(100);
    await wait(2500);
    expect(screen.getByText("100 m south")).toBeVisible();
    expect(screen.getByText(/drawn with north at the top/)).toBeVisible();
    await tap("Back");
    expect(app.getPathname()).toBe("/statue/chief-worm");
  });

  test("only lasting low accuracy asks for calibration", async () => {
    const hint = "Calibrate: move phone in a figure 8";
    await openRadar(100);
    await face(0, { accuracy: 0 });
    await wait(1000);
    expect(shows(hint)).toBe(false);
    await face(10, { accuracy: 1 });
    await wait(1500);
    expect(shows(hint)).toBe(true);
    expect(arrowLabel()).toMatch("170°");
    await face(20, { accuracy: 2 });
    expect(shows(hint)).toBe(false);
  });
});

describe("arriving", () => {
  test("check 8: at 10 m the prompt shows with the spot, and logs the find", async () => {
    const app = await openRadar(100);
    expect(shows(PROMPT)).toBe(false);
    await moveTo(north(10));
    expect(screen.getByText(worm.spot)).toBeVisible();
    await tap(PROMPT);
    expect(app.getPathname()).toBe("/statue/chief-worm/log");
    await tap("Save");
    expect(app.getPathname()).toBe("/statue/chief-worm");
    expect((await storedRecords()).finds[worm.id].foundWithinMetres).toBeCloseTo(10);
    await tap("Radar");
    expect(screen.getByText("You're here! Edit my find")).toBeVisible();
  });

  test("the prompt holds through jitter, and buzzes once", async () => {
    await openRadar(400);
    for (const metres of [14, 19, 11, 23]) {
      await moveTo(north(metres), metres === 11 ? null : 0);
      expect(shows(PROMPT)).toBe(true);
    }
    await moveTo(north(8), 80);
    expect([shows(PROMPT), shows("Weak GPS signal")]).toEqual([false, true]);
    await moveTo(north(18));
    expect(shows(PROMPT)).toBe(true);
    expect(takeHaptics()).toEqual(["success"]);
    await moveTo(north(40));
    expect(shows(PROMPT)).toBe(false);
  });

  test("pulses start within 200 m, quicken, and stay muted after a restart", async () => {
    await openRadar(250);
    expect(await hapticsDuring(5000)).toBe(0);
    await moveTo(north(190));
    const far = await hapticsDuring(5000);
    await moveTo(north(30));
    expect(far).toBeGreaterThan(1);
    expect(await hapticsDuring(5000)).toBeGreaterThan(far * 4);

    await tap("Mute pulses");
    expect(await hapticsDuring(5000)).toBe(0);
    await launch(radarOf(worm));
    expect(await hapticsDuring(5000)).toBe(0);
    await tap("Unmute pulses");
    expect(await hapticsDuring(1000)).toBeGreaterThan(1);
  });

  test("fixes that come faster than the pulses neither starve nor hurry them", async () => {
    await openRadar(199);
    let felt = takeHaptics().length;
    for (let metres = 198; metres > 188; metres--) {
      await moveTo(north(metres));
      felt += await hapticsDuring(1000);
    }
    // One at once, then one about every 1.9 seconds.
    expect(felt).toBe(6);
  });

  test("an approximate pin says so, and gives its hint on entering the circle", async () => {
    const vuk = statueById.get("swinging-vuk");
    await openRadar(vuk.accuracyMetres + 20, vuk);
    expect([shows("Approximate pin"), shows(vuk.spot)]).toEqual([true, false]);
    await moveTo(north(vuk.accuracyMetres - 5, vuk));
    expect([shows("You're in the search area"), shows(vuk.spot)]).toEqual([true, true]);
    expect(shows(PROMPT)).toBe(false);
  });

  test("what to look for shows from 50 m, and stays through jitter and a lost signal", async () => {
    const clues = () => [worm.looksLike, worm.spot, "At waist height"].filter(shows);
    await openRadar(55);
    expect(clues()).toHaveLength(0);
    for (const [metres, accuracy] of [
      [50, 5],
      [60, 5],
      [30, 80],
    ]) {
      await moveTo(north(metres), accuracy);
      expect(clues()).toHaveLength(3);
    }
    loseSignal();
    await wait(45_000);
    expect([shows("Waiting for GPS"), clues().length]).toEqual([true, 3]);
    await moveTo(north(90));
    expect(clues()).toHaveLength(0);
  });

  test("a stolen statue says where it stood, welcomes nobody, and can still be marked", async () => {
    const app = await openRadar(5, statueById.get("dracula"));
    expect(["Removed/Stolen", "Where it stood", PROMPT].map(shows)).toEqual([true, true, false]);
    expect(takeHaptics()).toEqual([]);
    await tap("Mark as found");
    expect(app.getPathname()).toBe("/statue/dracula/log");
  });

  test("a hunt can end without a find", async () => {
    await openRadar(5);
    await tap("Couldn't find it");
    expect(screen.getByText(/^Couldn't find it on/)).toBeVisible();
  });
});

describe("the camera view", () => {
  test("the marker shows within 30° either side", async () => {
    await openRadar(-100);
    await tap("Camera view");
    await holdPhone({ heading: 10, pitch: 90, roll: 0 });
    await face(10);
    expect(runningCameras()).toBe(1);
    expect(screen.getByText("100 m")).toBeVisible();
    expect([arrowLabel(), markerLabel()]).toEqual([
      "Arrow at 350°, straight ahead",
      "Marker 10° left",
    ]);
    await holdPhone({ heading: 329, pitch: 90, roll: 0 });
    await face(329);
    expect(markerLabel()).toBeUndefined();
    await tap("Camera view");
    expect(runningCameras()).toBe(0);
  });

  test("the marker holds as the phone leans past upright", async () => {
    await openRadar(100);
    await tap("Camera view");
    for (const [pitch, topEdge] of [
      [80, 153],
      [90, 90],
      [100, 27],
    ]) {
      await face(onAndroid ? topEdge : 180, { declination: 6 });
      await holdPhone({ heading: 174, pitch, roll: 5 });
      expect(markerLabel()).toBe("Marker in the centre");
    }
  });

  if (onAndroid)
    test("with no gravity sensor the marker is hidden, with a hint", async () => {
      await openRadar(100);
      await tap("Camera view");
      await face(180);
      expect(markerLabel()).toBeUndefined();
      expect(screen.getByText("This compass works only when held flat")).toBeVisible();
    });

  test.each([
    ["Camera permission is off", denyCamera],
    ["The camera didn't start", breakCamera],
  ])("after %p, the compass mode carries on", async (message, spoilCamera) => {
    spoilCamera();
    await openRadar(100);
    await face(0);
    await tap("Camera view");
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText("Camera view")).not.toBeChecked();
    expect([runningCameras(), arrowLabel()]).toEqual([0, "Arrow at 180°, behind you"]);
  });
});

describe("without a usable position", () => {
  test("check 10: denied, it explains and offers Settings, then recovers", async () => {
    denyLocation();
    await open(radarOf(worm));
    expect(screen.getByText(/Your position shows how far a statue is/)).toBeVisible();
    await tap("Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    await visitSettings(allowLocation);
    await moveTo(north(100));
    expect(screen.getByText("100 m")).toBeVisible();
  });

  test("it asks by itself, and shares the prompt with anyone else who asks", async () => {
    refuseLocationPrompt();
    const answerPrompt = delaySystem();
    await open(radarOf(worm));
    expect(locationUse().prompts).toBe(1);
    const asked = askForPosition();
    await answerPrompt();
    expect(await asked).toBe("denied");
    expect(screen.getByText("Location permission is off")).toBeVisible();
    expect(locationUse()).toMatchObject({ prompts: 1, positionWatches: 0, headingWatches: 0 });
  });

  test('after "Only this time" has run out, location comes back without Settings', async () => {
    await openRadar(100);
    await visitSettings(endOneTimePermission);
    // Android's answer looks the same as a refusal, so only a tap asks again.
    if (onAndroid) {
      expect([locationUse().prompts, shows("Settings")]).toEqual([0, true]);
      await tap("Allow location");
    }
    expect(locationUse().prompts).toBe(1);
    expect(screen.getByText("100 m")).toBeVisible();
  });

  test("a fix that is kilometres out points to precise location", async () => {
    await moveTo(north(8), 2000);
    await open(radarOf(worm));
    expect([/precise location/, /Step into the open/, PROMPT].map(shows)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("location switched off has its own message, until it is switched on", async () => {
    switchLocation(false);
    await openRadar(100);
    expect(screen.getByText("Location services are off")).toBeVisible();
    // Android's switch is within reach without leaving the app.
    if (onAndroid) switchLocation(true);
    else await visitSettings(() => switchLocation(true));
    await moveTo(north(90));
    expect(screen.getByText("90 m")).toBeVisible();
  });

  test("approximate permission is explained, and never arrives", async () => {
    allowLocation({ coarse: true });
    await moveTo(north(8), 2000);
    await open(radarOf(worm));
    expect(screen.getByText("Precise location is off")).toBeVisible();
    expect(screen.getByLabelText("Settings")).toBeVisible();
    expect(shows(PROMPT)).toBe(false);
  });

  test("a live compass does not make an old fix look current", async () => {
    await openRadar(10);
    await visitSettings(() => {
      loseSignal();
      // Timers stand still while a phone sleeps; the clock does not.
      jest.setSystemTime(Date.now() + 5 * 60_000);
    });
    await face(40);
    expect([shows("Waiting for GPS"), shows("10 m"), shows(PROMPT)]).toEqual([true, false, false]);
    await tap("Mark as found");
    await tap("Save");
    expect((await storedRecords()).finds[worm.id].foundWithinMetres).toBeNull();
  });

  test("standing still keeps the fix, and losing the signal does not", async () => {
    await openRadar(10);
    for (let step = 0; step < 30; step++) {
      await wait(10_000);
      expect(shows(PROMPT)).toBe(true);
    }
    expect(locationUse().positionWatches).toBe(1);
    loseSignal();
    await wait(45_000);
    expect([shows("Waiting for GPS"), shows(PROMPT)]).toEqual([true, false]);
    await moveTo(north(60));
    expect(screen.getByText(/^60 m/)).toBeVisible();
  });

  test("a phone whose clock is wrong still gets its fixes", async () => {
    allowLocation();
    await open(radarOf(worm));
    await moveTo(north(70), 5, Date.now() - 3_600_000);
    await moveTo(north(69), 5, Date.now() - 3_599_000);
    expect(screen.getByText("69 m")).toBeVisible();
  });
});

describe("saving the battery", () => {
  const running = () => {
    const { positionWatches, headingWatches } = locationUse();
    return [positionWatches, headingWatches, runningCameras(), Number(isKeptAwake())];
  };

  test.each([
    ["in a pocket", () => setAppState("background"), () => setAppState("active")],
    ["behind Log Find", () => tap("Mark as found"), () => tap("Back")],
  ])("everything stops %s, and one of each returns", async (_, leave, comeBack) => {
    await openRadar(30);
    await tap("Camera view");
    expect(running()).toEqual([1, 1, 1, 1]);
    await leave();
    expect(await hapticsDuring(60_000)).toBe(0);
    expect(running()).toEqual([0, 0, 0, 0]);
    await comeBack();
    await wait();
    expect(await hapticsDuring(1000)).toBeGreaterThan(1);
    expect(running()).toEqual([1, 1, 1, 1]);
  });

  test("watches that finish starting after the user has left are stopped", async () => {
    const finishStarting = delaySystem();
    await openRadar(30);
    expect(running()).toEqual([1, 1, 0, 1]);
    await setAppState("background");
    await finishStarting();
    expect(running()).toEqual([0, 0, 0, 0]);
    expect(freshFix()).toBeNull();
  });
});
