import { reloadAppAsync } from "expo";
import type { ErrorBoundaryProps } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { ThemeProvider } from "@/providers/ThemeProvider";
import { useTheme } from "@/theme/useTheme";
import { TopBar } from "@/components/layout/TopBar";

function Apology({ error }: ErrorBoundaryProps) {
  return (
    <View role="main" style={[styles.screen, { backgroundColor: useTheme().colors.background }]}>
      <TopBar title="Something went wrong" />
      <Page>
        <EmptyState
          icon="construct-outline"
          title="This screen could not be shown"
          text="Your saved finds and photos are safe. Trying again starts the app afresh."
        >
          <Button title="Try again" variant="primary" onPress={() => reloadAppAsync()} />
          <Text variant="caption" color="textMuted" selectable>
            {error.message}
          </Text>
        </EmptyState>
      </Page>
    </View>
  );
}

/** It stands in for the root layout, so it brings its own theme. */
export function CrashScreen(props: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <Apology {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
