import { StyleSheet } from "react-native";
import { MarkerArt } from "../look/MarkerArt";
import { isSelected, type Marker } from "../scene/markers";
import { MapPressable } from "./MapPressable";

interface MarkerButtonProps {
  marker: Marker;
  /** Without it, the marker is part of a still picture. */
  onPress: ((marker: Marker) => void) | undefined;
}

/** A marker on either phone renderer. It is a real view, so it needs no map font and can be read out. */
export function MarkerButton({ marker, onPress }: MarkerButtonProps) {
  if (!onPress) return <MarkerArt marker={marker} />;
  return (
    <MapPressable
      role="button"
      aria-label={marker.label}
      aria-selected={isSelected(marker) || undefined}
      onPress={() => onPress(marker)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <MarkerArt marker={marker} />
    </MapPressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
