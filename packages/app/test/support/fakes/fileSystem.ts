/** The phone's files: uri to bytes. */
export const disk = new Map();
const folders = new Set();
let documents, shouldFail;

export function putFile(uri, bytes) {
  disk.set(uri, Uint8Array.from(bytes));
  return uri;
}

const urisUnder = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(`${folder}/`));

export const documentUri = (path) => `${documents}/${path}`;

/** Paths relative to the documents directory, as a Photo holds them. */
export const storedPhotos = () =>
  urisUnder(documentUri("photos")).map((uri) => uri.slice(documents.length + 1));

/** Copies of photos and exports outside the documents, other than thumbnails. */
export const cachedFiles = () =>
  [...disk.keys()].filter((uri) => /^file:...(cache|tmp)\/(?!photos)/.test(uri));

/** Fails each "read", "write", "move" or "delete" of a uri for which `test` holds. */
export function failDisk(test = (_operation, _uri) => false) {
  shouldFail = test;
}

export function setFreeBytes(bytes = 20e9) {
  mockFileSystem.Paths.availableDiskSpace = bytes;
}

/** What an update does on iOS. */
export function moveDocuments(root) {
  for (const uri of urisUnder(documents)) {
    disk.set(root + uri.slice(documents.length), disk.get(uri));
    disk.delete(uri);
  }
  documents = root;
}

function check(operation, uri, mustExist = true) {
  if (shouldFail(operation, uri)) throw new Error("ENOSPC (No space left on device)");
  if (mustExist && !disk.has(uri)) throw new Error(`${uri} does not exist`);
}

function checkFolderOf(uri) {
  const folder = uri.slice(0, uri.lastIndexOf("/"));
  if (!new Directory(folder).exists) throw new Error(`${folder} does not exist`);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    this.name = this.uri.split("/").pop();
  }
}

class Directory extends Entry {
  get exists() {
    return folders.has(this.uri) || urisUnder(this.uri).length > 0;
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    folders.add(this.uri);
  }
  list() {
    return urisUnder(this.uri).map((uri) => new File(uri));
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const file of this.list()) file.delete();
    folders.delete(this.uri);
  }
}

class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (!intermediates) checkFolderOf(this.uri);
    putFile(this.uri, []);
  }
  write(content) {
    check("write", this.uri, false);
    checkFolderOf(this.uri);
    putFile(this.uri, Buffer.from(content));
  }
  async bytes() {
    check("read", this.uri);
    return disk.get(this.uri).slice();
  }
  async copy(target) {
    check("read", this.uri);
    if (target.exists) throw new Error(`${target.uri} already exists`);
    target.create();
    target.write(disk.get(this.uri));
  }
  async move(target) {
    this.moveSync(target);
  }
  moveSync(target) {
    check("move", this.uri);
    if (target.exists) throw new Error(`${target.uri} already exists`);
    target.write(disk.get(this.uri));
    disk.delete(this.uri);
  }
  delete() {
    check("delete", this.uri);
    disk.delete(this.uri);
  }
  open(mode) {
    check("read", this.uri);
    const { uri } = this;
    if (uri.startsWith("content:")) throw new Error("Illegal seek");
    let openFor = mode;
    function need(access) {
      if (openFor !== access) throw new Error(`${uri} is not open for "${access}"`);
    }
    return {
      offset: 0,
      readBytes(length) {
        need("r");
        const bytes = disk.get(uri).slice(this.offset, this.offset + length);
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes: (bytes) => {
        need("w");
        this.write(Buffer.concat([disk.get(uri), bytes]));
      },
      close: () => void (openFor = null),
    };
  }
}

const mockFileSystem = {
  Directory,
  File,
  FileMode: { ReadOnly: "r", WriteOnly: "w" },
  Paths: {
    get document() {
      return new Directory(documents);
    },
    cache: new Directory("file:///cache"),
    totalDiskSpace: 64e9,
  },
};

jest.mock("expo-file-system", () => mockFileSystem);

beforeEach(() => {
  disk.clear();
  folders.clear();
  documents = "file:///documents";
  failDisk();
  setFreeBytes();
});
