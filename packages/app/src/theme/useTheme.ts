import { createContext, use } from "react";
import { type Colors, darkColors, lightColors } from "./colors";

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { dark: false, colors: lightColors };
export const darkTheme: Theme = { dark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => use(ThemeContext);
