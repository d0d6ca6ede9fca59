import { CATEGORY_NAMES } from "@statue-hunt/core/catalogue/kinds";
import { GONE_LABEL, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { formatDistance } from "@statue-hunt/core/geo/wording";
import { StyleSheet, View } from "react-native";
import { districtById } from "@/catalogue/statues";
import { StarButton } from "@/components/marks/StarButton";
import { Icon } from "@/components/ui/Icon";
import { Pressable } from "@/components/ui/Pressable";
import { Grow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/stores/records";
import { size, spacing } from "@/theme/tokens";
import { cautionsOf } from "./CautionPills";
import { StatuePicture } from "./StatuePicture";

interface StatueRowProps {
  statue: Statue;
  metres?: number;
  onPress(statueId: string): void;
}

const line = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(" · ");

/** A statue's picture, name and state, with whatever could waste the walk to it. */
export function StatueLink({ statue, metres, onPress }: StatueRowProps) {
  const outcome = useRecords(({ finds, missed }) =>
    finds[statue.id] ? "Found" : missed[statue.id] && "Couldn't find it",
  );
  const facts = line([
    metres !== undefined && formatDistance(metres),
    CATEGORY_NAMES[statue.category],
    districtById.get(statue.districtId)?.shortName,
    outcome,
  ]);
  const warnings = isInPlace(statue) ? line(cautionsOf(statue)) : GONE_LABEL;
  return (
    <Pressable
      label={`${statue.title}, ${line([facts, warnings])}`}
      onPress={() => onPress(statue.id)}
      style={styles.link}
    >
      <StatuePicture statue={statue} size={size.touch} />
      <Grow>
        <Text variant="strong">{statue.title}</Text>
        <Text variant="caption" color="textMuted">
          {facts}
        </Text>
        {!!warnings && (
          <Text variant="caption" color="warningText">
            {warnings}
          </Text>
        )}
      </Grow>
      {outcome === "Found" && <Icon name="checkmark-circle" size={20} color="primary" />}
    </Pressable>
  );
}

/** The link, with the star for "My list" beside it. */
export function StatueRow(props: StatueRowProps) {
  return (
    <View style={styles.row}>
      <StatueLink {...props} />
      <StarButton statue={props.statue} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
});
