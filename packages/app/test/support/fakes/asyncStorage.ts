import { Platform } from "react-native";

/** What the phone has stored, by key. */
export const stored = new Map();
/** iOS goes on reading back a write that never reached the disk. */
const unsaved = new Map();
let shouldFail;

/** Fails each "read", "write" or "remove" of a key for which `test` holds, as a full disk would. */
export function failStorage(test = (_operation, _key) => false) {
  shouldFail = test;
}

function check(operation, keys) {
  if (keys.length === 0) throw new Error("Expected array of key-value pairs as first argument");
  if (keys.some((key) => shouldFail(operation, key))) {
    throw new Error(operation === "write" ? "database or disk is full" : "disk I/O error");
  }
}

const mockStorage = {
  async getAllKeys() {
    check("read", ["*"]);
    return [...new Set([...stored.keys(), ...unsaved.keys()])];
  },
  async multiGet(keys) {
    check("read", keys);
    return keys.map((key) => [key, unsaved.get(key) ?? stored.get(key) ?? null]);
  },
  getItem: async (key) => (await mockStorage.multiGet([key]))[0][1],
  async setItem(key, text) {
    if (Platform.OS === "ios") unsaved.set(key, text);
    check("write", [key]);
    unsaved.delete(key);
    stored.set(key, text);
  },
  async multiRemove(keys) {
    check("remove", keys);
    for (const key of keys) {
      stored.delete(key);
      unsaved.delete(key);
    }
  },
  removeItem: (key) => mockStorage.multiRemove([key]),
};

jest.mock("@react-native-async-storage/async-storage", () => mockStorage);

beforeEach(() => {
  stored.clear();
  unsaved.clear();
  failStorage();
});
