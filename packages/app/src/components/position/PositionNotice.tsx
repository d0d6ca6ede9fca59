import { isPrecise } from "@statue-hunt/core/geo/fix";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { systemSettings } from "@/services/systemSettings";
import { askForPosition, usePosition } from "@/stores/position";
import { PermissionNotice } from "./PermissionNotice";

const PURPOSE = "Your position shows how far a statue is, and which way. It stays on this device.";

/** GPS is never this far out. A browser gives no other sign that precise location is off. */
const APPROXIMATE_FROM_METRES = 500;

const TITLES = {
  unasked: "Use your location?",
  askAgain: "Location permission is off",
  denied: "Location permission is off",
  off: "Location services are off",
  coarse: "Precise location is off",
  approximate: "Only an approximate position",
  waiting: "Waiting for GPS",
  weak: "Weak GPS signal",
};

/** Why there is no usable fix. Null while there is one. */
export function usePositionProblem() {
  const kind = usePosition(({ access, fix }): keyof typeof TITLES | null => {
    if (access !== "granted") return access;
    if (!fix) return "waiting";
    if (isPrecise(fix)) return null;
    return (fix.accuracyMetres ?? 0) >= APPROXIMATE_FROM_METRES ? "approximate" : "weak";
  });
  return kind && { kind, title: TITLES[kind] };
}

/** Explains `usePositionProblem`, with the button that helps. */
export function PositionNotice() {
  const problem = usePositionProblem();
  if (!problem) return null;
  const { kind, title } = problem;

  switch (kind) {
    case "unasked":
      return (
        <Notice icon="locate-outline" title={title} text={PURPOSE}>
          <Button title="Allow location" variant="ghost" onPress={askForPosition} />
        </Notice>
      );
    case "askAgain":
      return (
        <PermissionNotice title={title} text={PURPOSE}>
          <Button title="Allow location" icon="locate-outline" onPress={askForPosition} />
        </PermissionNotice>
      );
    case "denied":
      return <PermissionNotice title={title} text={PURPOSE} />;
    case "off":
      return (
        <PermissionNotice
          title={title}
          text="Switch location on in the phone's settings. GPS works in airplane mode too."
          openSettings={systemSettings.openLocationSwitch}
        />
      );
    case "coarse":
      return (
        <PermissionNotice
          title={title}
          text="An approximate position can be kilometres out. Allow precise location to be led to a statue."
        />
      );
    case "approximate":
      return (
        <Notice
          tone="warning"
          icon="locate-outline"
          title={title}
          text="It is too rough to lead you to a statue. Check that precise location is on for this app or browser, in the phone's settings. If it is, wait for GPS under open sky."
        />
      );
    case "waiting":
      return (
        <Notice
          icon="hourglass-outline"
          title={title}
          text="It is quickest under open sky. With no network, a first fix can take a few minutes."
        />
      );
    case "weak":
      return (
        <Notice
          tone="warning"
          icon="cellular-outline"
          title={title}
          text="Your position is too rough to tell when you arrive. Step into the open, away from tall walls."
        />
      );
  }
}
