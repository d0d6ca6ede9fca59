import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

/** Content that stays mounted and laid out under a cover, out of reach of keys and screen readers. */
export function Covered({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={covered} style={[styles.fill, covered && outOfReach]}>
      {children}
    </View>
  );
}

const outOfReach: object = Platform.OS === "web" ? { contentVisibility: "hidden" } : {};

// Without `isolation`, a phone keeps this view only while covered, and moves its children each time.
const styles = StyleSheet.create({ fill: { flex: 1, isolation: "isolate" } });
