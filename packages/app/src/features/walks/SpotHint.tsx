import { isApproximate } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { WalkStop } from "@statue-hunt/core/catalogue/walk";
import { approximateHint } from "@/components/statue/statueWording";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";

/** What it takes to see a hand-sized statue once the route has done its part. */
export function SpotHint({ stop, statue }: { stop: WalkStop; statue: Statue }) {
  return (
    <>
      <Notice icon="eye-outline" text={stop.lookFor} />
      {isApproximate(statue) && (
        <Figure icon="scan-circle-outline" text={approximateHint(statue)} />
      )}
      {!!statue.visitorNote && (
        <Figure icon="information-circle-outline" text={statue.visitorNote} />
      )}
    </>
  );
}
