import type { Statue } from "@statue-hunt/core/catalogue/types";
import { START_ID } from "@statue-hunt/core/guidance/itinerary";
import { minutesOfLegs, SEARCH_MINUTES_PER_STOP } from "@statue-hunt/core/walks/pace";
import { plannedLegs, type RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { requiredStopIds, stopStateOf, walkStatus } from "@statue-hunt/core/walks/stops";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { Fragment } from "react";
import { View } from "react-native";
import { useNetwork } from "@/catalogue/network";
import { statueById } from "@/catalogue/statues";
import { Figure } from "@/components/ui/Figure";
import { Section } from "@/components/ui/Section";
import { useWalkRecords } from "../useWalk";
import { LegRow } from "./LegRow";
import { StopRow } from "./StopRow";

interface StopListProps {
  walk: RoutedWalk;
  selectedId: string | null;
  onSelect(statueId: string | null): void;
  /** Called once the selected row has opened, to bring it into sight. */
  onShown?(row: View): void;
  /** Offered on an active walk, for the stops that it still wants. */
  onGoNext?(statue: Statue): void;
}

function describeTime(walk: RoutedWalk): string {
  const stops = walk.theme ? walk.stopIds : requiredStopIds(walk, statueById);
  const searching = SEARCH_MINUTES_PER_STOP * stops.length;
  return `${formatMinutes(walk.minutes - searching)} of walking and ${formatMinutes(searching)} of searching`;
}

export function StopList({ walk, selectedId, onSelect, onShown, onGoNext }: StopListProps) {
  const records = useWalkRecords();
  const network = useNetwork();
  const status = walkStatus(walk, records, statueById);
  const laterIds = (
    status.isRevisit
      ? requiredStopIds(walk, statueById)
      : [...status.aheadIds, ...status.skippedIds]
  ).filter((id) => id !== status.nextStopId);
  const legs = network ? [...plannedLegs(walk, network, statueById)] : [];
  const minutes = minutesOfLegs(legs.map(([, leg]) => leg.lengthMetres));
  const legRows = new Map(
    legs.map(([toId, leg], index) => [
      toId,
      <LegRow
        key={toId}
        leg={leg}
        minutes={minutes[index] ?? 0}
        to={toId === START_ID ? "the start" : `stop ${walk.stopIds.indexOf(toId) + 1}`}
        stopIds={walk.stopIds}
      />,
    ]),
  );
  return (
    <Section title="Stops" count={walk.stopIds.length}>
      <Figure icon="time-outline" text={describeTime(walk)} />
      {walk.start && (
        <Figure icon="flag-outline" text={`Start: ${walk.start.name ?? "where you made it"}`} />
      )}
      <View>
        {walk.stopIds.map((id, index) => {
          const statue = statueById.get(id);
          if (!statue) return null;
          const selected = id === selectedId;
          return (
            <Fragment key={id}>
              {legRows.get(id)}
              <StopRow
                stop={walk.theme?.stops[index]}
                statue={statue}
                number={index + 1}
                state={stopStateOf(statue, status, records)}
                selected={selected}
                onSelect={onSelect}
                onShown={selected ? onShown : undefined}
                onGoNext={laterIds.includes(id) ? onGoNext : undefined}
              />
            </Fragment>
          );
        })}
        {legRows.get(START_ID)}
      </View>
      {walk.back && (
        <Figure icon="flag-outline" text={`End: back at ${walk.start?.name ?? "the start"}`} />
      )}
    </Section>
  );
}
