import { regions } from "@/catalogue/regions";
import { Screen } from "@/components/layout/Screen";
import { Text } from "@/components/ui/Text";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { tileService } from "@/services/tileSource";
import { useConnection } from "@/stores/connection";
import { useCanDownload, usePacks } from "@/stores/packs";
import { RegionCard } from "./RegionCard";
import { StorageMeter } from "./StorageMeter";

function Obstacle() {
  const online = useConnection((connection) => connection.online);
  if (!useCanDownload())
    return <Notice title="Downloads are unavailable" text={tileService.unavailable.explanation} />;
  if (online) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" text="Connect to download a map." />;
}

export function OfflineMapsScreen() {
  const listed = usePacks((packs) => packs.listed);
  return (
    <Screen title="Download offline map" parent="/more">
      <Page tabIndex={0}>
        <Text color="textSecondary">
          Statues, walks and the radar always work offline. Download a region to keep its streets
          too.
        </Text>
        {listed && (
          <>
            <Obstacle />
            <Section title="Storage">
              <StorageMeter />
            </Section>
            <Section title="Regions" count={regions.length}>
              {regions.map((region) => (
                <RegionCard key={region.id} region={region} />
              ))}
            </Section>
          </>
        )}
      </Page>
    </Screen>
  );
}
