import type { Statue } from "@statue-hunt/core/catalogue/types";
import { ringsWithin } from "@statue-hunt/core/radar/nearness";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { corner, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";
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
  const palette = usePalette();
  const token = Math.round(diameter * 0.16);
  const north = -(aim?.heading ?? 0);
  return (
    <Frame style={[styles.dial, { width: diameter, height: diameter }]}>
      <Turning degrees={north}>
        <DialFace litRings={aim ? ringsWithin(aim.metres) : 0} />
      </Turning>
      {aim?.arrow && (
        <>
          <OnRim degrees={north} size={token}>
            <Frame aria-hidden style={[styles.north, { backgroundColor: palette.ink }]}>
              <Copy kind="strong" colour="page" maxFontSizeMultiplier={1}>
                N
              </Copy>
            </Frame>
          </OnRim>
          <OnRim degrees={aim.arrow.angle} size={token}>
            <Blip statue={statue} size={token} />
          </OnRim>
          <Arrow {...aim.arrow} size={diameter * 0.66} />
        </>
      )}
    </Frame>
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
      <Frame style={[styles.seat, { width: size, height: size }]}>
        <Turning degrees={-degrees}>
          <Frame style={styles.centre}>{children}</Frame>
        </Turning>
      </Frame>
    </Turning>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  seat: { alignSelf: "center" },
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  north: {
    width: space.xl,
    height: space.xl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
  },
});
