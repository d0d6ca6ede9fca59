import { Image, View } from "react-native";
import type { Marker } from "../scene/markers";
import { DrawingArt } from "./DrawingArt";
import { ART_SIZE, markerBox } from "./markerBox";
import { emblemOf, markerDrawing } from "./markerDrawing";

export function MarkerArt({ marker }: { marker: Marker }) {
  const emblem = emblemOf(marker);
  const art = (
    <DrawingArt drawing={markerDrawing(marker)} scale={markerBox(marker).width / ART_SIZE} />
  );
  if (!emblem) return art;
  const { source, ...box } = emblem;
  return (
    <View>
      <Image
        aria-hidden
        source={source}
        resizeMethod="resize"
        fadeDuration={0}
        style={{ position: "absolute", ...box, borderRadius: box.width / 2 }}
      />
      <View>{art}</View>
    </View>
  );
}
