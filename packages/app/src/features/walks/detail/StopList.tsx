import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { type Standing, stopStateOf } from "@statue-hunt/core/walks/stops";
import { Fragment } from "react";
import { View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { Section } from "@/components/ui/Section";
import { useRecords } from "@/stores/records";
import { LegRow } from "./LegRow";
import { StopRow } from "./StopRow";
import type { Selection, SelectionActions } from "./useStopSelection";

interface StopListProps {
  walk: Walk;
  standing: Standing;
  selection: Selection;
  actions: SelectionActions;
}

export function StopList({ walk, standing, selection, actions }: StopListProps) {
  const finds = useRecords((records) => records.finds);
  const { nextStopId, waitingIds } = standing;
  return (
    <Section title="Stops" count={walk.stops.length}>
      <View>
        {walk.stops.map((stop, index) => {
          const statue = statueById.get(stop.statueId);
          const leg = walk.legs[index];
          if (!statue) return null;
          const selected = statue.id === selection.selectedId;
          return (
            <Fragment key={statue.id}>
              <StopRow
                walk={walk}
                stop={stop}
                statue={statue}
                number={index + 1}
                state={stopStateOf(statue, standing, finds)}
                selected={selected}
                canBeNext={
                  selected &&
                  !!nextStopId &&
                  nextStopId !== statue.id &&
                  waitingIds.includes(statue.id)
                }
                onToggle={actions.toggleInList}
                onShown={selected && selection.fromMap ? actions.revealRow : undefined}
              />
              {leg && <LegRow leg={leg} toNumber={index + 2} />}
            </Fragment>
          );
        })}
      </View>
    </Section>
  );
}
