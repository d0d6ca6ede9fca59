import { CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { GONE_LABEL, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { formatDistance } from "@statue-hunt/core/geo/wording";
import { memo } from "react";
import { districtById } from "@/catalogue/statues";
import { Icon } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { useRecords } from "@/stores/records";
import { StatuePicture } from "./StatuePicture";

interface StatueRowProps {
  statue: Statue;
  metres?: number;
  onPress(statueId: string): void;
}

export const StatueRow = memo(function StatueRow({ statue, metres, onPress }: StatueRowProps) {
  const found = useRecords((records) => !!records.finds[statue.id]);
  const facts = [
    metres !== undefined && formatDistance(metres),
    CATEGORY_NAMES[statue.category],
    districtById.get(statue.districtId)?.shortName,
    !isInPlace(statue) && GONE_LABEL,
    found && "Found",
  ];
  return (
    <LinkRow
      title={statue.title}
      detail={facts.filter(Boolean).join(" · ")}
      leading={<StatuePicture statue={statue} size={44} />}
      trailing={found && <Icon name="checkmark-circle" size={20} color="primary" />}
      onPress={() => onPress(statue.id)}
    />
  );
});
