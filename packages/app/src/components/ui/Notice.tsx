import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { corner, space } from "@/theme/measures";
import { type Tone, tones } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { Copy } from "./Copy";
import { Frame } from "./elements";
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
  tone = "plain",
  icon = "information-circle-outline",
  role = tone === "alarm" ? "alert" : undefined,
  children,
}: NoticeProps) {
  const palette = usePalette();
  const { wash, ink } = tones[tone];
  useAnnouncement(role && [title, text].filter(Boolean).join(". "));
  return (
    <Frame role={role} style={[styles.notice, { backgroundColor: palette[wash] }]}>
      <Row>
        <Icon name={icon} colour={ink} />
        <Grow>
          {!!title && (
            <Copy kind="strong" colour={ink}>
              {title}
            </Copy>
          )}
          {!!text && <Copy colour={ink}>{text}</Copy>}
        </Grow>
      </Row>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: corner.md },
});
