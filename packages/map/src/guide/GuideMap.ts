import type { GuideMapData } from "@statue-hunt/core/catalogue/guideMap";
import { toWorld } from "@statue-hunt/core/geo/mercator";
import { wholeZoom } from "../camera/projection";
import type { Stroke } from "../look/drawing";
import type { Label, LabelRequest } from "../scene/labels";
import { painted, pathOn, type Sheet, SHEET_SIZE, UNITS_PER_POINT } from "../scene/sheets";
import {
  groupBy,
  joinPaths,
  type LayerKind,
  lineOf,
  type NamedLine,
  type WalkingPath,
} from "./features";
import { bridgeLayers, type GroundLayer, groundLayers, LAST_COUNTRY_ZOOM } from "./groundStyle";
import { LabelLayout } from "./LabelLayout";
import { nameStyle } from "./labelStyle";
import { paletteOf } from "./palette";
import { placeLabels } from "./placeLabels";

/** The map that ships in the app. It works everything out, and a renderer only paints it. */
export interface GuideMap {
  groundOn(sheet: Sheet, dark: boolean): Stroke[];
  bridgesOn(sheet: Sheet, dark: boolean): Stroke[];
  /** One for each map, as it remembers where it last put the labels. */
  createLabeller(): (request: LabelRequest) => Label[];
}

const SIDE = (SHEET_SIZE + 1) * UNITS_PER_POINT;
const WHOLE_SHEET = `M0 0H${SIDE}V${SIDE}H0z`;
const GRID_POINTS = 48;

/** Squares fixed to the ground, which halve with each whole zoom. */
function gridOn({ zoom, column, row }: Sheet): string {
  const step = GRID_POINTS * UNITS_PER_POINT * 2 ** (zoom - wholeZoom(zoom));
  const first = (index: number) => {
    const edge = index * SHEET_SIZE * UNITS_PER_POINT;
    return Math.floor(edge / step) * step - edge;
  };
  let path = "";
  for (let x = first(column); x < SIDE; x += step) path += `M${Math.round(x)} 0V${SIDE}`;
  for (let y = first(row); y < SIDE; y += step) path += `M0 ${Math.round(y)}H${SIDE}`;
  return path;
}

/** Works each answer out when it is first asked for, so that opening the map pays for one view. */
function remembered<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}

export function openGuideMap(data: GuideMapData, paths: readonly WalkingPath[]): GuideMap {
  const sketches = groupBy(data.features, ({ kind }): LayerKind => kind);
  const network = groupBy(paths, ({ ground }): LayerKind =>
    ground === "steps" ? "steps" : "path",
  );
  const linesOf = remembered((kind: LayerKind) => [
    ...(sketches.get(kind) ?? []).map(lineOf),
    ...joinPaths(network.get(kind) ?? []),
  ]);
  const namedLinesOf = remembered((kind: LayerKind): NamedLine[] => {
    if (kind !== "path")
      return (sketches.get(kind) ?? []).map((sketch) => ({
        name: sketch.name ?? "",
        line: lineOf(sketch),
      }));
    const streets = groupBy(paths, ({ street, ground }) => ground === "street" && street);
    return [...streets].flatMap(([name, pieces]) =>
      name ? joinPaths(pieces).map((line) => ({ name, line })) : [],
    );
  });
  const namesIn = remembered((dark: boolean) =>
    data.names.map((name, index) => ({
      id: `${index}`,
      kind: name.kind,
      major: name.major,
      ...toWorld(name),
      ...nameStyle(name, paletteOf(dark)),
    })),
  );

  function paint(sheet: Sheet, layers: GroundLayer[]): Stroke[] {
    // A line's edge comes first and is the wider, so its path serves for the middle too.
    const drawn = new Map<LayerKind, string>();
    return layers.flatMap(([kind, style]) => {
      const path = drawn.get(kind) ?? pathOn(sheet, linesOf(kind), style.width ?? 1, !!style.fill);
      drawn.set(kind, path);
      return painted(path, style);
    });
  }

  return {
    groundOn(sheet, dark) {
      const colors = paletteOf(dark);
      const hasCoasts = sheet.zoom < LAST_COUNTRY_ZOOM;
      return [
        ...painted(WHOLE_SHEET, { fill: hasCoasts ? colors.water : colors.land }),
        ...(hasCoasts ? [] : painted(gridOn(sheet), { color: colors.gridLine })),
        ...paint(sheet, groundLayers(sheet.zoom, colors)),
      ];
    },
    bridgesOn: (sheet, dark) => paint(sheet, bridgeLayers(sheet.zoom, paletteOf(dark))),
    createLabeller() {
      let last = new Map<string, Label>();
      return (request) => {
        const layout = new LabelLayout(request, last);
        placeLabels(layout, request, namesIn(request.dark), namedLinesOf);
        last = layout.labels;
        return [...last.values()];
      };
    },
  };
}
