import type { Statue } from "@statue-hunt/core/catalogue/types";
import { coordinatesOf, walkingDirectionsLink } from "@statue-hunt/core/geo/directionsLink";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Notice } from "@/components/ui/Notice";
import { links } from "@/services/links";
import { HuntButtons } from "@/components/statue/HuntButtons";

export function StatueActions({ statue, found }: { statue: Statue; found: boolean }) {
  const [noMapsApp, setNoMapsApp] = useState(false);
  const openDirections = () =>
    links.open(walkingDirectionsLink(statue, Platform.OS)).catch(() => setNoMapsApp(true));
  return (
    <>
      <HuntButtons statueId={statue.id} found={found} />
      <Button
        title="Open in walking directions"
        icon="walk-outline"
        variant="ghost"
        onPress={openDirections}
      />
      {noMapsApp && (
        <Notice
          tone="danger"
          title="Couldn't open a maps app"
          text="These are the statue's coordinates:"
        >
          <Text variant="heading" selectable>
            {coordinatesOf(statue)}
          </Text>
        </Notice>
      )}
    </>
  );
}
