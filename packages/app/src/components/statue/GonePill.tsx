import { GONE_LABEL } from "@statue-hunt/core/catalogue/statue";
import { GONE_LOOK } from "@statue-hunt/map/categoryLook";
import { Pill } from "@/components/ui/Pill";

export function GonePill() {
  return <Pill text={GONE_LABEL} icon={GONE_LOOK.symbol} fill={GONE_LOOK.color} />;
}
