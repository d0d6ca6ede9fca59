import type { Statue } from "@statue-hunt/core/catalogue/types";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";
import { type ContentFolder, type Entry, indexById } from "../content/ContentFolder";
import { id, optional, position, text, wholeNumber } from "../content/fields";
import { reachOf } from "./waypoints";

/** A wider search circle would hold a walk up for too long. */
const WORST_PIN_METRES = 100;

const stopSchema = z
  .object({
    statue: id,
    via: optional(z.array(position)),
    standAt: optional(position),
    story: text,
    lookFor: text,
  })
  .strict();

const walkSchema = z
  .object({
    id,
    order: wholeNumber(1, 9999),
    title: text,
    region: text,
    summary: text,
    introduction: text,
    startsAt: text,
    endsAt: text,
    stops: z.array(stopSchema).min(2, "must list at least two statues"),
  })
  .strict();

type WrittenWalk = z.infer<typeof walkSchema>;

interface PlannedStop {
  statue: Statue;
  /** Passed on the way to this stop. */
  via: Point[];
  /** Where the route should stop, when the way nearest to the pin is the wrong one. */
  standAt: Point | null;
  story: string;
  lookFor: string;
}

/** A walk as its editor wrote it, before it has a route. */
export interface WalkPlan extends Omit<WrittenWalk, "stops"> {
  stops: PlannedStop[];
}

function planStops(walk: Entry<WrittenWalk>, statueById: Map<string, Statue>): PlannedStop[] {
  return walk.value.stops.flatMap((stop, index, stops) => {
    const refuse = (cause: string) => {
      walk.complain(`stop ${index + 1}, "${stop.statue}", ${cause}`, "stops");
      return [];
    };
    const statue = statueById.get(stop.statue);
    const via = stop.via ?? [];
    if (!statue) return refuse("is an unknown statue");
    if (stops.findIndex((other) => other.statue === stop.statue) < index)
      return refuse("is already in this walk");
    if (statue.accuracyMetres > WORST_PIN_METRES)
      return refuse(`has a pin worse than ${WORST_PIN_METRES} m, which is too vague for a walk`);
    if (index === 0 && via.length > 0)
      return refuse("is the start, so it has no via points; put them under the stop they lead to");
    if (stop.standAt && distanceMetres(stop.standAt, statue) > reachOf(statue))
      return refuse(`has a standAt more than ${reachOf(statue)} m from its pin`);
    return { ...stop, statue, via };
  });
}

/** The walks whose stops are all sound, in their stated order. */
export function readWalkPlans(
  content: ContentFolder,
  statueById: Map<string, Statue>,
): Entry<WalkPlan>[] {
  const entries = content
    .filesIn("walks")
    .flatMap((file) => content.readOne(file, walkSchema) ?? []);
  return [...indexById(entries).values()]
    .sort((a, b) => a.value.order - b.value.order)
    .flatMap((entry) => {
      const stops = planStops(entry, statueById);
      if (stops.length < entry.value.stops.length) return [];
      return { ...entry, value: { ...entry.value, stops } };
    });
}
