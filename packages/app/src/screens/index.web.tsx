import { afterPaint } from "@statue-hunt/map/afterPaint";
import { type ComponentType, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "@/theme/usePalette";
import { installApp } from "./installApp";
import type { LaterScreens, ScreenLoader } from "./types";

let loaded: LaterScreens | undefined;

async function load() {
  installApp();
  const { later, warmUp } = await import("./laterChunk.web");
  if (!loaded) void warmUp();
  return (loaded = later);
}

// Suspense would hold even a loaded screen back for 300 ms.
function LaterScreen({ name, props }: { name: keyof LaterScreens; props?: object }) {
  const palette = usePalette();
  const [later, setLater] = useState<LaterScreens | Error | undefined>(loaded);
  useEffect(() => {
    if (!later) load().then(setLater, setLater);
  }, [later]);
  if (later instanceof Error) throw later;
  if (!later)
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.accent}
        style={StyleSheet.absoluteFill}
      />
    );
  const Screen = later[name] as ComponentType;
  return <Screen {...props} />;
}

export const screens: ScreenLoader = {
  screen: (name) => (props?: object) => <LaterScreen name={name} props={props} />,
  // A screen that needs them tries again, and shows the failure.
  loadTheRest: () => void (loaded ?? afterPaint(() => load().catch(() => {}))),
};
