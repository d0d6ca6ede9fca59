import { readFileSync } from "node:fs";
import { offsetPoint } from "../../../packages/core/src/geo/sphere";
import { markAt, trackOf } from "../../../packages/core/src/guidance/track";
import { expectAccessible, layoutFaults } from "../support/accessibility";
import { button, open, openTab, tap, text } from "../support/app";
import { statueOf, walks } from "../support/catalogue";
import { logFind } from "../support/finds";
import { denyLocation, moveTo } from "../support/position";
import { storedRecords } from "../support/records";
import { cutNetwork, installed, test as installedTest } from "../support/site";
import { expect, test } from "../support/test";

const DEAK = { lat: 47.4979, lon: 19.0547 };
const walkOf = (id) => walks.find((walk) => walk.id === id);
const statuesOf = ({ stopIds }) => stopIds.map(statueOf);
const card = (page, { title }) => button(page, new RegExp(`^${title}`));

const instruction = (page, words) => page.getByRole("status").filter({ hasText: words });

/** Turns up somewhere, with the two fixes that it takes to be believed. */
async function turnUpAt(page, point) {
  for (const metres of [1, 0]) await moveTo(page, offsetPoint(point, metres, 0));
}

test("check 9: logging all three stops completes the walk and earns First walk", async ({
  page,
}) => {
  const walk = walkOf("veszprem");
  await denyLocation(page);
  await open(page, "/walks");
  await card(page, walk).click();
  await tap(page, "Start walk");
  for (const [index, { title }] of statuesOf(walk).entries()) {
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await expect(text(page, new RegExp(`^Stop ${index + 1} of 3`))).toBeVisible();
    await logFind(page);
  }
  await expect(text(page, "Completed")).toBeVisible();
  await expect(text(page, "First walk")).toBeVisible();
  await expect(text(page, "Badge earned: First walk")).toBeVisible();
  await expectAccessible(page);

  await tap(page, "Choose another walk");
  await page.reload();
  await expect(card(page, walk)).toHaveAccessibleName(/Completed.*3\/3 found/);
  await openTab(page, "Badges");
  await expect(page.getByLabel(/^First walk\. Earned/)).toBeVisible();
});

installedTest(
  "offline, a visitor at Deák tér is led street by street to Chief Worm",
  async ({ page, context, site }) => {
    const worm = statueOf("chief-worm");
    await moveTo(page, DEAK);
    await open(page);
    await installed(page);
    await cutNetwork(context, site);
    await page.goto("/statue/chief-worm");
    await tap(page, "Take me there");
    await expect(text(page, /^(1\.9|2\.0) km to walk · \d\d min$/)).toBeVisible();
    await expect(button(page, /^Chief Worm, /)).toBeInViewport();
    await expectAccessible(page);

    for (const [lat, lon, words] of [
      [47.49742, 19.0496, /right.*Dorottya utca/],
      [47.49927, 19.04689, /left.*Chain Bridge/],
      [47.49981, 19.03986, /right.*Jégverem utca/],
    ]) {
      await turnUpAt(page, { lat, lon });
      await expect(instruction(page, words)).toBeInViewport();
    }
    // A phone that has come to rest may send no second fix.
    await moveTo(page, worm);
    await expect(instruction(page, "Look for Chief Worm")).toBeVisible({ timeout: 25_000 });
    await expect(text(page, worm.looksLike)).toBeInViewport();
    await tap(page, "Radar");
    await expect(text(page, "You're here! Mark as found")).toBeVisible();
  },
);

installedTest(
  "the castle district is walked offline, by location, from start to finish",
  async ({ page, context, site }) => {
    installedTest.slow();
    const walk = walkOf("castle-district");
    const statues = statuesOf(walk);

    await moveTo(page, offsetPoint(statues[0], -200, 0));
    await open(page, "/walks");
    await expect(card(page, walk)).toContainText("200 m to the start");
    await card(page, walk).click();
    await installed(page);
    await cutNetwork(context, site);
    await page.reload();
    await tap(page, "Start walk");
    await expect(text(page, /^Stop 1 of 6 · \d+ m$/)).toBeVisible();

    for (const [index, stop] of walk.stops.entries()) {
      if (stop.atMetres - walk.stops[index - 1]?.atMetres > 500) {
        await turnUpAt(
          page,
          markAt(trackOf({ line: walk.routeGeoJson.coordinates }), stop.atMetres - 250),
        );
        await expect(text(page, new RegExp(`^Stop ${index + 1} of 6 · 2[3-7]0 m$`))).toBeVisible();
      }
      await turnUpAt(page, statues[index]);
      await expect(instruction(page, `Look for ${statues[index].title}`)).toBeVisible();
      await expect(text(page, stop.lookFor)).toBeInViewport();
      await expect(button(page, new RegExp(`^Stop ${index + 1}: `))).toBeInViewport();

      if (index === 2) {
        // East of the quay there is only the river.
        await turnUpAt(page, offsetPoint(statues[index], 100, 0));
        await moveTo(page, offsetPoint(statues[index], 102, 0));
        await expect(text(page, /^Head west for 100 m/)).toBeVisible();
        await expectAccessible(page);
        await turnUpAt(page, statues[index]);
        await expect(instruction(page, "Look for")).toBeVisible();
      }
      await logFind(page);
    }
    await expect(text(page, "Completed")).toBeVisible();
    expect((await storedRecords(page)).walks[walk.id].state).toBe("COMPLETED");
  },
);

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} points, the map between banner and card has 55% of the screen`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await moveTo(page, DEAK);
    await open(page, "/walk/city-centre");
    await tap(page, "Start walk");
    await expect(text(page, /Walk it from the other end$/)).toBeVisible();
    const banner = await page.getByRole("region", { name: "Next instruction" }).boundingBox();
    const sheet = await page.getByRole("region", { name: "Guidance" }).boundingBox();
    expect((sheet.y - banner.y - banner.height) / viewport.height).toBeGreaterThanOrEqual(0.55);
    expect(await layoutFaults(page)).toEqual([]);

    await tap(page, /Show more$/);
    await expect(button(page, "Mark as found")).toBeInViewport();
    await expectAccessible(page);
  });
}

test("map and list select each other, directions unfold, and the route downloads", async ({
  page,
}) => {
  const walk = walkOf("seventh-district");
  const [lastStop, lastNumber] = [walk.stops.at(-1), walk.stops.length];
  await open(page, "/walk/seventh-district");
  await tap(page, new RegExp(`^Stop ${lastNumber}: `));
  await expect(text(page, lastStop.story)).toBeInViewport();

  await tap(page, /^1\. /);
  await expect(text(page, lastStop.story)).toBeHidden();
  await expect(button(page, /^Stop 1: /)).toBeInViewport();
  await expect(button(page, new RegExp(`^Stop ${lastNumber}: `))).toBeHidden();

  await tap(page, /Directions to stop 2$/);
  await expect(text(page, /^Head .* along /)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await tap(page, "Export GPX");
  expect((await download).suggestedFilename()).toBe("seventh-district.gpx");
  expect(readFileSync(await (await download).path(), "utf8")).toContain(walk.title);
});
