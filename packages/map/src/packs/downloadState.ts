import type { Pack, PackFault } from "./types";

export type Download =
  | { phase: "absent" | "running" | "stalled" | "paused" | "done" | "removing"; pack: Pack }
  | { phase: "failed"; pack: Pack; fault: PackFault };

export type Phase = Download["phase"];

export type DownloadEvent =
  | { type: "start" | "stall" | "pause" | "remove" | "gone" }
  | { type: "progress"; pack: Pack }
  | { type: "fail"; fault: PackFault }
  /** What the device holds, at launch and when a download or a removal has ended. */
  | { type: "found"; pack: Pack; finished: boolean };

export const ABSENT: Download = { phase: "absent", pack: { share: 0, bytes: 0, covers: [] } };

/** The phases in which each event counts. In any other it came too late, and changes nothing. */
const COUNTS_IN: Record<DownloadEvent["type"], readonly Phase[]> = {
  start: ["absent", "stalled", "paused", "failed"],
  progress: ["running", "stalled"],
  stall: ["running"],
  pause: ["running", "stalled"],
  fail: ["running", "stalled"],
  remove: ["absent", "running", "stalled", "paused", "failed", "done"],
  gone: ["removing"],
  found: ["absent", "running", "stalled", "paused", "removing"],
};

const LEADS_TO = {
  start: "running",
  stall: "stalled",
  pause: "paused",
  remove: "removing",
} as const;

export function nextDownload(download: Download, event: DownloadEvent): Download {
  const fillsGaps =
    event.type === "start" && download.phase === "done" && download.pack.gaps?.length;
  if (!fillsGaps && !COUNTS_IN[event.type].includes(download.phase)) return download;
  switch (event.type) {
    case "progress":
      return { phase: "running", pack: event.pack };
    case "fail":
      return { phase: "failed", pack: download.pack, fault: event.fault };
    case "found":
      return { phase: event.finished ? "done" : "paused", pack: event.pack };
    case "gone":
      return ABSENT;
    default:
      return { phase: LEADS_TO[event.type], pack: download.pack };
  }
}

/** Only a finished download reads 100. */
export const percentOf = ({ phase, pack }: Download): number =>
  phase === "done" ? 100 : Math.min(99, Math.floor(pack.share * 100 + 1e-9));
