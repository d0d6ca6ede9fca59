import type { Region } from "@statue-hunt/core/catalogue/types";
import { formatBytes } from "@statue-hunt/core/wording";
import { type Download, percentOf } from "@statue-hunt/map/packs/downloadState";
import type { PackFault } from "@statue-hunt/map/packs/types";

const FAULTS: Record<PackFault, string> = {
  unreachable: "Check your connection.",
  refused: "The map provider refused the download.",
  "no-space": "Not enough free space on this device.",
  "not-covered": "Your tile server has no streets here.",
};

/** The line under a region's name. */
export function describeDownload(download: Download, region: Region, online: boolean): string {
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
