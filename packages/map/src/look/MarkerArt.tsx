import type { Marker } from "../scene/markers";
import { ART_SIZE, markerBox } from "./markerBox";
import { markerDrawing } from "./markerDrawing";
import { Path, Svg, Text } from "./svg";

export function MarkerArt({ marker }: { marker: Marker }) {
  const { size } = markerBox(marker);
  const { strokes, figure } = markerDrawing(marker);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`}
      fill="none"
      strokeLinejoin="round"
      aria-hidden
    >
      {strokes.map((stroke, place) => (
        <Path key={place} {...stroke} />
      ))}
      {figure && (
        <Text
          x={figure.x}
          y={figure.y}
          fontSize={figure.fontSize}
          fill={figure.fill}
          fontWeight="700"
          textAnchor="middle"
        >
          {figure.text}
        </Text>
      )}
    </Svg>
  );
}
