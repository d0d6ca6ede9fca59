import { CameraView, Camera as permissions } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { Camera, CameraPreviewProps } from "./types";

function Preview({ ref, onReady, onError }: CameraPreviewProps) {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const picture = await view.current?.takePictureAsync();
      if (!picture) throw new Error("The camera is not ready");
      return { uri: picture.uri };
    },
  }));

  return (
    <CameraView
      ref={view}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  ask: async () =>
    (await permissions.requestCameraPermissionsAsync()).granted ? "granted" : "denied",
  Preview,
};
