import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Guidance } from "@statue-hunt/core/guidance/guidance";
import { type Itinerary, metresLeftOn, START_ID } from "@statue-hunt/core/guidance/itinerary";
import { orderStartingAt, shorterOrder } from "@statue-hunt/core/guidance/order";
import type { Endpoint } from "@statue-hunt/core/routing/leg";
import type { Network } from "@statue-hunt/core/routing/network";
import { guideOuting, itineraryOf } from "@statue-hunt/core/walks/outing";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { walkStatus } from "@statue-hunt/core/walks/stops";
import { describeOrder, formatWalkingDistance, OTHER_END } from "@statue-hunt/core/walks/wording";
import { useState } from "react";
import { statueById } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { useGuidance } from "@/stores/guidance";
import { AboutWalk, WalkFooter } from "../detail/AboutWalk";
import { StopList } from "../detail/StopList";
import { MadeWalkActions } from "../made/MadeWalkActions";
import { flagOf } from "../RouteMap";
import { useWalkRecords } from "../useWalk";
import { finish, reorder, skip, stop } from "../walkActions";
import { FoundMeter } from "../WalkFigures";
import { GuideCard } from "./GuideCard";
import { GuideView } from "./GuideView";
import { MapChip } from "./MapChip";
import { WalkEnd } from "./WalkEnd";

interface OrderProps {
  walk: RoutedWalk;
  itinerary: Itinerary;
}

/** For a walker who has turned up at another part of the walk. It is offered, never imposed. */
function ShorterOrderOffer({ walk, itinerary, from }: OrderProps & { from: Endpoint }) {
  const order = shorterOrder(itinerary, from)?.destinations;
  if (!order) return null;
  return (
    <MapChip
      icon="swap-vertical"
      title={describeOrder(walk.stopIds, order)}
      onPress={() => reorder(walk, order)}
    />
  );
}

function WholeWalk({ walk, itinerary }: OrderProps) {
  const [selectedId, select] = useState<string | null>(null);
  const stops = itinerary.destinations.filter(({ id }) => id !== START_ID);
  const ownOrder = walk.stopIds.flatMap((stopId) => stops.filter(({ id }) => id === stopId));
  const isOwnOrder = ownOrder.every((each, index) => each === stops[index]);
  const otherOrder = isOwnOrder ? [...ownOrder].reverse() : ownOrder;
  return (
    <>
      {stops.length > 1 && (
        <Button
          title={isOwnOrder ? describeOrder(walk.stopIds, otherOrder) : "Walk it in numbered order"}
          icon="swap-vertical"
          onPress={() => reorder(walk, otherOrder)}
        />
      )}
      <StopList
        walk={walk}
        selectedId={selectedId}
        onSelect={select}
        onGoNext={(statue) => reorder(walk, orderStartingAt(itinerary, statue))}
      />
      {walk.theme && <AboutWalk theme={walk.theme} />}
      <MadeWalkActions id={walk.id} />
      <WalkFooter walk={walk} />
    </>
  );
}

function describeStop({ stopIds }: RoutedWalk, { destination, leg, atMetres, arrived }: Guidance) {
  const number = `Stop ${stopIds.indexOf(destination.id) + 1} of ${stopIds.length}`;
  return leg && !arrived
    ? `${number} · ${formatWalkingDistance(metresLeftOn({ leg, atMetres }))}`
    : number;
}

/** The walk under way. */
export function ActiveWalk({ walk, network }: { walk: RoutedWalk; network: Network }) {
  const records = useWalkRecords();
  const outing = { walk, records, network, statues: statueById };
  const status = walkStatus(walk, records, statueById);
  const wanted = itineraryOf(outing);
  const { guidance, step, startFrom } = useGuidance(
    "walk",
    status.aheadIds.join(),
    (earlier, fix) => guideOuting(outing, earlier, fix),
  );

  const skipped = status.skippedIds.flatMap((id) => statueById.get(id) ?? []);
  const goBackFor = (statue: Statue) => reorder(walk, [statue]);
  if (wanted.destinations.length === 0)
    return <WalkEnd walk={walk} status={status} skipped={skipped} onGoBack={goBackFor} />;
  if (!guidance) return null;

  const { itinerary, destination, from, rerouted, arrived } = guidance;
  const { isRevisit, aheadIds, found, required } = status;
  const isReturning = destination.id === START_ID;
  const startsAt =
    !from && !arrived && destination.id === walk.stopIds[0] ? walk.theme?.startsAt : null;
  const direction =
    describeOrder(walk.stopIds, itinerary.destinations) === OTHER_END ? OTHER_END : walk.title;
  const lastSkipped = isReturning ? skipped.at(-1) : undefined;
  const offer = lastSkipped ? (
    <MapChip
      icon="arrow-undo-outline"
      title={`Go back for ${lastSkipped.title}`}
      onPress={() => goBackFor(lastSkipped)}
    />
  ) : (
    rerouted &&
    from &&
    !arrived && <ShorterOrderOffer walk={walk} itinerary={itinerary} from={from} />
  );
  const stopButton = (
    <Button title="Stop" label="Stop walk" variant="danger" onPress={() => stop(walk)} />
  );
  const canFinish = isRevisit || isReturning;
  const isAtEnd = !!arrived && itinerary.destinations.length === 1;
  return (
    <GuideView
      guidance={guidance}
      label={`Route of ${walk.title}`}
      stopIds={walk.stopIds}
      address={startsAt ?? statueById.get(destination.id)?.addressHint ?? null}
      flag={flagOf(walk)}
      parent="/walks"
      offer={offer}
      onStep={step}
    >
      <GuideCard
        guidance={guidance}
        caption={isReturning ? walk.title : `${aheadIds.length} left · ${direction}`}
        detail={isReturning ? `${found} of ${required} found` : describeStop(walk, guidance)}
        stop={walk.theme?.stops.find(({ statueId }) => statueId === destination.id)}
        endButton={
          canFinish ? (
            <Button
              title="Finish"
              variant={isAtEnd ? "primary" : "secondary"}
              onPress={() => finish(walk)}
            />
          ) : (
            stopButton
          )
        }
        action={
          !isReturning && (
            <Button
              title={isRevisit ? "Move on" : "Skip"}
              label={isRevisit ? "Move on" : "Skip for now"}
              variant="ghost"
              onPress={() => skip(walk, destination.id)}
            />
          )
        }
        onPickStart={startFrom}
      >
        <FoundMeter status={status} />
        {isRevisit && <Button title="Stop walk" variant="danger" onPress={() => stop(walk)} />}
        <WholeWalk walk={walk} itinerary={itinerary} />
      </GuideCard>
    </GuideView>
  );
}
