import { nearestNotFound } from "@statue-hunt/core/filters/nearest";
import type { Point } from "@statue-hunt/core/geo/types";
import { StyleSheet, View } from "react-native";
import { shownWith } from "./filters/useFilters";
import { OfflineMapOffer } from "@/components/downloads/OfflineMapOffer";
import { PositionNotice } from "@/components/position/PositionNotice";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { ActiveWalkBar } from "@/features/walks/ActiveWalkBar";
import { showOnMap } from "@/stores/mapTab";
import { useRecords } from "@/stores/records";
import { showToast } from "@/stores/toasts";
import { radii, shadows, size, spacing } from "@/theme/tokens";
import { type CameraMoves, mapCentre, useVisibleArea } from "./useMapCamera";
import { useWithFix } from "./useWithFix";

function showNearestNotFound(from: Point) {
  const nearest = nearestNotFound(
    shownWith({ filterFound: "ALL" }),
    useRecords.getState().finds,
    from,
  );
  if (nearest) showOnMap(nearest.id);
  else showToast("Nothing is left to find among these statues");
}

function showNearestToCentre() {
  showToast("Location is off, so this is the nearest to the map's centre", "locate-outline");
  showNearestNotFound(mapCentre());
}

function OfferForArea() {
  const box = useVisibleArea((area) => area.box);
  return box && <OfflineMapOffer area={box} />;
}

/** What sits at the foot of the map while no statue is picked. */
export function MapDock({ moves }: { moves: CameraMoves }) {
  const { withFix, waiting, stopWaiting } = useWithFix();
  return (
    <View style={styles.dock}>
      {waiting && <PositionNotice />}
      <Row style={styles.buttons}>
        <Button
          title="Nearest not found"
          icon="footsteps"
          variant="primary"
          style={styles.nearest}
          onPress={() => withFix(showNearestNotFound, showNearestToCentre)}
        />
        {waiting ? (
          <IconButton
            floating
            icon="close"
            label="Stop looking for my position"
            onPress={stopWaiting}
          />
        ) : (
          <IconButton
            floating
            icon="locate"
            label="Show my position"
            onPress={() => withFix(moves.closeInOn)}
          />
        )}
      </Row>
      <OfferForArea />
      <ActiveWalkBar />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  buttons: { justifyContent: "space-between", pointerEvents: "box-none" },
  nearest: {
    flexShrink: 1,
    minHeight: size.floating,
    borderRadius: radii.full,
    ...shadows.floating,
  },
});
