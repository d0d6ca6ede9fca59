import { CATEGORY_LOOK, FOUND_LOOK, GONE_LOOK } from "../categoryLook";
import type { Marker, PinKind } from "../scene/markers";
import { ART_SIZE, TIP_Y } from "./markerBox";
import { type GroupLook, type MarkerLook, markerLook, type PinLook } from "./markerLook";
import { Circle, Path, Svg, Text } from "./svg";
import { SYMBOL_PATHS } from "./symbols";

const WHITE = "#ffffff";
const INK = "#0f172a";
const SHADOW = "rgba(15, 23, 42, 0.22)";
const MIDDLE = ART_SIZE / 2;
const HEAD_Y = 19;
const DROP = `M22 ${TIP_Y}C20.4 37.2 18.3 34.2 14.6 31.5A14.5 14.5 0 1 1 29.4 31.5C25.7 34.2 23.6 37.2 22 ${TIP_Y}z`;
const STOP_DISC = "M9 22a13 13 0 1 0 26 0a13 13 0 1 0-26 0z";
const CLUSTER_DISC = "M3.5 22a18.5 18.5 0 1 0 37 0a18.5 18.5 0 1 0-37 0z";
const STOP_SIGN = "M15 19a7 7 0 1 0 14 0a7 7 0 1 0-14 0M17 14l10 10";
const RING_GAP = 1.5;

const colourOf = (kind: PinKind) => (kind === "GONE" ? GONE_LOOK : CATEGORY_LOOK[kind]).colour;

const figure = (text: string, y: number, colour: string) => {
  const size = text.length > 2 ? 12 : 14;
  return (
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
};

const symbol = (kind: PinKind) =>
  kind === "GONE" ? (
    <Path d={STOP_SIGN} stroke={WHITE} strokeWidth={2.2} />
  ) : (
    <Path
      d={SYMBOL_PATHS[CATEGORY_LOOK[kind].symbol]}
      transform="translate(13.5 10.5) scale(0.0332)"
      fill={WHITE}
    />
  );

const check = (
  <>
    <Circle cx={35} cy={9} r={7.25} fill={FOUND_LOOK.colour} stroke={WHITE} strokeWidth={1.5} />
    <Path d="M31.7 9.2l2.4 2.4l4.2-4.8" stroke={WHITE} strokeWidth={2} strokeLinecap="round" />
  </>
);

function pinArt({ hasTip, found, kind, selected, stopNumber }: PinLook) {
  const outline = hasTip ? DROP : STOP_DISC;
  return (
    <>
      <Path d={outline} stroke={selected ? INK : SHADOW} strokeWidth={selected ? 5.5 : 4.5} />
      <Path d={outline} fill={colourOf(kind)} stroke={WHITE} strokeWidth={2} />
      {hasTip ? symbol(kind) : figure(`${stopNumber}`, MIDDLE, WHITE)}
      {found && check}
    </>
  );
}

/** The count, in a ring that shows each category's share. */
function groupArt({ hasTip, found, count, parts }: GroupLook) {
  const [outline, y, radius] = hasTip ? [DROP, HEAD_Y, 12] : [CLUSTER_DISC, MIDDLE, 15];
  const at = (along: number) =>
    `${(MIDDLE + radius * Math.sin(along / radius)).toFixed(1)} ${(y - radius * Math.cos(along / radius)).toFixed(1)}`;
  const ring = [];
  let start = 0;
  for (const [kind, part] of parts) {
    const share = part / count;
    const length = 2 * Math.PI * radius * share;
    const drawn = share === 1 ? length : Math.max(0.5, length - RING_GAP);
    // Two arcs, since one cannot make a whole circle.
    const arcTo = (way: number) => `A${radius} ${radius} 0 0 1 ${at(start + drawn * way)}`;
    ring.push(
      <Path
        key={kind}
        d={`M${at(start)}${arcTo(0.5)}${arcTo(1)}`}
        stroke={colourOf(kind)}
        strokeWidth={3.5}
      />,
    );
    start += length;
  }
  return (
    <>
      {hasTip && <Path d={outline} stroke={SHADOW} strokeWidth={4.5} />}
      <Path d={outline} fill={WHITE} stroke={hasTip ? WHITE : SHADOW} strokeWidth={2} />
      {ring}
      {figure(count < 1000 ? `${count}` : `${Math.floor(count / 1000)}k`, y, INK)}
      {found && check}
    </>
  );
}

/** The one picture of a pin, stop or cluster, on every renderer. */
export function markerDrawing(look: MarkerLook) {
  const { size } = look;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`}
      fill="none"
      strokeLinejoin="round"
      aria-hidden
    >
      {"kind" in look ? pinArt(look) : groupArt(look)}
    </Svg>
  );
}

export const MarkerArt = ({ marker }: { marker: Marker }) => markerDrawing(markerLook(marker));
