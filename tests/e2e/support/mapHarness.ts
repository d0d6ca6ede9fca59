import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { test as base } from "./test";

/** Adds `showMap(props)`, which opens a page that holds one renderer and nothing else. */
export const test = base.extend({
  platform: ["web", { option: true }],
  showMap: async ({ page, platform }, run, testInfo) => {
    const folder = testInfo.outputPath("harness");
    execFileSync("bun", ["packages/map/test/harness/build.ts", platform, folder]);
    await page.route("/harness/*", (route) =>
      route.fulfill({ path: join(folder, route.request().url().split("/").at(-1)) }),
    );
    await page.goto("/harness/index.html");
    await run((props) => page.evaluate((changes) => window.show(changes), props));
  },
});

/** What the map has told its screen so far. */
export const heard = (page) => page.evaluate(() => window.heard);

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves real touch points, each from one place to another. Returns the way to lift them. */
export async function slideFingers(page, ...fingers) {
  const browser = await page.context().newCDPSession(page);
  const touch = async (type, part) => {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
    await browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  };
  await touch("touchStart", 0);
  // Gathering speed and slowing to a halt, as a finger that means to stop there does.
  const ease = (t) => t ** 3 * (10 - 15 * t + 6 * t ** 2);
  for (let step = 1; step <= 30; step++) await touch("touchMove", ease(step / 30));
  return () => browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
