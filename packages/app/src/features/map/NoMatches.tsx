import { NO_FILTERS } from "@statue-hunt/core/filters/applyFilters";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { changeFilters, useFiltered } from "./filters/useFilters";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { setQuery, useMapTab } from "@/stores/mapTab";
import { spacing } from "@/theme/tokens";

/** Says whether the search or the filters left nothing, and undoes the one to blame. */
export function NoMatches() {
  const query = useMapTab((tab) => tab.query).trim();
  const hidden = useFiltered(NO_FILTERS).shown.length;
  return (
    <View style={styles.frame}>
      {hidden > 0 ? (
        <>
          <Text variant="strong">
            {query
              ? `Your filters hide ${countOf(hidden, "statue")} matching “${query}”`
              : "No statue matches these filters"}
          </Text>
          <Button title="Remove the filters" onPress={() => changeFilters(NO_FILTERS)} />
        </>
      ) : (
        <>
          <Text variant="strong">{`No statue matches “${query}”`}</Text>
          <Text color="textSecondary">Try its subject, its street or its town.</Text>
          <Button title="Start again" onPress={() => setQuery("")} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.sm, paddingVertical: spacing.sm } });
