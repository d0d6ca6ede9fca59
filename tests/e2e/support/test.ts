import { test as base, expect } from "@playwright/test";
import { stampClicksApart } from "../../../scripts/fingers";

export { expect };

/** Every journey fails on a console error, or on a request that leaves the app's own origin. */
export const test = base.extend({
  /** Console errors that a journey causes on purpose. */
  expectedError: [/net::ERR_INTERNET_DISCONNECTED/, { option: true }],
  deliberateTaps: [
    async ({ context }, run) => {
      await context.addInitScript(stampClicksApart);
      await run();
    },
    { auto: true },
  ],
  watchdog: [
    async ({ context, baseURL, expectedError }, run) => {
      const faults = [];
      context.on("request", (request) => {
        const url = new URL(request.url());
        if (url.protocol !== "data:" && url.origin !== baseURL) faults.push(`Request to ${url}`);
      });
      context.on("weberror", (event) => faults.push(event.error().stack));
      context.on("console", (message) => {
        if (message.type() === "error" && !expectedError.test(message.text()))
          faults.push(message.text());
      });
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
