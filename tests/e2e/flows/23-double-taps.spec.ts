import { middleOf } from "../../../scripts/fingers";
import { button, open, tap, text } from "../support/app";
import { choosePhotos, noteField, picture } from "../support/finds";
import { expect, test } from "../support/test";

/** Two touches on one spot, the second on whatever the first has brought there. */
async function doubleTap(page, control, result) {
  await control.tap({ trial: true });
  const { x, y } = await middleOf(control);
  await page.touchscreen.tap(x, y);
  await result();
  await page.evaluate(() => (window.nextClickAfterMs = 200));
  await page.touchscreen.tap(x, y);
  await page.waitForFunction(() => window.nextClickAfterMs === undefined);
}

test("a double tap on Next does not skip the disclaimer", async ({ page }) => {
  await page.goto("/");
  await tap(page, "Next");
  await doubleTap(page, button(page, "Next"), () => button(page, "Continue").waitFor());
  await expect(button(page, "Continue")).toBeVisible();
});

test("a double tap answers only the first question of Delete all", async ({ page }) => {
  await open(page, "/more");
  await tap(page, "Delete all my data");
  await doubleTap(page, button(page, "Continue"), () =>
    button(page, "Delete everything").waitFor(),
  );
  await tap(page, "Cancel");
  await expect(button(page, "Delete all my data")).toBeVisible();
});

test("a double tap removes one photo", async ({ page }) => {
  await open(page, "/statue/chief-worm/log");
  await choosePhotos(page, [picture(60), picture(120), picture(180)]);
  await expect(button(page, "View photo 3")).toBeVisible();
  await doubleTap(page, button(page, "Remove photo 1"), () =>
    expect(button(page, "View photo 3")).toBeHidden(),
  );
  await expect(button(page, /^View photo/)).toHaveCount(2);
});

test("a double tap on the shutter does not save the find", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await open(page, "/statue/chief-worm/log");
  await tap(page, "Take photo");
  await doubleTap(page, button(page, "Shutter"), () => button(page, "View photo 1").waitFor());
  await noteField(page).fill("Still writing.");
  await tap(page, "Save");
  await expect(text(page, "Still writing.")).toBeVisible();
});
