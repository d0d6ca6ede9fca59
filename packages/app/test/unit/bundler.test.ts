import { expect, test } from "bun:test";
import babelConfig from "../../babel.config";
import isUnused from "../../bundler/unusedModules";

const pluginsFor = (caller) => babelConfig({ caller: (read) => read(caller) }).plugins;
const HEADER = "/node_modules/expo-router/build/react-navigation/elements/Header/Header.js";

test("libraries are trimmed for the browser's release, not for phones or the development server", () => {
  expect(pluginsFor({ platform: "web", isDev: false })).toHaveLength(1);
  expect(isUnused(HEADER, { platform: "web", dev: false })).toBe(true);
  for (const [platform, dev] of [
    ["web", true],
    ["ios", false],
    ["android", false],
  ]) {
    expect(pluginsFor({ platform, isDev: dev })).toEqual([]);
    expect(isUnused(HEADER, { platform, dev })).toBe(false);
  }
});
