import type { Badge, Statue } from "../catalogue/types";
import type { WalkOutline } from "../catalogue/walk";

/** Text by key. One write is atomic; nothing is promised across keys. */
export interface Repository {
  keys(): Promise<readonly string[]>;
  /** One batched read. An absent key is left out, and one that fails to read holds null. */
  read(keys: readonly string[]): Promise<ReadonlyMap<string, string | null>>;
  write(key: string, text: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export type Bytes = Uint8Array<ArrayBuffer>;

/** Photo bytes by relative path. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  read(path: string): Promise<Bytes>;
  write(path: string, bytes: Bytes): Promise<void>;
  /** Moves a temporary file in. */
  adopt(path: string, temporaryUri: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** The app's other open copies, which share its storage. Only a browser has any. */
export interface StorageLock {
  /** True where there can never be another, so that what was read once stays true. */
  isOnlyCopy?: boolean;
  /** Runs the task while no other copy runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Tells this copy from the others, where there can be any. */
  tabId?: string;
  otherTabs(): Promise<string[]>;
  /** Opens this copy anew, with nothing in memory, after another has deleted all the data. */
  startOver?(): void;
}

export interface Device {
  repository: Repository;
  photos: PhotoFiles;
  lock: StorageLock;
  now(): Date;
  newId(): string;
}

export interface Catalogue {
  version: number;
  statues: readonly Statue[];
  statueById: ReadonlyMap<string, Statue>;
  outlines: readonly WalkOutline[];
  badges: readonly Badge[];
}
