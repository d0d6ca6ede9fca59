import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useFocusEffect } from "expo-router";
import { BackHandler, Platform, ScrollView, StyleSheet, View } from "react-native";
import { openStatue } from "@/services/navigation";
import { StatueRow } from "@/components/statue/StatueRow";
import { Heading } from "@/components/ui/Text";
import { DragSheet } from "@/components/ui/DragSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { clearPick, pickStatues } from "@/stores/mapTab";
import { spacing } from "@/theme/tokens";
import { PreviewBody, PreviewHeader } from "./Preview";

const pickOne = (statueId: string) => pickStatues([statueId]);

function closeOnHardwareBack() {
  if (Platform.OS !== "android") return;
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    clearPick();
    return true;
  });
  return () => subscription.remove();
}

/** The preview of one statue, or the choice between several on one spot. */
export function PickSheet({ picked }: { picked: Statue[] }) {
  useFocusEffect(closeOnHardwareBack);
  const only = picked.length === 1 ? picked[0] : undefined;
  const title = only?.title ?? `${picked.length} statues here`;
  const header = (
    <Row style={styles.header}>
      <Grow>{only ? <PreviewHeader statue={only} /> : <Heading>{title}</Heading>}</Grow>
      <IconButton icon="close" label="Close" style={styles.close} onPress={clearPick} />
    </Row>
  );
  return (
    <DragSheet
      label={title}
      header={header}
      onClose={clearPick}
      onExpand={only && (() => openStatue(only.id))}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {only ? (
          <PreviewBody statue={only} />
        ) : (
          <View>
            {picked.map((statue) => (
              <StatueRow key={statue.id} statue={statue} onPress={pickOne} />
            ))}
          </View>
        )}
      </ScrollView>
    </DragSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  close: { alignSelf: "flex-start" },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
