module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // While developing, dead branches stay in, and name modules that react-native-web lacks.
  plugins: api.caller((caller) => caller?.platform === "web" && !caller.isDev)
    ? ["./bundler/directWebImports.js"]
    : [],
});
