import type { GuideName } from "@statue-hunt/core/catalogue/guideMap";
import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import type { Point, XY } from "@statue-hunt/core/geo/types";
import { clamp, metresPerPoint, pointsApart, worldSize } from "../camera/projection";
import { CLUSTER_RADIUS } from "../scene/ClusterLevel";
import { labelBox, type LabelRequest } from "../scene/labels";
import { isStop, STREET_ZOOM } from "../scene/markers";
import { overlaps } from "../scene/sheets";
import { groupBy, type NamedLine } from "./features";
import { bridgeWidth } from "./groundStyle";
import { artOf, type LabelLayout } from "./LabelLayout";
import { lineStyles, type NameStyle, statueFont } from "./labelStyle";
import { type Font, settingsOf, symbolDrawing, written } from "./lettering";
import { paletteOf } from "./palette";
import { lengthOf } from "./straightStretches";

export interface StyledName extends NameStyle, XY, Pick<GuideName, "kind" | "major"> {
  id: string;
}

type NamedKind = keyof ReturnType<typeof lineStyles>;

/** What a user's own tiles lack. */
const PLACE_KINDS = ["metro", "station", "landmark", "bridge"];
const STOP_NAME_ZOOM = 13;
/** In points. A name beside a shorter bridge would seem to belong to the road. */
const SHORTEST_NAMED = 18;
/** How far, in points, a symbol may step out from under a pin. */
const SYMBOL_REACH = 28;
/** An area's name may drift this far to find room. */
const DRIFT = { metres: 350, countryMetres: 70_000, least: 14, most: 56 };
/** On the street, or beside it where the route runs along it. */
const STREET_OFFSETS = [0, 15, -15];

/** Lays out every label that there is room for, the most useful first. */
export function placeLabels(
  layout: LabelLayout,
  { viewport, dark, scope, markers, flag, routeLines = [] }: LabelRequest,
  names: readonly StyledName[],
  linesOf: (kind: NamedKind) => NamedLine[],
) {
  const { zoom } = viewport.camera;
  const { view } = layout;
  const colors = paletteOf(dark);
  const shortest = SHORTEST_NAMED / worldSize(zoom);
  const driftOf = ({ kind }: StyledName) =>
    clamp(
      (kind === "country" ? DRIFT.countryMetres : DRIFT.metres) / metresPerPoint(viewport.camera),
      DRIFT.least,
      DRIFT.most,
    );
  const isInView = (at: XY) =>
    at.x > view.left && at.x < view.right && at.y > view.top && at.y < view.bottom;
  const shown = names.filter(
    (name) =>
      isInView(name) &&
      (name.text !== flag?.name || name.kind === "metro") &&
      zoom >= (name.symbolZoom ?? name.minZoom) &&
      zoom < (name.maxZoom ?? Infinity) &&
      (scope === "everything" || (scope === "places" && PLACE_KINDS.includes(name.kind))),
  );

  const float = (id: string, place: XY, text: string, font: Font, reach: number) =>
    settingsOf(text, font).some(({ lines }) => layout.near(id, place, written(lines, font), reach));

  function namePins(areSelected: boolean) {
    for (const marker of markers) {
      if (marker.type !== "pin" || marker.selected !== areSelected) continue;
      const { pin, key } = marker;
      const place = toWorld(marker);
      if (!isInView(place)) continue;
      if (pin.name && (areSelected || zoom >= (isStop(pin) ? STOP_NAME_ZOOM : STREET_ZOOM)))
        layout.beside(key, place, artOf(marker), pin.name, statueFont(colors), marker);
    }
  }

  function namePlaces(kinds: GuideName["kind"][], major?: boolean) {
    for (const name of shown) {
      if (!kinds.includes(name.kind) || (major !== undefined && major !== !!name.major)) continue;
      const { id, text, font, symbol } = name;
      if (!symbol) float(id, name, text, font, driftOf(name));
      else if (!layout.named(id, name, symbol, text, font, SYMBOL_REACH) && major)
        layout.near(id, name, symbol, SYMBOL_REACH);
    }
  }

  const placeStations = (areNamed: boolean) =>
    shown
      .filter(({ kind, minZoom }) => kind === "metro" && areNamed === zoom >= minZoom)
      .map((name) => ({
        name,
        plate: name.symbol && layout.near(name.id, name, name.symbol, SYMBOL_REACH),
      }));

  /** Of towns that share a cluster, only the first is named. */
  function nameTowns() {
    const towns = shown.filter(({ kind }) => kind === "town");
    for (const [index, town] of towns.entries()) {
      const { id, text, font, symbol } = town;
      const away = (place: Point) => pointsApart(fromWorld(town), place, zoom);
      if (towns.slice(0, index).some((other) => away(fromWorld(other)) < CLUSTER_RADIUS)) continue;
      const [marker] = markers
        .filter((each) => away(each) < SYMBOL_REACH)
        .sort((a, b) => away(a) - away(b));
      if (marker)
        layout.beside(
          `${id} ${marker.lat} ${marker.lon}`,
          toWorld(marker),
          artOf(marker),
          text,
          font,
        );
      const dot = !marker && symbol && layout.near(id, town, symbol, 0);
      if (dot) layout.beside(id, town, labelBox(dot), text, font);
    }
  }

  function nameLines(kind: NamedKind, offsets: number[]) {
    const { minZoom, font } = lineStyles(colors)[kind];
    if (zoom < minZoom || scope === "pins" || (scope === "places" && kind !== "bridge")) return;
    const inView = linesOf(kind).filter(
      ({ line }) => overlaps(line, view) && lengthOf(line) > shortest,
    );
    for (const [name, pieces] of groupBy(inView, ({ name }) => name)) {
      const lines = pieces.map(({ line }) => line);
      if (!layout.along(name, lines, name, font, offsets, kind === "bridge") && kind === "bridge") {
        // Upright and on two lines, it may still fit between the pins at the bridge's ends.
        const { left, top, right, bottom } = lines[0]!;
        const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
        float(name, middle, name, font, SYMBOL_REACH);
      }
    }
  }

  if (flag) {
    const id = `flag ${flag.name} ${flag.lat} ${flag.lon}`;
    const pole = layout.plant(id, flag, symbolDrawing("flag", colors.ink, colors));
    layout.beside(id, toWorld(flag), labelBox(pole), flag.name, statueFont(colors));
  }
  // Once stations have their names they are what a walker steers by, and go before the sights.
  const namedStations = placeStations(true);
  for (const line of routeLines) layout.avoid(line);
  namePins(true);
  namePins(false);
  nameTowns();
  const overWater = bridgeWidth(zoom) / 2 + 9;
  nameLines("bridge", [overWater, -overWater, 0]);
  nameLines("river", [0]);
  namePlaces(["landmark"], true);
  namePlaces(["quarter"], true);
  namePlaces(["station"], true);
  for (const { name, plate } of namedStations)
    if (plate && name.text !== flag?.name)
      layout.beside(name.id, name, labelBox(plate), name.text, name.font);
  namePlaces(["park", "hill", "lake"], true);
  const offsets = routeLines.length > 0 ? STREET_OFFSETS : [0];
  nameLines("avenue", offsets);
  placeStations(false);
  namePlaces(["landmark", "bridge"], false);
  namePlaces(["district", "country"]);
  namePlaces(["square", "quarter"]);
  namePlaces(["park", "hill", "lake"], false);
  nameLines("street", offsets);
  nameLines("path", offsets);
}
