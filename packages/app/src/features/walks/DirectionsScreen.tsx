import type { Place } from "@statue-hunt/core/catalogue/place";
import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { redirect } from "@statue-hunt/core/guidance/aim";
import { beginGuidance } from "@statue-hunt/core/guidance/guidance";
import { itineraryTo } from "@statue-hunt/core/guidance/itinerary";
import type { Network } from "@statue-hunt/core/routing/network";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useNetwork } from "@/catalogue/network";
import { statueById } from "@/catalogue/statues";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { PositionWatch } from "@/components/position/PositionWatch";
import { MapsAppButton } from "@/components/statue/MapsAppButton";
import { Button } from "@/components/ui/Button";
import { useLeaveWhenFound } from "@/hooks/useLeaveWhenFound";
import { goBack } from "@/services/navigation";
import { useGuidance } from "@/stores/guidance";
import { askForPosition, usePosition } from "@/stores/position";
import { RouteCredit } from "./detail/AboutWalk";
import { AwaitingPaths } from "./guide/AwaitingPaths";
import { GuideCard } from "./guide/GuideCard";
import { GuideView } from "./guide/GuideView";

function Directions({ statue, network }: { statue: Statue; network: Network }) {
  const parent = `/statue/${statue.id}` as const;
  const [stepFree, setStepFree] = useState(false);
  const [start, setStart] = useState<Place | null>(null);
  const { guidance, step, startFrom } = useGuidance("detour", `${stepFree}`, (earlier, fix) => {
    const itinerary = itineraryTo(network, [statue], stepFree);
    return redirect(earlier ?? beginGuidance(itinerary, statue), itinerary, fix);
  });
  useLeaveWhenFound(statue.id);
  const access = usePosition((state) => state.access);
  useEffect(() => {
    if (access === "unasked") void askForPosition();
  }, [access]);
  if (!guidance) return null;

  const { leg, fix } = guidance;
  return (
    <GuideView
      guidance={guidance}
      label={`Route to ${statue.title}`}
      stopIds={[statue.id]}
      address={statue.addressHint}
      flag={fix ? null : start}
      parent={parent}
      opensOnRoute
      onStep={step}
    >
      <GuideCard
        guidance={guidance}
        caption={leg ? (leg.hasSteps ? "Has steps" : "No steps") : "Take me there"}
        detail={statue.addressHint}
        endButton={<Button title="End" label="End directions" onPress={() => goBack(parent)} />}
        onPickStart={(place) => {
          setStart(place);
          startFrom(place);
        }}
      >
        {(stepFree || leg?.hasSteps) && (
          <Button
            title={stepFree ? "Allow steps" : "Avoid steps"}
            icon="trending-up-outline"
            onPress={() => setStepFree(!stepFree)}
          />
        )}
        {leg && <MapsAppButton statue={statue} />}
        <RouteCredit />
      </GuideCard>
    </GuideView>
  );
}

/** "Take me there". A walk that is under way stays so. */
export function DirectionsScreen() {
  const statue = statueById.get(useLocalSearchParams<{ id: string }>().id);
  const network = useNetwork();
  if (!statue) return <NotFoundScreen what="statue" />;
  if (!isInPlace(statue)) return <Redirect href={`/statue/${statue.id}`} />;
  return (
    <>
      <PositionWatch />
      {network ? (
        <Directions key={statue.id} statue={statue} network={network} />
      ) : (
        <AwaitingPaths title={statue.title} parent={`/statue/${statue.id}`} />
      )}
    </>
  );
}
