import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import simplify from "simplify-js";
import type { Route } from "../walks/routeFile";
import { instructionFor } from "./instruction";
import type { Piece } from "./naming";
import { cornersOf, lengthOf } from "./plane";
import { stretchesOf } from "./stretches";

const LINE_TOLERANCE_METRES = 0.5;

const lineOf = (pieces: Piece[], origin: Point): Point[] =>
  simplify(cornersOf(pieces), LINE_TOLERANCE_METRES, true).map(({ x, y }) =>
    offsetPoint(origin, x, y),
  );

function stepsBackAlong(pieces: Piece[]) {
  const reversed = pieces.map((piece) => ({ ...piece, from: piece.to, to: piece.from })).reverse();
  return stretchesOf(reversed).map((stretch, index, stretches) => ({
    ...instructionFor(stretch, stretches[index - 1]),
    afterMetres: Math.round(lengthOf(stretches.slice(0, index).flatMap((done) => done.pieces))),
  }));
}

export function directionsFor(piecesByLeg: Piece[][], origin: Point): Route["legs"] {
  const stretchesByLeg = piecesByLeg.map(stretchesOf);
  return stretchesByLeg.map((stretches, leg) => ({
    steps: stretches.map((stretch, index) => ({
      ...instructionFor(stretch, stretches[index - 1], stretchesByLeg[leg - 1]?.at(-1)),
      line: lineOf(stretch.pieces, origin),
    })),
    stepsBack: stepsBackAlong(piecesByLeg[leg] ?? []),
  }));
}
