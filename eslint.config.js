import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

/** Imports run one way: app -> map, catalogue -> core. */
const forbidImports = (files, group, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});
const workspace = (...names) =>
  names.flatMap((name) => [`@statue-hunt/${name}`, `@statue-hunt/${name}/**`, `**/${name}/src/**`]);
const ui = ["react", "react-*", "expo", "expo-*"];

export default tseslint.config(
  {
    ignores: ["**/{dist,dist-*,.expo,.turbo,.cache,test-results}/", "packages/app/{android,ios}/"],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Metro finds bundled pictures and fonts through require().
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|webp|jpg|svg|ttf)$"] }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "fc.assert returns a promise: await it, or a failure goes unnoticed.",
        },
      ],
      eqeqeq: ["error", "smart"],
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  { files: ["packages/{app,map}/{app,src}/**/*.{ts,tsx}"], ...reactHooks.configs.flat.recommended },
  {
    files: ["**/*.cjs", "packages/app/bundler/*.js", "packages/app/*.js", "**/test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbidImports(
    ["packages/core/**"],
    [...workspace("app", "map", "catalogue"), ...ui],
    "core is pure TypeScript and imports no other workspace.",
  ),
  forbidImports(
    ["packages/catalogue/**"],
    [...workspace("app", "map"), ...ui],
    "catalogue imports only core.",
  ),
  forbidImports(["packages/map/**"], workspace("app", "catalogue"), "map imports only core."),
);
