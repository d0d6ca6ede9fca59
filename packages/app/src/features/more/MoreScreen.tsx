import { type Href, router } from "expo-router";
import { JobBar } from "@/features/data/JobBar";
import { YourDataCard } from "@/features/data/YourDataCard";
import { OfflineMapsCard } from "@/features/offline/OfflineMapsCard";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { Page } from "@/components/ui/Page";

const READING: { title: string; icon: IconName; href: Href }[] = [
  { title: "About the Sculptor", icon: "person-outline", href: "/about/sculptor" },
  { title: "Disclaimer", icon: "information-circle-outline", href: "/about/disclaimer" },
  { title: "Privacy statement", icon: "lock-closed-outline", href: "/about/privacy" },
  { title: "Credits and licences", icon: "heart-outline", href: "/about/credits" },
];

export function MoreScreen() {
  return (
    <Screen title="More">
      <Page>
        <OfflineMapsCard />
        <Card>
          {READING.map(({ title, icon, href }) => (
            <LinkRow
              key={title}
              title={title}
              leading={<Icon name={icon} size={22} />}
              onPress={() => router.navigate(href)}
            />
          ))}
        </Card>
        <YourDataCard />
      </Page>
      <JobBar />
    </Screen>
  );
}
