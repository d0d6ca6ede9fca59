import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, spacing } from "@/theme/tokens";
import { useTextScale } from "@/theme/typography";

const NARROWEST_TILE = 136;

export const TILE_GAP = spacing.md;

/** How many tiles share a page's width, and how wide each is. Large text gets fewer. */
export function useTileGrid(): { columns: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const span = Math.min(width - left - right, size.column) - 2 * spacing.lg + TILE_GAP;
  const narrowest = NARROWEST_TILE * useTextScale();
  const columns = Math.max(1, Math.floor(span / (narrowest + TILE_GAP)));
  return { columns, tileWidth: Math.floor(span / columns) - TILE_GAP };
}
