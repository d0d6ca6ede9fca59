import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { memo } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { shareGpx } from "../walkActions";

export const WalkFooter = memo(function WalkFooter({ walk }: { walk: Walk }) {
  return (
    <>
      <Button title="Export GPX" icon="share-outline" onPress={() => shareGpx(walk)} />
      <Copy kind="caption" colour="inkQuiet">
        Route from map data © OpenStreetMap contributors. Streets change: follow signs and closures.
      </Copy>
    </>
  );
});
