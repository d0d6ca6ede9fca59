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
