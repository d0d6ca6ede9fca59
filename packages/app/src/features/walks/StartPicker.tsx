import { isStation, type Place } from "@statue-hunt/core/catalogue/place";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { entriesFrom } from "@statue-hunt/core/routing/entries";
import type { Network } from "@statue-hunt/core/routing/network";
import { wordsOf } from "@statue-hunt/core/search/words";
import { useState } from "react";
import { useNetwork } from "@/catalogue/network";
import { usePlaces } from "@/catalogue/places";
import { Icon } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

/** The search field reaches the rest. */
const MOST_OF_A_KIND = 12;

interface StartPickerProps {
  visible: boolean;
  /** The places nearest to this come first. */
  near: Point;
  onPick(place: Place): void;
  /** Adds a first row, "Where I am". */
  onPickHere?(): void;
  onClose(): void;
}

function matches({ name, localName, aliases, town }: Place, typed: string[]): boolean {
  if (typed.length === 0) return true;
  const words = wordsOf([name, localName, town, ...aliases].join(" "));
  return typed.every((start) => words.some((word) => word.startsWith(start)));
}

/** The first few places that a route can begin at. Each costs a search, so the rest are not tried. */
function firstOnPaths(network: Network | null, places: Place[]): Place[] {
  const kept: Place[] = [];
  for (const place of places)
    if (network && kept.length < MOST_OF_A_KIND && entriesFrom(network, place, false).length > 0)
      kept.push(place);
  return kept;
}

function PlaceList({ near, onPick, onPickHere }: Omit<StartPickerProps, "visible" | "onClose">) {
  const [text, setText] = useState("");
  const network = useNetwork();
  const typed = wordsOf(text);
  const places = usePlaces()
    .filter((place) => place.kind !== "quarter" && matches(place, typed))
    .sort((a, b) => distanceMetres(a, near) - distanceMetres(b, near));
  const groups = [
    {
      title: "Stations",
      icon: "train-outline",
      list: firstOnPaths(network, places.filter(isStation)),
    },
    {
      title: "Places",
      icon: "location-outline",
      list: firstOnPaths(
        network,
        places.filter((place) => !isStation(place)),
      ),
    },
  ] as const;
  return (
    <>
      <SearchField
        label="Search stations and places"
        placeholder="Station or place"
        value={text}
        onChangeText={setText}
      />
      {onPickHere && !text && (
        <LinkRow
          title="Where I am"
          leading={<Icon name="locate-outline" size={22} />}
          onPress={onPickHere}
        />
      )}
      {groups.every(({ list }) => list.length === 0) && (
        <Text color="textSecondary">
          No route starts from there. Try a station or a square nearer the statues.
        </Text>
      )}
      {groups.map(
        ({ title, icon, list }) =>
          list.length > 0 && (
            <Section key={title} title={title}>
              {list.map((place) => (
                <LinkRow
                  key={place.id}
                  title={place.name}
                  detail={[...place.lines, place.town].join(" · ")}
                  leading={<Icon name={icon} size={22} />}
                  onPress={() => onPick(place)}
                />
              ))}
            </Section>
          ),
      )}
    </>
  );
}

/** For planning at home, or with location off. */
export function StartPicker({ visible, onClose, ...list }: StartPickerProps) {
  return (
    visible && (
      <ModalSheet title="Start from" onClose={onClose}>
        <PlaceList {...list} />
      </ModalSheet>
    )
  );
}
