import type { Place } from "@statue-hunt/core/catalogue/place";
import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { NO_FILTERS } from "@statue-hunt/core/filters/applyFilters";
import { goneLast, nearestFirst } from "@statue-hunt/core/filters/nearest";
import type { Area } from "@statue-hunt/core/search/types";
import { countOf } from "@statue-hunt/core/wording";
import { statueById, statues } from "@/catalogue/statues";
import { StatueRow } from "@/components/statue/StatueRow";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { pickStatues, showOnMap, useMapTab } from "@/stores/mapTab";
import { updateSettings } from "@/stores/records";
import { describeDestination, DestinationIcon } from "../search/DestinationRows";
import { statuesAt } from "../search/searchActions";
import { SheetFrame } from "./SheetFrame";
import { StatueSheet } from "./StatueSheet";

interface Shown {
  shown: readonly Statue[];
}

/** Keeps the destination, so that its flag stays in view and its list comes back. */
function showFromDestination(statueId: string) {
  const { destination } = useMapTab.getState();
  showOnMap(statueId, ...(destination && "kind" in destination ? [destination] : []));
  useMapTab.setState({ destination });
}

/** The statues in an area or near a place. A place with none near it offers the nearest. */
function DestinationSheet({ destination, shown }: Shown & { destination: Place | Area }) {
  const place = "kind" in destination ? destination : null;
  const there = statuesAt(destination, shown);
  const hidden = statuesAt(destination, statues).length - there.length;
  const rows =
    place && there.length === 0 ? nearestFirst(shown.filter(isInPlace), place).slice(0, 1) : there;
  return (
    <SheetFrame
      title={destination.name}
      picture={<DestinationIcon destination={destination} />}
      subtitle={
        <Text variant="caption" color="textMuted">
          {describeDestination(destination)}
        </Text>
      }
    >
      {place && rows.length > 0 && (
        <Text variant="overline" color="textMuted">
          {there.length > 0 ? `${countOf(there.length, "statue")} near it` : "The nearest statue"}
        </Text>
      )}
      {rows.map((row) => (
        <StatueRow key={row.statue.id} {...row} onPress={showFromDestination} />
      ))}
      {hidden > 0 && (
        <Button
          variant="ghost"
          title={`Remove the filters to see ${countOf(hidden, "statue")} more`}
          onPress={() => updateSettings(NO_FILTERS)}
        />
      )}
    </SheetFrame>
  );
}

/** The picked statue, the choice between several on one spot, or where a search led. */
export function MapSheet({ shown }: Shown) {
  const picked = useMapTab((tab) => tab.pickedIds).flatMap((id) => statueById.get(id) ?? []);
  const destination = useMapTab((tab) => tab.destination);
  const [first, second] = picked;
  if (!first) return destination && <DestinationSheet destination={destination} shown={shown} />;
  if (!second) return <StatueSheet statue={first} />;
  return (
    <SheetFrame title={`${picked.length} statues here`}>
      {goneLast(picked.map((statue) => ({ statue }))).map(({ statue }) => (
        <StatueRow key={statue.id} statue={statue} onPress={(id) => pickStatues([id])} />
      ))}
    </SheetFrame>
  );
}
