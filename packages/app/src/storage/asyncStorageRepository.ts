import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Repository } from "@statue-hunt/core/storage/ports";
import { Platform } from "react-native";

const IOS_INLINE_CHARACTERS = 1024;

async function writeOnIos(key: string, text: string): Promise<void> {
  const old = await AsyncStorage.getItem(key);
  // A long value has a file of its own and a short one is in the manifest. When a value shrinks, its
  // file goes first, so a crash would lose both versions. Trailing spaces keep it a file.
  const hasFile = old !== null && old.length > IOS_INLINE_CHARACTERS;
  try {
    await AsyncStorage.setItem(key, hasFile ? text.padEnd(IOS_INLINE_CHARACTERS + 1) : text);
  } catch (error) {
    // A failed write stays in the library's memory, where it would be read as saved until a restart.
    const undo = old === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, old);
    await undo.catch(() => {});
    throw error;
  }
}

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
  write: (key, text) =>
    Platform.OS === "ios" ? writeOnIos(key, text) : AsyncStorage.setItem(key, text),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
