import { useRef } from "react";
import { type NativeTouchEvent, Pressable, type PressableProps } from "react-native";

/** A finger that slips by no more points than this has still tapped. */
const TAP_SLOP = 10;
const ANYWHERE = 10_000;

/**
 * Tells a tap from a pan by how far the finger moved. Leaving the view is no sign: a marker moves
 * with the finger, and on iOS React takes every Mapbox marker to lie in the map's corner.
 */
export function MapPressable({ onPress, ...rest }: PressableProps & { onPress(): void }) {
  const touchedAt = useRef<NativeTouchEvent>(null);
  return (
    <Pressable
      {...rest}
      pressRetentionOffset={ANYWHERE}
      onPressIn={({ nativeEvent }) => (touchedAt.current = nativeEvent)}
      onPress={(event) => {
        const from = touchedAt.current;
        // A screen reader's press has no place, so it is never a pan.
        const wasPan =
          from &&
          Math.hypot(event.nativeEvent.pageX - from.pageX, event.nativeEvent.pageY - from.pageY) >
            TAP_SLOP;
        if (!wasPan) onPress();
      }}
    />
  );
}
