import { clear, createStore, delMany, get, keys, promisifyRequest, set } from "idb-keyval";
import type { DevicePhotoFiles } from "./types";

const store = createStore("hunt-photos", "photos");

const THUMBNAIL = "thumbnail/";

const blobAt = (key: string) => get<Blob>(key, store);

const takeBlob = (temporaryUri: string) =>
  fetch(temporaryUri)
    .then((response) => response.blob())
    .finally(() => URL.revokeObjectURL(temporaryUri));

export const photoFiles: DevicePhotoFiles = {
  list: async () => (await keys<string>(store)).filter((key) => !key.startsWith(THUMBNAIL)),
  sizeOf: async (path) => (await blobAt(path))?.size ?? null,
  async read(path) {
    const blob = await blobAt(path);
    if (!blob) throw new Error(`No photo is stored at ${path}`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  write: (path, bytes) => set(path, new Blob([bytes], { type: "image/jpeg" }), store),
  adopt: async (path, temporaryUri) => set(path, await takeBlob(temporaryUri), store),
  async adoptThumbnail(path, temporaryUri) {
    const blob = await takeBlob(temporaryUri);
    // One transaction, so that no deletion comes between the check and the write.
    await store("readwrite", (files) => {
      const photo = files.getKey(path);
      photo.onsuccess = () => photo.result && files.put(blob, THUMBNAIL + path);
      return promisifyRequest(files.transaction);
    });
  },
  remove: (path) => delMany([path, THUMBNAIL + path], store),
  removeAll: () => clear(store),
  async uriOf(path, size) {
    const blob = await blobAt(size === "full" ? path : THUMBNAIL + path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  release: (uri) => URL.revokeObjectURL(uri),
  protect: async () => navigator.storage.persist().catch(() => false),
};

/** A browser keeps no copies of a picked photo. */
export async function clearPhotoCaches(): Promise<void> {}
