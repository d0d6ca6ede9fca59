import { StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { radii, shadows, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const FAN = [
  { id: "balloon-dog", size: 84, rotate: "-10deg", zIndex: 0 },
  { id: "diver", size: 128, rotate: "0deg", zIndex: 1 },
  { id: "checkered-eared-rabbit", size: 84, rotate: "10deg", zIndex: 0 },
];

/** Three of the catalogue's pictures, held like a hand of cards. */
export function EmblemFan() {
  const borderColor = useTheme().colors.background;
  return (
    <Row>
      {FAN.map(({ id, size, rotate, zIndex }) => {
        const statue = statueById.get(id);
        return (
          statue && (
            <View key={id} style={[styles.held, { borderColor, zIndex, transform: [{ rotate }] }]}>
              <StatuePicture statue={statue} size={size} />
            </View>
          )
        );
      })}
    </Row>
  );
}

export function Roundel({ icon }: { icon: IconName }) {
  const backgroundColor = useTheme().colors.primaryMuted;
  return (
    <View style={[styles.roundel, { backgroundColor }]}>
      <Icon name={icon} size={64} color="primaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  held: {
    marginHorizontal: -spacing.md,
    borderWidth: spacing.xs,
    borderRadius: radii.lg + spacing.xs,
    ...shadows.floating,
  },
  roundel: {
    width: 136,
    height: 136,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
