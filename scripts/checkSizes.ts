// Holds the exported bundles to their budgets. Run it after the web and phone exports.
import { readFileSync, statSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { APP_FOLDER, SITE_FOLDER } from "./web/site";

const total = (sizes: number[]) => sizes.reduce((sum, size) => sum + size, 0);

const scripts = [
  ...readFileSync(`${SITE_FOLDER}/index.html`, "utf8").matchAll(/<script src="(.+?)"/g),
];
const firstLoad = total(
  scripts.map(([, path]) => gzipSync(readFileSync(SITE_FOLDER + path)).length),
);

const phone = `${APP_FOLDER}/dist-phone`;
const android: { bundle: string; assets: { path: string }[] } = JSON.parse(
  readFileSync(`${phone}/metadata.json`, "utf8"),
).fileMetadata.android;
const androidFiles = new Set([android.bundle, ...android.assets.map(({ path }) => path)]);
const androidBytes = total([...androidFiles].map((path) => statSync(`${phone}/${path}`).size));

for (const [name, bytes, budget] of [
  ["JavaScript before the map, gzip", firstLoad, 500e3],
  ["Android bundle plus assets", androidBytes, 7e6],
] as const) {
  console.log(`${name}: ${Math.round(bytes / 1e3)} kB of ${budget / 1e3} kB`);
  if (bytes === 0 || bytes > budget) process.exitCode = 1;
}
