import { useEffect, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { askForCompass, useCompass } from "@/stores/compass";

/** Android reports low accuracy for a moment each time its compass starts. */
const LOW_FOR_MS = 2000;
const NORTH_UP = "The arrow is drawn with north at the top, like a map.";

/** What is wrong with the compass, if anything. */
export function CompassNotice({ upright }: { upright: boolean }) {
  const trouble = useCompass(({ access, heading, starting }) => {
    if (starting) return null;
    if (!heading) return access === "granted" ? "missing" : access;
    if (upright && !heading.holdsUpright) return "flatOnly";
    return heading.lowAccuracy ? "lowAccuracy" : null;
  });

  switch (trouble) {
    case null:
      return null;
    case "lowAccuracy":
      return <CalibrationHint />;
    case "missing":
      return <Notice icon="compass-outline" title="No compass reading" text={NORTH_UP} />;
    case "unasked":
      return (
        <Notice icon="compass-outline" title="The compass needs your permission" text={NORTH_UP}>
          <Button title="Allow compass" variant="ghost" onPress={askForCompass} />
        </Notice>
      );
    case "denied":
      return (
        <Notice
          icon="compass-outline"
          title="Compass permission is off"
          text={`${NORTH_UP} To use the compass, allow motion sensors for this site, or reopen the browser to be asked again.`}
        />
      );
    case "flatOnly":
      return (
        <Notice
          icon="compass-outline"
          title="This compass works only when held flat"
          text={`${NORTH_UP} Leave the camera view to have it turn with you.`}
        />
      );
  }
}

function CalibrationHint() {
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), LOW_FOR_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    lasting && <Notice tone="warning" icon="infinite" title="Calibrate: move phone in a figure 8" />
  );
}
