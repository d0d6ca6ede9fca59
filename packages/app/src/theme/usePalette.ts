import { useColorScheme } from "react-native";
import { type Palette, palettes } from "./palettes";

export const useIsDark = (): boolean => useColorScheme() === "dark";

export const usePalette = (): Palette => (useIsDark() ? palettes.dark : palettes.light);
