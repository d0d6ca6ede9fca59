import type { FindsByStatue } from "@statue-hunt/core/records/schema";
import { totalsOf } from "@statue-hunt/core/records/totals";
import { countOf } from "@statue-hunt/core/wording";
import { statues } from "@/catalogue/statues";
import { Figure } from "@/components/ui/Figure";
import { ProgressCard } from "@/components/finds/ProgressCard";

export function FindTotals({ finds }: { finds: FindsByStatue }) {
  const { found, total, noLongerInPlace, archived, photos } = totalsOf(finds, statues);
  return (
    <ProgressCard have={found} of={total} what="statues found">
      {noLongerInPlace > 0 && (
        <Figure icon="time-outline" text={`plus ${noLongerInPlace} no longer in place`} />
      )}
      {archived > 0 && <Figure icon="archive-outline" text={`${archived} archived`} />}
      <Figure icon="camera-outline" text={countOf(photos, "photo")} />
    </ProgressCard>
  );
}
