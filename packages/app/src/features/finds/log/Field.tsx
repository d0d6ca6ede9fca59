import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Grow, Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { corner, size, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

interface FieldProps extends Pick<ViewProps, "onLayout"> {
  label: string;
  /** How much of a limit is used: "3/10". */
  tally?: string;
  problem?: string | null;
  children: ReactNode;
}

export function Field({ label, tally, problem, children, onLayout }: FieldProps) {
  useAnnouncement(problem);
  return (
    <View onLayout={onLayout} style={styles.field}>
      <Row>
        <Grow>
          <Copy kind="strong">{label}</Copy>
        </Grow>
        {!!tally && (
          <Copy kind="caption" colour={problem ? "alarmInk" : "inkQuiet"}>
            {tally}
          </Copy>
        )}
      </Row>
      {/* Above the input, where the keyboard cannot cover it. */}
      {!!problem && (
        <Copy role="alert" colour="alarmInk">
          {problem}
        </Copy>
      )}
      {children}
    </View>
  );
}

/** The outline and colours that every input shares. */
export function useInputBox() {
  const { outline, panel } = usePalette();
  return {
    minHeight: size.touch,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderWidth: 1,
    borderStyle: "solid",
    borderRadius: corner.md,
    borderColor: outline,
    backgroundColor: panel,
  } as const;
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
