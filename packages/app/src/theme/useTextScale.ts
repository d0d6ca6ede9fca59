import { useWindowDimensions } from "react-native";
import { browserTextScale } from "./textScale";

/** How much the user has enlarged text, for layouts that must make room for it. */
export const useTextScale = (): number => useWindowDimensions().fontScale * browserTextScale;
