import { useEffect } from "react";
import { compass } from "@/services/compass";
import { useInFront } from "@/services/useInFront";
import { awaitHeading, setHeading, useCompass } from "@/stores/compass";

/** Feeds the compass store while its screen is in front. It never prompts. */
export function CompassWatch() {
  // Safari sends nothing to a listener that was added before the permission was given.
  const access = useCompass((state) => state.access);
  return useInFront() && <Listener key={access} />;
}

function Listener() {
  useEffect(() => awaitHeading(), []);
  return <compass.Watch onHeading={setHeading} />;
}
