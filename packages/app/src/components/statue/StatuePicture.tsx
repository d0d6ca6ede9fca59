import { pictures } from "@statue-hunt/catalogue/data/pictures.js";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { Picture } from "@/components/ui/elements";
import { corner } from "@/theme/measures";
import { usePalette } from "@/theme/usePalette";

interface StatuePictureProps {
  statue: Pick<Statue, "imageAsset">;
  size: number;
}

const LARGE_FROM = 96;

/** Decoration only: the statue's title is always beside it. */
export function StatuePicture({ statue, size }: StatuePictureProps) {
  const source = pictures[statue.imageAsset];
  const backgroundColor = usePalette().bronzeWash;
  const borderRadius = size < LARGE_FROM ? corner.md : corner.lg;
  return (
    source && (
      <Picture
        source={source}
        style={{ width: size, height: size, borderRadius, backgroundColor }}
      />
    )
  );
}
