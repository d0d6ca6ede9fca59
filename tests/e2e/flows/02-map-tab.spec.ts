import { expectAccessible, layoutFaults } from "../support/accessibility";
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

/** The labels of the controls that overlap one of the elements, or an edge that one of them crosses. */
const obstaclesTo = (elements) =>
  elements.evaluateAll((all) => {
    const controls = [
      ...document.querySelectorAll("button, input, [role=checkbox], [role=radio], [role=region]"),
    ].filter((control) => !control.closest(".map-frame") && control.checkVisibility());
    if (all.length === 0) return ["nothing to look at"];
    return all.flatMap((element) => {
      const a = element.getBoundingClientRect();
      if (a.left < 0 || a.top < 0 || a.right > innerWidth || a.bottom > innerHeight) return "edge";
      return controls
        .filter((control) => !control.contains(element))
        .filter((control) => {
          const b = control.getBoundingClientRect();
          return (
            a.left < b.right - 1 &&
            b.left < a.right - 1 &&
            a.top < b.bottom - 1 &&
            b.top < a.bottom - 1
          );
        })
        .map((control) => `${control.ariaLabel} over ${element.ariaLabel}`);
    });
  });

const expectInTheClear = (elements) => expect.poll(() => obstaclesTo(elements)).toEqual([]);

const DEAK_TER = { lat: 47.4979, lon: 19.0547 };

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
  await expect(button(sheet(page, "The Good Soldier"), /to my list$/)).toBeFocused();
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
  await page.getByRole("checkbox", { name: "My list" }).focus();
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
  await expect(dot).toBeVisible();
  // The guide map's names are the last part of the screen to arrive.
  await expect(page.locator('.map-labels [data-text="Parliament"]')).toBeAttached();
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

test("with no tile source the banner shows only offline, and leads to the guide map being ready", async ({
  page,
  context,
}) => {
  await open(page, "/more");
  await expect(button(page, /^Download offline map/)).toBeVisible();
  await openTab(page, "Map");
  await expect(map(page).getByRole("button").first()).toBeAttached();
  await expect(text(page, "Map tiles unavailable offline")).toBeHidden();
  await context.setOffline(true);
  await tap(page, /^Map tiles unavailable offline/);
  await expect(text(page, "Ready")).toBeVisible();
  await expect(text(page, /^Full street maps are not part of this version/)).toBeVisible();
});

for (const [width, height] of [
  [390, 844],
  [360, 740],
  [320, 568],
])
  test(`at ${width}x${height} the filters fit in 150 points, and no control overlaps another`, async ({
    page,
  }) => {
    const controls = page.locator(
      "main :is(button, input, [role=checkbox], [role=radio]):not(.map-frame *):visible",
    );
    await page.setViewportSize({ width, height });
    await seedRecords(page, { settings: { filterDistricts: ["budapest-8"] } });
    await open(page);
    const last = await page.getByRole("checkbox", { name: "My list" }).boundingBox();
    expect(last.y + last.height).toBeLessThanOrEqual(150);
    await expectInTheClear(controls);

    await tap(page, "Clear filters");
    // It has an approximate pin, a caution and a long note.
    await page.getByRole("searchbox").fill("susu");
    await page.keyboard.press("Enter");
    await expect(button(page, "Take me there")).toBeInViewport({ ratio: 1 });
    await expect(button(page, "Details")).toBeInViewport({ ratio: 1 });
    await expectInTheClear(controls);
    await expectInTheClear(button(map(page), /^Süsü/));
    expect(await layoutFaults(page)).toEqual([]);
  });

test("a district's matches are framed clear of every control", async ({ page }) => {
  const wanted = statues.filter((s) => s.category === "CULTURE" && s.districtId === "budapest-8");
  await open(page);
  await check(page, /^Culture/);
  await chooseDistrict(page, /^District VIII · /);
  await expect.poll(() => statuesOnMap(page)).toBe(wanted.length);
  await expectInTheClear(map(page).getByRole("button"));
});

test("Nearest not found and Show my position frame the user with the statue", async ({ page }) => {
  const both = page.getByLabel("Your position").or(button(map(page), /^Garfield/));
  await page.emulateMedia({ reducedMotion: "reduce" });
  await seedRecords(page, { starred: ["garfield"], settings: { filterStarred: true } });
  await moveTo(page, DEAK_TER);
  await open(page);
  await tap(page, "Nearest not found");
  await expect(sheet(page, "Garfield")).toBeVisible();
  await expect(both).toHaveCount(2);
  await expectInTheClear(both);

  await tap(page, "Zoom in");
  await tap(page, "Zoom in");
  await expect(button(map(page), /^Garfield/)).not.toBeInViewport();
  await tap(page, "Show my position");
  await expect(both).toHaveCount(2);
  await expectInTheClear(both);

  await tap(page, "Show my position");
  await expect(button(map(page), /^Garfield/)).not.toBeInViewport();
  await expectInTheClear(page.getByLabel("Your position"));
});

test("the list returns to its top when a filter changes, and puts gone statues last", async ({
  page,
}) => {
  const list = page.getByRole("group", { name: "Statues", exact: true });
  await seedRecords(page, { settings: { filterDistricts: ["budapest-5"] } });
  await open(page);
  await tap(page, "Show as list");
  await expect(button(list, / · /).last()).toContainText("Removed/Stolen");
  await button(list, / · /).last().scrollIntoViewIfNeeded();
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
  await page.getByRole("radio", { name: "Not found" }).click();
  await expect.poll(() => list.evaluate(({ scrollTop }) => scrollTop)).toBe(0);
});

test("a place is offered before its statues, and lists them on an accessible sheet", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await open(page);
  await page.getByRole("searchbox").fill("Chain Bridge");
  const first = page.getByRole("group", { name: "Search results" }).getByRole("button").first();
  await expect(first).toContainText("Bridge · Budapest");
  await expectAccessible(page);
  await first.click();
  await expect(sheet(page, "Chain Bridge")).toContainText(/\d+ statues near it/);
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await expectAccessible(page);
});
