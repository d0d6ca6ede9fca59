/** Modules that a library imports for a feature this app never uses. They are bundled empty. */
const UNUSED = [
  // Native tab bars, which bring a 1 MB icon font on Android.
  /\/expo-symbols\//,
];

const UNUSED_IN_BROWSER = [
  // Animated's list components, which would put the list machinery in the first load.
  /\/react-native-web\/.*\/Animated(FlatList|SectionList)\.js$/,
  // The map passes OpenLayers its own controls and gestures.
  /\/ol\/(control|interaction)\/defaults\.js$/,
  // The router's own headers, tab bar and transitions: see components/shell/navigators.
  /\/expo-router\/build\/react-navigation\/(elements|(bottom-tabs|native-stack)\/(views|TransitionConfigs))\//,
  /\/react-native-screens\/lib\/module\/components\//,
];

module.exports = (file, platform) =>
  [...UNUSED, ...(platform === "web" ? UNUSED_IN_BROWSER : [])].some((pattern) =>
    pattern.test(file.replaceAll("\\", "/")),
  );
