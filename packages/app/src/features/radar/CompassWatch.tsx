import { useEffect } from "react";
import { compass } from "@/services/compass";
import { askForCompass, awaitHeading, setHeading, useCompass } from "@/stores/compass";

/** Feeds the compass store for as long as it is mounted. */
export function CompassWatch() {
  const access = useCompass((state) => state.access);
  useEffect(() => void askForCompass(), []);
  // The access only explains a silence, so the watch runs whatever it is, and anew when it changes.
  return access && <Listener key={access} />;
}

function Listener() {
  useEffect(() => awaitHeading(), []);
  return <compass.Watch onHeading={setHeading} />;
}
