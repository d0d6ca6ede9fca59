import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Find } from "@statue-hunt/core/records/schema";
import { StyleSheet, View } from "react-native";
import { districtById } from "@/catalogue/statues";
import { formatDay } from "@/components/finds/formatDay";
import { StarButton } from "@/components/marks/StarButton";
import { DistanceTo } from "@/components/position/DistanceTo";
import { CategoryPill } from "@/components/statue/CategoryPill";
import { CautionPills } from "@/components/statue/CautionPills";
import { GonePill } from "@/components/statue/GonePill";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Figure } from "@/components/ui/Figure";
import { Pill } from "@/components/ui/Pill";
import { Grow, Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Small, so that nobody takes an emblem for a picture of the statue. */
const EMBLEM_SIZE = 56;
const PHOTO_SIZE = 256;

export function StatueHeader({ statue, find }: { statue: Statue; find: Find | undefined }) {
  const { title, localTitle, yearInstalled, photoCredit } = statue;
  const district = districtById.get(statue.districtId);
  const { colors } = useTheme();
  return (
    <>
      {photoCredit && (
        <View style={[styles.photo, { backgroundColor: colors.bronzeMuted }]}>
          <StatuePicture statue={statue} size={PHOTO_SIZE} />
          <Text variant="caption" color="bronzeText" style={styles.credit}>
            {photoCredit}
          </Text>
        </View>
      )}
      <Row gap="md">
        {!photoCredit && <StatuePicture statue={statue} size={EMBLEM_SIZE} />}
        <Grow>
          <Heading variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Heading>
          {localTitle && localTitle !== title && <Text color="textMuted">{localTitle}</Text>}
        </Grow>
        <StarButton statue={statue} />
      </Row>
      <Row wrap>
        <CategoryPill category={statue.category} />
        {find ? (
          <Pill tone="success" icon="checkmark" text={`Found on ${formatDay(find.foundAt)}`} />
        ) : (
          <Pill text="Not found" />
        )}
        {isInPlace(statue) ? <CautionPills statue={statue} /> : <GonePill />}
      </Row>
      <Row wrap gap="md">
        {district && <Figure icon="location-outline" text={district.name} />}
        <Figure
          icon="calendar-outline"
          text={yearInstalled ? `Installed ${yearInstalled}` : "Year unknown"}
        />
        <DistanceTo point={statue} suffix="away" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: "center", gap: spacing.sm, padding: spacing.lg, borderRadius: radii.lg },
  credit: { textAlign: "center" },
});
