import { AREA_KINDS, LINE_KINDS } from "@statue-hunt/core/catalogue/guideMap";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { z } from "zod/v3";
import type { ContentFolder, Entry } from "../content/ContentFolder";
import { oneOf, optional, position, text, wholeNumber } from "../content/fields";
import { measureRing } from "./curves";

/** More would make a copy of the map that it was drawn from. */
const MOST_POINTS = 48;
/** A longer step is a slip of the keyboard, such as longitude before latitude. */
const LONGEST_STEP_KM = 30;

const point = text
  .transform((typed) => {
    const [, position = typed, width] = /^(.*\.\d+) ?[,;] ?(\d+)(?: ?m)?$/.exec(typed) ?? [];
    return { position, width };
  })
  .pipe(z.object({ position, width: optional(wholeNumber(1, 3000)) }))
  .transform(({ position, width }) => ({ ...position, widthMetres: width ?? 0 }));

const sketchSchema = z
  .object({
    name: text,
    kind: oneOf([...AREA_KINDS, ...LINE_KINDS, "district", "bank"]),
    points: z
      .array(point)
      .max(MOST_POINTS, `may hold at most ${MOST_POINTS}, as this is a sketch`)
      // Drawing tools close a ring by giving its first point again.
      .transform((points) =>
        points.filter((a, index) => points.findIndex((b) => distanceMetres(a, b) === 0) === index),
      ),
  })
  .strict();

export type Sketch = z.output<typeof sketchSchema>;

export const isArea = ({ kind }: Sketch): boolean => AREA_KINDS.some((area) => area === kind);

function faultOf(sketch: Sketch): string | undefined {
  const { kind, points } = sketch;
  if (kind === "district" || kind === "bank")
    return points.length === 1 ? undefined : `a ${kind} has one point, where its name goes`;
  const fewest = isArea(sketch) ? 3 : 2;
  if (points.length < fewest) return `needs ${fewest} points or more`;
  for (const [index, point] of points.entries()) {
    const which = `point ${index + 1}`;
    if (kind === "river" && !point.widthMetres)
      return `${which} needs the river's width in metres, like 47.4990, 19.0437, 360`;
    if (kind !== "river" && point.widthMetres) return `${which} has a width, which only rivers do`;
    const km = distanceMetres(points[index - 1] ?? point, point) / 1000;
    if (km > LONGEST_STEP_KM) return `${which} is ${Math.round(km)} km from the one before`;
  }
  return isArea(sketch) && Math.abs(measureRing(points).area) < 1e-10
    ? "encloses nothing"
    : undefined;
}

export const readSketches = (content: ContentFolder): Entry<Sketch>[] =>
  content
    .filesIn("guide-map")
    .flatMap((file) => content.readList(file, sketchSchema))
    .filter(({ value, complain }) => {
      const fault = faultOf(value);
      if (fault) complain(fault, "points");
      return !fault;
    });
