import { type Drawing, HALO_WIDTH } from "./drawing";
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
      {lettering.map(
        ({ text, halo, ...font }, place) =>
          halo && (
            <Text key={place} {...font} stroke={halo} strokeWidth={HALO_WIDTH}>
              {text}
            </Text>
          ),
      )}
      {lettering.map(({ text, halo, ...font }, place) => (
        <Text key={place} {...font}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
