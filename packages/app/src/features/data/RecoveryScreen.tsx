import type { DamageReport } from "@statue-hunt/core/storage/launch";
import { countOf } from "@statue-hunt/core/wording";
import { StyleSheet, View } from "react-native";
import { statues } from "@/catalogue/statues";
import { TopBar } from "@/components/layout/TopBar";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { logbook } from "@/storage/logbook";
import { continuePastDamage, type Launch, loadRecords } from "@/stores/launch";
import { useTheme } from "@/theme/useTheme";

function describe({ damagedKeys, photosWithoutRecords }: DamageReport): string {
  if (photosWithoutRecords > 0) {
    return `This device has lost its list of your finds, but still holds ${countOf(photosWithoutRecords, "photo")}. My Finds shows them, and “Restore from export” under More brings back an earlier export.`;
  }
  const titles = statues
    .filter(({ id }) => damagedKeys.includes(logbook.finds.keyOf(id)))
    .map(({ title }) => title);
  const which = titles.length > 0 ? ` (${titles.join(", ")})` : "";
  return `${countOf(damagedKeys.length, "record")} can't be read${which}. Nothing has been deleted: My Finds shows any photos, and “Export my data” under More includes what is left of any note. Everything else is fine.`;
}

function Message({ launch }: { launch: Launch }) {
  if (launch.stage === "refused") {
    return (
      <EmptyState icon="warning-outline" title="Can't open your finds" text={launch.message} />
    );
  }
  if (launch.stage === "damaged") {
    return (
      <EmptyState
        icon="warning-outline"
        title="Some of your data is damaged"
        text={describe(launch.report)}
      >
        <Button title="Continue" variant="primary" onPress={continuePastDamage} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="warning-outline"
      title="Couldn't read your finds"
      text="The device's storage did not answer, and your data has been left as it is. If trying again doesn't help, free some space and restart the device."
    >
      <Button title="Try again" variant="primary" onPress={loadRecords} />
    </EmptyState>
  );
}

export function RecoveryScreen({ launch }: { launch: Launch }) {
  return (
    <View role="main" style={[styles.screen, { backgroundColor: useTheme().colors.background }]}>
      <TopBar title="Your data" />
      <Page>
        <Message launch={launch} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
