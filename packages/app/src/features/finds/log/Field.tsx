import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Text } from "@/components/ui/Text";
import { Grow, Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radii, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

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
          <Text variant="strong">{label}</Text>
        </Grow>
        {!!tally && (
          <Text variant="caption" color={problem ? "dangerText" : "textMuted"}>
            {tally}
          </Text>
        )}
      </Row>
      {/* Above the input, where the keyboard cannot cover it. */}
      {!!problem && (
        <Text role="alert" color="dangerText">
          {problem}
        </Text>
      )}
      {children}
    </View>
  );
}

/** The border and colours that every input shares. */
export function useInputBox() {
  const { borderStrong, surface } = useTheme().colors;
  return {
    minHeight: size.touch,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderStyle: "solid",
    borderRadius: radii.md,
    borderColor: borderStrong,
    backgroundColor: surface,
  } as const;
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
