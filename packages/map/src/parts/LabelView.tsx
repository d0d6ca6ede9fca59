import { View } from "react-native";
import { DrawingArt } from "../look/DrawingArt";
import type { Label } from "../scene/labels";
import type { Marker } from "../scene/markers";
import { MapPressable } from "./MapPressable";

interface LabelViewProps {
  label: Label;
  onPress: ((marker: Marker) => void) | undefined;
}

/** A label on either phone renderer. A screen reader has the pins, and passes over these. */
export function LabelView({ label: { drawing, angle, marker }, onPress }: LabelViewProps) {
  const art = <DrawingArt drawing={drawing} />;
  return marker && onPress ? (
    <MapPressable aria-hidden accessible={false} tabIndex={-1} onPress={() => onPress(marker)}>
      {art}
    </MapPressable>
  ) : (
    <View aria-hidden style={{ transform: [{ rotate: `${angle}deg` }], pointerEvents: "none" }}>
      {art}
    </View>
  );
}
