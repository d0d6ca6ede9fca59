import type { Statue } from "@statue-hunt/core/catalogue/types";
import { ScrollView, StyleSheet } from "react-native";
import { StatueLink } from "@/components/statue/StatueRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useMapTab } from "@/stores/mapTab";
import { radii, shadows, spacing } from "@/theme/tokens";
import { DestinationRows } from "./DestinationRows";
import { NoMatches } from "./NoMatches";
import { chooseStatue } from "./searchActions";

/** With a place or two, as many as fit above a phone's keyboard. */
const SUGGESTED = 3;

/** The best matches while the user types, or the way out when nothing matches. */
export function Suggestions({ shown }: { shown: readonly Statue[] }) {
  return (
    <Card role="group" aria-label="Search results" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
        <DestinationRows leading />
        <NoMatches shown={shown} />
        {/* Keyed by position, so that each letter typed rewrites the rows and mounts none. */}
        {shown.slice(0, SUGGESTED).map((statue, index) => (
          <StatueLink key={index} statue={statue} onPress={chooseStatue} />
        ))}
        <DestinationRows />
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
    flexShrink: 1,
    margin: spacing.sm,
    marginTop: spacing.xs,
    padding: 0,
    borderRadius: radii.lg,
    ...shadows.floating,
  },
  rows: { padding: spacing.xs, paddingLeft: spacing.md },
});
