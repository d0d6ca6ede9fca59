import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ConnectionStatus } from "./ConnectionStatus";
import { Frame } from "@/components/ui/elements";
import { goBack } from "./goBack";
import { TopBar } from "./TopBar";

interface ScreenProps {
  title: string;
  /** Gives the screen a Back button, which leads here when a link opened the screen. */
  parent?: Href;
  children: ReactNode;
}

/** The frame of every route: title, Back and connection status over the content. */
export function Screen({ title, parent, children }: ScreenProps) {
  return (
    <Frame role="main" style={styles.screen}>
      <TopBar
        title={title}
        onBack={parent ? () => goBack(parent) : undefined}
        trailing={<ConnectionStatus />}
      />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
