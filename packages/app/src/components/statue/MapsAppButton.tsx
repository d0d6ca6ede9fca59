import type { Statue } from "@statue-hunt/core/catalogue/types";
import { coordinatesOf, walkingDirectionsLink } from "@statue-hunt/core/geo/directionsLink";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Notice } from "@/components/ui/Notice";
import { links } from "@/services/links";

/** Hands the statue's position to the phone's maps app, or shows it where there is none. */
export function MapsAppButton({ statue }: { statue: Statue }) {
  const [noMapsApp, setNoMapsApp] = useState(false);
  const open = () =>
    links.open(walkingDirectionsLink(statue, Platform.OS)).catch(() => setNoMapsApp(true));
  return (
    <>
      <Button
        title="Open in walking directions"
        icon="open-outline"
        variant="ghost"
        onPress={open}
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
