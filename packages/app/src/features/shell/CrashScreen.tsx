import { reloadAppAsync } from "expo";
import type { ErrorBoundaryProps } from "expo-router";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Frame } from "@/components/ui/elements";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { SystemTheme } from "@/providers/SystemTheme";
import { usePalette } from "@/theme/usePalette";
import { TopBar } from "@/components/layout/TopBar";

function Apology({ error }: ErrorBoundaryProps) {
  return (
    <Frame role="main" style={[styles.screen, { backgroundColor: usePalette().page }]}>
      <TopBar title="Something went wrong" />
      <Page>
        <EmptyState
          icon="construct-outline"
          title="This screen could not be shown"
          text="Your saved finds and photos are safe. Trying again starts the app afresh."
        >
          <Button title="Try again" look="main" onPress={() => reloadAppAsync()} />
          <Copy kind="caption" colour="inkQuiet" selectable>
            {error.message}
          </Copy>
        </EmptyState>
      </Page>
    </Frame>
  );
}

/** It stands in for the root layout, so it brings its own theme. */
export function CrashScreen(props: ErrorBoundaryProps) {
  return (
    <SystemTheme>
      <Apology {...props} />
    </SystemTheme>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
