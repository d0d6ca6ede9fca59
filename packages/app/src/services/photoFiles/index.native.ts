import { PHOTO_FOLDER } from "@statue-hunt/core/records/fields";
import { Directory, File, Paths } from "expo-file-system";
import { excludeFromBackup } from "../../../modules/backup-exclusion";
import { removeIfPresent } from "./removeIfPresent";
import type { DevicePhotoFiles } from "./types";

/** Where the pickers, the camera and the encoder leave their copies. */
const CACHE_FOLDERS = ["ImagePicker", "Camera", "ImageManipulator", "DocumentPicker"];

const folder = () => new Directory(Paths.document, PHOTO_FOLDER);
const fileAt = (path: string) => new File(Paths.document, path);

/** No photo enters the folder before it is left out of backups. */
async function prepareFolder(): Promise<void> {
  folder().create({ idempotent: true });
  await excludeFromBackup(folder().uri);
}

export const photoFiles: DevicePhotoFiles = {
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map(({ name }) => `${PHOTO_FOLDER}/${name}`);
  },
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path) => fileAt(path).bytes(),
  async write(path, bytes) {
    await prepareFolder();
    const file = fileAt(path);
    file.write(bytes);
    // Android ignores a short write.
    if (file.size !== bytes.length) throw new Error("No space left on device");
  },
  async adopt(path, temporaryUri) {
    await prepareFolder();
    await new File(temporaryUri).move(fileAt(path));
  },
  remove: async (path) => removeIfPresent(fileAt(path)),
  removeAll: async () => removeIfPresent(folder()),
  show(path, onUri) {
    onUri(fileAt(path).uri);
    return () => {};
  },
  protect: () => prepareFolder().catch(() => {}),
};

export async function clearPhotoCaches(): Promise<void> {
  await Promise.allSettled(
    CACHE_FOLDERS.map(async (name) => removeIfPresent(new Directory(Paths.cache, name))),
  );
}
