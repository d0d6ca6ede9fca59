import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "@/theme/usePalette";
import { installApp } from "./installApp";
import type { LaterScreens, ScreenLoader } from "./types";

let loaded: LaterScreens | undefined;

async function load() {
  installApp();
  return (loaded ??= await import("./later"));
}

// Suspense would hold even a loaded screen back for 300 ms.
function LaterScreen({ name }: { name: keyof LaterScreens }) {
  const palette = usePalette();
  const [later, setLater] = useState<LaterScreens | Error | undefined>(loaded);
  useEffect(() => void load().then(setLater, setLater), []);
  if (later instanceof Error) throw later;
  if (!later)
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.accent}
        style={StyleSheet.absoluteFill}
      />
    );
  const Screen = later[name];
  return <Screen />;
}

export const screens: ScreenLoader = {
  screen: (name) => () => <LaterScreen name={name} />,
  // A screen that needs them tries again, and shows the failure.
  loadTheRest: () => void load().catch(() => {}),
};
