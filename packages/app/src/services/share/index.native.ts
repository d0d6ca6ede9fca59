import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { dialogs } from "../dialogs";
import { removeIfPresent } from "../photoFiles/removeIfPresent";
import type { Share } from "./types";

// The receiving app may read a file long after the sheet has closed, so a copy stays here until the
// next share or launch.
const outbox = () => new Directory(Paths.cache, "Outbox");

function newFile(name: string): File {
  removeIfPresent(outbox());
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  return file;
}

export const share: Share = {
  async text({ name, mimeType, text }) {
    const file = newFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async stream({ name, mimeType }, fill) {
    const file = newFile(name);
    const handle = file.open(FileMode.WriteOnly);
    const result = await fill((bytes) => handle.writeBytes(bytes))
      .finally(() => handle.close())
      .catch((error: unknown) => {
        removeIfPresent(file);
        throw error;
      });
    await shareAsync(file.uri, { mimeType });
    return result;
  },

  wasKept: (name) =>
    dialogs.confirm({
      title: "Did you save the file?",
      message: `${name} is safe only once it is somewhere other than this phone.`,
      yes: "I saved it",
      no: "Not yet",
    }),

  clearCopies: async () => removeIfPresent(outbox()),
};
