import { disk, putFile } from "./fileSystem";

/** A fake picture file holds its own description: `{name, width, height, gps?, format?}`. */
export const putPicture = (uri, picture) =>
  putFile(uri, new TextEncoder().encode(JSON.stringify(picture)));

export const readPicture = (uri) => JSON.parse(new TextDecoder().decode(disk.get(uri)));

let mockHeld;
let mockSaved = 0;

function mockShared(object) {
  const shared = { ...object, release: () => mockHeld.delete(shared) };
  mockHeld.add(shared);
  return shared;
}

function mockManipulate(uri) {
  let resized;
  const context = mockShared({
    crop: ({ width, height }) => context.resize({ width, height }),
    resize(size) {
      resized = size;
      return context;
    },
    async renderAsync() {
      const { name, width, height } = { ...readPicture(uri), ...resized };
      if (!width) throw new Error("Loading bitmap failed");
      async function saveAsync(options) {
        const saved = `file:///cache/ImageManipulator/${++mockSaved}.jpg`;
        putPicture(saved, { name, width, height, ...options });
        return { uri: saved, width, height };
      }
      return mockShared({ width, height, saveAsync });
    },
  });
  return context;
}

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: (uri) => mockManipulate(uri) },
}));

beforeEach(() => {
  mockHeld = new Set();
});

export const unreleasedImages = () => mockHeld.size;
