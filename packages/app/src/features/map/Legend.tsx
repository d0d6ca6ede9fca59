import { CATEGORIES, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { GONE_LABEL } from "@statue-hunt/core/catalogue/statue";
import { mapColours } from "@statue-hunt/map/look/colours";
import { MarkerArt } from "@statue-hunt/map/look/MarkerArt";
import { groupMarker, pinMarker } from "@statue-hunt/map/scene/markers";
import type { Pin } from "@statue-hunt/map/types";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Icon } from "@/components/ui/Icon";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Grow, Row } from "@/components/ui/Row";
import { size } from "@/theme/measures";
import { useIsDark } from "@/theme/usePalette";

const PLAIN_PIN: Pin = {
  id: "",
  label: "",
  lat: 0,
  lon: 0,
  category: "FAIRY_TALE",
  found: false,
  gone: false,
  searchRadiusMetres: null,
};

const CLUSTER = groupMarker(
  CATEGORIES.map((category, lat) => ({ ...PLAIN_PIN, category, lat })),
  PLAIN_PIN,
  0,
);

const sample = (look: Partial<Pin>) => <MarkerArt marker={pinMarker({ ...PLAIN_PIN, ...look })} />;

function Key({ sign, name, meaning }: { sign: ReactNode; name: string; meaning?: string }) {
  return (
    <Row gap="md">
      <Frame style={styles.sign}>{sign}</Frame>
      <Grow>
        <Copy kind="strong">{name}</Copy>
        {meaning && (
          <Copy kind="caption" colour="inkQuiet">
            {meaning}
          </Copy>
        )}
      </Grow>
    </Row>
  );
}

export function Legend({ onClose }: { onClose(): void }) {
  const colours = mapColours(useIsDark());
  return (
    <ModalSheet title="Legend" onClose={onClose}>
      {CATEGORIES.map((category) => (
        <Key key={category} sign={sample({ category })} name={CATEGORY_NAMES[category]} />
      ))}
      <Key sign={sample({ found: true })} name="Found" meaning="You have logged it." />
      <Key sign={sample({ gone: true })} name={GONE_LABEL} meaning="No longer in place." />
      <Key
        sign={<MarkerArt marker={CLUSTER} />}
        name="A number"
        meaning="That many statues close together. Tap to see them."
      />
      <Key
        sign={<Icon name="ellipse-outline" size={32} tint={colours.search} />}
        name="Search circle"
        meaning="The pin is approximate: look inside the circle."
      />
      <Key
        sign={<Icon name="radio-button-on" size={26} tint={colours.user} />}
        name="You"
        meaning="The halo shows how exact your position is."
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  sign: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
});
