import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/measures";
import { Frame } from "./elements";

/** Buttons share a line, and stack when large text or a narrow phone leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Frame style={styles.row}>
      {Children.map(children, (child) => child && <Frame style={styles.cell}>{child}</Frame>)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
