import type { FindsByStatue } from "@statue-hunt/core/records/schema";
import { totalsByTown, totalsOf } from "@statue-hunt/core/records/totals";
import { countOf } from "@statue-hunt/core/wording";
import { districtById, statues } from "@/catalogue/statues";
import { ProgressCard } from "@/components/finds/ProgressCard";
import { Figure } from "@/components/ui/Figure";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

const TOWNS_NAMED = 6;

export function FindTotals({ finds }: { finds: FindsByStatue }) {
  const { found, total, noLongerInPlace, archived, photos } = totalsOf(finds, statues);
  const towns = totalsByTown(finds, statues, districtById);
  const others = towns.slice(TOWNS_NAMED);
  const foundInOthers = others.reduce((sum, town) => sum + town.found, 0);
  const gone = statues.length - total;
  return (
    <ProgressCard have={found} of={total} what="statues found">
      {towns.length > 0 && (
        <Row wrap gap="md">
          {towns.slice(0, TOWNS_NAMED).map((each) => (
            <Text key={each.town} color="textSecondary">
              <Text variant="strong">{`${each.found}/${each.total}`}</Text>
              {` in ${each.town}`}
            </Text>
          ))}
          {others.length > 0 && (
            <Text color="textSecondary">{`${foundInOthers} in ${countOf(others.length, "other town")}`}</Text>
          )}
        </Row>
      )}
      <Row wrap gap="md">
        {noLongerInPlace > 0 && (
          <Figure icon="time-outline" text={`plus ${noLongerInPlace} no longer in place`} />
        )}
        {archived > 0 && <Figure icon="archive-outline" text={`${archived} archived`} />}
        <Figure icon="camera-outline" text={countOf(photos, "photo")} />
      </Row>
      {gone > 0 && (
        <Text variant="caption" color="textMuted">
          {`The map also shows ${gone} removed or stolen, not counted here.`}
        </Text>
      )}
    </ProgressCard>
  );
}
