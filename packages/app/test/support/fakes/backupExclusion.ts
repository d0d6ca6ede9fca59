/** What iOS has been asked to leave out of its backups. */
export const excludedUris = new Set();

// The module is the app's own, so the fake goes where its Swift half would register.
globalThis.expo.modules.BackupExclusion = {
  exclude: async (uri) => void excludedUris.add(uri),
};

beforeEach(() => excludedUris.clear());
