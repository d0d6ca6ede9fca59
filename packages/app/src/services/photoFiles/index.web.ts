import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { DevicePhotoFiles } from "./types";

const store = createStore("hunt-photos", "photos");

const blobAt = (path: string) => get<Blob>(path, store);

export const photoFiles: DevicePhotoFiles = {
  list: async () => keys<string>(store),
  sizeOf: async (path) => (await blobAt(path))?.size ?? null,
  async read(path) {
    const blob = await blobAt(path);
    if (!blob) throw new Error(`No photo is stored at ${path}`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  write: (path, bytes) => set(path, new Blob([bytes], { type: "image/jpeg" }), store),
  async adopt(path, temporaryUri) {
    try {
      await set(path, await (await fetch(temporaryUri)).blob(), store);
    } finally {
      URL.revokeObjectURL(temporaryUri);
    }
  },
  remove: (path) => del(path, store),
  removeAll: () => clear(store),
  show(path, onUri) {
    let isWanted = true;
    let uri: string | undefined;
    blobAt(path).then(
      (blob) => blob && isWanted && onUri((uri = URL.createObjectURL(blob))),
      () => {},
    );
    return () => {
      isWanted = false;
      if (uri) URL.revokeObjectURL(uri);
    };
  },
  async protect() {
    await navigator.storage.persist().catch(() => {});
  },
};

/** A browser keeps no copies of a picked photo. */
export async function clearPhotoCaches(): Promise<void> {}
