import { PHOTO_FOLDER } from "@statue-hunt/core/records/fields";
import { Directory, File, Paths } from "expo-file-system";
import { excludeFromBackup } from "../../../modules/backup-exclusion";
import { removeIfPresent } from "./removeIfPresent";
import type { DevicePhotoFiles } from "./types";

/** Where the pickers, the camera and the encoder leave their copies. */
const CACHE_FOLDERS = ["ImagePicker", "Camera", "ImageManipulator", "DocumentPicker"];

const folder = () => new Directory(Paths.document, PHOTO_FOLDER);
const fileAt = (path: string) => new File(Paths.document, path);
/** In the cache, which is never backed up. One that the system clears is drawn again. */
const thumbnails = () => new Directory(Paths.cache, PHOTO_FOLDER);
const thumbnailAt = (path: string) => new File(Paths.cache, path);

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
  async adoptThumbnail(path, temporaryUri) {
    const drawn = new File(temporaryUri);
    if (!fileAt(path).exists) return removeIfPresent(drawn);
    thumbnails().create({ idempotent: true });
    // At once, so that no deletion comes between the check and the move.
    drawn.moveSync(thumbnailAt(path));
  },
  async remove(path) {
    removeIfPresent(thumbnailAt(path));
    removeIfPresent(fileAt(path));
  },
  async removeAll() {
    removeIfPresent(thumbnails());
    removeIfPresent(folder());
  },
  async uriOf(path, size) {
    const file = size === "full" ? fileAt(path) : thumbnailAt(path);
    return file.exists ? file.uri : null;
  },
  release() {},
  async protect() {
    await prepareFolder().catch(() => {});
    return true;
  },
};

export async function clearPhotoCaches(): Promise<void> {
  await Promise.allSettled(
    CACHE_FOLDERS.map(async (name) => removeIfPresent(new Directory(Paths.cache, name))),
  );
}
