export { Circle, Path, Svg } from "./look/svg";
