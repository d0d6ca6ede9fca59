import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./scripts/chromium";

const port = Number(process.env.E2E_PORT ?? 8471);

export default defineConfig({
  testDir: "tests/e2e/flows",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, baseURL: `http://127.0.0.1:${port}`, serviceWorkers: "block" },
  webServer: { command: `bun scripts/serve.ts --port ${port}`, port },
});
