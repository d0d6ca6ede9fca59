import type { Statue } from "@statue-hunt/core/catalogue/types";
import { coordinatesOf, walkingDirectionsLink } from "@statue-hunt/core/geo/directionsLink";
import { router } from "expo-router";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Copy } from "@/components/ui/Copy";
import { Notice } from "@/components/ui/Notice";
import { links } from "@/services/links";

export function StatueActions({ statue, found }: { statue: Statue; found: boolean }) {
  const [noMapsApp, setNoMapsApp] = useState(false);
  const openDirections = () =>
    links.open(walkingDirectionsLink(statue, Platform.OS)).catch(() => setNoMapsApp(true));
  return (
    <>
      <ButtonRow>
        <Button
          title="Radar"
          icon="compass-outline"
          onPress={() => router.push(`/statue/${statue.id}/radar`)}
        />
        <Button
          title={found ? "Edit my find" : "Mark as found"}
          icon={found ? "create-outline" : "checkmark"}
          look="main"
          onPress={() => router.push(`/statue/${statue.id}/log`)}
        />
      </ButtonRow>
      <Button
        title="Open in walking directions"
        icon="walk-outline"
        look="bare"
        onPress={openDirections}
      />
      {noMapsApp && (
        <Notice
          tone="alarm"
          title="Couldn't open a maps app"
          text="These are the statue's coordinates:"
        >
          <Copy kind="heading" selectable>
            {coordinatesOf(statue)}
          </Copy>
        </Notice>
      )}
    </>
  );
}
