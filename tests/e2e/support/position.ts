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
