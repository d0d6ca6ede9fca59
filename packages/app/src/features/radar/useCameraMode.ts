import { useState } from "react";
import { camera } from "@/services/camera";

export type CameraMode = "off" | "on" | "denied" | "missing";

export function useCameraMode() {
  const [mode, setMode] = useState<CameraMode>("off");
  async function toggle() {
    if (mode === "on") return setMode("off");
    const access = await camera.ask();
    setMode(access === "granted" ? "on" : access);
  }
  return { mode, toggle, fail: () => setMode("missing") };
}
