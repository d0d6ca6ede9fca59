import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

test("the router uses expo-symbols, which Metro bundles empty, only for native tabs and toolbars", () => {
  const router = join(
    dirname(Bun.resolveSync("expo-router/package.json", import.meta.dir)),
    "build",
  );
  const users = [...new Bun.Glob("**/*.js").scanSync(router)].filter((file) =>
    readFileSync(join(router, file), "utf8").includes('require("expo-symbols")'),
  );
  expect(users).not.toBeEmpty();
  expect(users.filter((file) => !/native-tabs|toolbar/.test(file))).toEqual([]);
});
