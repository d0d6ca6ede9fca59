import type { Region } from "@statue-hunt/core/catalogue/types";
import { boxHolds } from "@statue-hunt/core/geo/box";
import { countOf } from "@statue-hunt/core/wording";
import { useMemo } from "react";
import { districtById, statues } from "@/catalogue/statues";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { dialogs } from "@/services/dialogs";
import { removePack, useDownload } from "@/stores/packs";
import { showToast } from "@/stores/toasts";
import { DownloadRow } from "@/components/downloads/DownloadRow";

/** "3 statues", and the towns too where the region's name does not say. */
function contentsOf({ name, boxes }: Region): string {
  const held = statues.filter((statue) => boxes.some((box) => boxHolds(box, statue)));
  const towns = new Set(held.map(({ districtId }) => districtById.get(districtId)?.town));
  const count = countOf(held.length, "statue");
  return towns.has(name) ? count : `${count} in ${[...towns].join(", ")}`;
}

async function askToRemove(region: Region) {
  const agreed = await dialogs.confirm({
    title: `Remove the ${region.name} map?`,
    message: "Its streets will need a connection again. Your finds and photos stay.",
    yes: "Remove",
    destructive: true,
  });
  if (agreed)
    await removePack(region).catch(() => showToast("Couldn't remove the map. Try again."));
}

export function RegionCard({ region }: { region: Region }) {
  const { phase } = useDownload(region);
  const summary = useMemo(() => contentsOf(region), [region]);
  const removable = phase !== "absent" && phase !== "removing";
  return (
    <Card>
      <DownloadRow
        region={region}
        title={region.name}
        summary={summary}
        trailing={
          removable && (
            <IconButton
              icon="trash-outline"
              label={`Remove ${region.name} map`}
              onPress={() => askToRemove(region)}
            />
          )
        }
      />
    </Card>
  );
}
