import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { Text } from "@/components/ui/Text";
import { Figure } from "@/components/ui/Figure";
import { Section } from "@/components/ui/Section";

export function WalkTheme({ walk }: { walk: Walk }) {
  return (
    <Section title="About this walk">
      <Text>{walk.introduction}</Text>
      <Figure icon="play-circle-outline" text={`Start: ${walk.startsAt}`} />
      <Figure icon="flag-outline" text={`End: ${walk.endsAt}`} />
    </Section>
  );
}
