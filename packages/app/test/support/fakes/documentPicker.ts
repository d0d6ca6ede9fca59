import { putFile } from "./fileSystem";

let next;

/** The file that the user picks next. With none, they cancel. */
export function pickDocument(bytes) {
  next = bytes;
}

async function mockPick() {
  if (!next) return { canceled: true, assets: null };
  const uri = putFile("file:///cache/DocumentPicker/picked.zip", next);
  next = null;
  return { canceled: false, assets: [{ uri, name: "picked.zip" }] };
}

jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));

beforeEach(() => pickDocument(null));
