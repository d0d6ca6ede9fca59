const { readdirSync } = require("node:fs");

// Each fake stands in for one native library, so that the app's own phone code runs.
const fakes = readdirSync(`${__dirname}/test/support/fakes`).map(
  (file) => `<rootDir>/test/support/fakes/${file}`,
);

const SCRIPTS = "\\.[jt]sx?$";

/** The preset's own transform, with React Compiler as in a release, and `import()` for Jest. */
function babelFor(platform, supportsReactCompiler) {
  const [babel, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return [
    babel,
    {
      caller: { ...caller, supportsReactCompiler },
      plugins: ["@babel/plugin-transform-dynamic-import"],
    },
  ];
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: {
    [`/test/.*${SCRIPTS}`]: babelFor(platform, false),
    [SCRIPTS]: babelFor(platform, true),
  },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: fakes,
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|expo|@expo|@rnmapbox|standard-navigation|supercluster|kdbush|flatbush|flatqueue))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

// With a cold cache, the first test of a file also waits for Babel to compile the whole app.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 600_000 };
