import { isPrecise } from "@statue-hunt/core/geo/fix";
import { shorterOrder } from "@statue-hunt/core/guidance/order";
import { itineraryOf } from "@statue-hunt/core/walks/outing";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import type { WalkStatus } from "@statue-hunt/core/walks/stops";
import {
  describeOrder,
  describeWalk,
  formatWalkingDistance,
} from "@statue-hunt/core/walks/wording";
import { useShallow } from "zustand/react/shallow";
import { useNetwork } from "@/catalogue/network";
import { statueById } from "@/catalogue/statues";
import { OfflineMapOffer } from "@/components/downloads/OfflineMapOffer";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { Heading, Text } from "@/components/ui/Text";
import { usePosition } from "@/stores/position";
import { useRecords } from "@/stores/records";
import { MadeWalkActions } from "../made/MadeWalkActions";
import { boxOfWalk } from "../RouteMap";
import { useWalkRecords, useWalkStatus } from "../useWalk";
import { start } from "../walkActions";
import { FoundMeter, useFigures, WalkFigures } from "../WalkFigures";
import { WalkSummary } from "./WalkSummary";

/** About 20 m, so that a jittering fix does not plan the walk again every second. */
const roughly = (degrees: number) => Math.round(degrees * 5000) / 5000;

/** Says beforehand where "Start walk" will join the walk, when that is not at its first stop. */
function JoiningNotice({ walk }: { walk: RoutedWalk }) {
  const records = useWalkRecords();
  const network = useNetwork();
  const user = usePosition(
    useShallow(({ fix }) =>
      fix && isPrecise(fix) ? { lat: roughly(fix.lat), lon: roughly(fix.lon) } : null,
    ),
  );
  const order =
    network &&
    user &&
    shorterOrder(itineraryOf({ walk, records, network, statues: statueById }), user);
  const first = order?.destinations[0];
  if (!order || !first) return null;
  return (
    <Notice
      tone="success"
      icon="swap-vertical"
      title={describeOrder(walk.stopIds, order.destinations)}
      text={`${first.title} is ${formatWalkingDistance(order.joinMetres)} from you, so it will begin there: ${formatWalkingDistance(order.metres)} in all.`}
    />
  );
}

function nameOfStart({ aheadIds, allFound }: WalkStatus, completed: boolean): string {
  if (aheadIds.length === 0) return "Look again";
  if (!completed) return "Start walk";
  return allFound
    ? "Walk it again"
    : `Find the missing ${aheadIds.length === 1 ? "stop" : "stops"}`;
}

/** The top of the page for a walk that is not under way. */
export function WalkOverview({ walk }: { walk: RoutedWalk }) {
  const progress = useRecords(({ walks }) => walks[walk.id]);
  const status = useWalkStatus(walk);
  const figures = useFigures(walk);
  const completed = progress?.state === "COMPLETED";
  const hasSummary = completed || (!!progress?.endedAt && !status.allFound);

  return (
    <>
      <Heading variant="title">{walk.title}</Heading>
      {hasSummary && <WalkSummary walk={walk} progress={progress} status={status} />}
      <Text color="textSecondary">{describeWalk(walk)}</Text>
      {walk.theme && <Pill text={walk.theme.region} />}
      <WalkFigures figures={figures} />
      {!hasSummary && <FoundMeter status={status} />}
      <Button
        title={nameOfStart(status, completed)}
        icon="walk"
        variant={hasSummary ? "secondary" : "primary"}
        onPress={() => start(walk)}
      />
      <JoiningNotice walk={walk} />
      <MadeWalkActions id={walk.id} />
      <OfflineMapOffer area={boxOfWalk(walk)} />
    </>
  );
}
