/** An SVG path, by its attributes. Its corners are round. */
export interface Stroke {
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: "round";
  transform?: string;
}

/** A line of text, with its baseline at `y`. */
export interface Lettering {
  text: string;
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  fontWeight: "500" | "700";
  textAnchor: "start" | "middle" | "end";
  fontStyle?: "italic";
  letterSpacing?: number;
  /** An outline that keeps it legible over any ground. */
  halo?: string;
}

export const HALO_WIDTH = 3;

/** SVG texts, by their attributes: first the halos, so that none covers a letter. */
export const withHalos = (lettering: Lettering[]) => [
  ...lettering.flatMap(({ halo, ...font }) =>
    halo ? { ...font, stroke: halo, strokeWidth: HALO_WIDTH } : [],
  ),
  ...lettering.map(({ halo, ...font }) => font),
];

/** A small picture that every renderer can paint. */
export interface Drawing {
  width: number;
  height: number;
  strokes: Stroke[];
  lettering: Lettering[];
}

export const disc = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** The baseline that centres capitals and figures on `y`. */
export const baseline = (y: number, fontSize: number): number => y + fontSize * 0.36;
