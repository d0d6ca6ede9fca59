import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { memo } from "react";
import { Copy } from "@/components/ui/Copy";
import { Figure } from "@/components/ui/Figure";
import { Section } from "@/components/ui/Section";

export const WalkTheme = memo(function WalkTheme({ walk }: { walk: Walk }) {
  return (
    <Section title="About this walk">
      <Copy>{walk.introduction}</Copy>
      <Figure icon="play-circle-outline" text={`Start: ${walk.startsAt}`} />
      <Figure icon="flag-outline" text={`End: ${walk.endsAt}`} />
    </Section>
  );
});
