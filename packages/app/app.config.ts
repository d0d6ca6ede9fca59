import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Hidden Statue Treasure Hunt",
  slug: "statue-hunt",
  scheme: "statuehunt",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: [["expo-router", { sitemap: false }]],
};

export default config;
