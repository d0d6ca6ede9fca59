import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { ActiveWalkBar, useHasActiveWalk } from "@/features/walks/ActiveWalkBar";
import { openPlanner } from "@/services/navigation";
import { shadows, size, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { useIsWide } from "./layout";

const NEAREST = "Nearest not found";

/** The map's main actions: one floating row, above the line of credits. */
export function MapDock({ onNearest }: { onNearest(): void }) {
  const { colors } = useTheme();
  const walking = useHasActiveWalk();
  const isWide = useIsWide();
  if (walking)
    return (
      <Row style={styles.dock}>
        <Grow>
          <ActiveWalkBar />
        </Grow>
        <IconButton floating icon="footsteps" label={NEAREST} onPress={onNearest} />
      </Row>
    );
  return (
    <Row style={styles.dock}>
      <Button
        title={NEAREST}
        icon={isWide ? "footsteps" : undefined}
        variant="primary"
        style={[styles.button, { borderColor: colors.primary }]}
        onPress={onNearest}
      />
      <Button
        title="Make me a walk"
        icon={isWide ? "walk" : undefined}
        style={[
          styles.button,
          { backgroundColor: colors.floating, borderColor: colors.floatingBorder },
        ]}
        onPress={() => openPlanner()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  dock: {
    alignItems: "stretch",
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
    pointerEvents: "box-none",
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.floating,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: size.floating / 2,
    ...shadows.floating,
  },
});
