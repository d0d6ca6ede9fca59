import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from "expo-image-picker";
import type { Gallery } from "./types";

const urisOf = ({ assets }: ImagePickerResult) => assets?.map((asset) => asset.uri) ?? [];

export const gallery: Gallery = {
  // The system's picker hands over only what is chosen, so there is no permission to ask for.
  choose: (limit) =>
    launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }).then(urisOf),

  async takeInterruptedChoice() {
    const result = await getPendingResultAsync();
    if (result && "code" in result) throw new Error(result.message);
    return result ? urisOf(result) : [];
  },
};
