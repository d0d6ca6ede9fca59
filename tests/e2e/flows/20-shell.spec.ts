import { open, openTab, tap, text } from "../support/app";
import { expect, test } from "../support/test";

test("an unknown link explains itself and leads to the map", async ({ page }) => {
  await open(page, "/no/such/page");
  await expect(text(page, "This page is not in the guide")).toBeVisible();
  await tap(page, "Open the map");
  await openTab(page, "Walks");
  await expect(page).toHaveURL("/walks");
});
