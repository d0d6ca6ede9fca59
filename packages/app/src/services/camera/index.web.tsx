import { type CSSProperties, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { stopWhenStarted } from "../stopWhenStarted";
import type { Camera, CameraPreviewProps } from "./types";

// Without a size, browsers choose 640 by 480, which makes a poor photo.
const BACK_CAMERA = { facingMode: "environment", width: 2048, height: 1536 };

const openStream = async () => navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function Preview({ ref, onReady, onError }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(() => onError?.());

  useEffect(() => {
    const opening = openStream();
    opening.then((stream) => {
      if (video.current) video.current.srcObject = stream;
    }, fail);
    return stopWhenStarted(opening, closeStream);
  }, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current?.videoWidth) throw new Error("The camera is not ready");
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext("2d")?.drawImage(video.current, 0, 0);
      return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" })) };
    },
  }));

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline onPlaying={onReady} style={fill} />
  );
}

export const camera: Camera = {
  async ask() {
    try {
      closeStream(await openStream());
      return "granted";
    } catch (error) {
      return error instanceof Error && error.name === "NotAllowedError" ? "denied" : "missing";
    }
  },
  Preview,
};

const fill: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  objectFit: "cover",
};
