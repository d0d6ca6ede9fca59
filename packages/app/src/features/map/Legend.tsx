import { CATEGORIES, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { GONE_LABEL } from "@statue-hunt/core/catalogue/statue";
import { mapColors } from "@statue-hunt/map/look/colors";
import { MarkerArt } from "@statue-hunt/map/look/MarkerArt";
import { groupMarker, pinMarker } from "@statue-hunt/map/scene/markers";
import type { Pin } from "@statue-hunt/map/types";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Icon } from "@/components/ui/Icon";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Grow, Row } from "@/components/ui/Row";
import { size } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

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
      <View style={styles.sign}>{sign}</View>
      <Grow>
        <Text variant="strong">{name}</Text>
        {meaning && (
          <Text variant="caption" color="textMuted">
            {meaning}
          </Text>
        )}
      </Grow>
    </Row>
  );
}

export function Legend({ onClose }: { onClose(): void }) {
  const colors = mapColors(useTheme().dark);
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
        sign={<Icon name="ellipse-outline" size={32} tint={colors.search} />}
        name="Search circle"
        meaning="The pin is approximate: look inside the circle."
      />
      <Key
        sign={<Icon name="radio-button-on" size={26} tint={colors.user} />}
        name="You"
        meaning="The halo shows how exact your position is."
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  sign: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
});
