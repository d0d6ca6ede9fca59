import { button, open, openTab, tap, text } from "../support/app";
import { statues } from "../support/catalogue";
import { logFind } from "../support/finds";
import { moveTo } from "../support/position";
import { seedRecords } from "../support/records";
import { expect, test } from "../support/test";

const counter = (page, shown) => text(page, `${shown} of ${statues.length} shown`);
const map = (page) => page.getByRole("group", { name: "Map of the statues" });
const sheet = (page, name) => page.getByRole("region", { name });
const check = (page, name) => page.getByRole("checkbox", { name }).click();

/** How many statues the markers stand for. */
const statuesOnMap = (page) =>
  map(page)
    .getByRole("button")
    .evaluateAll((markers) =>
      markers.reduce((sum, { ariaLabel }) => sum + (parseInt(ariaLabel) || 1), 0),
    );

async function chooseDistrict(page, name) {
  await tap(page, /^Districts/);
  await check(page, name);
  await tap(page, /^Show \d+ statue/);
}

test("check 2: a category and a district filter the pins, and outlast a restart", async ({
  page,
}) => {
  const wanted = statues.filter(
    (s) => s.category === "FAIRY_TALE" && s.districtId === "budapest-1",
  );
  async function expectFiltered() {
    await expect(counter(page, wanted.length)).toBeVisible();
    await expect.poll(() => statuesOnMap(page)).toBe(wanted.length);
    await expect(button(map(page), /History|Culture/)).toHaveCount(0);
  }
  await open(page);
  await expect(counter(page, statues.length)).toBeVisible();
  await check(page, /^Fairy Tale/);
  await chooseDistrict(page, /^District I · /);
  await expectFiltered();
  await page.reload();
  await expectFiltered();
});

test("a district off screen comes into view, and the camera outlasts a tab change and a restart", async ({
  page,
}) => {
  const pin = button(map(page), /^LeoNóra/);
  await open(page);
  await chooseDistrict(page, /^Veszprém, /);
  await tap(page, "Clear filters");
  await pin.click({ trial: true });
  const place = await pin.boundingBox();
  await openTab(page, "Badges");
  await openTab(page, "Map");
  await expect.poll(() => pin.boundingBox()).toEqual(place);
  await page.reload();
  await expect.poll(() => pin.boundingBox()).toEqual(place);
});

test("a search flies to its pin by keyboard alone, and the sheet leads on", async ({ page }) => {
  await open(page);
  await page.getByRole("searchbox").pressSequentially("svejk");
  await page.keyboard.press("Enter");
  await expect(button(map(page), /^The Good Soldier/)).toBeInViewport();
  await page.keyboard.press("Tab");
  await expect(button(sheet(page, "The Good Soldier"), "Close")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(sheet(page, "The Good Soldier")).toBeHidden();
});

test("the filters answer to the space bar", async ({ page }) => {
  await open(page);
  await page.getByRole("checkbox", { name: /^History/ }).press("Space");
  await expect(counter(page, statues.filter((s) => s.category === "HISTORY").length)).toBeVisible();
  await page.getByRole("radio", { name: "Found", exact: true }).press("Space");
  await expect(counter(page, 0)).toBeVisible();
});

test("the sheet closes when dragged down, and opens the details when dragged up", async ({
  page,
}) => {
  async function drag(distance) {
    await sheet(page, "Sad Tank").getByRole("heading").hover();
    const { x, y } = await sheet(page, "Sad Tank").getByRole("heading").boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + distance, { steps: 4 });
    await page.mouse.up();
  }
  await moveTo(
    page,
    statues.find((s) => s.id === "sad-tank"),
  );
  await open(page);
  await tap(page, "Nearest not found");
  await drag(120);
  await expect(sheet(page, "Sad Tank")).toBeHidden();
  await tap(page, "Nearest not found");
  await drag(-120);
  await expect(page).toHaveURL("/statue/sad-tank");
});

test("the list puts the nearest first, and a detail page leads back to the map", async ({
  page,
}) => {
  await seedRecords(page, { finds: ["garfield"] });
  await moveTo(
    page,
    statues.find((s) => s.id === "garfield"),
  );
  await open(page);
  await tap(page, "Show as list");
  const first = page
    .getByRole("group", { name: "Statues", exact: true })
    .getByRole("button")
    .first();
  await expect(first).toContainText(/Garfield.*0 m.*Found/);
  await first.click();
  await tap(page, "View on map");
  await expect(button(map(page), /^Garfield.*, found$/)).toBeInViewport();
});

test("the keyboard passes over the map while the list covers it", async ({ page }) => {
  await open(page);
  await tap(page, "Show as list");
  const list = page.getByRole("group", { name: "Statues", exact: true });
  await expect(list).toBeVisible();
  await page.getByRole("radio", { name: "Not found" }).focus();
  await page.keyboard.press("Tab");
  await expect(list.getByRole("button").first()).toBeFocused();
});

test("walking directions open in a new tab", async ({ page }) => {
  await page.addInitScript(
    () => (window.open = (url, target) => (window.opened = { url, target })),
  );
  await open(page, "/statue/chief-worm");
  await tap(page, "Open in walking directions");
  expect(await page.evaluate(() => window.opened)).toEqual({
    url: "https://www.google.com/maps/dir/?api=1&destination=47.502405,19.03992&travelmode=walking",
    target: "_blank",
  });
});

test("the main job: filter, log a find, finish a walk, and lose nothing at a reload", async ({
  page,
}) => {
  await page.goto("/");
  await tap(page, "Skip");
  await check(page, /^Fairy Tale/);
  await chooseDistrict(page, /^District I · /);
  await tap(page, "Zoom in");
  await tap(page, "Chief Worm, Fairy Tale, not found");
  await tap(page, "Details");
  await logFind(page, { note: "Wearing a scarf" });
  await tap(page, "Back");

  await openTab(page, "Walks");
  await tap(page, /Veszprém/);
  await tap(page, "Start walk");
  for (let stop = 0; stop < 3; stop++) await logFind(page);
  await expect(text(page, "Completed")).toBeVisible();

  await page.reload();
  await expect(text(page, "Completed")).toBeVisible();
  await page.goto("/");
  await tap(page, "Chief Worm, Fairy Tale, found");
  await tap(page, "Details");
  await expect(text(page, "Wearing a scarf")).toBeVisible();
});

test("a new position redraws the dot and its circle, and nothing else", async ({ page }) => {
  await moveTo(page, { lat: 47.5, lon: 19.05 });
  await open(page);
  const dot = page.getByLabel("Your position");
  await expect(text(page, "Map tiles unavailable offline")).toBeVisible();
  await expect(dot).toBeVisible();
  const { y } = await dot.boundingBox();
  const redrawn = await page.evaluateHandle(() => {
    const others = [];
    const isPosition = (node) => node.closest?.(".map-shapes, .map-pinned:not(button)");
    new MutationObserver((changes) =>
      others.push(
        ...changes
          .filter(({ target }) => !isPosition(target))
          .map(({ target }) => target.outerHTML ?? target.data),
      ),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return others;
  });
  await moveTo(page, { lat: 47.505, lon: 19.05 });
  await expect.poll(async () => (await dot.boundingBox()).y).toBeLessThan(y - 20);
  expect(await redrawn.jsonValue()).toEqual([]);
});

test("the grid's banner leads to why there are no streets", async ({ page }) => {
  await open(page);
  await tap(page, /^Map tiles unavailable offline/);
  await expect(text(page, "Downloads are unavailable")).toBeVisible();
});
