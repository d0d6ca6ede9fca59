import { offsetPoint } from "../../../packages/core/src/geo/sphere";
import { expectAccessible } from "../support/accessibility";
import { button, open, tap, text } from "../support/app";
import { statueOf } from "../support/catalogue";
import { denyLocation, face, moveTo } from "../support/position";
import { expect, test } from "../support/test";

const worm = statueOf("chief-worm");
const RADAR = "/statue/chief-worm/radar";
const PROMPT = "You're here! Mark as found";

const north = (metres) => offsetPoint(worm, 0, metres);
const arrow = (page) => page.getByRole("img", { name: /^Arrow at/ });
const marker = (page) => page.getByRole("img", { name: /^Marker/ });
const cameraSwitch = (page) => page.getByRole("switch", { name: "Camera view" });

async function openRadar(page, metresNorth) {
  await moveTo(page, north(metresNorth));
  await open(page, RADAR);
}

/** A real compass repeats itself, so this does too, until the radar has heard. */
const turn = (page, heading, expectedAngle, tilt) =>
  expect(async () => {
    await face(page, heading, tilt);
    await expect(arrow(page)).toHaveAccessibleName(new RegExp(`at ${expectedAngle}°, (?!north)`), {
      timeout: 500,
    });
  }).toPass();

const drawnAngle = (page) =>
  arrow(page).evaluate(({ firstElementChild }) => {
    const { a, b } = new DOMMatrix(getComputedStyle(firstElementChild).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  });

test("check 7: 100 m due north and heading north, the arrow points down", async ({ page }) => {
  await openRadar(page, 100);
  await turn(page, 0, 180);
  await expect(text(page, "100 m")).toBeVisible();
  await expect.poll(() => drawnAngle(page)).toBe(180);
  await turn(page, 90, 90);
  await expect.poll(() => drawnAngle(page)).toBe(90);
  await expectAccessible(page);
});

test("check 8: at 10 m the prompt shows, and leads to a saved find", async ({ page }) => {
  await openRadar(page, 100);
  await expect(text(page, /^100 m/)).toBeVisible();
  await expect(button(page, PROMPT)).toBeHidden();
  await moveTo(page, north(10));
  await expect(text(page, worm.looksLike)).toBeInViewport();
  await expect(text(page, worm.spot)).toBeInViewport();
  await expectAccessible(page);
  await tap(page, PROMPT);
  await tap(page, "Save");
  await expect(page).toHaveURL("/statue/chief-worm");
  await tap(page, "Radar");
  await expect(button(page, "You're here! Edit my find")).toBeVisible();
});

test("a find saved from the radar returns to the walk", async ({ page }) => {
  await moveTo(page, statueOf("veszprem-odon-busker"));
  await open(page, "/walks");
  await tap(page, /Veszprém/);
  await tap(page, "Start walk");
  await tap(page, "Radar");
  await tap(page, PROMPT);
  await tap(page, "Save");
  await expect(page).toHaveURL("/walk/veszprem");
  await expect(text(page, /^Stop 2 of 3/)).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL("/walks");
});

test("check 10: denied, it explains and offers Settings, then recovers", async ({ page }) => {
  await denyLocation(page);
  await open(page, RADAR);
  await expect(text(page, /Your position shows how far a statue is/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Settings");
  await expect(text(page, "Allow it in your browser")).toBeVisible();
  await tap(page, "Not now");
  await moveTo(page, north(100));
  await expect(text(page, /^100 m/)).toBeVisible();
});

test("a position that is kilometres out points to precise location", async ({ page }) => {
  await moveTo(page, north(8), 2000);
  await open(page, RADAR);
  await expect(text(page, /Check that precise location is on/)).toBeVisible();
  await expect(button(page, PROMPT)).toBeHidden();
});

test("with no compass, the way is given from north", async ({ page }) => {
  await openRadar(page, 100);
  await expect(text(page, "100 m south")).toBeVisible();
  await expect(text(page, /drawn with north at the top/)).toBeVisible();
});

test("standing still keeps the fix", async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const watch = geolocation.watchPosition.bind(geolocation);
    window.fixes = 0;
    geolocation.watchPosition = (onFix, ...rest) =>
      watch((fix) => onFix(fix, window.fixes++), ...rest);
  });
  await openRadar(page, 10);
  await expect(button(page, PROMPT)).toBeVisible();
  const fixes = () => page.evaluate(() => window.fixes);
  for (let step = 0; step < 4; step++) {
    const before = await fixes();
    await page.clock.runFor(16_000);
    await expect.poll(fixes).toBeGreaterThan(before);
    await expect(button(page, PROMPT)).toBeVisible();
  }
});

test("the camera view marks the statue, and lets go of the camera", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await openRadar(page, -100);
  await cameraSwitch(page).click();
  const video = await page.waitForSelector("video");
  await expect.poll(() => video.evaluate((feed) => feed.currentTime)).toBeGreaterThan(0);

  await turn(page, 10, 350, { beta: 100 });
  const frame = await video.boundingBox();
  await expect
    .poll(async () => {
      const { x, width } = await marker(page).boundingBox();
      return (x + width / 2 - frame.x) / frame.width;
    })
    .toBeCloseTo(1 / 3);
  await expectAccessible(page);
  await turn(page, 31, 329, { beta: 90 });
  await expect(marker(page)).toBeHidden();

  await cameraSwitch(page).click();
  await expect.poll(() => video.evaluate((feed) => feed.srcObject.active)).toBe(false);
});

test("with the camera denied, only the compass mode is left", async ({ page }) => {
  await openRadar(page, 100);
  await cameraSwitch(page).click();
  await expect(text(page, "Camera permission is off")).toBeVisible();
  await expect(cameraSwitch(page)).not.toBeChecked();
  await turn(page, 0, 180);
});

test("a browser that guards its compass, as Safari does, is asked on a tap", async ({ page }) => {
  await page.addInitScript(() => {
    DeviceOrientationEvent.requestPermission = async () => {
      if (window.event?.type !== "click") throw new DOMException("No gesture", "NotAllowedError");
      const reading = { webkitCompassHeading: 90, webkitCompassAccuracy: -1 };
      setInterval(() => dispatchEvent(Object.assign(new Event("deviceorientation"), reading)), 50);
      return "granted";
    };
  });
  await openRadar(page, 100);
  await expect(text(page, "100 m south")).toBeVisible();
  await tap(page, "Allow compass");
  await expect(arrow(page)).toHaveAccessibleName("Arrow at 90°, to your right");
  await expect(text(page, "Calibrate: move phone in a figure 8")).toBeVisible();
});
