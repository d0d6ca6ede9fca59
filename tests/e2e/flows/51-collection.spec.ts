import { button, open, openTab, tap, text } from "../support/app";
import { photoOf, seedRecords, storedRecords } from "../support/records";
import { expect, test } from "../support/test";

test("check 1: a fresh install has no finds, and every badge is locked", async ({ page }) => {
  await page.goto("/");
  await tap(page, "Skip");
  await openTab(page, "My Finds");
  await expect(text(page, "No finds yet. Open the map and start hunting.")).toBeVisible();
  await openTab(page, "Badges");
  await expect(page.getByRole("listitem")).toHaveCount(14);
  await expect(page.getByRole("listitem", { name: /, locked\. 0\// })).toHaveCount(14);
});

test("the map loads under onboarding, out of the keyboard's reach", async ({ page }) => {
  await page.goto("/");
  const welcome = page.getByRole("dialog", { name: "Welcome" });
  await expect(page.getByLabel(/statues, zoom in$/).first()).toBeAttached();
  await expect(page.getByRole("tab")).toHaveCount(0);
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press("Tab");
    await expect(welcome.locator(":focus")).toHaveCount(1);
  }

  await tap(page, "Next");
  await tap(page, "Next");
  await expect(text(page, /no tie to Mihály Kolodko/)).toBeVisible();
  await tap(page, "Continue");
  await expect(button(page, /statues, zoom in$/).first()).toBeVisible();
  // A setting shows at once and is saved behind.
  await expect.poll(async () => (await storedRecords(page)).settings?.onboardingDone).toBe(true);
  await page.reload();
  await expect(page.getByRole("tab")).toHaveCount(5);
});

test("a link opened on the first launch still reaches its target", async ({ page }) => {
  await page.goto("/statue/chief-worm");
  await tap(page, "Skip");
  await expect(button(page, "Mark as found")).toBeVisible();
  await expect(page).toHaveURL("/statue/chief-worm");
});

test("a thousand finds mount a screenful at a time, and an archived one can be deleted", async ({
  page,
}) => {
  const finds = Array.from({ length: 1000 }, (_, serial) => ({
    statueId: `lost-${serial}`,
    note: `Note ${serial}`,
    createdAt: new Date(Date.UTC(2024, 4, 4, 0, serial)).toISOString(),
    photos: [photoOf(`lost-${serial}`, serial)],
  }));
  await seedRecords(page, { finds });
  await open(page, "/finds");
  const tiles = button(page, /^lost-\d+, \d/);
  await expect(text(page, "Archived")).toBeVisible();
  for (let serial = 999; serial > 970; serial -= 2)
    await button(page, new RegExp(`^lost-${serial},`)).scrollIntoViewIfNeeded();
  expect(await tiles.count()).toBeLessThan(40);

  await tap(page, /^lost-970,/);
  await expect(text(page, "Note 970")).toBeVisible();
  await tap(page, "Delete find");
  await tap(page, "Delete");
  await expect(text(page, "999 archived")).toBeAttached();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
