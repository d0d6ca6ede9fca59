/** Lets the first tiles have the network before the worker fetches the whole app. */
const HEAD_START_MS = 1000;

let asked = false;

/** Makes the app work with no network from now on. Call it once the first screen is up. */
export function installApp(): void {
  if (asked || __DEV__ || !("serviceWorker" in navigator)) return;
  asked = true;
  // Registering fails with no network or no storage; the next launch tries again.
  setTimeout(() => navigator.serviceWorker.register("/sw.js").catch(() => {}), HEAD_START_MS);
}
