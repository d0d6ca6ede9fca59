import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { licenceNotices, NOTICES_FILE } from "../../scripts/licenceNotices";

const notices = licenceNotices();
const noticeOf = (name) =>
  notices.find(({ libraries }) => libraries.some((line) => line.split(" · ")[0] === name));

test("the app ships the installed libraries' notices, or else run `npm run notices`", () => {
  expect(JSON.parse(readFileSync(NOTICES_FILE, "utf8"))).toEqual(notices);
});

test("a notice has its copyright line and its terms", () => {
  expect(noticeOf("ol").libraries.join()).toMatch(/Copyright .* OpenLayers Contributors/);
  expect(noticeOf("ol").terms).toContain("Redistributions in binary form must reproduce");
});

test("libraries' own libraries and the service worker's are listed, and build tools are not", () => {
  for (const name of ["pbf", "markdown-it", "workbox-core"]) expect(noticeOf(name)).toBeDefined();
  for (const name of ["metro", "jest", "@expo/cli"]) expect(noticeOf(name)).toBeUndefined();
});
