import { isPrecise } from "../geo/fix";
import { bearingDegrees, distanceMetres } from "../geo/sphere";
import type { Fix, Point } from "../geo/types";
import { withHeading } from "../routing/directions";
import type { Endpoint, Leg } from "../routing/leg";
import { arrivesAlong, arrivesOffPath, isSearching } from "./arrival";
import { follow, type Following, followingFrom, OFF_ROUTE_METRES } from "./follow";
import { type Destination, type Itinerary, joinScenicLeg, legFrom, START_ID } from "./itinerary";
import { shorterOrder } from "./order";
import { headingBeyond, NOTHING_PASSED, type Passing, watchPassing } from "./passing";
import { type Move, moveBetween, NO_SIGNAL, reachOfRoughFix, receive, type Signal } from "./signal";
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
  passing: Passing;
}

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
    passing: NOTHING_PASSED,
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
  const { leg } = guidance;
  if (arrivesOffPath(guidance, fix)) return arrive(guidance, "by-fix");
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

function moveAtStop(guidance: Guidance, { fix, witnesses, isUnseen }: Move): Guidance {
  const { destination, leg, arrived } = guidance;
  if (witnesses.some((each) => isSearching(destination, each))) return guidance;
  // Back on the way in, it may be the arrival that was wrong, and not the walker.
  const wasMistaken =
    arrived === "by-hand" || (leg && nearestMark(trackOf(leg), fix, OFF_ROUTE_METRES));
  return reroute(guidance, fix, isUnseen || wasMistaken ? "moved" : "strayed");
}

function moveWithNoLeg(guidance: Guidance, { fix }: Move): Guidance {
  const { from } = guidance;
  const isWhereTried =
    from && typeof from !== "string" && distanceMetres(from, fix) < OFF_DASHES_METRES;
  if (isWhereTried && !arrivesOffPath(guidance, fix)) return guidance;
  return reroute(guidance, fix, from ? "moved" : null);
}

function moveAlong(guidance: Guidance, leg: Leg, { fix, isUnseen }: Move): Guidance {
  const { itinerary, destination, atMetres, belief, onRoute } = guidance;
  const offPath = isOffPath(leg, atMetres);
  const mark = onRoute && !offPath ? belief?.likeliest : undefined;
  if (mark ? arrivesAlong(leg, destination, fix, mark) : arrivesOffPath(guidance, fix))
    return arrive(guidance, "by-fix");
  if (!offPath && !onRoute)
    return reroute(guidance, fix, isUnseen || !belief ? "moved" : "strayed");

  const leavesDashes = offPath && !nearestMark(trackOf(leg), fix, OFF_DASHES_METRES);
  const mayRejoin = offPath || (isUnseen && guidance.rerouted);
  const scenic = mayRejoin && joinScenicLeg(itinerary, fix, destination);
  if (!leavesDashes && (!scenic || scenic.leg.line === leg.line)) return guidance;
  return { ...leadFrom(guidance, fix), rerouted: isUnseen ? "moved" : guidance.rerouted };
}

function believe(before: Guidance, signal: Signal, move: Move): Guidance {
  const { leg, arrived, itinerary } = before;
  const { fix } = move;
  const following = leg && !arrived ? follow(trackOf(leg), before, move) : null;
  const guidance = { ...before, ...following, signal, fix };
  if (itinerary.isRevisit && before.destination.id !== START_ID) {
    guidance.passing = watchPassing(before, guidance, move);
    if (guidance.passing.passedIds.length > 0)
      return { ...before, signal, fix, passing: guidance.passing };
  }
  if (arrived) return moveAtStop(guidance, move);
  return leg ? moveAlong(guidance, leg, move) : moveWithNoLeg(guidance, move);
}

function loseFix(guidance: Guidance): Guidance {
  const { signal } = guidance;
  if (!guidance.fix && signal.latest === signal.believed) return guidance;
  return { ...guidance, fix: null, signal: { ...signal, latest: signal.believed } };
}

/**
 * A rough fix cannot guide, but it can show that the walker is nowhere near. It counts once for each
 * place, so that their own word after it stands.
 */
function heedRoughFix(guidance: Guidance, fix: Fix): Guidance {
  const { itinerary, destination, leg, arrived } = guidance;
  const { rough } = guidance.signal;
  const reach = reachOfRoughFix(fix);
  if (rough && distanceMetres(rough, fix) < reach && reach > reachOfRoughFix(rough) / 2)
    return guidance;
  const isElsewhere = arrived
    ? distanceMetres(fix, destination) > reach
    : leg && !nearestMark(trackOf(leg), fix, reach);
  const kept = isElsewhere ? beginGuidance(itinerary, destination) : guidance;
  return { ...kept, signal: { ...guidance.signal, rough: fix } };
}

/** One guidance update. With no good fix, the walker goes on by hand from the same step. */
export function takeFix(guidance: Guidance, fix: Fix | null): Guidance {
  if (!fix) return loseFix(guidance);
  if (!isPrecise(fix)) return heedRoughFix(loseFix(guidance), fix);
  const before = guidance.signal;
  if (fix === guidance.fix) return guidance;
  const signal = fix === before.latest ? before : receive(before, fix);
  if (signal.believed !== fix) return { ...guidance, signal };
  return believe(guidance, signal, moveBetween(before.believed, fix));
}

/** Believes a doubted fix that none has corrected in time. Nobody is told off on its word alone. */
export function trustLatestFix(guidance: Guidance): Guidance {
  const { signal } = guidance;
  const fix = signal.latest;
  if (!fix || fix === signal.believed) return guidance;
  const move = { ...moveBetween(signal.believed, fix), isUnseen: true };
  return believe(guidance, { ...signal, believed: fix }, move);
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
