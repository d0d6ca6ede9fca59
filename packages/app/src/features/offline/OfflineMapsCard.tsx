import { openOfflineMaps } from "@/services/navigation";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { StorageMeter } from "./StorageMeter";

export function OfflineMapsCard() {
  return (
    <Card>
      <LinkRow
        title="Download offline map"
        detail="Keep the streets for when you have no signal"
        leading={<Icon name="cloud-download-outline" size={22} color="primaryText" />}
        onPress={openOfflineMaps}
      />
      <StorageMeter />
    </Card>
  );
}
