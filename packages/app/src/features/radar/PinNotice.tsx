import { GONE_LABEL, isApproximate, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { formatDistance } from "@statue-hunt/core/geo/wording";
import { Notice } from "@/components/ui/Notice";
import { useApproach } from "./useApproach";

/** Why the statue may not be where the arrow ends. */
export function PinNotice({ statue }: { statue: Statue }) {
  const { metres } = useApproach(statue);
  if (!isInPlace(statue)) {
    return (
      <Notice
        tone="warning"
        icon="ban-outline"
        title={GONE_LABEL}
        text="This statue is no longer in place. The radar leads to where it stood."
      />
    );
  }
  if (!isApproximate(statue)) return null;
  if (metres !== null && metres <= statue.accuracyMetres)
    return (
      <Notice role="status" tone="success" icon="scan-outline" title="You're in the search area" />
    );
  return (
    <Notice
      icon="scan-outline"
      title="Approximate pin"
      text={`The statue may be up to ${formatDistance(statue.accuracyMetres)} from where the arrow leads.`}
    />
  );
}
