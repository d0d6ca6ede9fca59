import type { ErrorBoundaryProps } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { usePalette } from "@/theme/usePalette";
import { TopBar } from "./TopBar";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={[styles.screen, { backgroundColor: usePalette().page }]}>
      <TopBar title="Something went wrong" />
      <Page>
        <EmptyState
          icon="construct-outline"
          title="This screen could not be shown"
          text="Your saved finds and photos are safe. Try again, or close the app and open it anew."
        >
          <Button title="Try again" look="main" onPress={retry} />
          <Copy kind="caption" colour="inkQuiet" selectable>
            {error.message}
          </Copy>
        </EmptyState>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
