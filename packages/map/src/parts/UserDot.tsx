import { StyleSheet, View } from "react-native";

export const USER_DOT_SIZE = 20;

export function UserDot({ color }: { color: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.dot, { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderRadius: USER_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: "#ffffff",
    boxShadow: "0 1px 4px rgba(15, 23, 42, 0.45)",
    pointerEvents: "none",
  },
});
