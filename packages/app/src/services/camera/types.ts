import type { ComponentType, Ref } from "react";

/** "missing" means that no camera can be opened, whatever the permission. */
type CameraAccess = "granted" | "denied" | "missing";

export interface CameraHandle {
  /** Takes a temporary JPEG. Call it only after `onReady`. */
  capture(): Promise<{ uri: string }>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  onReady?(): void;
  /** The camera did not start: there is none, or another app holds it. */
  onError?(): void;
}

export interface Camera {
  /** Shows the system's prompt, unless it has been answered for good. */
  ask(): Promise<CameraAccess>;
  /** The back camera's feed, filling its parent. It runs for as long as it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
