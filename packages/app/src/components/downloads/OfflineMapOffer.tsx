import type { Region } from "@statue-hunt/core/catalogue/types";
import type { Box } from "@statue-hunt/core/geo/types";
import { regionInView } from "@statue-hunt/map/packs/coverage";
import { StyleSheet, useWindowDimensions } from "react-native";
import { create } from "zustand";
import { regions } from "@/catalogue/regions";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pressable } from "@/components/ui/Pressable";
import { Grow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useConnection } from "@/stores/connection";
import { useCanDownload, usePacks } from "@/stores/packs";
import { shadows, size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { useDownloadStatus } from "./useDownloadStatus";

/** By region id, until the next launch. */
const useDeclined = create<Record<string, true>>(() => ({}));

const decline = ({ id }: Region) => useDeclined.setState({ [id]: true });

function Offer({ region, floating }: { region: Region; floating?: boolean }) {
  const { download, text, color, action, disabled, act } = useDownloadStatus(region);
  const isWide = useWindowDimensions().width >= 360;
  const { colors } = useTheme();
  if (!action) return null;
  const raised = { backgroundColor: colors.floating, borderColor: colors.floatingBorder };
  const title = `${action} ${region.name} map`;
  const largest = floating ? LARGEST_IN_BAR : undefined;
  return (
    <Card style={[styles.card, floating && [styles.floating, raised]]}>
      <Pressable
        label={`${title}, ${text}`}
        disabled={disabled}
        onPress={act}
        style={styles.action}
      >
        {isWide && (
          <Icon
            name={download.phase === "running" ? "pause-circle-outline" : "cloud-download-outline"}
            size={22}
            color="primaryText"
          />
        )}
        <Grow style={styles.words}>
          <Text variant="strong" maxFontSizeMultiplier={largest}>
            {title}
          </Text>
          <Text variant="caption" color={color} maxFontSizeMultiplier={largest}>
            {text}
          </Text>
        </Grow>
      </Pressable>
      <IconButton icon="close" label="Hide the offline map offer" onPress={() => decline(region)} />
    </Card>
  );
}

/** Offers the download for the region in an area, then follows it until it is done. */
export function OfflineMapOffer({ area, floating }: { area: Box; floating?: boolean }) {
  const region = regionInView(regions, area);
  const phase = usePacks(({ downloads, listed }) =>
    region && listed ? (downloads[region.id]?.phase ?? "absent") : null,
  );
  const online = useConnection((connection) => connection.online);
  const canDownload = useCanDownload();
  const declined = useDeclined();

  if (!region || !phase || !canDownload || declined[region.id]) return null;
  return (online || phase === "running") && <Offer region={region} floating={floating} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
    minHeight: size.floating,
  },
  floating: {
    maxWidth: 320,
    marginBottom: spacing.sm,
    borderRadius: size.floating / 2,
    ...shadows.floating,
  },
  action: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  words: { gap: 0 },
});
