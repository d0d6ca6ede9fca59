import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Access } from "@statue-hunt/core/catalogue/kinds";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Find } from "@statue-hunt/core/records/schema";
import { StyleSheet, View } from "react-native";
import { districtById } from "@/catalogue/statues";
import { formatDay } from "@/components/finds/formatDay";
import { DistanceTo } from "@/components/position/DistanceTo";
import { Text, Heading } from "@/components/ui/Text";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { CategoryPill } from "@/components/statue/CategoryPill";
import { GonePill } from "@/components/statue/GonePill";
import { StatuePicture } from "@/components/statue/StatuePicture";

const ACCESS_NAMES: Record<Access, string> = {
  street: "Outdoors",
  indoors: "Indoors",
  ticket: "Ticket needed",
  private: "Private grounds",
};

export function StatueHero({ statue, find }: { statue: Statue; find: Find | undefined }) {
  const { localTitle, yearInstalled, access, visitorNote } = statue;
  const district = districtById.get(statue.districtId);
  return (
    <>
      <View style={[styles.picture, { backgroundColor: useTheme().colors.bronzeMuted }]}>
        <StatuePicture statue={statue} size={168} />
        <Text variant="caption" color="bronzeText" style={styles.credit}>
          {statue.photoCredit ?? "An emblem of its subject, not a photograph"}
        </Text>
      </View>
      <View>
        <Heading variant="title">{statue.title}</Heading>
        {localTitle && localTitle !== statue.title && <Text color="textMuted">{localTitle}</Text>}
      </View>
      <Row wrap>
        <CategoryPill category={statue.category} />
        {find ? (
          <Pill tone="success" icon="checkmark" text={`Found on ${formatDay(find.foundAt)}`} />
        ) : (
          <Pill text="Not found" />
        )}
        {!isInPlace(statue) && <GonePill />}
      </Row>
      <Row wrap gap="md">
        {district && <Figure icon="location-outline" text={district.name} />}
        <Figure
          icon="calendar-outline"
          text={yearInstalled ? `Installed ${yearInstalled}` : "Year unknown"}
        />
        {access && <Figure icon="enter-outline" text={ACCESS_NAMES[access]} />}
        <DistanceTo point={statue} suffix="away" />
      </Row>
      {visitorNote && <Notice tone="warning" icon="alert-circle-outline" text={visitorNote} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.lg,
    borderRadius: radii.lg,
  },
  credit: { textAlign: "center" },
});
