import type { Fix } from "../geo/types";
import { bookmarkOf, guideFrom, isNewStep, redirect, reopen } from "../guidance/aim";
import type { Guidance } from "../guidance/guidance";
import { type Itinerary, START_ID } from "../guidance/itinerary";
import type { WalkProgress } from "../records/schema";
import type { Network } from "../routing/network";
import { itineraryThrough, type RoutedWalk, type StopsById } from "./routedWalk";
import { skipStops } from "./state";
import { type WalkRecords, walkStatus } from "./stops";

/** A walk, and all that it takes to say what is left of it. */
export interface Outing {
  walk: RoutedWalk;
  records: WalkRecords;
  network: Network;
  statues: StopsById;
}

/** A made walk keeps its planned order. A themed one is fitted again after a find out of turn. */
export function itineraryOf({ walk, records, network, statues }: Outing): Itinerary {
  const { aheadIds, required, isRevisit } = walkStatus(walk, records, statues);
  const order = records.walks[walk.id]?.order;
  const isInTurn = order?.slice(order.length - aheadIds.length).join() === aheadIds.join();
  const hasStopBack = order && aheadIds.some((id) => !order.includes(id));
  const isSettled = !walk.theme || isInTurn || hasStopBack;
  const ordering = isSettled ? "settled" : order ? "changed" : "joining";
  const itinerary = itineraryThrough(walk, aheadIds, network, statues);
  return { ...itinerary, isRevisit, isSettingOut: aheadIds.length === required, ordering };
}

/** Of the stops that guidance had yet to reach, the one logged last: the walker was there. */
function lastFound({ walk, records, statues }: Outing, earlier: Guidance | null) {
  const { order, bookmark, startedAt } = records.walks[walk.id] ?? {};
  const findsOf = (ids: string[]) => ids.flatMap((id) => records.finds[id] ?? []);
  const finds = earlier
    ? findsOf(earlier.itinerary.destinations.map(({ id }) => id))
    : findsOf(bookmark ? [bookmark.toId, ...(order ?? [])] : walk.stopIds).filter(
        ({ createdAt }) => createdAt >= (startedAt ?? ""),
      );
  const [latest] = finds.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return statues.get(latest?.statueId ?? "");
}

/**
 * Guidance for what is left of a walk, or null when nothing is. It goes on from `earlier`, or else
 * from the stored bookmark, or else from the walk's start.
 */
export function guideOuting(
  outing: Outing,
  earlier: Guidance | null,
  fix: Fix | null,
): Guidance | null {
  const { walk, records, statues } = outing;
  const itinerary = itineraryOf(outing);
  const bookmark = records.walks[walk.id]?.bookmark;
  const ledTo =
    bookmark &&
    (statues.get(bookmark.toId) ?? itinerary.destinations.find(({ id }) => id === bookmark.toId));
  const before =
    earlier ?? (ledTo ? reopen(itinerary, ledTo, bookmark) : guideFrom(itinerary, walk.start));
  const found = itinerary.isRevisit ? undefined : lastFound(outing, earlier);
  const givenUp =
    before?.arrived && records.missed[before.destination.id] ? before.destination : undefined;
  return before && redirect(before, itinerary, fix, found ?? givenUp);
}

/** What the walk's record should keep of a change in guidance. Null for most fixes. */
export function progressChange(
  before: Guidance | null,
  now: Guidance,
): ((progress: WalkProgress) => WalkProgress) | null {
  const { itinerary } = now;
  const { passedIds } = now.passing;
  const hasNewOrder = itinerary.ordering === "settled" && itinerary !== before?.itinerary;
  if (!hasNewOrder && passedIds.length === 0 && !isNewStep(before, now)) return null;
  const order = itinerary.destinations.flatMap(({ id }) => (id === START_ID ? [] : id));
  return (progress) => ({
    ...skipStops(progress, passedIds),
    order: hasNewOrder ? order : progress.order,
    bookmark: bookmarkOf(now),
  });
}
