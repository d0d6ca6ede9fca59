import { Figure } from "@/components/ui/Figure";
import { useConnection } from "@/stores/connection";

export function ConnectionStatus() {
  const online = useConnection((connection) => connection.online);
  return (
    <Figure icon={online ? "wifi" : "cloud-offline-outline"} text={online ? "Online" : "Offline"} />
  );
}
