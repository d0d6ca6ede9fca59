import type { FileLabel, Share } from "./types";

// A download reads its address for as long as it runs, so the last one stays until the next.
let lastUrl = "";

function download({ name, mimeType }: FileLabel, parts: BlobPart[]): void {
  URL.revokeObjectURL(lastUrl);
  lastUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement("a"), { href: lastUrl, download: name }).click();
}

export const share: Share = {
  text: async (file) => download(file, [file.text]),

  async stream(file, fill) {
    // The browser can move blobs to disk, which it can't do with byte arrays.
    const parts: Blob[] = [];
    const result = await fill((bytes) => parts.push(new Blob([bytes])));
    download(file, parts);
    return result;
  },

  wasKept: async () => true,

  clearCopies: async () => URL.revokeObjectURL(lastUrl),
};
