import { Image, Linking, Pressable, StyleSheet, Text, View } from "react-native";
import type { MapColors } from "../look/colors";
import { scaleBar } from "../scene/scaleBar";
import type { Camera } from "../types";
import type { Credit } from "./credits";

interface MapFooterProps {
  camera: Camera;
  credits: Credit[];
  colors: MapColors;
  bottom: number;
}

const linkTo = (url: string | undefined) =>
  url && ({ role: "link", onPress: () => void Linking.openURL(url) } as const);

/** The scale bar and credits, in the bottom left corner. */
export function MapFooter({ camera, credits, colors, bottom }: MapFooterProps) {
  const { width, text } = scaleBar(camera);
  const print = [styles.print, { color: colors.inkQuiet, backgroundColor: colors.plate }];
  return (
    <View style={[styles.footer, { bottom }]}>
      <View
        accessible
        role="img"
        aria-label={`Scale: ${text}`}
        style={[styles.scale, { width, borderColor: colors.inkQuiet }]}
      >
        <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={print}>
          {text}
        </Text>
      </View>
      <View style={styles.credits}>
        {credits.map(({ text, url, logo }) =>
          logo ? (
            <Pressable key={text} aria-label={text} {...linkTo(url)}>
              <Image aria-hidden source={logo} style={styles.logo} />
            </Pressable>
          ) : (
            <Text
              key={text}
              maxFontSizeMultiplier={1.2}
              style={[print, !url && styles.inert]}
              {...linkTo(url)}
            >
              {text}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: 4,
    paddingVertical: 2,
    gap: 6,
    pointerEvents: "box-none",
  },
  scale: { alignItems: "flex-start", borderBottomWidth: 2, pointerEvents: "none" },
  credits: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 2,
    pointerEvents: "box-none",
  },
  print: { fontSize: 10, lineHeight: 14, fontWeight: "500", paddingHorizontal: 3, borderRadius: 4 },
  logo: { width: 88, height: 23 },
  inert: { pointerEvents: "none" },
});
