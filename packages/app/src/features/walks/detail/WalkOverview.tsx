import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { routeBox } from "@statue-hunt/core/walks/sketch";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { useMemo } from "react";
import { OfflineMapOffer } from "@/components/downloads/OfflineMapOffer";
import { Button } from "@/components/ui/Button";
import { Text, Heading } from "@/components/ui/Text";
import { Pill } from "@/components/ui/Pill";
import { useRecords } from "@/stores/records";
import { FoundMeter } from "../FoundMeter";
import { start } from "../walkActions";
import { WalkFigures } from "../WalkFigures";
import { CompletionSummary } from "./CompletionSummary";

/** The top of the page for a walk that is not under way. */
export function WalkOverview({ walk, standing }: { walk: Walk; standing: Standing }) {
  const progress = useRecords(({ walks }) => walks[walk.id]);
  const area = useMemo(() => routeBox(walk), [walk]);
  const completed = progress?.state === "COMPLETED";
  return (
    <>
      <Heading variant="title">{walk.title}</Heading>
      {completed && <CompletionSummary walk={walk} progress={progress} standing={standing} />}
      <Text color="textSecondary">{walk.summary}</Text>
      <Pill text={walk.region} />
      <WalkFigures walk={walk} />
      {!completed && <FoundMeter standing={standing} />}
      <Button
        title={completed ? "Walk it again" : "Start walk"}
        icon="walk"
        variant={completed ? "secondary" : "primary"}
        onPress={() => start(walk)}
      />

      <OfflineMapOffer area={area} />
    </>
  );
}
