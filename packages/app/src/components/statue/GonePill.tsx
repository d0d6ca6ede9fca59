import { GONE_LOOK } from "@statue-hunt/map/categoryLook";
import { GONE_LABEL } from "@/components/map/toPin";
import { Pill } from "@/components/ui/Pill";

export function GonePill() {
  return <Pill text={GONE_LABEL} icon={GONE_LOOK.symbol} fill={GONE_LOOK.colour} />;
}
