import type { Point } from "@statue-hunt/core/geo/types";
import { formatDistanceFrom } from "@statue-hunt/core/geo/wording";
import { Figure } from "@/components/ui/Figure";
import { usePosition } from "@/stores/position";

interface DistanceToProps {
  point: Point;
  /** Words after the figure, such as "away". */
  suffix?: string;
}

/** The live straight-line distance. It redraws only when its text changes. */
export function DistanceTo({ point, suffix }: DistanceToProps) {
  const distance = usePosition(({ fix }) => fix && formatDistanceFrom(fix, point));
  if (!distance) return null;
  return <Figure icon="navigate-outline" text={suffix ? `${distance} ${suffix}` : distance} />;
}
