import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import type { WalkStatus } from "@statue-hunt/core/walks/stops";
import { Screen } from "@/components/layout/Screen";
import { DistanceTo } from "@/components/position/DistanceTo";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { Grow, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { size } from "@/theme/tokens";
import { finish } from "../walkActions";

interface WalkEndProps {
  walk: RoutedWalk;
  status: WalkStatus;
  skipped: Statue[];
  onGoBack(statue: Statue): void;
}

/** The route has run out. Skipped stops are offered once more before the outing ends. */
export function WalkEnd({ walk, status, skipped, onGoBack }: WalkEndProps) {
  const { found, required, allFound } = status;
  return (
    <Screen title={walk.title} parent="/walks">
      <Page>
        <EmptyState
          icon="flag"
          title="That was the last stop"
          text={`${found} of ${required} found`}
        />
        {skipped.length > 0 && (
          <Section title="Skipped" count={skipped.length}>
            {skipped.map((statue) => (
              <Card key={statue.id}>
                <Row>
                  <StatuePicture statue={statue} size={size.touch} />
                  <Grow>
                    <Text variant="strong">{statue.title}</Text>
                    <DistanceTo point={statue} suffix="away" />
                  </Grow>
                  <Button
                    title="Go back"
                    label={`Go back for ${statue.title}`}
                    onPress={() => onGoBack(statue)}
                  />
                </Row>
              </Card>
            ))}
          </Section>
        )}
        <Button
          title={allFound ? "Finish" : "End the walk here"}
          icon="flag"
          variant="primary"
          onPress={() => finish(walk)}
        />
      </Page>
    </Screen>
  );
}
