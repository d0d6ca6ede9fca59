import { PermissionNotice } from "@/components/position/PermissionNotice";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { haptics } from "@/services/haptics";
import { updateSettings, useRecords } from "@/stores/records";

export type CameraMode = "off" | "on" | "denied" | "missing";

interface RadarControlsProps {
  cameraMode: CameraMode;
  onToggleCamera(): void;
}

export function RadarControls({ cameraMode, onToggleCamera }: RadarControlsProps) {
  const muted = useRecords(({ settings }) => settings.radarMuted);
  return (
    <>
      <ButtonRow>
        <Button
          title="Camera view"
          role="switch"
          aria-checked={cameraMode === "on"}
          icon={cameraMode === "on" ? "checkmark-circle" : "camera-outline"}
          onPress={onToggleCamera}
        />
        {haptics.available && (
          <Button
            title={muted ? "Unmute pulses" : "Mute pulses"}
            icon={muted ? "notifications-off-outline" : "pulse"}
            onPress={() => updateSettings({ radarMuted: !muted })}
          />
        )}
      </ButtonRow>
      {cameraMode === "denied" && (
        <PermissionNotice
          title="Camera permission is off"
          text="The camera view marks the statue on a live picture, and records nothing. The compass works without it."
        />
      )}
      {cameraMode === "missing" && (
        <Notice
          icon="videocam-off-outline"
          title="The camera didn't start"
          text="There may be none, or another app may be using it. The compass works without it."
        />
      )}
    </>
  );
}
