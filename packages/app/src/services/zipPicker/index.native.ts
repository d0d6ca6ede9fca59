import { checkArchiveSize } from "@statue-hunt/core/backup/limits";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { removeIfPresent } from "../photoFiles/removeIfPresent";
import type { PickZip } from "./types";

/** Android gives a stream, which may not be readable from its end, where a ZIP's directory is. */
async function copyToCache({ uri, size = 0 }: DocumentPickerAsset): Promise<File> {
  checkArchiveSize(size);
  const folder = new Directory(Paths.cache, "DocumentPicker");
  removeIfPresent(folder);
  folder.create();
  const copy = new File(folder, "export.zip");
  try {
    await new File(uri).copy(copy);
  } catch (error) {
    removeIfPresent(copy);
    throw error;
  }
  return copy;
}

export const pickZip: PickZip = async () => {
  // Any type, because mail and cloud apps label a ZIP in many ways. The picker's own copy would be a
  // second one on iOS, and on Android would be made on the main thread, whatever its size.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
  if (!asset) return null;
  const file = Platform.OS === "android" ? await copyToCache(asset) : new File(asset.uri);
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
