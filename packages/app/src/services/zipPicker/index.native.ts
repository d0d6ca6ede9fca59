import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import type { PickZip } from "./types";

export const pickZip: PickZip = async () => {
  // Any type, because mail and cloud apps label a ZIP in many ways.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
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
      file.delete();
    },
  };
};
