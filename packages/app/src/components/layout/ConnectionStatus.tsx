import { Figure } from "@/components/ui/Figure";
import { useConnection } from "@/stores/connection";
import { LARGEST_IN_BAR } from "@/theme/typography";

export function ConnectionStatus() {
  const online = useConnection((connection) => connection.online);
  return (
    <Figure
      icon={online ? "wifi" : "cloud-offline-outline"}
      text={online ? "Online" : "Offline"}
      maxFontSizeMultiplier={LARGEST_IN_BAR}
    />
  );
}
