/** Makes a stop function for something still starting, so that it ends however late it starts. */
export function stopWhenStarted<Started>(
  starting: Promise<Started>,
  stop: (started: Started) => unknown,
): () => void {
  // What failed to start has nothing to stop.
  const outcome = Promise.allSettled([starting]);
  return () => void outcome.then(([start]) => start.status === "fulfilled" && stop(start.value));
}
