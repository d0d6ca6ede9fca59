import type { Place } from "@statue-hunt/core/catalogue/place";
import { isApproximate } from "@statue-hunt/core/catalogue/statue";
import { boxAround, circleBox } from "@statue-hunt/core/geo/box";
import type { Box, Point } from "@statue-hunt/core/geo/types";
import type { Area } from "@statue-hunt/core/search/types";
import { create } from "zustand";
import { statueById } from "@/catalogue/statues";
import { searchFor } from "./search";

interface MapTab {
  /** Whether the best matches hang under the search field. */
  suggesting: boolean;
  view: "map" | "list";
  /** While the district picker is open, the districts that it opened with. */
  districtsBefore: string[] | null;
  /** One statue for the preview, or several on one spot to choose from. */
  pickedIds: string[];
  /** Where a search led. Its statues are listed whenever none is picked. */
  destination: Place | Area | null;
  /** What the camera was last asked to show, until the user moves it. */
  framed: Box | null;
  /** Whether `framed` is the user with a statue, as "Show my position" first frames them. */
  framesUser: boolean;
  /** The area on screen, once the map has been laid out. */
  visible: Box | null;
}

export const useMapTab = create<MapTab>(() => ({
  suggesting: false,
  view: "map",
  districtsBefore: null,
  pickedIds: [],
  destination: null,
  framed: null,
  framesUser: false,
  visible: null,
}));

export function resetMapTab(): void {
  useMapTab.setState(useMapTab.getInitialState());
  searchFor("");
}

export const pickStatues = (pickedIds: string[]): void =>
  useMapTab.setState({ pickedIds, suggesting: false, framesUser: false });

/** Closes the sheet and the suggestions. */
export function clearPick(): void {
  const { pickedIds, destination, suggesting } = useMapTab.getState();
  if (pickedIds.length > 0 || destination || suggesting)
    useMapTab.setState({ pickedIds: [], destination: null, suggesting: false });
}

/** Closes whatever is uppermost: the list, a statue's sheet, then a place's. False with nothing open. */
export function closeUppermost(): boolean {
  const { view, pickedIds, destination } = useMapTab.getState();
  if (view === "list") useMapTab.setState({ view: "map" });
  else if (pickedIds.length > 0) pickStatues([]);
  else if (destination) clearPick();
  else return false;
  return true;
}

/** Brings the points into the part of the map that no control covers. */
export function frame(points: readonly Point[], framesUser = false): void {
  if (points.length > 0) useMapTab.setState({ framed: boxAround(points), framesUser });
}

/** Picks a statue, ends any search, and frames its pin or search circle with the other points. */
export function showOnMap(statueId: string, ...others: Point[]): void {
  const statue = statueById.get(statueId);
  if (!statue) return;
  searchFor("");
  useMapTab.setState({ pickedIds: [statueId], destination: null, suggesting: false, view: "map" });
  const [west, south, east, north] = circleBox(
    statue,
    isApproximate(statue) ? statue.accuracyMetres : 0,
  );
  frame([{ lon: west, lat: south }, { lon: east, lat: north }, ...others]);
}

export const useHasSheet = (): boolean =>
  useMapTab(({ pickedIds, destination }) => pickedIds.length > 0 || destination !== null);
