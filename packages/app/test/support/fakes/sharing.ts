import { disk } from "./fileSystem";

/** What reached the share sheet: `{ name, mimeType, bytes }`. */
export const shared = [];
let failure;

export function failSharing() {
  failure = new Error("No app can receive the file");
}

async function mockShare(uri, { mimeType }) {
  if (failure) throw failure;
  shared.push({ name: uri.split("/").pop(), mimeType, bytes: disk.get(uri) });
}

jest.mock("expo-sharing", () => ({ shareAsync: mockShare }));

beforeEach(() => {
  shared.length = 0;
  failure = null;
});
