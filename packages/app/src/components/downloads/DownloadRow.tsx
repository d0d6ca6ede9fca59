import type { Region } from "@statue-hunt/core/catalogue/types";
import { percentOf, type Phase } from "@statue-hunt/map/packs/downloadState";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Meter } from "@/components/ui/Meter";
import { Grow, Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { tileService } from "@/services/tileSource";
import { useConnection } from "@/stores/connection";
import { pauseDownload, startDownload, useCanDownload, useDownload } from "@/stores/packs";
import { space } from "@/theme/measures";
import { useTextScale } from "@/theme/useTextScale";
import type { Colour } from "@/theme/palettes";
import { describeDownload } from "./describeDownload";

const LOOKS: Record<Phase, { action?: string; colour: Colour; meter?: true }> = {
  absent: { action: "Download", colour: "inkQuiet" },
  running: { action: "Pause", colour: "inkQuiet", meter: true },
  stalled: { action: "Retry", colour: "cautionInk", meter: true },
  paused: { action: "Resume", colour: "inkQuiet", meter: true },
  failed: { action: "Retry", colour: "alarmInk", meter: true },
  done: { colour: "accentInk" },
  removing: { colour: "inkQuiet" },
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
  const { action, colour, meter } = LOOKS[download.phase];
  const running = download.phase === "running";
  const unavailable = !canDownload && download.phase === "absent";
  const failed = download.phase === "failed";
  const state = unavailable
    ? `Unavailable: ${tileService.unavailable.reason}`
    : describeDownload(download, region, online);
  useAnnouncement(failed && `${title}. ${state}`);

  return (
    <Frame style={styles.frame}>
      <Row wrap gap="xs">
        <Grow style={{ minWidth: NARROWEST_NAME * useTextScale() }}>
          <Copy kind="strong">{title}</Copy>
          {!!summary && (
            <Copy kind="caption" colour="inkSoft">
              {summary}
            </Copy>
          )}
          <Copy kind="caption" colour={colour} role={failed ? "alert" : undefined}>
            {state}
          </Copy>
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
        <Meter share={percentOf(download) / 100} label={`${region.name} map`} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
});
