import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { palettes } from "@/theme/palettes";
import { PaletteContext } from "@/theme/usePalette";

export function SystemTheme({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === "dark";
  const palette = dark ? palettes.dark : palettes.light;
  const theme = useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.accentInk,
        background: palette.page,
        card: palette.panel,
        text: palette.ink,
        border: palette.line,
        notification: palette.accent,
      },
    }),
    [dark, palette],
  );
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <PaletteContext value={palette}>{children}</PaletteContext>
    </ThemeProvider>
  );
}
