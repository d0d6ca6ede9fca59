let mockCamera;

jest.mock("expo-camera", () => {
  const { useEffect, useImperativeHandle } = require("react");
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockCamera.allowed }) },
    CameraView({ ref, onCameraReady, onMountError }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => mockCamera.takePicture() }));
      useEffect(() => {
        const camera = mockCamera;
        camera.running++;
        if (camera.broken) onMountError?.({ message: "Camera component could not be rendered" });
        else onCameraReady?.();
        return () => void camera.running--;
      }, []);
      return null;
    },
  };
});

beforeEach(() => {
  mockCamera = {
    allowed: true,
    running: 0,
    takePicture: () => ({ uri: "file:///cache/Camera/picture.jpg", width: 3024, height: 4032 }),
  };
});

export function denyCamera() {
  mockCamera.allowed = false;
}

export function breakCamera() {
  mockCamera.broken = true;
}

/** `takePicture` returns `{uri, width, height}`, or throws. */
export function onShutter(takePicture) {
  mockCamera.takePicture = takePicture;
}

export const runningCameras = () => mockCamera.running;
