const mockTags = new Set();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag) => void mockTags.add(tag),
  deactivateKeepAwake: async (tag) => void mockTags.delete(tag),
}));

beforeEach(() => mockTags.clear());

export const isKeptAwake = () => mockTags.size > 0;
