import { nearestStation, stationName } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { WalkStop } from "@statue-hunt/core/catalogue/walk";
import { leftToWalk } from "@statue-hunt/core/guidance/advice";
import type { Guidance } from "@statue-hunt/core/guidance/guidance";
import { stepIndexAt } from "@statue-hunt/core/guidance/steps";
import type { Leg } from "@statue-hunt/core/routing/leg";
import { wordSights } from "@statue-hunt/core/routing/wording";
import { formatMinutes, formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { type ComponentProps, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlaces } from "@/catalogue/places";
import { statueById } from "@/catalogue/statues";
import { CouldNotFindButton } from "@/components/marks/CouldNotFindButton";
import { HuntButtons } from "@/components/statue/HuntButtons";
import { LookFor } from "@/components/statue/LookFor";
import { MapsAppButton } from "@/components/statue/MapsAppButton";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { DragSheet } from "@/components/ui/DragSheet";
import { Figure } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Pressable } from "@/components/ui/Pressable";
import { Grow, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { useRecords } from "@/stores/records";
import { size, spacing } from "@/theme/tokens";
import { LARGEST_IN_BAR, useTextScale } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { StartPicker } from "../StartPicker";
import { StepList } from "../StepList";
import { useIsRoomy } from "./TurnBanner";

interface GuideCardProps {
  guidance: Guidance;
  /** Under what is left to walk. */
  caption: string;
  /** Under the destination's title. */
  detail: string;
  /** A themed walk's words for this stop. */
  stop?: WalkStop;
  /** Ends the guidance. */
  endButton: ReactNode;
  /** Beside the destination's title. */
  action?: ReactNode;
  /** Shown when the card is expanded, under the directions. */
  children: ReactNode;
  onPickStart: ComponentProps<typeof StartPicker>["onPick"];
}

function describeLeft(guidance: Guidance): string {
  const { metres, minutes } = leftToWalk(guidance);
  if (metres >= 1) return `${formatWalkingDistance(metres)} to walk · ${formatMinutes(minutes)}`;
  return guidance.arrived ? "You have arrived" : "No route yet";
}

/** Other ways to get there, while there is no route. */
function WaysThere({
  statue,
  guidance,
  onPickStart,
}: { statue: Statue } & Pick<GuideCardProps, "guidance" | "onPickStart">) {
  const nearest = nearestStation(usePlaces(), statue);
  const [picking, setPicking] = useState(false);
  const needsStart = !guidance.fix && guidance.itinerary.network.stops.has(statue.id);
  return (
    <>
      {nearest && (
        <Figure
          icon="train-outline"
          text={`Nearest station: ${stationName(nearest.station)}, ${formatWalkingDistance(nearest.metres)} from it`}
        />
      )}
      {needsStart ? (
        <Button
          title="Start from a station or place"
          icon="train-outline"
          variant={guidance.leg ? "secondary" : "primary"}
          onPress={() => setPicking(true)}
        />
      ) : (
        <MapsAppButton statue={statue} />
      )}
      <StartPicker
        visible={picking}
        near={statue}
        onPick={(place) => {
          setPicking(false);
          onPickStart(place);
        }}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function Directions({ leg, fromIndex }: { leg: Leg; fromIndex: number }) {
  const sights = wordSights(leg);
  return (
    <Section title="Directions">
      {sights && <Figure icon="eye-outline" text={sights} />}
      <StepList steps={leg.steps.slice(Math.min(fromIndex, leg.steps.length - 1))} />
    </Section>
  );
}

/** Names the destination. On arrival it takes over from the directions, with the hint and the story. */
export function GuideCard({
  guidance,
  caption,
  detail,
  stop,
  endButton,
  action,
  children,
  onPickStart,
}: GuideCardProps) {
  const { destination, itinerary, leg, arrived } = guidance;
  const statue = statueById.get(destination.id);
  const found = useRecords(({ finds }) => destination.id in finds);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isRoomy = useIsRoomy();
  const borderColor = useTheme().colors.border;
  // Stacked buttons would leave enlarged text no room to scroll in.
  const pinsButtons = useTextScale() <= LARGEST_IN_BAR;

  // It closes by itself when there is a new stop, or an arrival, to show.
  const moment = `${destination.id} ${!!arrived}`;
  const [expandedAt, setExpandedAt] = useState<string | null>(null);
  if (expandedAt && expandedAt !== moment) setExpandedAt(null);
  const expanded = expandedAt === moment;

  const tallest = isRoomy ? "64%" : "74%";
  const maxHeight = expanded || arrived || !leg ? tallest : "42%";

  const left = describeLeft(guidance);
  const buttons = statue && (
    <HuntButtons statueId={statue.id} found={found} quiet={!arrived || found} />
  );
  const header = (
    <Row style={[styles.header, isRoomy && [styles.roomyHeader, { borderColor }]]}>
      <Pressable
        label={`${left}, ${caption}, ${expanded ? "Show less" : "Show more"}`}
        aria-expanded={expanded}
        onPress={() => setExpandedAt(expanded ? null : moment)}
        style={styles.toggle}
      >
        <Grow>
          <Text
            variant={isRoomy ? "heading" : "strong"}
            color="primaryText"
            maxFontSizeMultiplier={LARGEST_IN_BAR}
          >
            {left}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_IN_BAR}
          >
            {caption}
          </Text>
        </Grow>
        <Icon name={expanded ? "chevron-down" : "chevron-up"} />
      </Pressable>
      {endButton}
    </Row>
  );
  return (
    <View style={[styles.frame, { maxHeight }]}>
      <DragSheet
        label="Guidance"
        header={header}
        onClose={() => setExpandedAt(null)}
        onExpand={() => setExpandedAt(moment)}
      >
        <ScrollView
          key={moment}
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={[styles.body, isRoomy && styles.roomyBody]}
        >
          <Row>
            {statue && <StatuePicture statue={statue} size={size.touch - spacing.xs} />}
            <Grow>
              <Heading aria-level={1}>{statue?.title ?? `Back to ${destination.title}`}</Heading>
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            </Grow>
            {action}
          </Row>
          {!pinsButtons && buttons}
          {itinerary.stepFree && leg?.hasSteps && !arrived && (
            <Notice
              tone="warning"
              icon="trending-up-outline"
              text="The only way known from here has steps."
            />
          )}
          {statue && !arrived && (!leg || (expanded && !guidance.fix)) && (
            <WaysThere statue={statue} guidance={guidance} onPickStart={onPickStart} />
          )}
          {statue && arrived && (
            <>
              <LookFor statue={statue} spot={stop?.lookFor} />
              {stop && <Text>{stop.story}</Text>}
              <CouldNotFindButton statue={statue} />
            </>
          )}
          {expanded && leg && !arrived && (
            <Directions leg={leg} fromIndex={stepIndexAt(leg, guidance.atMetres)} />
          )}
          {expanded && children}
        </ScrollView>
        <View style={[styles.footer, { paddingBottom }]}>{pinsButtons && buttons}</View>
      </DragSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,

    alignSelf: "center",
  },
  // The grip's own margin is room enough above it.
  header: { marginTop: -spacing.sm, paddingHorizontal: spacing.md },

  roomyHeader: {
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  roomyBody: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  toggle: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  scroller: { flexGrow: 0 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
