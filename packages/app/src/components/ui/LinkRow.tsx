import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/measures";
import { Copy } from "./Copy";
import { Icon } from "./Icon";
import { Grow } from "./Row";
import { Tappable } from "./Tappable";

interface LinkRowProps {
  title: string;
  detail?: string;
  /** An icon or a picture. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** A list row that leads somewhere. */
export function LinkRow({ title, detail, leading, trailing, onPress }: LinkRowProps) {
  return (
    <Tappable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {leading}
      <Grow>
        <Copy kind="strong">{title}</Copy>
        {!!detail && (
          <Copy kind="caption" colour="inkQuiet">
            {detail}
          </Copy>
        )}
      </Grow>
      {trailing}
      <Icon name="chevron-forward" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs },
});
