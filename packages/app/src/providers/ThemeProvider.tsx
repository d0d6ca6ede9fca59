import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { darkTheme, lightTheme, ThemeContext } from "@/theme/useTheme";

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const { dark, colors } = theme;
  const navigationTheme = {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </NavigationThemeProvider>
  );
}
