import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { memo } from "react";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Copy } from "@/components/ui/Copy";
import { shareGpx, stop } from "../walkActions";

export const WalkFooter = memo(function WalkFooter({
  walk,
  active,
}: {
  walk: Walk;
  active: boolean;
}) {
  return (
    <>
      <ButtonRow>
        <Button title="Export GPX" icon="share-outline" onPress={() => shareGpx(walk)} />
        {active && (
          <Button title="Stop walk" icon="stop-circle-outline" look="danger" onPress={stop} />
        )}
      </ButtonRow>
      <Copy kind="caption" colour="inkQuiet">
        Route from map data © OpenStreetMap contributors. Streets change: follow signs and closures.
      </Copy>
    </>
  );
});
