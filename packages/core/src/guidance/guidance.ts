import { isPrecise } from "../geo/fix";
import { bearingDegrees, distanceMetres } from "../geo/sphere";
import type { Fix, Point } from "../geo/types";
import { withHeading } from "../routing/directions";
import type { Endpoint, Leg } from "../routing/leg";
import { ARRIVAL_METRES, arrivesAlong, arrivesOffPath, isSearching } from "./arrival";
import { follow, type Following, followingFrom } from "./follow";
import { type Destination, type Itinerary, joinScenicLeg, legFrom } from "./itinerary";
import { shorterOrder } from "./order";
import { hasWalkedOn, headingBeyond, stopsBehind } from "./passing";
import { NO_SIGNAL, receive, secondsBetween, type Signal } from "./signal";
import { isOffPath, stepIndexAt } from "./steps";
import { markAt, nearestMark, trackOf } from "./track";

/** Leads to one destination: by location while there is one, and by hand from the same step when not. */
export interface Guidance extends Following {
  itinerary: Itinerary;
  /** The itinerary's first. */
  destination: Destination;
  /** Where the leg was worked out from. Null while nobody knows where the walker is. */
  from: Endpoint | null;
  /** Null also when no path serves. */
  leg: Leg | null;
  /** Why the leg replaced another: the walker was seen to leave that, or turned up elsewhere. */
  rerouted: "strayed" | "moved" | null;
  signal: Signal;
  /** Null while there is no usable fix. */
  fix: Fix | null;
  /** Only a good fix, or the walker's own tap, may arrive. */
  arrived: "by-fix" | "by-hand" | null;
  /** Where on the leg the walker turned up after a gap long enough to have been to the stop. */
  reappearedAt: number | null;
  /** On a revisit, the stops that are now behind the walker. */
  passedIds: string[];
}

/** Beyond either of these between two fixes, the walker's way from one to the other is unknown. */
const UNSEEN_SECONDS = 15;
const UNSEEN_METRES = 120;
const BRISK_METRES_PER_SECOND = 2;
/** Having come this far towards the stop since a gap, the walker has plainly not been there yet. */
const STILL_COMING_METRES = 50;
/** Streets do not follow a dashed line, so it is drawn afresh from this far beside it. */
const OFF_DASHES_METRES = 30;

export function beginGuidance(itinerary: Itinerary, destination: Destination): Guidance {
  return {
    ...followingFrom(0),
    itinerary,
    destination,
    from: null,
    leg: null,
    rerouted: null,
    signal: NO_SIGNAL,
    fix: null,
    arrived: null,
    reappearedAt: null,
    passedIds: [],
  };
}

/** Works out a new leg, after fitting the order of the stops to that place if that is still due. */
export function leadFrom(guidance: Guidance, from: Endpoint): Guidance {
  const before = guidance.itinerary;
  const fitted = before.ordering === "settled" ? null : shorterOrder(before, from);
  const destinations = fitted?.destinations ?? before.destinations;
  const [destination = guidance.destination] = destinations;
  const place = legFrom(before, from, destination);
  const isNowFitted = place && before.ordering !== "settled";
  return {
    ...guidance,
    ...followingFrom(place?.atMetres ?? 0),
    itinerary: isNowFitted ? { ...before, destinations, ordering: "settled" } : before,
    destination,
    from,
    leg: place?.leg ?? null,
    arrived: null,
    reappearedAt: null,
  };
}

/** Where the walker is, as far as anyone knows. */
export function walkerOf({ fix, arrived, destination, leg, atMetres }: Guidance): Point | null {
  if (fix) return fix;
  if (leg) return markAt(trackOf(leg), atMetres);
  return arrived ? destination : null;
}

/** A new leg from the fix. It opens with "Turn round" where it leads back the way the walker came. */
function reroute(before: Guidance, fix: Fix, rerouted: Guidance["rerouted"]): Guidance {
  const guidance = { ...leadFrom(before, fix), rerouted };
  const { leg, destination } = guidance;
  if (arrivesOffPath(destination, fix)) return arrive(guidance, "by-fix");
  const heading =
    rerouted === "strayed" && before.leg
      ? bearingDegrees(markAt(trackOf(before.leg), before.atMetres), fix)
      : headingBeyond(guidance.itinerary, fix);
  const turned = leg && heading !== null ? withHeading(leg, heading) : null;
  const turnsRound = guidance.atMetres === 0 && turned?.steps[0]?.turn === "turn-back";
  return turnsRound ? { ...guidance, leg: turned } : guidance;
}

export const arrive = (guidance: Guidance, arrived: Guidance["arrived"]): Guidance => ({
  ...guidance,
  ...followingFrom(guidance.leg?.lengthMetres ?? 0),
  arrived,
});

/** One believed fix, and how it follows from the one before. */
interface Move {
  fix: Fix;
  previous: Fix | null;
  isUnseen: boolean;
}

function moveAtStop(guidance: Guidance, { fix, previous, isUnseen }: Move): Guidance {
  const { itinerary, destination, leg } = guidance;
  const fixes = previous && !isUnseen ? [previous, fix] : [fix];
  const walksOn = itinerary.isRevisit && fixes.every((each) => hasWalkedOn(itinerary, leg, each));
  if (!walksOn && fixes.some((each) => isSearching(destination, each))) return guidance;
  if (!itinerary.isRevisit) return reroute(guidance, fix, isUnseen ? "moved" : "strayed");
  const behind = isUnseen ? stopsBehind(itinerary, fix) : [];
  return {
    ...guidance,
    passedIds: behind.length > 0 ? behind : [destination.id],
    reappearedAt: isUnseen ? 0 : null,
  };
}

function moveWithNoLeg(guidance: Guidance, { fix }: Move): Guidance {
  const { from, destination } = guidance;
  const isWhereTried =
    from && typeof from !== "string" && distanceMetres(from, fix) < OFF_DASHES_METRES;
  if (isWhereTried && !arrivesOffPath(destination, fix)) return guidance;
  return reroute(guidance, fix, from ? "moved" : null);
}

/** Whether the walker could have been to the end of the leg since the fix before. */
function couldHaveBeen(leg: Leg, atMetres: number, { fix, previous }: Move): boolean {
  if (!previous) return true;
  const timed = secondsBetween(previous, fix) * BRISK_METRES_PER_SECOND;
  const metres = Math.max(timed, 2 * distanceMetres(previous, fix));
  return atMetres + metres >= leg.lengthMetres - 2 * ARRIVAL_METRES;
}

function moveAlong(before: Guidance, leg: Leg, move: Move): Guidance {
  const { itinerary, destination } = before;
  const { fix, isUnseen } = move;
  const track = trackOf(leg);
  const guidance = { ...before, ...follow(track, before, fix) };
  const { atMetres, belief, onRoute, wrongWay } = guidance;
  if (isUnseen && couldHaveBeen(leg, before.atMetres, move)) guidance.reappearedAt = atMetres;
  else if (atMetres > (before.reappearedAt ?? 0) + STILL_COMING_METRES)
    guidance.reappearedAt = null;

  const offPath = isOffPath(leg, before.atMetres);
  const mark = onRoute && !offPath ? belief?.likeliest : undefined;
  if (mark ? arrivesAlong(leg, destination, fix, mark) : arrivesOffPath(destination, fix))
    return arrive(guidance, "by-fix");

  if (itinerary.isRevisit) {
    const mayHaveBeen =
      guidance.reappearedAt !== null || atMetres >= leg.lengthMetres - ARRIVAL_METRES;
    const hasGoneOn = mayHaveBeen && (wrongWay || !onRoute || hasWalkedOn(itinerary, leg, fix));
    const passedIds = hasGoneOn ? stopsBehind(itinerary, fix) : [];
    if (passedIds.length > 0) return { ...before, passedIds, reappearedAt: guidance.reappearedAt };
  }

  if (!offPath)
    return onRoute
      ? guidance
      : reroute(before, fix, isUnseen || !before.belief ? "moved" : "strayed");
  const keepsToDashes =
    nearestMark(track, fix, OFF_DASHES_METRES) && !joinScenicLeg(itinerary, fix, destination);
  return keepsToDashes
    ? guidance
    : { ...leadFrom(before, fix), rerouted: isUnseen ? "moved" : before.rerouted };
}

function believe(before: Guidance, signal: Signal, fix: Fix): Guidance {
  const previous = before.signal.believed;
  const isUnseen =
    !previous ||
    secondsBetween(previous, fix) > UNSEEN_SECONDS ||
    distanceMetres(previous, fix) > UNSEEN_METRES;
  const move = { fix, previous, isUnseen };
  const guidance = { ...before, signal, fix };
  if (guidance.arrived) return moveAtStop(guidance, move);
  return guidance.leg ? moveAlong(guidance, guidance.leg, move) : moveWithNoLeg(guidance, move);
}

/** One guidance update. A missing or rough fix leaves everything as it was, to go on by hand. */
export function takeFix(guidance: Guidance, fix: Fix | null): Guidance {
  const before = guidance.signal;
  if (!fix || !isPrecise(fix)) {
    const isUnchanged = !guidance.fix && before.latest === before.believed;
    return isUnchanged
      ? guidance
      : { ...guidance, fix: null, signal: { ...before, latest: before.believed } };
  }
  if (fix === guidance.fix) return guidance;
  const signal = fix === before.latest ? before : receive(before, fix);
  return signal.believed === fix ? believe(guidance, signal, fix) : { ...guidance, signal };
}

/** For a doubted fix that no other has corrected in time. */
export function trustLatestFix(guidance: Guidance): Guidance {
  const { signal } = guidance;
  const fix = signal.latest;
  return fix && fix !== signal.believed
    ? believe(guidance, { ...signal, believed: fix }, fix)
    : guidance;
}

/** One step on or back. The step after the last is the arrival. */
export function stepByHand(guidance: Guidance, by: 1 | -1): Guidance {
  const { leg, atMetres, arrived } = guidance;
  const steps = leg?.steps ?? [];
  const index = leg && !arrived ? stepIndexAt(leg, atMetres) : steps.length;
  const step = steps[Math.max(0, index + by)];
  if (!step && by === 1) return arrive(guidance, "by-hand");
  return { ...guidance, ...followingFrom(step?.atMetres ?? 0), arrived: null };
}
