import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Repository } from "@statue-hunt/core/storage/ports";

/** One unreadable value fails a whole batch, so the rest are then read one by one. */
async function readSingly(keys: readonly string[]) {
  const texts = new Map<string, string | null>();
  for (const key of keys) {
    const text = await AsyncStorage.getItem(key).catch(() => undefined);
    if (text !== null) texts.set(key, text ?? null);
  }
  return texts;
}

export const asyncStorageRepository: Repository = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    // The library rejects an empty batch.
    if (keys.length === 0) return new Map();
    return AsyncStorage.multiGet(keys).then(
      (pairs) => new Map(pairs.filter(([, text]) => text != null)),
      () => readSingly(keys),
    );
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
