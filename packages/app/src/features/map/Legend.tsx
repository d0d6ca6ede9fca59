import { CATEGORIES, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { GONE_LABEL } from "@statue-hunt/core/catalogue/statue";
import { paletteOf } from "@statue-hunt/map/guide/palette";
import { mapColors } from "@statue-hunt/map/look/colors";
import { MarkerArt } from "@statue-hunt/map/look/MarkerArt";
import { groupMarker, pinMarker } from "@statue-hunt/map/scene/markers";
import type { Pin } from "@statue-hunt/map/types";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Grow, Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { size, spacing } from "@/theme/tokens";
import { useTextScale } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

/** Two keys fit side by side on a phone, at ordinary text size. */
const NARROWEST_KEY = 140;
const M2_RED = "#dc2626";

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

const pin = (look: Partial<Pin>) => <MarkerArt marker={pinMarker({ ...PLAIN_PIN, ...look })} />;

const street = (backgroundColor: string, borderColor: string) => (
  <View style={[styles.street, { backgroundColor, borderColor }]} />
);

const lettering = (text: string, color: string, backgroundColor?: string) => (
  <Text
    variant="caption"
    maxFontSizeMultiplier={1}
    style={[styles.lettering, { color, backgroundColor }]}
  >
    {text}
  </Text>
);

function Key({ sign, name }: { sign: ReactNode; name: string }) {
  return (
    <Row gap="xs" style={[styles.key, { minWidth: NARROWEST_KEY * useTextScale() }]}>
      <View aria-hidden style={styles.sign}>
        {sign}
      </View>
      <Grow>
        <Text variant="caption">{name}</Text>
      </Grow>
    </Row>
  );
}

function Keys({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Heading variant="overline" color="textMuted" aria-level={3}>
        {title}
      </Heading>
      {!!note && <Text color="textSecondary">{note}</Text>}
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

export function Legend({ onClose }: { onClose(): void }) {
  const { dark, colors } = useTheme();
  const { search, user } = mapColors(dark);
  const guide = paletteOf(dark);
  return (
    <ModalSheet title="Legend" onClose={onClose}>
      <Keys title="Statues">
        {CATEGORIES.map((category) => (
          <Key key={category} sign={pin({ category })} name={CATEGORY_NAMES[category]} />
        ))}
        <Key sign={pin({ found: true })} name="Found" />
        <Key sign={pin({ starred: true })} name="On my list" />
        <Key sign={pin({ gone: true })} name={GONE_LABEL} />
        <Key sign={<MarkerArt marker={CLUSTER} />} name="Several: tap to see them" />
        <Key
          sign={<Icon name="ellipse-outline" size={32} tint={search} />}
          name="Approximate pin: search the circle"
        />
        <Key
          sign={<Icon name="radio-button-on" size={26} tint={user} />}
          name="You. The beam is the way you face"
        />
      </Keys>
      <Keys title="Guide map" note="It shows main streets and walking paths only.">
        <Key sign={street(guide.avenue, guide.avenueEdge)} name="Main street or bridge" />
        <Key sign={street(guide.street, guide.streetEdge)} name="Walking path between statues" />
        <Key sign={lettering("M2", colors.onFill, M2_RED)} name="Metro station" />
        <Key sign={<Icon name="train" size={20} tint={guide.station} />} name="Railway station" />
        <Key sign={<Icon name="ellipse" size={10} tint={guide.sight} />} name="Landmark" />
        <Key sign={lettering("VII.", guide.areaName)} name="District number" />
      </Keys>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingBottom: spacing.sm },
  keys: { flexDirection: "row", flexWrap: "wrap" },
  key: { flexGrow: 1, flexBasis: "50%", paddingVertical: spacing.xxs },
  sign: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  street: { width: 30, height: 9, borderTopWidth: 1, borderBottomWidth: 1 },
  lettering: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs, fontWeight: "700" },
});
