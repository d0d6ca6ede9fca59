import places from "../../../packages/catalogue/data/places.json" with { type: "json" };
import { offsetPoint } from "../../../packages/core/src/geo/sphere";
import { expectAccessible, layoutFaults } from "../support/accessibility";
import { button, open, tap, text } from "../support/app";
import { statueOf } from "../support/catalogue";
import { logFind } from "../support/finds";
import { denyLocation, moveTo } from "../support/position";
import { storedRecords } from "../support/records";
import { cutNetwork, installed, test as installedTest } from "../support/site";
import { expect, test } from "../support/test";

const deakSquare = places.find(({ id }) => id === "deak-square");

/** Guidance takes one far fix for a jump of GPS, and believes a second beside it. */
async function walkTo(page, point) {
  for (const spot of [offsetPoint(point, 2, 0), point]) {
    await moveTo(page, spot);
    await page.evaluate(
      (lon) =>
        new Promise((delivered) => {
          const watch = navigator.geolocation.watchPosition(
            ({ coords }) => {
              if (coords.longitude === lon) delivered(navigator.geolocation.clearWatch(watch));
            },
            null,
            { maximumAge: Infinity },
          );
        }),
      spot.lon,
    );
  }
}

installedTest(
  "offline, a 1 h loop from Deák tér outlasts a restart and a missing statue, and leads back",
  async ({ page, context, site }) => {
    installedTest.slow();
    await site.stop();
    await site.start({ tiles: false });
    await moveTo(page, deakSquare);
    await open(page);
    await installed(page);
    await cutNetwork(context, site);
    await page.reload();

    await tap(page, "Make me a walk");
    await page.getByRole("checkbox", { name: "End where I start" }).click();
    await expect(button(page, /^From here/)).toBeVisible();
    await expect(text(page, /^5 stops · 2\.\d km · 5\d min$/)).toBeVisible();
    await expectAccessible(page);
    await tap(page, "Start walk");
    await expect(page).toHaveURL(/\/walk\/made-/);
    const [{ title, stopIds }] = Object.values((await storedRecords(page)).madeWalks);

    for (const [index, statue] of stopIds.map(statueOf).entries()) {
      if (index === 2) {
        await page.goto("/");
        await tap(page, new RegExp(`^Return to walk: ${title}`));
      }
      await expect(page.getByRole("heading", { name: statue.title, level: 1 })).toBeVisible();
      await walkTo(page, statue);
      await expect(text(page, `Look for ${statue.title}`)).toBeVisible();
      if (index === 3) await tap(page, "Couldn't find it");
      else await logFind(page);
    }
    await expect(page.getByRole("heading", { name: "Back to the start" })).toBeVisible();
    await expect(text(page, /^[\d.]+ k?m to walk/)).toBeVisible();
    await walkTo(page, deakSquare);
    await expect(text(page, "You have arrived")).toBeVisible();
    await tap(page, "Finish");
    await expect(page.getByRole("heading", { name: "4 of 5 found" })).toBeVisible();
    const { finds, missed } = await storedRecords(page);
    expect([Object.keys(finds).length, Object.keys(missed)]).toEqual([4, [stopIds[3]]]);
  },
);

test("on a small phone with location off, a Fairy Tale walk is planned, kept and renamed", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await denyLocation(page);
  await open(page, "/plan?minutes=120&back=nonsense");
  await tap(page, /^From Deák Ferenc tér/);
  await page.getByLabel("Search stations and places").fill("szell");
  await tap(page, /^Széll Kálmán tér/);
  await tap(page, /^All statues/);
  await page.getByRole("checkbox", { name: "Fairy Tale" }).click();
  await expectAccessible(page);
  await tap(page, /^Done/);
  await expect(button(page, /^Drop /).first()).toHaveAccessibleName(/Mekk Elek/);
  expect(await layoutFaults(page)).toEqual([]);

  await tap(page, "Keep for later");
  await tap(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("<i>Sunday</i> with Zoë");
  await page.keyboard.press("Escape");
  await tap(page, "Keep editing");
  await tap(page, "Save name");
  await expect(page.getByRole("heading", { name: "<i>Sunday</i> with Zoë" })).toBeVisible();
  await page.goto("/walks");
  await expect(button(page, /^<i>Sunday<\/i> with Zoë/)).toBeVisible();
  await expectAccessible(page);
});
