import { formatDistance } from "@statue-hunt/core/geo/wording";
import { type Advice, adviseOn } from "@statue-hunt/core/planner/advice";
import { changeChoices, readLink } from "@statue-hunt/core/planner/choices";
import type { WalkChoices } from "@statue-hunt/core/planner/madeWalkSchema";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { formatMinutes } from "@statue-hunt/core/walks/wording";
import { countOf } from "@statue-hunt/core/wording";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useNetwork } from "@/catalogue/network";
import { districtById } from "@/catalogue/statues";
import { Screen } from "@/components/layout/Screen";
import { AfterPaint } from "@/components/map/AfterPaint";
import { usePositionProblem } from "@/components/position/PositionNotice";
import { PositionWatch } from "@/components/position/PositionWatch";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { AwaitingPaths } from "@/features/walks/guide/AwaitingPaths";
import { RouteMap } from "@/features/walks/RouteMap";
import { StartPicker } from "@/features/walks/StartPicker";
import { askForPosition } from "@/stores/position";
import { useRecords } from "@/stores/records";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { PlanFooter } from "./PlanFooter";
import { LeftOut, PlanStops } from "./PlanStops";
import { StatueChoice, ToggleChip } from "./StatueChoice";
import { TimeChoice } from "./TimeChoice";
import { usePlan } from "./usePlan";
import { useStart } from "./useStart";

const TITLE = "Make me a walk";

const figuresOf = ({ stopIds, lengthMetres, minutes }: RoutedWalk) =>
  [countOf(stopIds.length, "stop"), formatDistance(lengthMetres), formatMinutes(minutes)].join(
    " · ",
  );

export function PlanScreen() {
  const query = useLocalSearchParams();
  const { filterCategories, filterDistricts, filterStarred } = useRecords(
    (records) => records.settings,
  );
  const link = readLink(query, {
    myList: filterStarred,
    categories: filterCategories,
    districts: filterDistricts.filter((id) => districtById.has(id)),
  });
  if (!useNetwork()) return <AwaitingPaths title={TITLE} parent="/walks" />;
  return (
    <Screen title={TITLE} parent="/walks">
      <PositionWatch />
      <Planning key={JSON.stringify(query)} link={link} />
    </Screen>
  );
}

function Planning({ link }: { link: ReturnType<typeof readLink> }) {
  const { colors } = useTheme();
  const [choices, setChoices] = useState(link.choices);
  const [placeId, setPlaceId] = useState(link.placeId);
  const [droppedIds, setDroppedIds] = useState<string[]>([]);
  const [pickingStart, setPickingStart] = useState(false);
  const { start, standsIn, isOutOfReach } = useStart(placeId);
  const shown = usePlan(start, choices, droppedIds);
  const advice = shown?.plan.stopIds.length === 0 && adviseOn(shown.plan, shown.proposal.choices);

  const choose = (change: Partial<WalkChoices>) =>
    setChoices((last) => changeChoices(last, change));

  function startFrom(id: string | undefined) {
    setPlaceId(id);
    setPickingStart(false);
  }

  function follow({ remedy }: Advice) {
    if (remedy === "other-start") setPickingStart(true);
    else if (remedy === "put-back") setDroppedIds([]);
    else choose(remedy);
  }

  return (
    <>
      <View style={[styles.map, { backgroundColor: colors.surfaceMuted }]}>
        {shown ? (
          <AfterPaint>
            <RouteMap walk={shown.walk} label="Map of the planned walk" />
          </AfterPaint>
        ) : (
          <ActivityIndicator aria-label="Planning" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Page contentContainerStyle={styles.page}>
        <TimeChoice
          planner={shown?.planner ?? null}
          minutes={choices.minutes}
          offerAll={choices.myList}
          onChange={(minutes) => choose({ minutes })}
        />
        <View>
          <Row wrap style={styles.chips}>
            <Chip
              text={`From ${start?.name ?? "here"}`}
              label={`From ${start?.name ?? "here"}: choose the start`}
              chosen={false}
              trailingIcon="chevron-down"
              onPress={() => setPickingStart(true)}
            />
            <StatueChoice
              choices={choices}
              result={countOf(shown?.plan.stopIds.length ?? 0, "stop")}
              onChange={choose}
            />
          </Row>
          <Row wrap style={styles.chips}>
            <ToggleChip
              text="End where I start"
              chosen={choices.back}
              onPress={() => choose({ back: !choices.back })}
            />
            <ToggleChip
              text="No steps"
              chosen={choices.stepFree}
              onPress={() => choose({ stepFree: !choices.stepFree })}
            />
          </Row>
        </View>
        {standsIn && <WhyNotHere isOutOfReach={isOutOfReach} />}
        {advice && (
          <Notice role="status" tone="warning" title={advice.title} text={advice.text}>
            <Button variant="primary" title={advice.action} onPress={() => follow(advice)} />
          </Notice>
        )}
        {shown && !advice && (
          <PlanStops
            plan={shown.plan}
            hasSteps={shown.walk.hasSteps}
            backTo={shown.walk.back ? (shown.proposal.start.name ?? "the start") : null}
            onDrop={(id) => setDroppedIds((ids) => [...ids, id])}
          />
        )}
        {shown && (
          <LeftOut
            leftOut={shown.plan.leftOut.filter(
              ({ why }) => shown.proposal.choices.myList || why === "dropped",
            )}
            onPutBack={(id) => setDroppedIds((ids) => ids.filter((other) => other !== id))}
          />
        )}
      </Page>
      {shown && !advice && <PlanFooter proposal={shown.proposal} figures={figuresOf(shown.walk)} />}
      {start && (
        <StartPicker
          visible={pickingStart}
          near={start}
          onPick={({ id }) => startFrom(id)}
          onPickHere={() => {
            startFrom(undefined);
            void askForPosition();
          }}
          onClose={() => setPickingStart(false)}
        />
      )}
    </>
  );
}

function WhyNotHere({ isOutOfReach }: { isOutOfReach: boolean }) {
  const problem = usePositionProblem();
  const why = isOutOfReach
    ? "You are out of walking reach"
    : problem?.kind === "unasked"
      ? "Your location is not in use"
      : problem?.title;
  if (!why) return null;
  return (
    <Text variant="caption" color="textMuted">
      {`${why}, so this walk starts at a station.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  map: { height: "36%" },
  page: { paddingTop: spacing.md, gap: spacing.sm },
  chips: { rowGap: 0 },
});
