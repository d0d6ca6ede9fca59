import { NO_FILTERS } from "@statue-hunt/core/filters/applyFilters";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet } from "react-native";
import { changeFilters, shownWith } from "./filters/useFilters";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { setQuery, useMapTab } from "@/stores/mapTab";
import { space } from "@/theme/measures";

/** Says whether the search or the filters left nothing, and undoes the one to blame. */
export function NoMatches() {
  const query = useMapTab((tab) => tab.query).trim();
  const hidden = shownWith(NO_FILTERS).length;
  return (
    <Frame style={styles.frame}>
      {hidden > 0 ? (
        <>
          <Copy kind="strong">
            {query
              ? `Your filters hide ${countOf(hidden, "statue")} matching “${query}”`
              : "No statue matches these filters"}
          </Copy>
          <Button title="Remove the filters" onPress={() => changeFilters(NO_FILTERS)} />
        </>
      ) : (
        <>
          <Copy kind="strong">{`No statue matches “${query}”`}</Copy>
          <Copy colour="inkSoft">Try its subject, its street or its town.</Copy>
          <Button title="Start again" onPress={() => setQuery("")} />
        </>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.sm, paddingVertical: space.sm } });
