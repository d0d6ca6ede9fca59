import { readFileSync } from "node:fs";
import { offsetPoint } from "../../../packages/core/src/geo/sphere";
import { markAt, trackOf } from "../../../packages/core/src/guidance/track";
import { expectAccessible } from "../support/accessibility";
import { button, open, openTab, tap, text } from "../support/app";
import { statueOf, walks } from "../support/catalogue";
import { logFind } from "../support/finds";
import { denyLocation, moveTo } from "../support/position";
import { storedRecords } from "../support/records";
import { cutNetwork, installed, test as installedTest } from "../support/site";
import { expect, test } from "../support/test";

const walkOf = (id) => walks.find((walk) => walk.id === id);
const statuesOf = ({ stopIds }) => stopIds.map(statueOf);
const card = (page, { title }) => button(page, new RegExp(`^${title}`));

test("check 9: logging all three stops completes the walk and earns First walk", async ({
  page,
}) => {
  const walk = walkOf("veszprem");
  await denyLocation(page);
  await open(page, "/walks");
  await card(page, walk).click();
  await tap(page, "Start walk");
  for (const [index, { title }] of statuesOf(walk).entries()) {
    await expect(button(page, `${index + 1}. ${title}, Next stop`)).toBeVisible();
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
  "the castle district is walked offline, by location, from start to finish",
  async ({ page, context, site }) => {
    installedTest.slow();
    const walk = walkOf("castle-district");
    const statues = statuesOf(walk);
    const along = (metres) => markAt(trackOf(walk), metres);
    const instruction = (words) => page.getByRole("status").filter({ hasText: words });

    await moveTo(page, offsetPoint(statues[0], 0, 600));
    await open(page, "/walks");
    await expect(card(page, walk)).toContainText("600 m to the start");
    await card(page, walk).click();
    await installed(page);
    await cutNetwork(context, site);
    await page.reload();
    await tap(page, "Start walk");
    await expect(instruction("Head south to the start")).toBeVisible();
    await expect(text(page, "Map tiles unavailable offline")).toBeVisible();

    for (const [index, stop] of walk.stops.entries()) {
      const [departure, ...turns] = walk.legs[index - 1]?.steps ?? [];
      if (departure) await expect(instruction(departure.text)).toBeVisible();
      // A turn just before the statue gives way to the hint for finding it.
      for (const turn of turns.filter(({ atMetres }) => atMetres < stop.atMetres - 120)) {
        await moveTo(page, along(turn.atMetres - 20), 0);
        await moveTo(page, along(turn.atMetres - 2), 0);
        // Turns a few metres apart share the banner.
        await expect(page.getByText(turn.text).first()).toBeInViewport();
      }
      await moveTo(page, statues[index]);
      await expect(instruction(`Look for ${statues[index].title}`)).toBeVisible();
      await expect(text(page, stop.lookFor)).toBeInViewport();
      await expect(button(page, new RegExp(`^Stop ${index + 1}: `))).toBeInViewport();

      if (index === 2) {
        // East of the quay there is only the river.
        for (const metres of [150, 155]) await moveTo(page, offsetPoint(statues[index], metres, 0));
        await expect(instruction("Off route")).toBeVisible();
        await expect(text(page, "Head west to rejoin it")).toBeVisible();
        await expectAccessible(page);
        await moveTo(page, along(stop.atMetres));
      }
      await logFind(page);
    }
    await expect(text(page, "Completed")).toBeVisible();
    expect((await storedRecords(page)).walks[walk.id].state).toBe("COMPLETED");
  },
);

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
  await expect(text(page, walk.legs[0].steps[0].text)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await tap(page, "Export GPX");
  expect((await download).suggestedFilename()).toBe("seventh-district.gpx");
  expect(readFileSync(await (await download).path(), "utf8")).toContain(walk.title);
});
