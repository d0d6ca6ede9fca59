import { offsetPoint } from "../../../packages/core/src/geo/sphere";
import { expectAccessible, layoutFaults } from "../support/accessibility";
import { button, openTab, tap, text } from "../support/app";
import { statueOf, walks } from "../support/catalogue";
import { choosePhotos, logFind, noteField, picture, saveFind } from "../support/finds";
import { face, moveTo } from "../support/position";
import { storedRecords } from "../support/records";
import { cutNetwork, installed, test } from "../support/site";
import { expect } from "../support/test";

const DEAK = { lat: 47.4979, lon: 19.0547 };
const WALK = walks.find(({ id }) => id === "veszprem");

const DISPLAYS = [
  { name: "320 wide", viewport: { width: 320, height: 568 }, colorScheme: "light" },
  {
    name: "desktop, dark",
    viewport: { width: 1280, height: 800 },
    colorScheme: "dark",
    tiles: true,
  },
  { name: "200% text", viewport: { width: 390, height: 844 }, colorScheme: "light", fontSize: 32 },
];

async function arrive(page, look, tiles) {
  await page.goto("/");
  for (const onwards of ["Next", "Next", "Continue"]) {
    await look("onboarding", button(page, onwards));
    await tap(page, onwards);
  }
  await look("map", button(page, "Make me a walk"));
  await openTab(page, "My Finds");
  await look("no finds", button(page, "Open the map"));
  await openTab(page, "More");
  await look("more", button(page, "Disclaimer"));
  for (const title of ["About the Sculptor", "Disclaimer", "Privacy statement", "Credits"]) {
    await tap(page, new RegExp(`^${title}`));
    await look(title, button(page, "Back"));
    await tap(page, "Back");
  }
  await tap(page, /^Download offline map/);
  if (tiles) await tap(page, "Download Budapest map");
  await look("offline maps", text(page, tiles ? /^Downloaded · \d/ : /not part of this version/));
  await tap(page, "Back");
}

async function browse(page, look) {
  await openTab(page, "Map");
  await tap(page, "Legend");
  await look("legend", text(page, /main streets and walking paths only/));
  await tap(page, "Close");
  await tap(page, "Districts");
  await page.getByRole("checkbox", { name: /^District V ·/ }).click();
  await look("districts", text(page, "Abroad"));
  await tap(page, /^Show \d+ statues/);
  await tap(page, "Show as list");
  await look("list", text(page, "Nearest first"));
  await tap(page, "Show as map");
  await page.getByRole("searchbox").fill("qqq");
  await look("no match", button(page, "Start again"));
  await page.getByRole("searchbox").fill("axe");
  await look("suggestions", page.getByLabel("Search results"));
  await page.keyboard.press("Enter");
  await look("preview", button(page, "Details"));
  await tap(page, "Details");
  await look("statue", button(page, "View on map"));
  await tap(page, "Take me there");
  await look("directions", text(page, /to walk · \d+ min$/));
  await tap(page, "Back");
  await tap(page, "Back");
}

async function makeAWalk(page, look) {
  await openTab(page, "Walks");
  await tap(page, /^Make me a walk/);
  await look("planner", text(page, /^\d+ stops · /));
  await tap(page, /^Keep/);
  await look("made walk", button(page, "Export GPX"));
  await tap(page, "Back");
}

async function findWithRadar(page, look, statue) {
  await look("walking", text(page, /^Stop 1 of/));
  await tap(page, /Show more$/);
  await look("stops", button(page, /Show less$/));
  await tap(page, "Radar");
  await face(page, 150);
  await look("radar", text(page, "40 m"));
  await page.getByRole("switch", { name: "Camera view" }).click();
  await moveTo(page, offsetPoint(statue, 0, 5));
  await expect(page.locator("video")).toBeInViewport({ ratio: 0.5 });
  await look("camera view", button(page, /^You're here/));
  await tap(page, /^You're here/);
  await noteField(page).fill("Smaller than we thought.");
  await choosePhotos(page, [picture(90), picture(170)]);
  await look("log", button(page, "View photo 2"));
  await tap(page, "View photo 1");
  await look("photo", text(page, "Photo 1 of 2"));
  await tap(page, "Close");
  await saveFind(page);
}

async function followAWalk(page, look) {
  const statues = WALK.stopIds.map(statueOf);
  const card = button(page, new RegExp(`^${WALK.title}`));
  await moveTo(page, offsetPoint(statues[0], 0, 40));
  await look("walks", card.filter({ hasText: "40 m to the start" }));
  await card.click();
  await look("walk", button(page, "Export GPX"));
  await tap(page, "Start walk");
  for (const statue of statues) {
    await expect(page.getByRole("heading", { name: statue.title })).toBeVisible();
    if (statue === statues[0]) await findWithRadar(page, look, statue);
    else await logFind(page, { photos: [picture()] });
  }
  await look("completed", text(page, "Completed"));
  await tap(page, "Choose another walk");
}

async function lookBack(page, look) {
  await openTab(page, "My Finds");
  await look("finds", text(page, "statues found"));
  await openTab(page, "Badges");
  await look("badges", page.getByLabel(/^First walk\. Earned/));
  await openTab(page, "More");
  const download = page.waitForEvent("download");
  await tap(page, "Export my data");
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await tap(page, "Delete all my data");
  await look("question", button(page, "Cancel"));
  await tap(page, "Cancel");
}

for (const { name, fontSize = 16, tiles = false, ...display } of DISPLAYS)
  test.describe(name, () => {
    test.use({ ...display, reducedMotion: "reduce", actionTimeout: 15_000 });

    test("a day offline passes every screen, and each is accessible", async ({
      page,
      context,
      site,
    }) => {
      // axe takes seconds on each of thirty screens.
      test.setTimeout(900_000);
      let screens = 0;
      async function look(screen, landmark) {
        await expect(landmark).toBeVisible();
        await test.step(screen, async () => {
          await expectAccessible(page);
          expect.soft(await layoutFaults(page), screen).toEqual([]);
        });
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${name}/${++screens} ${screen}.png`,
          });
      }
      const devtools = await context.newCDPSession(page);
      await devtools.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
      await context.grantPermissions(["camera"]);
      await moveTo(page, DEAK);
      await site.stop();
      await site.start({ tiles });

      await arrive(page, look, tiles);
      await expect(text(page, "Disclaimer")).toHaveCSS("font-size", `${(14 * fontSize) / 16}px`);
      await installed(page);
      await cutNetwork(context, site);
      await expect(text(page, "Offline")).toBeVisible();
      await browse(page, look);
      await makeAWalk(page, look);
      await followAWalk(page, look);
      await lookBack(page, look);

      const { walks: progress } = await storedRecords(page);
      expect(progress[WALK.id].state).toBe("COMPLETED");
    });
  });
