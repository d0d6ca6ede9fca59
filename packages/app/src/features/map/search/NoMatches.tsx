import type { Statue } from "@statue-hunt/core/catalogue/types";
import { NO_FILTERS } from "@statue-hunt/core/filters/applyFilters";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useMapTab } from "@/stores/mapTab";
import { useRecords } from "@/stores/records";
import { useSearch } from "@/stores/search";
import { spacing } from "@/theme/tokens";
import { changeFilters } from "../filters/useFilters";
import { chooseBestResult, setQuery } from "./searchActions";

interface ExplanationProps {
  title: string;
  hint?: string;
  action: string;
  onPress(): void;
}

function Explanation({ title, hint, action, onPress }: ExplanationProps) {
  return (
    <View style={styles.frame}>
      <Text variant="strong">{title}</Text>
      {!!hint && <Text color="textSecondary">{hint}</Text>}
      <Button title={action} onPress={onPress} />
    </View>
  );
}

/** The list then has the hidden result at its top; the map goes on to it. */
function removeFilters() {
  changeFilters(NO_FILTERS);
  if (useSearch.getState().results && useMapTab.getState().view === "map") void chooseBestResult();
}

/** Says why nothing shows, or why the best match does not, and undoes the cause. Otherwise nothing. */
export function NoMatches({ shown }: { shown: readonly Statue[] }) {
  const query = useSearch((search) => search.query).trim();
  const results = useSearch((search) => search.results);
  const isListEmpty = useRecords(
    ({ settings, starred }) => settings.filterStarred && Object.keys(starred).length === 0,
  );
  const byFilters = { action: "Remove the filters", onPress: removeFilters };

  if (!results) {
    if (shown.length > 0) return null;
    if (!isListEmpty) return <Explanation title="No statue matches these filters" {...byFilters} />;
    return (
      <Explanation
        title="Your list is empty"
        hint="Tap the star on a statue to keep it here."
        action="Show the other statues"
        onPress={() => changeFilters({ filterStarred: false })}
      />
    );
  }

  const [best] = results.statues;
  if (best && results.first === "statue" && best !== shown[0])
    return <Explanation title={`Your filters hide ${best.title}`} {...byFilters} />;
  if (best && shown.length === 0)
    return (
      <Explanation
        title={`Your filters hide ${countOf(results.statues.length, "statue")} there`}
        {...byFilters}
      />
    );
  if (best || results.places.length > 0) return null;
  return (
    <Explanation
      title={`Nothing matches “${query}”`}
      hint="Try what it looks like, its street or a landmark nearby."
      action="Start again"
      onPress={() => setQuery("")}
    />
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
