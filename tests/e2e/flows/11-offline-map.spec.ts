import { expectAccessible } from "../support/accessibility";
import { button, open, openTab, tap, text } from "../support/app";
import { seedRecords, storedRecords } from "../support/records";
import { cutNetwork, installed, restoreNetwork, test } from "../support/site";
import { expect } from "../support/test";
import { waterShare } from "../support/tiles";

const banner = (page) => text(page, "Map tiles unavailable offline");
const downloaded = (page) => text(page, /^Downloaded · \d/);
const downloadedRegions = async (page) => (await storedRecords(page)).settings.downloadedRegions;

async function expectStreets(page) {
  await expect.poll(() => waterShare(page)).toBeGreaterThan(0.25);
  await expect(banner(page)).toBeHidden();
}

async function expectGrid(page) {
  await expect(banner(page)).toBeVisible();
  await expect.poll(() => waterShare(page)).toBeLessThan(0.1);
}

/** Drags the map and lets go at rest, so that it does not glide on. */
async function panNorth(page, points) {
  await page.mouse.move(8, 270);
  await page.mouse.down();
  await page.mouse.move(8, 270 + points, { steps: 8 });
  await page.mouse.move(8, 270 + points, { steps: 8 });
  await page.mouse.up();
}

async function downloadBudapest(page) {
  await open(page, "/offline-maps");
  await tap(page, /^Download Budapest map/);
  await expect(downloaded(page)).toBeVisible();
}

test("check 11: offline, streets show inside a downloaded region and the grid outside it", async ({
  page,
  context,
  site,
}) => {
  await seedRecords(page, { settings: { mapCamera: { lat: 47.5, lon: 19.04, zoom: 12.3 } } });
  await open(page, "/more");
  await tap(page, /^Download offline map/);
  await tap(page, /^Download Budapest map/);
  await expect(downloaded(page)).toBeVisible();
  await installed(page);

  // No map has been drawn yet, so every tile from here on comes from the pack.
  await cutNetwork(context, site);
  await page.goto("/");
  await expectStreets(page);
  await panNorth(page, 250);
  await expect
    .poll(async () => (await storedRecords(page)).settings.mapCamera?.lat)
    .toBeGreaterThan(47.51);
  await expectStreets(page);

  for (let drags = 0; drags < 6; drags++) await panNorth(page, 300);
  await expectGrid(page);

  await restoreNetwork(context, site);
  await expectStreets(page);
});

test("the map offers its region, and Retry fetches only what a failure left out", async ({
  page,
  site,
}) => {
  await open(page, "/");
  await expect(button(page, /^Download Budapest map/)).toBeVisible();
  await expectStreets(page);
  site.hangsUpOn = (path) => path.startsWith("/tiles/14/");
  await tap(page, /^Download Budapest map/);
  await expect(text(page, /^Failed at \d+%\. Check your connection\.$/)).toBeVisible();

  await page.goto("/offline-maps");
  await expect(text(page, /^Paused at \d+%/)).toBeVisible();
  await tap(page, /^Resume Budapest map/);
  await expect(button(page, /^Retry Budapest map/)).toBeVisible();
  await expectAccessible(page);

  Object.assign(site, { hangsUpOn: () => false, answered: [] });
  await tap(page, /^Retry Budapest map/);
  await expect(downloaded(page)).toBeVisible();
  const zooms = site.answered.flatMap((path) => /^\/tiles\/(\d+)/.exec(path)?.[1] ?? []);
  expect(new Set(zooms)).toEqual(new Set(["14"]));
  await expect.poll(() => downloadedRegions(page)).toEqual(["budapest"]);

  await tap(page, "Remove Budapest map");
  await tap(page, "Remove");
  await expect(button(page, /^Download Budapest map/)).toBeVisible();
  expect(await page.evaluate(() => caches.match("/tiles/0/0/0.pbf"))).toBeUndefined();
});

test("a region that the tile server lacks is not called downloaded", async ({ page }) => {
  await open(page, "/offline-maps");
  await tap(page, /^Download Veszprém map/);
  await expect(text(page, "Failed. Your tile server has no streets here.")).toBeVisible();
  await expect(text(page, "0 kB used")).toBeVisible();
});

test("a Wi-Fi sign-in page fails the download, and is not stored", async ({ page, site }) => {
  await open(page, "/offline-maps");
  site.asksToSignIn = (path) => path.startsWith("/tiles/");
  await tap(page, /^Download Budapest map/);
  await expect(text(page, /^Failed\. .* sign-in page/)).toBeVisible();
  expect(await page.evaluate(() => caches.match("/tiles/0/0/0.pbf"))).toBeUndefined();
  site.asksToSignIn = () => false;
  await tap(page, /^Retry Budapest map/);
  await expect(text(page, "The Budapest map is ready offline")).toBeVisible();
});

test("a download names the statues that its tiles lack, and Retry fills the gap", async ({
  page,
  site,
}) => {
  const EAST_OF_THE_CITY = 9066;
  site.lacks = (path) => Number(/^\/tiles\/14\/(\d+)/.exec(path)?.[1]) > EAST_OF_THE_CITY;
  await open(page, "/offline-maps");
  await tap(page, /^Download Budapest map/);
  await expect(text(page, /^The Budapest map is saved, but .* 1 statue$/)).toBeVisible();
  await page.reload();
  await expect(text(page, /^Partly downloaded/)).toBeVisible();
  await expect(text(page, "Franz Liszt")).toBeVisible();
  site.lacks = () => false;
  await tap(page, /^Retry Budapest map/);
  await expect(downloaded(page)).toBeVisible();
});

test("sign-in pages that the first release stored as tiles are found out, and hide no streets", async ({
  page,
}) => {
  await downloadBudapest(page);
  await page.evaluate(async () => {
    const cache = await caches.open("map-pack/budapest");
    const { gaps, ...summary } = await (await cache.match("/map-pack.json")).json();
    for (const request of await cache.keys()) await cache.put(request, new Response("<html>"));
    await cache.put("/map-pack.json", Response.json(summary));
  });
  await page.reload();
  await expect(text(page, /^This map has no streets around \d\d statues$/)).toBeVisible();
  await page.goto("/");
  await expectStreets(page);
});

test("offline, stored streets still draw once the centre has left the region", async ({
  page,
  context,
  site,
}) => {
  await seedRecords(page, { settings: { mapCamera: { lat: 47.53, lon: 19.125, zoom: 12 } } });
  await downloadBudapest(page);
  await installed(page);
  await cutNetwork(context, site);
  await page.goto("/");
  await expectStreets(page);
});

test("a map that the browser has dropped is offered again", async ({ page }) => {
  await downloadBudapest(page);
  await expect.poll(() => downloadedRegions(page)).toEqual(["budapest"]);
  await page.evaluate(() => caches.delete("map-pack/budapest"));
  await page.reload();
  await expect(button(page, /^Download Budapest map/)).toBeVisible();
  await expect.poll(() => downloadedRegions(page)).toEqual([]);
});

test("served without tiles, the same build keeps its maps and says why there are no more", async ({
  page,
  site,
}) => {
  await downloadBudapest(page);
  await site.stop();
  await site.start({ tiles: false });
  await page.reload();
  await expect(text(page, /^Full street maps are not part of this version/)).toBeVisible();
  await expect(downloaded(page)).toBeVisible();
  await expect(button(page, /^Download /)).toHaveCount(0);
  await tap(page, "Back");
  await openTab(page, "Map");
  await expectStreets(page);
});
