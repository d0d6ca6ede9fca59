import { memo } from "react";
import { CATEGORY_LOOK, FOUND_LOOK, GONE_LOOK } from "../categoryLook";
import {
  type GroupMarker,
  kindOf,
  type Marker,
  type PinKind,
  type PinMarker,
} from "../scene/markers";
import { PIN_KINDS } from "../scene/tally";
import { ART_SIZE, hasTip, markerBox, TIP_Y } from "./markerBox";
import { Circle, Path, Svg, Text } from "./svg";
import { SYMBOL_PATHS } from "./symbols";

const WHITE = "#ffffff";
const INK = "#0f172a";
const SHADOW = "rgba(15, 23, 42, 0.2)";
const MIDDLE = ART_SIZE / 2;
const HEAD_Y = 19;
const DROP = `M22 ${TIP_Y}C20.4 37.2 18.3 34.2 14.6 31.5A14.5 14.5 0 1 1 29.4 31.5C25.7 34.2 23.6 37.2 22 ${TIP_Y}z`;
const STOP_SIGN = "M15 19a7 7 0 1 0 14 0a7 7 0 1 0-14 0M17 14l10 10";

const disc = (radius: number) =>
  `M${MIDDLE - radius} ${MIDDLE}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const colourOf = (kind: PinKind) => (kind === "GONE" ? GONE_LOOK : CATEGORY_LOOK[kind]).colour;

const figure = (text: string, y: number, size: number, colour: string) => (
  <Text
    x={MIDDLE}
    y={y + size * 0.36}
    fontSize={size}
    fontWeight="700"
    textAnchor="middle"
    fill={colour}
  >
    {text}
  </Text>
);

const symbol = (kind: PinKind) =>
  kind === "GONE" ? (
    <Path d={STOP_SIGN} fill="none" stroke={WHITE} strokeWidth={2.2} />
  ) : (
    <Path
      d={SYMBOL_PATHS[CATEGORY_LOOK[kind].symbol]}
      transform={`translate(13.5 10.5) scale(${17 / 512})`}
      fill={WHITE}
    />
  );

const check = (
  <>
    <Circle cx={35} cy={9} r={7.25} fill={FOUND_LOOK.colour} stroke={WHITE} strokeWidth={1.5} />
    <Path
      d="M31.7 9.2l2.4 2.4l4.2-4.8"
      fill="none"
      stroke={WHITE}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </>
);

function pinArt(marker: PinMarker) {
  const { pin, selected } = marker;
  const [outline, y] = hasTip(marker) ? [DROP, HEAD_Y] : [disc(13), MIDDLE];
  return (
    <>
      <Path
        d={outline}
        stroke={selected ? INK : SHADOW}
        strokeWidth={selected ? 5.5 : 4.5}
        strokeLinejoin="round"
      />
      <Path
        d={outline}
        fill={colourOf(kindOf(pin))}
        stroke={WHITE}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {pin.stopNumber === undefined
        ? symbol(kindOf(pin))
        : figure(`${pin.stopNumber}`, y, 14, WHITE)}
      {pin.found && check}
    </>
  );
}

/** The count, in a ring that shows each category's share. */
function groupArt(marker: GroupMarker) {
  const { count, tally } = marker;
  const [outline, y, radius] = hasTip(marker) ? [DROP, HEAD_Y, 12] : [disc(18), MIDDLE, 15.5];
  const round = 2 * Math.PI * radius;
  const kinds = PIN_KINDS.filter((kind) => tally[kind] > 0);
  const share = (kind: PinKind) => (round * tally[kind]) / count;
  const text = count < 1000 ? `${count}` : `${Math.floor(count / 1000)}k`;
  return (
    <>
      <Path d={outline} stroke={SHADOW} strokeWidth={4.5} strokeLinejoin="round" />
      <Path d={outline} fill={WHITE} stroke={WHITE} strokeWidth={2} strokeLinejoin="round" />
      {kinds.map((kind, index) => (
        <Circle
          key={kind}
          cx={MIDDLE}
          cy={y}
          r={radius}
          fill="none"
          stroke={colourOf(kind)}
          strokeWidth={3.5}
          strokeDasharray={`${Math.max(0.5, share(kind) - (kinds.length > 1 ? 1.5 : 0))} ${round}`}
          transform={`rotate(${(360 * kinds.slice(0, index).reduce((sum, before) => sum + tally[before], 0)) / count - 90} ${MIDDLE} ${y})`}
        />
      ))}
      {figure(text, y, text.length > 2 ? 12 : 14, INK)}
      {tally.found === count && check}
    </>
  );
}

/** Everything that a marker's picture depends on. */
const lookOf = (marker: Marker): string =>
  (marker.type === "pin"
    ? [kindOf(marker.pin), marker.pin.found, marker.pin.stopNumber, marker.selected]
    : [marker.type, marker.tally.found, ...PIN_KINDS.map((kind) => marker.tally[kind])]
  ).join();

/** The one picture of a pin, stop or cluster, on every renderer. */
export const MarkerArt = memo(
  function MarkerArt({ marker }: { marker: Marker }) {
    const { size } = markerBox(marker);
    return (
      <Svg width={size} height={size} viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`} aria-hidden>
        {marker.type === "pin" ? pinArt(marker) : groupArt(marker)}
      </Svg>
    );
  },
  (before, after) => lookOf(before.marker) === lookOf(after.marker),
);
