import { type Drawing, withHalos } from "./drawing";
import { Path, Svg, Text } from "./svg";

export function DrawingArt({ drawing, scale = 1 }: { drawing: Drawing; scale?: number }) {
  const { width, height, strokes, lettering } = drawing;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      fill="none"
      strokeLinejoin="round"
      aria-hidden
    >
      {strokes.map((stroke, place) => (
        <Path key={place} {...stroke} />
      ))}
      {withHalos(lettering).map(({ text, ...font }, place) => (
        <Text key={place} {...font}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
