import { isPrecise } from "@statue-hunt/core/geo/fix";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { systemSettings } from "@/services/systemSettings";
import { askForPosition, usePosition } from "@/stores/position";
import { PermissionNotice } from "./PermissionNotice";

const PURPOSE = "Your position shows how far a statue is, and which way. It stays on this device.";

/** Why there is no usable fix, with the button that helps. Nothing while there is one. */
export function PositionNotice() {
  const state = usePosition(({ access, fix }) => {
    if (access !== "granted") return access;
    if (!fix) return "waiting";
    return isPrecise(fix) ? null : "weak";
  });

  switch (state) {
    case null:
      return null;
    case "unasked":
      return (
        <Notice icon="locate-outline" title="Use your location?" text={PURPOSE}>
          <Button title="Allow location" variant="ghost" onPress={askForPosition} />
        </Notice>
      );
    case "denied":
      return <PermissionNotice title="Location permission is off" text={PURPOSE} />;
    case "off":
      return (
        <PermissionNotice
          title="Location services are off"
          text="Switch location on in the phone's settings. GPS works in airplane mode too."
          openSettings={systemSettings.openLocationSwitch}
        />
      );
    case "coarse":
      return (
        <PermissionNotice
          title="Precise location is off"
          text="An approximate position can be kilometres out. Allow precise location to be led to a statue."
        />
      );
    case "waiting":
      return (
        <Notice
          icon="hourglass-outline"
          title="Waiting for GPS"
          text="It is quickest under open sky. With no network, a first fix can take a few minutes."
        />
      );
    case "weak":
      return (
        <Notice
          tone="warning"
          icon="cellular-outline"
          title="Weak GPS signal"
          text="Your position is too rough to tell when you arrive. Step into the open, away from tall walls."
        />
      );
  }
}
