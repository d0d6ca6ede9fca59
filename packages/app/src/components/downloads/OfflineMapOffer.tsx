import type { Box } from "@statue-hunt/core/geo/types";
import { regionInView } from "@statue-hunt/map/packs/regionInView";
import { StyleSheet } from "react-native";
import { create } from "zustand";
import { regions } from "@/catalogue/regions";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { useConnection } from "@/stores/connection";
import { useCanDownload, usePacks } from "@/stores/packs";
import { spacing } from "@/theme/tokens";
import { DownloadRow } from "./DownloadRow";

/** By region id, until the next launch. */
const useDeclined = create<Record<string, true>>(() => ({}));

/** Offers the download for the region in an area, then follows it until it is done. */
export function OfflineMapOffer({ area }: { area: Box }) {
  const region = regionInView(regions, area);
  const phase = usePacks(({ downloads, listed }) =>
    region && listed ? (downloads[region.id]?.phase ?? "absent") : null,
  );
  const online = useConnection((connection) => connection.online);
  const canDownload = useCanDownload();
  const declined = useDeclined();

  const worthOffering = phase === "absent" ? online : phase && phase !== "done";
  if (!region || !canDownload || !worthOffering || declined[region.id]) return null;
  return (
    <Card style={styles.card}>
      <DownloadRow
        region={region}
        title={`${region.name} offline map`}
        trailing={
          <IconButton
            icon="close"
            label="Hide the offline map offer"
            onPress={() => useDeclined.setState({ [region.id]: true })}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
