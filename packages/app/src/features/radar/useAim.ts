import { bearingDegrees, distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { compassPoint, formatDistanceFrom } from "@statue-hunt/core/geo/wording";
import { arrowAngle, sideOf } from "@statue-hunt/core/radar/aim";
import { useCompass } from "@/stores/compass";
import { usePosition } from "@/stores/position";

export interface Aim {
  metres: number;
  /** "100 m", or "100 m south" when the arrow cannot follow the phone. */
  readout: string;
  /** Null when the arrow is drawn with north at the top. */
  heading: number | null;
  /** Null while the compass starts. */
  arrow: { angle: number; direction: string } | null;
}

/** Where the target lies from the user; null without a fix. */
export function useAim(target: Point, { upright }: { upright: boolean }): Aim | null {
  const fix = usePosition((state) => state.fix);
  const starting = useCompass((state) => state.starting);
  const heading = useCompass((state) =>
    state.heading && (state.heading.holdsUpright || !upright) ? state.heading.degrees : null,
  );
  if (!fix) return null;

  const range = { metres: distanceMetres(fix, target), readout: formatDistanceFrom(fix, target) };
  if (starting) return { ...range, heading, arrow: null };

  const bearing = bearingDegrees(fix, target);
  const angle = arrowAngle(bearing, heading ?? 0);
  if (heading !== null) return { ...range, heading, arrow: { angle, direction: sideOf(angle) } };
  return {
    ...range,
    readout: `${range.readout} ${compassPoint(bearing)}`,
    heading,
    arrow: { angle, direction: "north is at the top" },
  };
}
