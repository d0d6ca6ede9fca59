import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { handierStopId } from "@statue-hunt/core/guidance/itinerary";
import type { Standing } from "@statue-hunt/core/walks/stops";
import { statueById } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { useGuidance } from "@/stores/guidance";
import { headFor } from "../walkActions";

/** For a walker who joins midway, or has walked past a stop. */
export function HandierStop({ walk, standing }: { walk: Walk; standing: Standing }) {
  const id = useGuidance(
    ({ guidance }) => guidance && handierStopId(walk, standing, statueById, guidance),
  );
  const statue = statueById.get(id ?? "");
  if (!statue) return null;
  return (
    <Button
      title={`Go to stop ${walk.stopIds.indexOf(statue.id) + 1} instead: ${statue.title}`}
      icon="git-branch-outline"
      onPress={() => headFor(walk, statue.id)}
    />
  );
}
