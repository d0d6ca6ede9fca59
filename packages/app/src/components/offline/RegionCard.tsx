import type { Region } from "@statue-hunt/core/catalogue/types";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { dialogs } from "@/services/dialogs";
import { removePack, useDownload } from "@/stores/packs";
import { showToast } from "@/stores/toasts";
import { DownloadRow } from "./DownloadRow";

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
  const removable = phase !== "absent" && phase !== "removing";
  return (
    <Card>
      <DownloadRow
        region={region}
        title={region.name}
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
