import type { Region } from "@statue-hunt/core/catalogue/types";
import { boxesOverlap, boxHolds } from "@statue-hunt/core/geo/box";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import { countOf } from "@statue-hunt/core/wording";
import { withoutStreets } from "@statue-hunt/map/packs/coverage";
import {
  createDownloader,
  type Downloader,
  type Downloads,
} from "@statue-hunt/map/packs/downloader";
import { ABSENT, type Download } from "@statue-hunt/map/packs/downloadState";
import type { TileSource } from "@statue-hunt/map/types";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { regions } from "@/catalogue/regions";
import { statues } from "@/catalogue/statues";
import { tileService } from "@/services/tileSource";
import { useConnection } from "./connection";
import { updateSettings, useRecords } from "./records";
import { showToast } from "./toasts";

interface PacksState {
  downloader: Downloader | null;
  downloads: Downloads;
  /** False until the device has said what it holds. */
  listed: boolean;
  ownTilesServed: boolean;
}

const { ownServer } = tileService;

export const usePacks = create<PacksState>(() => ({
  downloader: null,
  downloads: {},
  listed: false,
  ownTilesServed: ownServer?.servedLastTime() ?? false,
}));

/** Made on first use, since deleting all data can come before the app has started. */
function downloader(): Downloader | null {
  const packs = usePacks.getState().downloader ? null : tileService.openPacks();
  if (packs) {
    const { freeBytes } = tileService;
    const onChange = (downloads: Downloads) => usePacks.setState({ downloads });
    usePacks.setState({ downloader: createDownloader({ packs, regions, freeBytes, onChange }) });
  }
  return usePacks.getState().downloader;
}

/** The packs on the device are the truth; the setting only mirrors them. */
function reconcileSettings() {
  const { downloads } = usePacks.getState();
  const downloadedRegions = regions
    .map(({ id }) => id)
    .filter((id) => downloads[id]?.phase === "done");
  if (String(downloadedRegions) !== String(useRecords.getState().settings.downloadedRegions))
    updateSettings({ downloadedRegions });
}

function askOwnServer() {
  if (!useConnection.getState().online) return;
  ownServer?.askIfServed().then(
    (ownTilesServed) => usePacks.setState({ ownTilesServed }),
    () => {},
  );
}

/** Call once the records are loaded. Returns the way to stop. */
export function startOfflineMaps(): () => void {
  Promise.resolve(downloader()?.load())
    .then(reconcileSettings, () => {})
    .then(() => usePacks.setState({ listed: true }));
  askOwnServer();
  return useConnection.subscribe((now, before) => now.online !== before.online && askOwnServer());
}

export async function startDownload(region: Region): Promise<void> {
  await downloader()?.start(region);
  const download = usePacks.getState().downloads[region.id];
  // A download that "Delete all my data" has stopped must not write the settings back.
  if (download?.phase !== "done") return;
  reconcileSettings();
  const leftOut = withoutStreets(statues, region, download.pack).length;
  if (leftOut === 0) showToast(`The ${region.name} map is ready offline`, "checkmark-circle");
  else
    showToast(
      `The ${region.name} map is saved, but has no streets around ${countOf(leftOut, "statue")}`,
      "alert-circle",
    );
}

export const pauseDownload = (region: Region) => downloader()?.pause(region);

export const removePack = async (region: Region) =>
  downloader()?.remove(region).finally(reconcileSettings);

export const removeAllPacks = async (): Promise<void> => downloader()?.removeAll();

export const useDownload = (region: Region): Download =>
  usePacks(({ downloads }) => downloads[region.id] ?? ABSENT);

const coveredBoxes = ({ downloads }: PacksState) =>
  Object.values(downloads).flatMap(({ pack }) => pack.covers);

export const useCanDownload = (): boolean =>
  usePacks(({ downloader, ownTilesServed }) => !!downloader && (ownTilesServed || !ownServer));

/** The regions that can be downloaded, or that the device holds some of. */
export function useOfferedRegions(): Region[] {
  const canDownload = useCanDownload();
  const downloads = usePacks((packs) => packs.downloads);
  return regions.filter(({ id }) => canDownload || (downloads[id] ?? ABSENT).phase !== "absent");
}

export const useTileSource = (): TileSource =>
  usePacks(
    useShallow((state) => {
      if (ownServer && state.ownTilesServed) return ownServer.source;
      const hosted = tileService.hosted();
      // Downloaded maps outlive the server that they came from.
      const fromPacks = ownServer && hosted.kind === "none" && coveredBoxes(state).length > 0;
      return fromPacks ? ownServer.source : hosted;
    }),
  );

/** Whether tiles can be had anywhere in a view, and at its centre. Offline, that takes a finished pack. */
export function useStoredStreets(view: { centre: Point; visible: Box } | null) {
  const online = useConnection((connection) => connection.online);
  const source = useTileSource().kind;
  return usePacks(
    useShallow((state) => {
      // The browser's map finds out for itself which of the user's own tiles it can get.
      if (online || !view || !state.listed || source === "own")
        return { inView: true, atCentre: true };
      // A browser's packs hold own tiles, which are no use to Mapbox.
      const boxes = ownServer ? [] : coveredBoxes(state);
      return {
        inView: boxes.some((box) => boxesOverlap(box, view.visible)),
        atCentre: boxes.some((box) => boxHolds(box, view.centre)),
      };
    }),
  );
}
