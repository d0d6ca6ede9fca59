import { useMemo } from "react";
import { Platform } from "react-native";
import type { Viewport } from "../camera/projection";
import { mapColors } from "../look/colors";
import type { MapViewProps } from "../types";
import type { Label } from "./labels";
import type { Marker } from "./markers";
import { linesOf, routeShapes } from "./shapes";

type Props = Omit<MapViewProps, "ref">;

/** Where the scale and credits stand. */
export const footerArea = ({ footerBottom, insets }: Pick<Props, "footerBottom" | "insets">) => ({
  left: 0,
  bottom: footerBottom ?? insets?.bottom ?? 0,
  width: 280,
  height: 20,
});

/** The names that there is room for between the markers and the screen's controls. */
export function useLabels(
  { guide, dark, tiles, route, flag, user, insets, covered, footerBottom }: Props,
  viewport: Viewport,
  markers: Marker[],
  hasStreets: boolean,
): Label[] {
  const labeller = useMemo(() => guide?.createLabeller(), [guide]);
  const scope = !hasStreets ? "everything" : tiles.kind === "own" ? "places" : "pins";
  // On a phone, Mapbox's one style is light.
  const isDark = dark && (scope !== "pins" || Platform.OS === "web");
  return useMemo(() => {
    const { width } = viewport;
    const footer = footerArea({ footerBottom, insets });
    return (
      labeller?.({
        viewport,
        dark: isDark,
        scope,
        markers,
        flag,
        routeLines: [...new Set(routeShapes(route, mapColors(isDark)).flatMap(linesOf))],
        // Read but not followed: a new position alone moves no name.
        user: user?.get(),
        covered: [
          ...(covered ?? []),
          hasStreets ? { ...footer, width } : footer,
          { left: 0, top: 0, width, height: (insets?.top ?? 0) + (insets?.banner ?? 0) },
          { left: 0, bottom: 0, width, height: insets?.bottom ?? 0 },
        ],
      }) ?? []
    );
  }, [
    labeller,
    viewport,
    isDark,
    scope,
    markers,
    flag,
    route,
    user,
    covered,
    insets,
    footerBottom,
    hasStreets,
  ]);
}
