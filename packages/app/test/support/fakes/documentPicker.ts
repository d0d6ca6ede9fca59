import { Platform } from "react-native";
import { putFile } from "./fileSystem";

let next;

/** The file that the user picks next. With none, they cancel. */
export function pickDocument(bytes) {
  next = bytes;
}

async function mockPick({ copyToCacheDirectory = true } = {}) {
  if (!next) return { canceled: true, assets: null };
  // Without the copy, iOS gives one of its own and Android an address that cannot be opened at will.
  let uri = "content://downloads/picked.zip";
  if (Platform.OS === "ios") uri = putFile("file:///tmp/Inbox/picked.zip", next);
  if (copyToCacheDirectory) uri = putFile("file:///cache/DocumentPicker/picked.zip", next);
  next = null;
  return { canceled: false, assets: [{ uri, name: "picked.zip" }] };
}

jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));

beforeEach(() => pickDocument(null));
