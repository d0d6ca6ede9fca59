import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";
import { formatDistanceFrom } from "@statue-hunt/core/geo/wording";
import { requiredStopIds } from "@statue-hunt/core/walks/stops";
import { statueById } from "@/catalogue/statues";
import { Figure } from "@/components/ui/Figure";
import { usePosition } from "@/stores/position";

export function useDistanceToStart(walk: WalkOutline): string | null {
  const first = statueById.get(requiredStopIds(walk, statueById)[0] ?? "");
  return usePosition(({ fix }) =>
    fix && first ? `${formatDistanceFrom(fix, first)} to the start` : null,
  );
}

export function DistanceToStart({ walk }: { walk: WalkOutline }) {
  const text = useDistanceToStart(walk);
  return text && <Figure icon="navigate-outline" text={text} />;
}
