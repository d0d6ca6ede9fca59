/** Modules that a library imports for a feature this app never uses. They are bundled empty. */
const UNUSED = [
  // Native tab bars, which bring a 1 MB icon font on Android.
  /\/expo-symbols\//,
  // Animated's list components, which would put the list machinery in the browser's first load.
  /\/react-native-web\/.*\/Animated(FlatList|SectionList)\.js$/,
  // The map passes OpenLayers its own controls and gestures.
  /\/ol\/(control|interaction)\/defaults\.js$/,
];

module.exports = (file) => UNUSED.some((pattern) => pattern.test(file.replaceAll("\\", "/")));
