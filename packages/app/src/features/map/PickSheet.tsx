import type { Statue } from "@statue-hunt/core/catalogue/types";
import { useFocusEffect } from "expo-router";
import { BackHandler, Platform, ScrollView, StyleSheet } from "react-native";
import { openStatue } from "@/components/layout/openScreen";
import { StatueRow } from "@/components/statue/StatueRow";
import { Heading } from "@/components/ui/Copy";
import { DragSheet } from "@/components/ui/DragSheet";
import { Frame } from "@/components/ui/elements";
import { IconButton } from "@/components/ui/IconButton";
import { Grow, Row } from "@/components/ui/Row";
import { clearPick, pickStatues } from "@/stores/mapTab";
import { space } from "@/theme/measures";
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
          <Frame>
            {picked.map((statue) => (
              <StatueRow key={statue.id} statue={statue} onPress={pickOne} />
            ))}
          </Frame>
        )}
      </ScrollView>
    </DragSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  close: { alignSelf: "flex-start" },
  content: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
