import type { Position, PositionAccess } from "./types";

const ACCESS = { prompt: "unasked", denied: "denied", granted: "granted" } as const;

/** Safari and Firefox go on reporting "prompt" after an answer that holds for this visit only. */
let answer: PositionAccess | undefined;

const isRefusal = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

export const position: Position = {
  async ask() {
    answer = await new Promise<PositionAccess>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("granted"),
        (error) => resolve(isRefusal(error) ? "denied" : "granted"),
        // The timeout starts once the prompt is answered; only the answer matters here.
        { maximumAge: Infinity, timeout: 1000 },
      ),
    );
    return answer;
  },

  watch({ onAccess, onFix }) {
    const lifetime = new AbortController();
    let watchId: number | undefined;

    function clearWatch() {
      if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    }

    function follow(access: PositionAccess) {
      clearWatch();
      onAccess(access);
      if (access !== "granted") return;
      watchId = navigator.geolocation.watchPosition(
        ({ coords: { latitude: lat, longitude: lon, accuracy: accuracyMetres } }) =>
          onFix({ lat, lon, accuracyMetres, takenAt: Date.now() }),
        // Other errors pass by themselves, and the watch carries on.
        (error) => isRefusal(error) && onAccess("denied"),
        { enableHighAccuracy: true, maximumAge: 0 },
      );
    }

    void navigator.permissions.query({ name: "geolocation" }).then((status) => {
      if (lifetime.signal.aborted) return;
      follow(status.state === "prompt" && answer ? answer : ACCESS[status.state]);
      const onChange = () => {
        answer = undefined;
        follow(ACCESS[status.state]);
      };
      status.addEventListener("change", onChange, { signal: lifetime.signal });
    });

    return () => {
      lifetime.abort();
      clearWatch();
    };
  },
};
