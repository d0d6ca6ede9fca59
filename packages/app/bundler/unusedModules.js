/** Modules that a library imports for a feature this app never uses. They are bundled empty. */
const UNUSED = [
  // Native tab bars, which bring a 1 MB icon font on Android.
  /\/expo-symbols\//,
];

/** Left in while developing, where Expo's own overlays use some of them. */
const UNUSED_IN_BROWSER = [
  /\/react-native-web\/dist\/vendor\/react-native\/Animated\//,
  // The map passes OpenLayers its own controls and gestures.
  /\/ol\/(control|interaction)\/defaults\.js$/,
  // The router's own headers, tab bar and transitions: see components/shell/navigators.
  /\/expo-router\/build\/react-navigation\/(elements|(bottom-tabs|native-stack)\/(views|TransitionConfigs))\//,
  /\/react-native-screens\/lib\/module\/components\//,
];

module.exports = (file, { platform, dev }) =>
  [...UNUSED, ...(platform === "web" && !dev ? UNUSED_IN_BROWSER : [])].some((pattern) =>
    pattern.test(file.replaceAll("\\", "/")),
  );
