import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useIsDark, usePalette } from "@/theme/usePalette";

export function NavigationTheme({ children }: { children: ReactNode }) {
  const dark = useIsDark();
  const palette = usePalette();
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
      {children}
    </ThemeProvider>
  );
}
