import { formatDistanceFrom } from "@statue-hunt/core/geo/wording";
import { type Advice, isWarning } from "@statue-hunt/core/guidance/advice";
import type { Destination } from "@statue-hunt/core/guidance/itinerary";
import { wordAdvice } from "@statue-hunt/core/guidance/wording";
import { manoeuvreOf } from "@statue-hunt/core/routing/wording";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Grow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePosition } from "@/stores/position";
import { type ColorName, tones } from "@/theme/colors";
import { radii, shadows, spacing } from "@/theme/tokens";
import { useTextScale } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { CompassSign, ManoeuvreSign } from "../ManoeuvreSign";

/** A longer instruction, or a shorter screen, gets smaller type, to leave the map its room. */
const LONG_TEXT = 44;
const SHORT_SCREEN = 700;
/** The banner cannot scroll. The same directions are in the card at any size. */
const LARGEST = 1.5;

export const useIsRoomy = (): boolean =>
  useWindowDimensions().height / useTextScale() >= SHORT_SCREEN;

const GOING = { background: "primary", text: "onPrimary" } as const;

function Sign({ advice, size, color }: { advice: Advice; size: number; color: ColorName }) {
  const compass = (bearing: number) => <CompassSign bearing={bearing} size={size} color={color} />;
  switch (advice.kind) {
    case "step":
      if (advice.step.turn === "depart") return compass(advice.step.bearing);
      return <ManoeuvreSign manoeuvre={manoeuvreOf(advice.step)} size={size} color={color} />;
    case "wrong-way":
      return <ManoeuvreSign manoeuvre="turn-back" size={size} color={color} />;
    case "off-path":
    case "off-route":
      return compass(advice.step.bearing);
    case "approach":
      return compass(advice.bearing);
    case "arrived":
      return <Icon name="location" size={size} color={color} />;
    case "no-route":
      return <Icon name="map-outline" size={size} color={color} />;
    case "set-out":
    case "last-stretch":
      return <Icon name="flag" size={size} color={color} />;
  }
}

interface TurnBannerProps {
  advice: Advice;
  destination: Destination;
  address: string | null;
}

export function TurnBanner({ advice, destination, address }: TurnBannerProps) {
  const { colors } = useTheme();
  const isShort = !useIsRoomy();
  const distance = usePosition(({ fix }) => fix && formatDistanceFrom(fix, destination));
  const { figure, text, detail } = wordAdvice(advice, {
    title: destination.title,
    address,
    distance,
  });
  // With no route the text is a live distance, which would be read out at every fix.
  useAnnouncement(advice.kind === "no-route" ? detail : text);

  const calm =
    advice.kind === "arrived" ? tones.success : advice.kind === "no-route" ? tones.neutral : GOING;
  const { background, text: color } = isWarning(advice) ? tones.warning : calm;
  return (
    <Row
      role="region"
      aria-label="Next instruction"
      gap={isShort ? "sm" : "md"}
      style={[styles.banner, !isShort && styles.roomy, { backgroundColor: colors[background] }]}
    >
      <View style={styles.sign}>
        <Sign advice={advice} size={isShort ? 34 : 44} color={color} />
        {!!figure && (
          <Text variant="heading" color={color} maxFontSizeMultiplier={LARGEST}>
            {figure}
          </Text>
        )}
      </View>
      <Grow>
        <Text
          role="status"
          variant={isShort || text.length > LONG_TEXT ? "heading" : "title"}
          color={color}
          maxFontSizeMultiplier={LARGEST}
        >
          {text}
        </Text>
        {!!detail && (
          <Text
            variant={isShort ? "caption" : "body"}
            color={color}
            maxFontSizeMultiplier={LARGEST}
          >
            {detail}
          </Text>
        )}
      </Grow>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 72, padding: spacing.sm, borderRadius: radii.lg, ...shadows.floating },
  roomy: { minHeight: 100, padding: spacing.md },
  sign: { minWidth: 52, alignItems: "center" },
});
