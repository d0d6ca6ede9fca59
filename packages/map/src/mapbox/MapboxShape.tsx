import { FillLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import type { Feature } from "geojson";
import type { Shape } from "../scene/shapes";
import { OWN_SHAPE } from "./StreetWatch";

/** Stays mounted while its shape is empty, since Mapbox stacks layers in the order they arrive. */
export function MapboxShape({ shape }: { shape: Shape }) {
  const { id, lines, color, width, dash, fillOpacity } = shape;
  const features = lines.map((line): Feature => ({
    type: "Feature",
    properties: { [OWN_SHAPE]: true },
    geometry: fillOpacity
      ? { type: "Polygon", coordinates: [line] }
      : { type: "LineString", coordinates: line },
  }));
  const fill = <FillLayer key="fill" id={`${id}-fill`} style={{ fillColor: color, fillOpacity }} />;
  const line = (
    <LineLayer
      key="line"
      id={`${id}-line`}
      style={{
        lineColor: color,
        lineWidth: width,
        lineCap: "round",
        lineJoin: "round",
        // Mapbox measures dashes in line widths.
        ...(dash && { lineDasharray: dash.map((length) => length / width) }),
      }}
    />
  );
  return (
    <ShapeSource id={id} shape={{ type: "FeatureCollection", features }}>
      {fillOpacity ? [fill, line] : line}
    </ShapeSource>
  );
}
