import { button, open, openTab, text } from "../support/app";
import { cutNetwork, installed, publishNewBuild, test } from "../support/site";
import { expect } from "../support/test";

const entryScript = (page) => page.locator("script[src*=index]").getAttribute("src");

test("after one visit, every route loads with no network", async ({ page, context, site }) => {
  await open(page, "/");
  await installed(page);
  const devtools = await context.newCDPSession(page);
  expect((await devtools.send("Page.getAppManifest")).errors).toEqual([]);
  await devtools.send("Network.clearBrowserCache");
  await cutNetwork(context, site);

  for (const [path, title] of [
    ["/walks", "Walks"],
    ["/finds", "My Finds"],
    ["/offline-maps", "Download offline map"],
    ["/no/such.page", "Not found"],
  ]) {
    await page.goto(path);
    await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
  }
  await page.goto("/statue/chief-worm");
  await expect(button(page, "Mark as found")).toBeVisible();
  const picture = page.locator("img[src*=chief-worm]").first();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test.describe("with no tiles", () => {
  test.use({ expectedError: /^$/ });

  test("the app outlives its server without a console error", async ({ page, site }) => {
    await site.stop();
    await site.start({ tiles: false });
    await open(page, "/");
    await installed(page);
    await site.stop();
    await page.reload();
    await expect(text(page, /^\d+ of \d+ shown$/)).toBeVisible();
  });
});

test("a link to any screen installs the app, and a silent server does not hold it up", async ({
  page,
  site,
}) => {
  await open(page, "/badges");
  await installed(page);
  site.ignores = () => true;
  await page.goto("/");
  await expect(text(page, /^\d+ of \d+ shown$/)).toBeVisible();
});

test("a new build starts at the next launch, and an open page carries on", async ({
  page,
  context,
  site,
}) => {
  await open(page, "/");
  await installed(page);
  const oldEntry = await entryScript(page);
  await page.getByLabel("Search statues").fill("half-typed");
  await page.evaluate(
    () => (navigator.serviceWorker.oncontrollerchange = () => (window.updated = true)),
  );

  const oldScripts = publishNewBuild(site);
  const relaunched = await context.newPage();
  await relaunched.goto("/");
  const newEntry = await entryScript(relaunched);
  expect(newEntry).not.toBe(oldEntry);
  await page.bringToFront();
  await page.waitForFunction(() => window.updated);

  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await expect(page.getByLabel("Search statues")).toHaveValue("half-typed");
  for (const script of oldScripts)
    expect(await page.evaluate(async (url) => (await fetch(url)).status, script)).toBe(200);
  await openTab(page, "Walks");
  await expect(page.getByRole("heading", { name: "Walks", exact: true })).toBeVisible();

  await cutNetwork(context, site);
  await page.reload();
  expect(await entryScript(page)).toBe(newEntry);
  await expect(page.getByRole("heading", { name: "Walks", exact: true })).toBeVisible();
});
