import { openLog, openRadar } from "@/services/navigation";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";

interface HuntButtonsProps {
  statueId: string;
  found: boolean;
  /** Something else on the screen is the main action. */
  quiet?: boolean;
}

export function HuntButtons({ statueId, found, quiet }: HuntButtonsProps) {
  return (
    <ButtonRow>
      <Button title="Radar" icon="compass-outline" onPress={() => openRadar(statueId)} />
      <Button
        title={found ? "Edit my find" : "Mark as found"}
        icon={found ? "create-outline" : "checkmark"}
        variant={quiet ? "secondary" : "primary"}
        onPress={() => openLog(statueId)}
      />
    </ButtonRow>
  );
}
