import { create } from "zustand";

interface MapTab {
  query: string;
  /** Whether the best matches hang under the search field. */
  suggesting: boolean;
  view: "map" | "list";
  /** One statue for the preview, or several on one spot to choose from. */
  pickedIds: string[];
  /** A statue that the camera has yet to fly to. */
  flyingToId: string | null;
}

export const useMapTab = create<MapTab>(() => ({
  query: "",
  suggesting: false,
  view: "map",
  pickedIds: [],
  flyingToId: null,
}));

export const setQuery = (query: string): void =>
  useMapTab.setState({ query, suggesting: true, pickedIds: [] });

export const pickStatues = (pickedIds: string[]): void =>
  useMapTab.setState({ pickedIds, suggesting: false });

export function clearPick(): void {
  const { pickedIds, suggesting } = useMapTab.getState();
  if (pickedIds.length > 0 || suggesting) pickStatues([]);
}

export const showOnMap = (statueId: string): void =>
  useMapTab.setState({
    pickedIds: [statueId],
    flyingToId: statueId,
    suggesting: false,
    view: "map",
  });
