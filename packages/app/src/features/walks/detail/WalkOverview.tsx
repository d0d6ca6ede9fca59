import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { routeBox } from "@statue-hunt/core/walks/sketch";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { memo, useMemo } from "react";
import { OfflineMapOffer } from "@/components/downloads/OfflineMapOffer";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { Button } from "@/components/ui/Button";
import { Copy, Heading } from "@/components/ui/Copy";
import { Pill } from "@/components/ui/Pill";
import { useRecords } from "@/stores/records";
import { FoundMeter } from "../FoundMeter";
import { start } from "../walkActions";
import { WalkFigures } from "../WalkFigures";
import { CompletionSummary } from "./CompletionSummary";

/** The top of the page for a walk that is not under way. */
export const WalkOverview = memo(function WalkOverview({
  walk,
  standing,
}: {
  walk: Walk;
  standing: Standing;
}) {
  const progress = useRecords(({ walks }) => walks[walk.id]);
  const area = useMemo(() => routeBox(walk), [walk]);
  const completed = progress?.state === "COMPLETED";
  return (
    <>
      <Heading kind="title">{walk.title}</Heading>
      {completed && <CompletionSummary walk={walk} progress={progress} standing={standing} />}
      <Copy colour="inkSoft">{walk.summary}</Copy>
      <Pill text={walk.region} />
      <WalkFigures walk={walk} />
      {!completed && <FoundMeter standing={standing} />}
      <Button
        title={completed ? "Walk it again" : "Start walk"}
        icon="walk"
        look={completed ? "side" : "main"}
        onPress={() => start(walk)}
      />
      <AfterPaint>
        <OfflineMapOffer area={area} />
      </AfterPaint>
    </>
  );
});
