import { countOf, formatBytes } from "@statue-hunt/core/wording";
import { ABSENT } from "@statue-hunt/map/packs/downloadState";
import { useEffect, useState } from "react";
import { Figure } from "@/components/ui/Figure";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { tileService } from "@/services/tileSource";
import { useOfferedRegions, usePacks } from "@/stores/packs";

/** The space that maps take, against what all of them would take. */
export function StorageMeter() {
  const regions = useOfferedRegions();
  const downloads = usePacks((packs) => packs.downloads);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  let [usedBytes, bytesToCome, done] = [0, 0, 0];
  for (const { id, estimatedBytes } of regions) {
    const { phase, pack } = downloads[id] ?? ABSENT;
    usedBytes += pack.bytes;
    bytesToCome += estimatedBytes * (1 - pack.share);
    if (phase === "done") done++;
  }

  useEffect(() => void tileService.freeBytes().then(setFreeBytes, () => {}), [done]);

  if (regions.length === 0) return null;
  return (
    <>
      <ProgressBar
        share={usedBytes / (usedBytes + bytesToCome)}
        label="Storage used by offline maps"
      />
      <Row wrap gap="md">
        <Figure icon="map-outline" text={`${done} of ${countOf(regions.length, "region")}`} />
        <Figure icon="download-outline" text={`${formatBytes(usedBytes)} used`} />
        {freeBytes !== null && (
          <Figure icon="server-outline" text={`${formatBytes(freeBytes)} free`} />
        )}
      </Row>
    </>
  );
}
