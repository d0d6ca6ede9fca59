import { offsetPoint } from "../../../packages/core/src/geo/sphere";
import { expectAccessible, layoutFaults } from "../support/accessibility";
import { button, open, text } from "../support/app";
import { statueOf } from "../support/catalogue";
import { moveTo } from "../support/position";
import { expect, test } from "../support/test";

test("what to look for and the way there need no scrolling", async ({ page }) => {
  const fred = statueOf("dirty-fred");
  await page.setViewportSize({ width: 360, height: 640 });
  await moveTo(page, offsetPoint(fred, 0, 300));
  await open(page, "/statue/dirty-fred");
  await expect(text(page, "300 m away")).toBeVisible();
  await expect(text(page, /^Nearest station/)).toBeVisible();
  await expect(text(page, fred.description)).toBeVisible();
  for (const part of [
    text(page, fred.looksLike),
    text(page, fred.spot),
    button(page, "Take me there"),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  expect(await layoutFaults(page)).toEqual([]);
  await expectAccessible(page);
});
