import { CATEGORIES, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { toggled } from "@statue-hunt/core/filters/applyFilters";
import { ALL_STATUES } from "@statue-hunt/core/planner/choices";
import type { WalkChoices } from "@statue-hunt/core/planner/madeWalkSchema";
import { CATEGORY_LOOK } from "@statue-hunt/map/categoryLook";
import { type ComponentProps, useState } from "react";
import { useNetwork } from "@/catalogue/network";
import { districts, statues } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

export interface ChoiceProps {
  choices: WalkChoices;
  onChange(change: Partial<WalkChoices>): void;
}

type Toggle = Pick<ComponentProps<typeof Chip>, "text" | "chosen" | "badge" | "onPress">;

export function ToggleChip(toggle: Toggle) {
  return (
    <Chip
      {...toggle}
      role="checkbox"
      aria-checked={toggle.chosen}
      label={toggle.text}
      trailingIcon={toggle.chosen ? "checkmark" : undefined}
    />
  );
}

/** Each filter that a walk can have. Districts with no known streets are not offered. */
function useFilters({ choices, onChange }: ChoiceProps) {
  const network = useNetwork();
  const { myList } = choices;
  const inForce = myList ? ALL_STATUES : choices;
  const walkable = new Set(
    statues.filter(({ id }) => network?.stops.has(id)).map(({ districtId }) => districtId),
  );
  const list: Toggle = {
    text: "My list",
    chosen: myList,
    onPress: () => onChange({ myList: !myList }),
  };
  const byCategory = CATEGORIES.map((category) => ({
    text: CATEGORY_NAMES[category],
    badge: CATEGORY_LOOK[category],
    chosen: inForce.categories.includes(category),
    onPress: () => onChange({ ...inForce, categories: toggled(inForce.categories, [category]) }),
  }));
  const byDistrict = districts
    .filter(({ id }) => walkable.has(id) || inForce.districts.includes(id))
    .map(({ id, shortName }) => ({
      text: shortName,
      chosen: inForce.districts.includes(id),
      onPress: () => onChange({ ...inForce, districts: toggled(inForce.districts, [id]) }),
    }));
  return { list, byCategory, byDistrict };
}

const chipsOf = (toggles: Toggle[]) => (
  <Row wrap style={{ rowGap: 0 }}>
    {toggles.map((toggle) => (
      <ToggleChip key={toggle.text} {...toggle} />
    ))}
  </Row>
);

/** A chip for each filter in force, and one that opens them all. `result` is the walk they give. */
export function StatueChoice({ result, ...props }: ChoiceProps & { result: string }) {
  const [open, setOpen] = useState(false);
  const { list, byCategory, byDistrict } = useFilters(props);
  const inForce = [list, ...byCategory, ...byDistrict].filter(({ chosen }) => chosen);
  const text = inForce.length === 0 ? "All statues" : "Statues";
  const all = {
    text: "All statues",
    chosen: inForce.length === 0,
    onPress: () => props.onChange(ALL_STATUES),
  };
  return (
    <>
      <Chip
        text={text}
        label={`${text}: choose which`}
        chosen={false}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {inForce.map((filter) => (
        <Chip
          key={filter.text}
          {...filter}
          label={`${filter.text} only: remove`}
          trailingIcon="close"
        />
      ))}
      {open && (
        <ModalSheet
          title="Which statues?"
          footer={
            <Button variant="primary" title={`Done: ${result}`} onPress={() => setOpen(false)} />
          }
          onClose={() => setOpen(false)}
        >
          {chipsOf([all, list])}
          <Section title="Categories">{chipsOf(byCategory)}</Section>
          <Section title="Districts">{chipsOf(byDistrict)}</Section>
          <Text variant="caption" color="textMuted">
            Statues that you found, or couldn't find, are left out. Those that are indoors or may be
            gone join in only when they are on your list.
          </Text>
        </ModalSheet>
      )}
    </>
  );
}
