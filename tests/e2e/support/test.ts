import { test as base, expect } from "@playwright/test";
import { stampClicksApart } from "../../../scripts/fingers";

export { expect };

/** Every journey fails on a console error, or on a request that leaves the app's own origin. */
export const test = base.extend({
  /** Console errors that a journey causes on purpose. */
  expectedError: [/net::ERR_INTERNET_DISCONNECTED/, { option: true }],
  /**
   * A journey taps faster than anyone can read, which the app would take for double taps. So its
   * clicks are stamped a second apart, unless it asks for their real times.
   */
  realTapTimes: [false, { option: true }],
  deliberateTaps: [
    async ({ context, realTapTimes }, run) => {
      if (!realTapTimes) await context.addInitScript(stampClicksApart);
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
