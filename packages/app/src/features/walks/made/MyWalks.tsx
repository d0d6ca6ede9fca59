import { newestFirst } from "@statue-hunt/core/planner/madeWalks";
import type { MadeWalk } from "@statue-hunt/core/planner/madeWalkSchema";
import { isAvailable } from "@statue-hunt/core/walks/stops";
import { statueById } from "@/catalogue/statues";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Grow, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { deleteWalk } from "@/stores/madeWalks";
import { useRecords } from "@/stores/records";
import { showFailure } from "@/stores/toasts";
import { WalkCard } from "../list/WalkCard";
import { useWalk } from "../useWalk";
import { keep } from "./MadeWalkActions";

function MyWalk({ made }: { made: MadeWalk }) {
  const { id, title, kept } = made;
  const walk = useWalk(id);
  if (!walk) return null;
  // Such a walk has no page to be deleted from.
  if (!isAvailable(walk, statueById)) {
    return (
      <Notice title={title} text="None of its statues is there any more.">
        <Button
          variant="ghost"
          title="Delete"
          label={`Delete ${title}`}
          onPress={() => deleteWalk(id).catch(showFailure)}
        />
      </Notice>
    );
  }
  return (
    <>
      <WalkCard walk={walk} />
      {!kept && (
        <Row>
          <Grow>
            <Text variant="caption" color="textMuted">
              Not kept: your next walk will replace it.
            </Text>
          </Grow>
          <Button
            variant="ghost"
            icon="bookmark-outline"
            title="Keep"
            label={`Keep ${title}`}
            onPress={() => keep(id)}
          />
        </Row>
      )}
    </>
  );
}

export function MyWalks() {
  const madeWalks = newestFirst(useRecords((records) => records.madeWalks));
  if (madeWalks.length === 0) return null;
  return (
    <Section title="My walks" count={madeWalks.length}>
      {madeWalks.map((made) => (
        <MyWalk key={made.id} made={made} />
      ))}
    </Section>
  );
}
