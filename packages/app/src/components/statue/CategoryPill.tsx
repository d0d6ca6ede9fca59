import { type Category, CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { CATEGORY_LOOK } from "@statue-hunt/map/categoryLook";
import { Pill } from "@/components/ui/Pill";

export function CategoryPill({ category }: { category: Category }) {
  const { color, symbol } = CATEGORY_LOOK[category];
  return <Pill text={CATEGORY_NAMES[category]} icon={symbol} fill={color} />;
}
