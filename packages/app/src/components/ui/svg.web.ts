// The browser's own elements take the same props, and keep react-native-svg out of the build.
export const Circle = "circle";
export const Path = "path";
export const Svg = "svg";
