import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import { Button } from "@/components/ui/Button";
import { Figure } from "@/components/ui/Figure";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { shareGpx } from "../walkActions";

export function AboutWalk({ theme }: { theme: Walk }) {
  return (
    <Section title="About this walk">
      <Text>{theme.introduction}</Text>
      <Figure icon="play-circle-outline" text={`Start: ${theme.startsAt}`} />
      <Figure icon="flag-outline" text={`End: ${theme.endsAt}`} />
    </Section>
  );
}

export function RouteCredit() {
  return (
    <Text variant="caption" color="textMuted">
      Route and steps from map data © OpenStreetMap contributors. Streets change: follow signs and
      closures.
    </Text>
  );
}

export function WalkFooter({ walk }: { walk: RoutedWalk }) {
  return (
    <>
      <Button title="Export GPX" icon="share-outline" onPress={() => shareGpx(walk)} />
      <RouteCredit />
    </>
  );
}
