import { StyleSheet } from "react-native";
import { statueById } from "@/catalogue/statues";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Frame } from "@/components/ui/elements";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { corner, lift, space } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

const FAN = [
  { id: "balloon-dog", size: 84, rotate: "-10deg", zIndex: 0 },
  { id: "diver", size: 128, rotate: "0deg", zIndex: 1 },
  { id: "checkered-eared-rabbit", size: 84, rotate: "10deg", zIndex: 0 },
];

/** Three of the catalogue's pictures, held like a hand of cards. */
export function EmblemFan() {
  const borderColor = usePalette().page;
  return (
    <Row>
      {FAN.map(({ id, size, rotate, zIndex }) => {
        const statue = statueById.get(id);
        return (
          statue && (
            <Frame key={id} style={[styles.held, { borderColor, zIndex, transform: [{ rotate }] }]}>
              <StatuePicture statue={statue} size={size} />
            </Frame>
          )
        );
      })}
    </Row>
  );
}

export function Roundel({ icon }: { icon: IconName }) {
  const backgroundColor = usePalette().accentWash;
  return (
    <Frame style={[styles.roundel, { backgroundColor }]}>
      <Icon name={icon} size={64} colour="accentInk" />
    </Frame>
  );
}

const styles = StyleSheet.create({
  held: {
    marginHorizontal: -space.md,
    borderWidth: space.xs,
    borderRadius: corner.lg + space.xs,
    ...lift.floating,
  },
  roundel: {
    width: 136,
    height: 136,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
  },
});
