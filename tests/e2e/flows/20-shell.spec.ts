import { expectAccessible } from "../support/accessibility";
import { button, open, openTab, tap, text } from "../support/app";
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
    await page.route(/screens-/, (route) => route.abort());
    await open(page, "/walks");
    await expect(text(page, "This screen could not be shown")).toBeVisible();
    await expectAccessible(page);
    await page.unrouteAll();
    await tap(page, "Try again");
    await openTab(page, "Walks");
    await expect(page.getByRole("heading", { name: "Walks", level: 1 })).toBeVisible();
  });
});

test("Back returns to where the page was scrolled, and the keyboard to what it opened", async ({
  page,
}) => {
  await open(page, "/walks");
  const lastWalk = button(page, /0\/\d+ found$/).nth(6);
  await lastWalk.press("Enter");
  await expect(button(page, "Start walk")).toBeVisible();
  await page.keyboard.press("Tab");
  await expect(button(page, "Back")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(lastWalk).toBeFocused();
  await expect(lastWalk).toBeInViewport();
});
