import { Platform } from "react-native";
import { putFile } from "./fileSystem";

let next;

/** The file that the user picks next. With none, they cancel. */
export function pickDocument(bytes, size = bytes?.length) {
  next = bytes && { bytes, size };
}

async function mockPick({ copyToCacheDirectory = true } = {}) {
  if (!next) return { canceled: true, assets: null };
  const { bytes, size } = next;
  next = null;
  // Without the copy, iOS gives one of its own and Android a stream.
  let uri = putFile(
    Platform.OS === "ios" ? "file:///tmp/Inbox/picked.zip" : "content://downloads/7",
    bytes,
  );
  if (copyToCacheDirectory) uri = putFile("file:///cache/DocumentPicker/picked.zip", bytes);
  return { canceled: false, assets: [{ uri, size, name: "picked.zip" }] };
}

jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));

beforeEach(() => pickDocument(null));
