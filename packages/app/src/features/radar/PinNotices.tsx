import { GONE_LABEL, isApproximate, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { formatDistance } from "@statue-hunt/core/geo/wording";
import { Notice } from "@/components/ui/Notice";

/** Why the statue may not be where the arrow ends. */
export function PinNotices({ statue }: { statue: Statue }) {
  return (
    <>
      {!isInPlace(statue) && (
        <Notice
          tone="warning"
          icon="ban-outline"
          title={GONE_LABEL}
          text="This statue is no longer in place. The radar leads to where it stood."
        />
      )}
      {isApproximate(statue) && (
        <Notice
          icon="scan-outline"
          title="Approximate pin"
          text={`The statue may be up to ${formatDistance(statue.accuracyMetres)} from where the arrow leads.`}
        />
      )}
    </>
  );
}
