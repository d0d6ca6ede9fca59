import type { Place } from "@statue-hunt/core/catalogue/place";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { goneLast } from "@statue-hunt/core/filters/nearest";
import { statuesNear } from "@statue-hunt/core/search/statuesNear";
import type { Area, SearchResults } from "@statue-hunt/core/search/types";
import { Keyboard } from "react-native";
import { statues } from "@/catalogue/statues";
import { clearPick, frame, showOnMap, useMapTab } from "@/stores/mapTab";
import { freshFix } from "@/stores/position";
import { prepareSearch, searchFor, useSearch } from "@/stores/search";
import { passingFilters, shownNow, statuesIn } from "../filters/useFilters";
import { mapCamera } from "../useMapCamera";

/** A place is framed with this many of the statues near it, which keeps its own streets legible. */
const FRAMED_WITH_A_PLACE = 4;

export function setQuery(query: string): void {
  clearPick();
  useMapTab.setState({ suggesting: true });
  searchFor(query, freshFix() ?? mapCamera());
}

/** The place or area that the query most likely names. Undefined when that is a statue. */
export const bestDestination = ({ first, area, places }: SearchResults): Place | Area | undefined =>
  ({ area: area ?? undefined, place: places[0], statue: undefined })[first];

/** Those in an area, or those near a place with their distance from it. */
export function statuesAt(
  destination: Place | Area,
  among: readonly Statue[],
): { statue: Statue; metres?: number }[] {
  if ("kind" in destination) return statuesNear(among, destination);
  return goneLast(statuesIn(destination, among).map((statue) => ({ statue })));
}

export function chooseDestination(destination: Place | Area): void {
  Keyboard.dismiss();
  searchFor("");
  useMapTab.setState({ destination, pickedIds: [], suggesting: false, view: "map" });
  const passing = statuesAt(destination, passingFilters(statues));
  const there = (passing.length > 0 ? passing : statuesAt(destination, statues)).map(
    ({ statue }) => statue,
  );
  frame("kind" in destination ? [destination, ...there.slice(0, FRAMED_WITH_A_PLACE)] : there);
}

export function chooseStatue(statueId: string): void {
  Keyboard.dismiss();
  showOnMap(statueId);
}

/** A best match that the filters hide is not passed over for a worse one: the suggestions say so. */
export async function chooseBestResult(): Promise<void> {
  await prepareSearch();
  const { results } = useSearch.getState();
  if (!results) return;
  const destination = bestDestination(results);
  const [best] = results.statues;
  if (destination) chooseDestination(destination);
  else if (best && best === shownNow()[0]) chooseStatue(best.id);
}
