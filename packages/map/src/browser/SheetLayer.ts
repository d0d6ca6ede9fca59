import { toWorld } from "@statue-hunt/core/geo/mercator";
import Layer from "ol/layer/Layer";
import type { FrameState } from "ol/Map";
import { type Viewport, worldSize } from "../camera/projection";
import type { Stroke } from "../look/drawing";
import { type Sheet, SHEET_SIZE, sheetKey, UNITS_PER_POINT } from "../scene/sheets";
import { viewportOf } from "./olCamera";
import { svgOfDrawing } from "./svgElement";

type Paint = (sheet: Sheet) => Stroke[];

/** Draws sheets as SVG: a fraction of a vector layer's download, and painted off the main thread. */
export class SheetLayer extends Layer {
  private readonly element = document.createElement("div");
  /** Null for a sheet with nothing on it. */
  private shown = new Map<string, SVGElement | null>();
  private paint: Paint | undefined;
  private viewport: Viewport | undefined;
  /** Sheets are placed from one of their own, since a browser is inexact over millions of pixels. */
  private origin: Sheet = { zoom: 0, column: 0, row: 0 };

  constructor(zIndex: number) {
    super({ zIndex });
    this.element.className = "map-shapes";
    this.element.ariaHidden = "true";
  }

  /** Paints only the sheets that are new, unless `paint` is. */
  show(sheets: Sheet[], paint: Paint) {
    const before = this.shown;
    const isKept = (sheet: Sheet) => paint === this.paint && before.has(sheetKey(sheet));
    if (!sheets.some((sheet) => before.has(sheetKey(sheet))))
      this.origin = sheets[0] ?? this.origin;
    this.shown = new Map(
      sheets.map((sheet) => [
        sheetKey(sheet),
        isKept(sheet) ? (before.get(sheetKey(sheet)) ?? null) : this.add(sheet, paint(sheet)),
      ]),
    );
    for (const [key, svg] of before) if (this.shown.get(key) !== svg) svg?.remove();
    this.paint = paint;
    this.slide();
  }

  override render(frame: FrameState) {
    this.viewport = viewportOf(frame);
    this.slide();
    return this.element;
  }

  private add({ column, row }: Sheet, strokes: Stroke[]) {
    if (strokes.length === 0) return null;
    const side = SHEET_SIZE * UNITS_PER_POINT;
    const svg = svgOfDrawing({ width: side, height: side, strokes, lettering: [] });
    svg.style.left = `${(column - this.origin.column) * SHEET_SIZE}px`;
    svg.style.top = `${(row - this.origin.row) * SHEET_SIZE}px`;
    svg.style.width = svg.style.height = `${SHEET_SIZE}px`;
    return this.element.appendChild(svg);
  }

  private slide() {
    if (!this.viewport) return;
    const { camera, width, height } = this.viewport;
    const centre = toWorld(camera);
    const scale = 2 ** (camera.zoom - this.origin.zoom);
    const x =
      this.origin.column * SHEET_SIZE * scale - centre.x * worldSize(camera.zoom) + width / 2;
    const y = this.origin.row * SHEET_SIZE * scale - centre.y * worldSize(camera.zoom) + height / 2;
    this.element.style.transform = `translate(${Math.round(x)}px,${Math.round(y)}px) scale(${scale})`;
  }
}
