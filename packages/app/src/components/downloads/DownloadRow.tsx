import type { Region } from "@statue-hunt/core/catalogue/types";
import { percentOf, type Phase } from "@statue-hunt/map/packs/downloadState";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Grow, Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { tileService } from "@/services/tileSource";
import { useConnection } from "@/stores/connection";
import { pauseDownload, startDownload, useCanDownload, useDownload } from "@/stores/packs";
import { spacing } from "@/theme/tokens";
import { useTextScale } from "@/theme/typography";
import type { ColorName } from "@/theme/colors";
import { describeDownload } from "./describeDownload";

const LOOKS: Record<Phase, { action?: string; color: ColorName; meter?: true }> = {
  absent: { action: "Download", color: "textMuted" },
  running: { action: "Pause", color: "textMuted", meter: true },
  stalled: { action: "Retry", color: "warningText", meter: true },
  paused: { action: "Resume", color: "textMuted", meter: true },
  failed: { action: "Retry", color: "dangerText", meter: true },
  done: { color: "primaryText" },
  removing: { color: "textMuted" },
};

/** The buttons move to their own line before the name is squeezed below this. */
const NARROWEST_NAME = 100;

interface DownloadRowProps {
  region: Region;
  title: string;
  /** What the region holds. */
  summary?: string;
  trailing?: ReactNode;
}

/** A region's download: its state, its progress and the one action that moves it on. */
export function DownloadRow({ region, title, summary, trailing }: DownloadRowProps) {
  const download = useDownload(region);
  const online = useConnection((connection) => connection.online);
  const canDownload = useCanDownload();
  const { action, color, meter } = LOOKS[download.phase];
  const running = download.phase === "running";
  const unavailable = !canDownload && download.phase === "absent";
  const failed = download.phase === "failed";
  const state = unavailable
    ? `Unavailable: ${tileService.unavailable.reason}`
    : describeDownload(download, region, online);
  useAnnouncement(failed && `${title}. ${state}`);

  return (
    <View style={styles.frame}>
      <Row wrap gap="xs">
        <Grow style={{ minWidth: NARROWEST_NAME * useTextScale() }}>
          <Text variant="strong">{title}</Text>
          {!!summary && (
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          )}
          <Text variant="caption" color={color} role={failed ? "alert" : undefined}>
            {state}
          </Text>
        </Grow>
        {action && canDownload && (
          <Button
            title={action}
            label={`${action} ${region.name} map`}
            disabled={!online && !running}
            onPress={() => (running ? pauseDownload(region) : startDownload(region))}
          />
        )}
        {trailing}
      </Row>
      {meter && (running || download.pack.share > 0) && (
        <ProgressBar share={percentOf(download) / 100} label={`${region.name} map`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
});
