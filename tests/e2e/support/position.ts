/** Gives permission, and puts the user somewhere. It works before or after the page opens. */
export async function moveTo(page, { lat, lon }, accuracy = 5) {
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
  await page.context().grantPermissions(["geolocation"]);
}

/** An empty list of permissions denies them all. */
export async function denyLocation(page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

/** Holds the phone as Chromium reports it: flat by default, its top edge to a compass heading. */
export const face = (page, heading, { beta = 0, gamma = 0 } = {}) =>
  page.evaluate(
    (angles) => dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", angles)),
    { alpha: (360 - heading) % 360, beta, gamma, absolute: true },
  );
