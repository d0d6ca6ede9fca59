import { pictures } from "@statue-hunt/catalogue/data/pictures.js";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { Image } from "react-native";
import { radii } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface StatuePictureProps {
  statue: Pick<Statue, "imageAsset">;
  size: number;
}

const LARGE_FROM = 96;

/** Decoration only: the statue's title is always beside it. */
export function StatuePicture({ statue, size }: StatuePictureProps) {
  const source = pictures[statue.imageAsset];
  const backgroundColor = useTheme().colors.bronzeMuted;
  const borderRadius = size < LARGE_FROM ? radii.md : radii.lg;
  return (
    source && (
      <Image
        aria-hidden
        resizeMethod="resize"
        source={source}
        style={{ width: size, height: size, borderRadius, backgroundColor }}
      />
    )
  );
}
