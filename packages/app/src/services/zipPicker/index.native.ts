import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";
import { removeIfPresent } from "../photoFiles/removeIfPresent";
import type { PickZip } from "./types";

export const pickZip: PickZip = async () => {
  // iOS makes a copy whatever we ask, and a second one would leave the first behind.
  const copyToCacheDirectory = Platform.OS === "android";
  // Any type, because mail and cloud apps label a ZIP in many ways.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      removeIfPresent(file);
    },
  };
};
