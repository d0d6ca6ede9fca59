import "expo-router/entry";

/** Lets the map have the network and the processor first. */
const HEAD_START_MS = 1000;

// What fails here for lack of a network is tried again when it is needed.
function loadTheRest() {
  if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(() => {});
  import("@/features/screens").catch(() => {});
}

addEventListener("load", () => setTimeout(loadTheRest, HEAD_START_MS));
