import { putFile } from "./fileSystem";
import { putPicture } from "./imageManipulator";

let mockPicker;

jest.mock("expo-image-picker", () => ({
  async launchImageLibraryAsync(options) {
    mockPicker.options = options;
    return mockPicker.answer();
  },
  async getPendingResultAsync() {
    const { pending } = mockPicker;
    mockPicker.pending = null;
    return pending;
  },
}));

beforeEach(() => {
  mockPicker = { answer: () => ({ canceled: true, assets: null }), pending: null, copies: 0 };
});

/** The picker copies what is chosen into the cache, tags and all, and may not know its size. */
function resultOf(pictures) {
  const assets = pictures.map((picture) => {
    const uri = `file:///cache/ImagePicker/${++mockPicker.copies}.heic`;
    (picture instanceof Uint8Array ? putFile : putPicture)(uri, picture);
    return { uri, width: 0, height: 0 };
  });
  return { canceled: false, assets };
}

export function willChoose(pictures) {
  mockPicker.answer = () => resultOf(pictures);
}

export function refuseGallery(message = "Permission Denial") {
  mockPicker.answer = () => Promise.reject(new Error(message));
}

/** The picker never answers, since Android closes the app. The next launch may find a result. */
export function dieBehindPicker(pictures = null) {
  mockPicker.answer = () => {
    // Android copies the pictures only when the result is asked for.
    mockPicker.pending = pictures && { then: (resolve) => resolve(resultOf(pictures)) };
    return new Promise(() => {});
  };
}

export const pickerOptions = () => mockPicker.options;
