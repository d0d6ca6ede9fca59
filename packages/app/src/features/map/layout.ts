import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useTextScale } from "@/theme/typography";

/** False on the narrowest phones and with enlarged text, where controls drop their icons to fit. */
export const useIsWide = (): boolean => useWindowDimensions().width / useTextScale() >= 360;

/** False where a sheet and the filters together would leave too little of the map. */
export const useIsTall = (): boolean => useWindowDimensions().height / useTextScale() >= 720;

/** A view's height, and the `onLayout` that measures it. */
export function useHeight(expected: number) {
  const [height, setHeight] = useState(expected);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // In a browser, a screen behind another has no size. The map should not move for that.
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }
  return [height, onLayout] as const;
}
