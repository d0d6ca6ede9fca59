import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radii, spacing } from "@/theme/tokens";
import { type Tone, tones } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { Text } from "./Text";
import { Icon, type IconName } from "./Icon";
import { Grow, Row } from "./Row";

interface NoticeProps {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
  /** With one, a screen reader says it as it appears. */
  role?: "alert" | "status";
  /** Buttons that deal with it. */
  children?: ReactNode;
}

export function Notice({
  title,
  text,
  tone = "neutral",
  icon = "information-circle-outline",
  role = tone === "danger" ? "alert" : undefined,
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, text: color } = tones[tone];
  useAnnouncement(role && [title, text].filter(Boolean).join(". "));
  return (
    <View role={role} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row>
        <Icon name={icon} color={color} />
        <Grow>
          {!!title && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {!!text && <Text color={color}>{text}</Text>}
        </Grow>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.md },
});
