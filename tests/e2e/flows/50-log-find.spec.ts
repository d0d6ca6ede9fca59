import sharp from "sharp";
import { button, open, openTab, tap, text } from "../support/app";
import { choosePhotos, logFind, noteField, picture, saveFind } from "../support/finds";
import { photoOf, seedRecords, storedPhotos, storedRecords } from "../support/records";
import { expect, test } from "../support/test";

const DETAIL = "/statue/chief-worm";
const AT_THE_WORM = { mapCamera: { lat: 47.502405, lon: 19.03992, zoom: 18 } };

const thumbnails = (page) => button(page, /^View photo/);
const storedFiles = async (page) =>
  Object.values(await storedPhotos(page)).map((bytes) => Buffer.from(bytes));
const drawnWidth = (thumbnail) =>
  thumbnail.locator("img, canvas").evaluate((drawn) => drawn.naturalWidth ?? drawn.width);

async function openForm(page) {
  await open(page, DETAIL);
  await tap(page, "Mark as found");
}

async function openFromPin(page) {
  await seedRecords(page, { settings: AT_THE_WORM });
  await open(page);
  await tap(page, "Chief Worm, Fairy Tale, not found");
  await tap(page, "Details");
}

test("check 3: a first find ticks the pin, fills My Finds and earns a badge", async ({ page }) => {
  await openFromPin(page);
  await logFind(page, { note: "On the <b>railing</b>" });
  await expect(text(page, "Badge earned: First find")).toBeVisible();
  await expect(text(page, "On the <b>railing</b>")).toBeVisible();
  await tap(page, "Back");
  await expect(button(page, "Chief Worm, Fairy Tale, found")).toBeVisible();
  await openTab(page, "My Finds");
  await expect(button(page, /^Chief Worm, \d/)).toBeVisible();
});

test("check 4: a camera photo shows on the statue's page, also with no network", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["camera"]);
  await seedRecords(page, { finds: ["chief-worm"] });
  await open(page, "/finds");
  await tap(page, /^Chief Worm, \d/);
  await tap(page, "Edit my find");
  await tap(page, "Take photo");
  await tap(page, "Shutter");
  await expect(thumbnails(page)).toHaveCount(1);
  await saveFind(page);
  const [photo] = (await storedRecords(page)).finds["chief-worm"].photos;
  expect(photo.source).toBe("CAMERA");
  await expect.poll(() => drawnWidth(thumbnails(page))).toBe(352);

  await context.setOffline(true);
  await tap(page, "Back");
  await tap(page, /^Chief Worm, \d/);
  await expect.poll(() => drawnWidth(thumbnails(page))).toBe(352);
});

test("check 5: at ten photos both add buttons are disabled", async ({ page }) => {
  await openForm(page);
  await choosePhotos(page, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(picture));
  await expect(text(page, /^1 more did not fit/)).toBeVisible();
  await saveFind(page);
  expect(await storedFiles(page)).toHaveLength(10);

  await tap(page, "Edit my find");
  await expect(text(page, "Limit of 10 photos")).toBeVisible();
  await expect(button(page, "Take photo")).toBeDisabled();
  await expect(button(page, "Choose from gallery")).toBeDisabled();
});

test("check 6: deleting a find clears the pin and its files, and keeps the badge", async ({
  page,
}) => {
  await openFromPin(page);
  await logFind(page, { photos: [picture(10), picture(20)] });
  expect(await storedFiles(page)).toHaveLength(2);
  await tap(page, "Edit my find");
  await tap(page, "Delete find");
  await tap(page, "Delete");
  await expect(button(page, "Mark as found")).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  await tap(page, "Back");
  await expect(button(page, "Chief Worm, Fairy Tale, not found")).toBeVisible();
  await openTab(page, "Badges");
  await expect(page.getByRole("listitem", { name: /^First find\. Earned/ })).toBeVisible();
});

/** As a phone held upright saves it: on its side, red at the left, with a tag to turn it. */
async function taggedPhoto() {
  const buffer = await sharp({
    create: { width: 2016, height: 3024, channels: 3, background: "red" },
  })
    .extend({ right: 2016, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD0: { Make: "Pocket phone" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 30/1 8/1" },
    })
    .jpeg()
    .toBuffer();
  return { name: "IMG_0001.JPG", mimeType: "image/jpeg", buffer };
}

/** The first entry of the luminance table, which follows from the quality: 6 at 80%. */
const firstQuantiser = (jpeg) => jpeg[jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 5];

test("a photo is kept upright at 2,048 pixels, with no tags and no other copy", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    const held = (window.heldBlobs = new Map());
    URL.createObjectURL = (blob) => [...held.set(createObjectURL(blob), blob.size).keys()].at(-1);
    URL.revokeObjectURL = (url) => held.delete(url) && revokeObjectURL(url);
  });
  const original = await taggedPhoto();
  const tags = await sharp(original.buffer).metadata();
  const GPS_TAG = Buffer.from([0x25, 0x88]);
  expect([tags.orientation, tags.exif.includes(GPS_TAG)]).toEqual([6, true]);

  await open(page, DETAIL);
  await logFind(page, { photos: [original] });
  const [kept, ...others] = await storedFiles(page);
  const { format, width, height, exif, xmp } = await sharp(kept).metadata();
  expect([format, width, height, exif, xmp]).toEqual(["jpeg", 1536, 2048, undefined, undefined]);
  expect(firstQuantiser(kept)).toBe(6);
  const top = await sharp(kept)
    .extract({ left: 1500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect([...top].map((channel) => channel > 127)).toEqual([true, false, false]);

  expect(others).toEqual([]);
  await expect.poll(() => drawnWidth(thumbnails(page))).toBe(352);
  const held = () =>
    page.evaluate((size) => [...window.heldBlobs.values()].map((each) => each < size), kept.length);
  await expect.poll(held, "Only the thumbnail is held").toEqual([true]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});

test("a cut-off or unreadable file costs only itself, and small ones stay small", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openForm(page);
  const ticket = { name: "ticket.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF") };
  const whole = await taggedPhoto();
  const half = { ...whole, buffer: whole.buffer.subarray(0, whole.buffer.length / 2) };
  await choosePhotos(page, [picture(10), ticket, half, picture(30)]);
  await expect(text(page, "Couldn't save photo")).toBeInViewport();
  await expect(text(page, /can't be opened here[^]*Part of the file is missing/)).toBeVisible();
  await saveFind(page);
  await page.reload();
  await expect(thumbnails(page)).toHaveCount(2);
  await tap(page, "View photo 2");
  await expect.poll(() => drawnWidth(page.getByRole("dialog", { name: "Photo 2 of 2" }))).toBe(64);
});

test("a denied camera is explained, and the gallery still works", async ({ page, context }) => {
  await context.grantPermissions([]);
  await openForm(page);
  await tap(page, "Take photo");
  await expect(text(page, "Camera access is off")).toBeVisible();
  await expect(button(page, "Settings")).toBeVisible();
  await choosePhotos(page, [picture()]);
  await expect(thumbnails(page)).toHaveCount(1);
});

test("the browser's Back asks first, and keeps the address in step", async ({ page }) => {
  const find = { statueId: "chief-worm", note: "Old", photos: [photoOf("chief-worm", 1)] };
  await seedRecords(page, { finds: [find] });
  await open(page, "/finds");
  await tap(page, /^Chief Worm, \d/);
  await tap(page, "Edit my find");
  await noteField(page).fill("New");
  await tap(page, "Remove photo 1");

  // Playwright's own goBack would wait for the step that is being held back.
  const pressBack = () => page.evaluate(() => history.back());
  await pressBack();
  await tap(page, "Keep editing");
  await expect(page).toHaveURL(`${DETAIL}/log`);
  await expect(noteField(page)).toHaveValue("New");

  await pressBack();
  await tap(page, "Discard");
  await expect(text(page, "Old")).toBeVisible();
  await expect(page).toHaveURL(DETAIL);
  expect((await storedRecords(page)).finds["chief-worm"]).toMatchObject(find);
  await pressBack();
  await expect(button(page, /^Chief Worm, \d/)).toBeVisible();
});

test("a draft survives a restart, and a double click saves it once", async ({ page }) => {
  await openForm(page);
  await noteField(page).fill("Half written");
  await choosePhotos(page, [picture()]);
  await expect(thumbnails(page)).toHaveCount(1);
  await expect(button(page, "Save")).toBeEnabled();

  await page.goto("/");
  await expect(noteField(page)).toHaveValue("Half written");
  await button(page, "Save").dblclick();
  await expect(noteField(page)).toBeHidden();
  const { note, photos } = (await storedRecords(page)).finds["chief-worm"];
  expect([note, photos.length]).toEqual(["Half written", 1]);
});

test.describe("far from Greenwich", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("today is the user's own day, and tomorrow is refused", async ({ page }) => {
    await page.clock.setFixedTime("2025-03-02T03:00:00Z");
    await openForm(page);
    const date = page.getByLabel("Date found");
    await expect(date).toHaveValue("2025-03-01");
    await date.fill("2025-03-02");
    await tap(page, "Save");
    await expect(text(page, /The date can't be in the future/)).toHaveCount(2);
    await date.fill("2025-03-01");
    await saveFind(page);
    await expect(text(page, /1 Mar 2025/)).toBeVisible();
  });
});
