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

/** One feature may show parts of those after it. */
const FEATURES =
  "shell more map plan walks statue radar data finds badges offline onboarding about";
/** The app's folders, under its routes. Each imports only those after it. */
const APP_FOLDERS = [
  ...FEATURES.split(" ").map((name) => `features/${name}`),
  ..."components providers hooks stores storage services catalogue theme".split(" "),
];
const oneWayInApp = APP_FOLDERS.map((folder, index) =>
  forbidImports(
    [`packages/app/src/${folder}/**`],
    [
      "**/app/**",
      ...APP_FOLDERS.slice(0, index).flatMap((above) => [
        `@/${above}`,
        `**/../${above}`,
        ...(folder.startsWith("features/") ? [`**/../${above.split("/")[1]}`] : []),
      ]),
    ],
    "Imports run one way: routes, features, shared components, stores, storage, services, theme.",
  ),
);

const AWAITED_PROPERTY = {
  selector:
    "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
  message: "fc.assert returns a promise: await it, or a failure goes unnoticed.",
};

const ITERATOR_HELPERS = "map|filter|flatMap|take|drop|reduce|toArray|forEach|some|every|find";
const NOT_IN_HERMES = [
  "MemberExpression[property.name='toSorted']",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "MemberExpression[object.name='Iterator']",
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']`,
].map((selector) => ({ selector, message: "Hermes, the phones' JavaScript engine, lacks this." }));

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
      "no-restricted-syntax": ["error", AWAITED_PROPERTY],
      eqeqeq: ["error", "smart"],
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  { files: ["packages/{app,map}/{app,src}/**/*.{ts,tsx}"], ...reactHooks.configs.flat.recommended },
  {
    files: ["**/*.cjs", "packages/app/*.js", "**/test/**"],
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
  oneWayInApp,
  {
    files: ["packages/{app,core,map}/{app,src,modules}/**"],
    rules: { "no-restricted-syntax": ["error", ...NOT_IN_HERMES] },
  },
);
