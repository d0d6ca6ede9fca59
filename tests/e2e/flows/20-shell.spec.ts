import { expectAccessible } from "../support/accessibility";
import { open, openTab, tap, text } from "../support/app";
import { expect, test } from "../support/test";

test("an unknown link explains itself and leads to the map", async ({ page }) => {
  await open(page, "/no/such/page");
  await expect(text(page, "This page is not in the guide")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Open the map");
  await openTab(page, "Walks");
  await expect(page).toHaveURL("/walks");
});

test.describe("when a screen cannot be fetched", () => {
  test.use({ expectedError: /net::ERR_FAILED|AsyncRequireError|Loading module/ });

  test("the crash page says so, and Try again recovers", async ({ page }) => {
    await page.route(/laterChunk/, (route) => route.abort());
    await open(page, "/walks");
    await expect(text(page, "This screen could not be shown")).toBeVisible();
    await expectAccessible(page);
    await page.unrouteAll();
    await tap(page, "Try again");
    await openTab(page, "Walks");
    await expect(page.getByRole("heading", { name: "Walks" })).toBeVisible();
  });
});
