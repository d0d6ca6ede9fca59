import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** A Chromium on PATH. Without one, Playwright uses the copy that it installed. */
export const chromiumOnPath = (): string | undefined =>
  (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

export const launchOptions = {
  executablePath: chromiumOnPath(),
  args: ["--disable-quic", "--use-fake-device-for-media-stream"],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
