import Flatbush from "flatbush";
import { gap, nearestOn, type Span, type XY } from "./plane";

interface Nearby<S> {
  span: S;
  /** The point of the span that is nearest. */
  at: XY;
  metres: number;
}

type SpanSearch<S> = (point: XY, withinMetres: number) => Nearby<S>[];

export function indexSpans<S extends Span>(spans: S[]): SpanSearch<S> {
  if (spans.length === 0) return () => [];
  const index = new Flatbush(spans.length);
  for (const { from, to } of spans) {
    const [west, east] = [Math.min(from.x, to.x), Math.max(from.x, to.x)];
    index.add(west, Math.min(from.y, to.y), east, Math.max(from.y, to.y));
  }
  index.finish();

  return (point, withinMetres) =>
    index
      .neighbors(point.x, point.y, Infinity, withinMetres)
      .flatMap((position) => spans[position] ?? [])
      .map((span) => {
        const at = nearestOn(span, point);
        return { span, at, metres: gap(at, point) };
      })
      .filter(({ metres }) => metres <= withinMetres);
}

export const lowest = <T>(items: T[], score: (item: T) => number): T | undefined =>
  items.toSorted((a, b) => score(a) - score(b))[0];
