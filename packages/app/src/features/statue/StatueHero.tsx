import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Access } from "@statue-hunt/core/catalogue/kinds";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Find } from "@statue-hunt/core/records/schema";
import { StyleSheet } from "react-native";
import { districtById } from "@/catalogue/statues";
import { formatDay } from "@/components/finds/formatDay";
import { DistanceTo } from "@/components/position/DistanceTo";
import { Copy, Heading } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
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
      <Frame style={[styles.picture, { backgroundColor: usePalette().bronzeWash }]}>
        <StatuePicture statue={statue} size={168} />
        <Copy kind="caption" colour="bronzeInk" style={styles.credit}>
          {statue.photoCredit ?? "An emblem of its subject, not a photograph"}
        </Copy>
      </Frame>
      <Frame>
        <Heading kind="title">{statue.title}</Heading>
        {localTitle && localTitle !== statue.title && <Copy colour="inkQuiet">{localTitle}</Copy>}
      </Frame>
      <Row wrap>
        <CategoryPill category={statue.category} />
        {find ? (
          <Pill tone="good" icon="checkmark" text={`Found on ${formatDay(find.foundAt)}`} />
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
      {visitorNote && <Notice tone="caution" icon="alert-circle-outline" text={visitorNote} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    paddingTop: space.lg,
    borderRadius: corner.lg,
  },
  credit: { textAlign: "center" },
});
