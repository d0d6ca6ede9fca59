import type { Href } from "expo-router";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionStatus } from "./ConnectionStatus";
import { goBack } from "@/services/navigation";
import { TopBar } from "./TopBar";
import { useKeyboardFocus } from "./useKeyboardFocus";

interface ScreenProps {
  title: string;
  /** Gives the screen a Back button, which leads here when a link opened the screen. */
  parent?: Href;
  children: ReactNode;
}

/** The root of every route. One with no title bar uses it directly. */
export function ScreenRoot({ children }: { children: ReactNode }) {
  const root = useRef<View>(null);
  useKeyboardFocus(root);
  return (
    <View ref={root} role="main" tabIndex={-1} style={styles.screen}>
      {children}
    </View>
  );
}

/** Title, Back and connection status over the content. */
export function Screen({ title, parent, children }: ScreenProps) {
  return (
    <ScreenRoot>
      <TopBar
        title={title}
        onBack={parent ? () => goBack(parent) : undefined}
        trailing={<ConnectionStatus />}
      />
      {children}
    </ScreenRoot>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, outlineStyle: "solid", outlineWidth: 0 } });
