import { GONE_LABEL, isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Find } from "@statue-hunt/core/records/schema";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { statueById } from "@/catalogue/statues";
import { GonePill } from "@/components/statue/GonePill";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Text } from "@/components/ui/Text";
import { Figure } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Pressable } from "@/components/ui/Pressable";
import { radii, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatDay } from "@/components/finds/formatDay";
import { PhotoImage } from "./PhotoImage";

interface FindTileProps {
  find: Find;
  width: number;
  onOpen(find: Find): void;
}

export function FindTile({ find, width, onOpen }: FindTileProps) {
  const backgroundColor = useTheme().colors.surfaceMuted;
  const statue = statueById.get(find.statueId);
  const title = statue?.title ?? find.statueTitle;
  const day = formatDay(find.foundAt);
  const [cover] = find.photos;
  const photos = cover && countOf(find.photos.length, "photo");
  const gone = statue && !isInPlace(statue);
  return (
    <Pressable
      label={[title, day, photos, gone && GONE_LABEL].filter(Boolean).join(", ")}
      onPress={() => onOpen(find)}
      style={[styles.tile, { width }]}
    >
      <View style={[styles.picture, { backgroundColor }]}>
        {cover && <PhotoImage path={cover.fileUri} size="thumbnail" />}
        {!cover && statue && <StatuePicture statue={statue} size={width} />}
        {!cover && !statue && <Icon name="archive-outline" size={44} />}
      </View>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Row wrap>
        <Figure icon="calendar-outline" text={day} />
        {!!photos && <Figure icon="camera-outline" text={photos} />}
      </Row>
      {gone && <GonePill />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // A desktop scroll bar takes its width from the tiles.
  tile: { flexShrink: 1, gap: spacing.xxs, paddingBottom: spacing.xs },
  picture: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderRadius: radii.lg,
    overflow: "hidden",
  },
});
