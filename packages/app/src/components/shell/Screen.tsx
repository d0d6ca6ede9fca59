import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionStatus } from "@/components/offline/ConnectionStatus";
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
    <View role="main" style={styles.screen}>
      <TopBar
        title={title}
        onBack={parent ? () => goBack(parent) : undefined}
        trailing={<ConnectionStatus />}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
