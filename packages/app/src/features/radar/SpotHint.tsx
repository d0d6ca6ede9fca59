import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { Notice } from "@/components/ui/Notice";

export function SpotHint({ statue, title }: { statue: Statue; title?: string }) {
  return (
    <Notice
      tone="success"
      icon="eye-outline"
      title={title ?? (isInPlace(statue) ? "Where to look" : "Where it stood")}
      text={statue.spot ?? statue.addressHint}
    />
  );
}
