import type { Statue } from "@statue-hunt/core/catalogue/types";
import { ringsWithin } from "@statue-hunt/core/radar/nearness";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Arrow } from "./Arrow";
import { Blip } from "./Blip";
import { DialFace } from "./DialFace";
import { Turning } from "./Turning";
import type { Aim } from "./useAim";

interface DialProps {
  statue: Statue;
  aim: Aim | null;
  diameter: number;
}

/** The arrow on a face that turns with north, and the statue on its rim. */
export function Dial({ statue, aim, diameter }: DialProps) {
  const { colors } = useTheme();
  const token = Math.round(diameter * 0.16);
  const north = -(aim?.heading ?? 0);
  return (
    <View style={[styles.dial, { width: diameter, height: diameter }]}>
      <Turning degrees={north}>
        <DialFace litRings={aim ? ringsWithin(aim.metres) : 0} />
      </Turning>
      {aim?.arrow && (
        <>
          <OnRim degrees={north} size={token}>
            <View aria-hidden style={[styles.north, { backgroundColor: colors.text }]}>
              <Text variant="strong" color="background" maxFontSizeMultiplier={1}>
                N
              </Text>
            </View>
          </OnRim>
          <OnRim degrees={aim.arrow.angle} size={token}>
            <Blip statue={statue} size={token} />
          </OnRim>
          <Arrow {...aim.arrow} size={diameter * 0.66} />
        </>
      )}
    </View>
  );
}

/** Carries its content round the rim, and keeps it the right way up. */
function OnRim({
  degrees,
  size,
  children,
}: {
  degrees: number;
  size: number;
  children: ReactNode;
}) {
  return (
    <Turning degrees={degrees}>
      <View style={[styles.seat, { width: size, height: size }]}>
        <Turning degrees={-degrees}>
          <View style={styles.centre}>{children}</View>
        </Turning>
      </View>
    </Turning>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  seat: { alignSelf: "center" },
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  north: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
