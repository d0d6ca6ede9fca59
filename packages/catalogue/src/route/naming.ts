import { RADIANS_PER_DEGREE, signedAngle } from "@statue-hunt/core/geo/sphere";
import { isLowerQuay } from "./effort";
import type { Segment } from "./network";
import { gap, headingOf, partWay, type Span, type XY } from "./plane";
import { indexSpans, lowest } from "./spanIndex";
import { isSet, type Tags } from "./streets";

export type Ground = "level" | "steps" | "bridge" | "passage";

/** A few metres of a route, with what a walker would call it. */
export interface Piece extends Span {
  street: string | null;
  ground: Ground;
}

const PIECE_METRES = 8;
const ALONGSIDE_METRES = 35;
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

/** Nobody finds the name of a tram stop or a cycle route on a street sign. */
const isSignposted = ({ name, highway }: Tags): boolean =>
  name != null && highway !== "platform" && !/EuroVelo|kerékpárút/.test(name);

/** A street that only begins further on, or that has ended, is not alongside. */
function isAbreast(piece: Span, point: XY): boolean {
  const angle = headingOf([{ ...piece, to: point }]) - headingOf([piece]);
  return (
    Math.abs(gap(piece.from, point) * Math.cos(angle * RADIANS_PER_DEGREE)) <= 2 * PIECE_METRES
  );
}

/** Pavements are mapped without names, so each piece takes that of the street alongside. */
export function pieceNamer(segments: Segment[]): (route: Segment[]) => Piece[] {
  const near = indexSpans(segments.filter(({ tags }) => isSignposted(tags)));

  function streetAlongside(piece: Span, ground: Ground): string | null {
    const candidates = near(partWay(piece, 0.5), ALONGSIDE_METRES).filter(
      ({ span, at }) =>
        isParallel(span, piece) && isAbreast(piece, at) && groundOf(span.tags) === ground,
    );
    // A promenade between two quays is signposted as the upper one.
    const nearest = lowest(
      candidates,
      ({ metres, span }) => metres + (isLowerQuay(span.tags) ? ALONGSIDE_METRES : 0),
    );
    return nearest?.span.tags.name ?? null;
  }

  return (route) =>
    route.flatMap((segment) => {
      const count = Math.ceil(gap(segment.from, segment.to) / PIECE_METRES);
      const ground = groundOf(segment.tags);
      const ownName = isSignposted(segment.tags) ? segment.tags.name : null;
      return Array.from({ length: count }, (_, index) => {
        const span = {
          from: partWay(segment, index / count),
          to: partWay(segment, (index + 1) / count),
        };
        return { ...span, ground, street: ownName ?? streetAlongside(span, ground) };
      });
    });
}
