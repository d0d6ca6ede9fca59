import type { Region } from "@statue-hunt/core/catalogue/types";
import { formatBytes } from "@statue-hunt/core/wording";
import { type Download, percentOf, type Phase } from "@statue-hunt/map/packs/downloadState";
import type { PackFault } from "@statue-hunt/map/packs/types";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useConnection } from "@/stores/connection";
import { pauseDownload, startDownload, useDownload } from "@/stores/packs";
import type { ColorName } from "@/theme/colors";

const FAULTS: Record<PackFault, string> = {
  unreachable: "Check your connection.",
  refused: "The map provider refused the download.",
  "no-space": "Not enough free space on this device.",
  "not-covered": "Your tile server has no streets here.",
  "not-a-map": "The network did not send a map. If this Wi-Fi has a sign-in page, sign in first.",
};

const PHASES: Record<Phase, { action?: string; color: ColorName }> = {
  absent: { action: "Download", color: "textMuted" },
  running: { action: "Pause", color: "textMuted" },
  stalled: { action: "Retry", color: "warningText" },
  paused: { action: "Resume", color: "textMuted" },
  failed: { action: "Retry", color: "dangerText" },
  done: { color: "primaryText" },
  removing: { color: "textMuted" },
};

function describe(download: Download, region: Region, online: boolean): string {
  const percent = `${percentOf(download)}%`;
  const size = formatBytes(download.pack.bytes);
  switch (download.phase) {
    case "absent":
      return `About ${formatBytes(region.estimatedBytes)}`;
    case "running":
      return `${percent} · ${online ? size : "Waiting for a connection"}`;
    case "stalled":
      return `Stalled at ${percent}. ${FAULTS.unreachable}`;
    case "paused":
      return `Paused at ${percent} · ${size}`;
    case "failed":
      return `Failed${download.pack.share > 0 ? ` at ${percent}` : ""}. ${FAULTS[download.fault]}`;
    case "done":
      return `Downloaded · ${size}`;
    case "removing":
      return "Removing…";
  }
}

/** A region's download in words, with the one action that moves it on. A failure is announced. */
export function useDownloadStatus(region: Region) {
  const download = useDownload(region);
  const online = useConnection((connection) => connection.online);
  const running = download.phase === "running";
  const text = describe(download, region, online);
  useAnnouncement(download.phase === "failed" && `${region.name}. ${text}`);
  return {
    ...PHASES[download.phase],
    download,
    text,
    disabled: !online && !running,
    act: () => (running ? pauseDownload(region) : startDownload(region)),
  };
}
