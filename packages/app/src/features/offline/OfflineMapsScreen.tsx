import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Pill } from "@/components/ui/Pill";
import { Grow, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useConnection } from "@/stores/connection";
import { useCanDownload, useOfferedRegions, usePacks, useTileSource } from "@/stores/packs";
import { RegionCard } from "./RegionCard";
import { StorageMeter } from "./StorageMeter";

function GuideMapCard() {
  return (
    <Card>
      <Row>
        <Grow>
          <Text variant="strong">Guide map</Text>
        </Grow>
        <Pill tone="success" icon="checkmark" text="Ready" />
      </Row>
      <Text color="textSecondary">
        Main streets, walking paths, stations and landmarks of Budapest, Vác, Veszprém and Uzhhorod.
        Like the statues, the walks and their directions, it needs no connection.
      </Text>
    </Card>
  );
}

function Availability() {
  const online = useConnection((connection) => connection.online);
  const canDownload = useCanDownload();
  const ownTilesServed = usePacks((packs) => packs.ownTilesServed);
  const showsOnline = useTileSource().kind === "mapbox" || ownTilesServed;
  if (!canDownload)
    return (
      <Text color="textSecondary">
        {showsOnline
          ? "Full street maps show while you are online, but this browser cannot download them."
          : "Full street maps are not part of this version, so there is nothing to download."}
      </Text>
    );
  if (!online)
    return <Notice tone="warning" icon="cloud-offline-outline" text="Connect to download a map." />;
  return <Text color="textSecondary">Download a region to see all its streets offline.</Text>;
}

export function OfflineMapsScreen() {
  const listed = usePacks((packs) => packs.listed);
  const regions = useOfferedRegions();
  return (
    <Screen title="Download offline map" parent="/more">
      <Page tabIndex={0}>
        <Section title="Built in">
          <GuideMapCard />
        </Section>
        {listed && (
          <Section title="Full street maps">
            <Availability />
            <StorageMeter />
            {regions.map((region) => (
              <RegionCard key={region.id} region={region} />
            ))}
          </Section>
        )}
      </Page>
    </Screen>
  );
}
