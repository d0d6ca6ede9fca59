import { signedAngle } from "@statue-hunt/core/geo/sphere";
import type { Segment } from "./network";
import { gap, headingOf, partWay, type Span } from "./plane";
import { indexSpans, lowest } from "./spanIndex";
import { isSet, type Tags } from "./streets";

export type Ground = "level" | "steps" | "bridge" | "passage";

/** A few metres of a route, with what a walker would call it. */
export interface Piece extends Span {
  street: string | null;
  ground: Ground;
}

const PIECE_METRES = 8;
const ALONGSIDE_METRES = 30;
const PARALLEL_DEGREES = 30;

function groundOf(tags: Tags): Ground {
  if (tags.highway === "steps") return "steps";
  if (isSet(tags.tunnel)) return "passage";
  return isSet(tags.bridge) ? "bridge" : "level";
}

function isParallel(a: Span, b: Span): boolean {
  const angle = Math.abs(signedAngle(headingOf([a]) - headingOf([b])));
  return Math.min(angle, 180 - angle) <= PARALLEL_DEGREES;
}

/** Platforms carry the name of a stop, and a tunnel is not the street above it. */
const lendsName = ({ tags }: Segment): boolean =>
  tags.name != null && tags.highway !== "platform" && !isSet(tags.tunnel);

/** Pavements are mapped without names, so each piece takes that of the street alongside. */
export function pieceNamer(segments: Segment[]): (route: Segment[]) => Piece[] {
  const near = indexSpans(segments.filter(lendsName));

  function streetAlongside(piece: Span, ground: Ground): string | null {
    const candidates = near(partWay(piece, 0.5), ALONGSIDE_METRES).filter(
      ({ span }) => isParallel(span, piece) && groundOf(span.tags) === ground,
    );
    return lowest(candidates, ({ metres }) => metres)?.span.tags.name ?? null;
  }

  return (route) =>
    route.flatMap((segment) => {
      const count = Math.ceil(gap(segment.from, segment.to) / PIECE_METRES);
      const ground = groundOf(segment.tags);
      const ownName = lendsName(segment) ? segment.tags.name : null;
      return Array.from({ length: count }, (_, index) => {
        const span = {
          from: partWay(segment, index / count),
          to: partWay(segment, (index + 1) / count),
        };
        return { ...span, ground, street: ownName ?? streetAlongside(span, ground) };
      });
    });
}
