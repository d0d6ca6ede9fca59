import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { shareGpx } from "../walkActions";

export function WalkFooter({ walk }: { walk: Walk }) {
  return (
    <>
      <Button title="Export GPX" icon="share-outline" onPress={() => shareGpx(walk)} />
      <Text variant="caption" color="textMuted">
        Route from map data © OpenStreetMap contributors. Streets change: follow signs and closures.
      </Text>
    </>
  );
}
