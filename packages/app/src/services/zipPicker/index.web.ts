import { getDocumentAsync } from "expo-document-picker";
import type { PickZip } from "./types";

export const pickZip: PickZip = async () => {
  const [asset] = (await getDocumentAsync({ type: ".zip", base64: false })).assets ?? [];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
};
