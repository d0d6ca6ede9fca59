import type { Statue } from "@statue-hunt/core/catalogue/types";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { StatueRow } from "@/components/statue/StatueRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { showOnMap, useMapTab } from "@/stores/mapTab";
import { shadows, size, spacing } from "@/theme/tokens";
import { NoMatches } from "./NoMatches";

/** As many as fit above a phone's keyboard. */
const SUGGESTED = 3;

function flyTo(statueId: string) {
  Keyboard.dismiss();
  showOnMap(statueId);
}

/** The best matches while the user types, or the way out when nothing matches. */
export function Suggestions({ shown }: { shown: readonly Statue[] }) {
  const suggesting = useMapTab((tab) => tab.suggesting && tab.query.trim() !== "");
  const picking = useMapTab((tab) => tab.pickedIds.length > 0);
  if (picking || (!suggesting && shown.length > 0)) return null;
  return (
    <Card role="group" aria-label="Search results" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {shown.length === 0 && <NoMatches />}
        {shown.slice(0, SUGGESTED).map((statue) => (
          <StatueRow key={statue.id} statue={statue} onPress={flyTo} />
        ))}
        {shown.length > SUGGESTED && (
          <Button
            variant="ghost"
            title={`List all ${shown.length}`}
            onPress={() => useMapTab.setState({ view: "list", suggesting: false })}
          />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    maxWidth: size.column,
    maxHeight: "90%",
    paddingVertical: spacing.xs,
    ...shadows.floating,
  },
});
