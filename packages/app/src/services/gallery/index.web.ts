import { getDocumentAsync } from "expo-document-picker";
import type { Gallery } from "./types";

export const gallery: Gallery = {
  // In a browser, expo-image-picker drops the whole choice over one file that is not a picture.
  async choose() {
    const { assets } = await getDocumentAsync({ type: "image/*", multiple: true, base64: false });
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
