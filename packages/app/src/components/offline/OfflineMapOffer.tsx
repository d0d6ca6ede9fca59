import type { Box } from "@statue-hunt/core/geo/types";
import type { Region } from "@statue-hunt/core/catalogue/types";
import { regionInView } from "@statue-hunt/map/packs/regionInView";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { regions } from "@/catalogue/regions";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { useConnection } from "@/stores/connection";
import { useCanDownload, usePacks } from "@/stores/packs";
import { space } from "@/theme/measures";
import { DownloadRow } from "./DownloadRow";

/** Offers the download for the region in an area, then follows it until it is done. */
export function OfflineMapOffer({ area }: { area: Box }) {
  const region = regionInView(regions, area);
  const phase = usePacks(({ downloads, listed }) =>
    region && listed ? (downloads[region.id]?.phase ?? "absent") : null,
  );
  const online = useConnection((connection) => connection.online);
  const canDownload = useCanDownload();
  const [declined, setDeclined] = useState<Region[]>([]);

  const worthOffering = phase === "absent" ? online : phase && phase !== "done";
  if (!region || !canDownload || !worthOffering || declined.includes(region)) return null;
  return (
    <Card style={styles.card}>
      <DownloadRow
        region={region}
        title={`${region.name} offline map`}
        trailing={
          <IconButton
            icon="close"
            label="Hide the offline map offer"
            onPress={() => setDeclined([...declined, region])}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingRight: space.xs },
});
