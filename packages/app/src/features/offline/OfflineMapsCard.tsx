import { openOfflineMaps } from "@/services/navigation";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { useCanDownload } from "@/stores/packs";
import { StorageMeter } from "./StorageMeter";

export function OfflineMapsCard() {
  const canDownload = useCanDownload();
  return (
    <Card>
      <LinkRow
        title="Download offline map"
        detail={
          canDownload
            ? "Keep every street for when you have no signal"
            : "The guide map is built in, and ready offline"
        }
        leading={<Icon name="cloud-download-outline" size={22} color="primaryText" />}
        onPress={openOfflineMaps}
      />
      <StorageMeter />
    </Card>
  );
}
