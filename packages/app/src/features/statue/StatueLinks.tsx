import type { Statue } from "@statue-hunt/core/catalogue/types";
import { nearbyStatues } from "@statue-hunt/core/filters/nearest";
import { walkOutlines } from "@/catalogue/outlines";
import { statues } from "@/catalogue/statues";
import { openStatue, openWalk } from "@/services/navigation";
import { Icon } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { Section } from "@/components/ui/Section";
import { StatueRow } from "@/components/statue/StatueRow";

/** Where to go next: the walks that stop here, and the statues close by. */
export function StatueLinks({ statue }: { statue: Statue }) {
  const walks = walkOutlines.filter((walk) => walk.stopIds.includes(statue.id));
  const onThisBank = statues.filter(({ bank }) => bank === statue.bank);
  const nearby = nearbyStatues(onThisBank, statue);
  return (
    <>
      {walks.length > 0 && (
        <Section title="Walks that pass it" count={walks.length}>
          {walks.map((walk) => (
            <LinkRow
              key={walk.id}
              title={walk.title}
              detail={`Stop ${walk.stopIds.indexOf(statue.id) + 1} of ${walk.stopIds.length}`}
              leading={<Icon name="walk-outline" size={24} />}
              onPress={() => openWalk(walk.id)}
            />
          ))}
        </Section>
      )}
      {nearby.length > 0 && (
        <Section title="Near this statue" count={nearby.length}>
          {nearby.map((other) => (
            <StatueRow key={other.statue.id} {...other} onPress={openStatue} />
          ))}
        </Section>
      )}
    </>
  );
}
