import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createLine } from "../../../../map/test/support/line";

// Stands in for RNMBXOfflineModule.kt and .swift of @rnmapbox/maps, with their payloads and their
// faults, under the library's real JavaScript. Error texts come from Mapbox's closed SDK. The first
// two are pieced together from its users' logs, and the app must not depend on the third.

export const RESOURCES_PER_BOX = 200;
const RESOURCE_BYTES = 10_000;
const MESSAGES = {
  unreachable: "Failed to resolve tileset descriptors: Loading request canceled",
  refused: "Failed to resolve tileset descriptors: HTTP status code 401",
  "no-space": "Some words about the disk",
};

const isAndroid = Platform.OS === "android";
const UNKNOWN = isAndroid ? "unkown" : "unknown";
const PROGRESS = "MapboxOfflineRegionProgress";
const ERROR = isAndroid ? "MapboxOfflineRegionError" : "MapboOfflineRegionError";

/** `stored` is Mapbox's tile store, which outlives the app; `created` holds createPack's options. */
export const offline = { line: createLine(), stored: new Map(), created: [], listingDelays: [] };
/** The module's own memory: each pack that it knows of, with its cancel handle. */
let known = new Map();
let manager = null;

const countsOf = ({ completed, required }) => ({
  state: completed === required ? "complete" : "active",
  percentage: (completed * 100) / required,
  completedResourceCount: completed,
  completedResourceSize: completed * RESOURCE_BYTES,
  requiredResourceCount: required,
});

export function sendProgress(name, counts) {
  const loaded = { loadedResourceCount: 0, loadedResourceSize: 0, erroredResourceCount: 0 };
  const payload = { name, ...countsOf(counts), ...loaded };
  DeviceEventEmitter.emit(PROGRESS, { type: "offlinestatus", payload });
}

export const sendError = (name, message) =>
  DeviceEventEmitter.emit(ERROR, { type: "offlineerror", payload: { name, message } });

async function startLoading(name) {
  const task = new AbortController();
  const [pack, { line }, memory] = [offline.stored.get(name), offline, known];
  known.set(name, task);
  try {
    while (pack.completed < RESOURCES_PER_BOX) {
      const count = await line.take(Math.min(50, RESOURCES_PER_BOX - pack.completed), task.signal);
      if (memory !== known) return;
      if (count === 0) return void setTimeout(() => sendError(name, "Load was canceled"), 10);
      Object.assign(pack, { completed: pack.completed + count, required: RESOURCES_PER_BOX });
      sendProgress(name, pack);
    }
  } catch ({ fault }) {
    sendError(name, MESSAGES[fault]);
  }
}

const nativeModule = {
  addListener() {},
  removeListeners() {},

  async createPack(options) {
    const { name, bounds, metadata, minZoom, maxZoom } = options;
    if (!(minZoom <= maxZoom)) throw new Error("A missing or inverted zoom range crashes iOS");
    offline.created.push(options);
    offline.stored.set(name, { metadata, completed: 0, required: 0 });
    startLoading(name);
    return { bounds, metadata };
  },

  // The list is taken first, and sent once each pack's geometry and metadata have been read.
  async getPacks() {
    const packs = [...offline.stored].map(([name, pack]) => {
      if (!known.has(name)) known.set(name, null);
      const { state, percentage, ...counts } = countsOf(pack);
      return {
        ...counts,
        state: state === "complete" ? state : UNKNOWN,
        percentage: pack.required > 0 ? percentage : null,
        metadata: pack.metadata,
      };
    });
    await offline.listingDelays.shift();
    return packs;
  },

  async resumePackDownload(name) {
    if (!known.has(name)) throw new Error(`Unknown offline pack: ${name}`);
    startLoading(name);
  },

  async pausePackDownload(name) {
    if (isAndroid && !known.get(name)) throw new Error(`Offline pack: ${name} already cancelled`);
    known.get(name)?.abort();
    known.set(name, null);
  },

  async deletePack(name) {
    if (!known.has(name)) return;
    if (!offline.stored.delete(name)) throw new Error(`Pack: ${name} has already been deleted`);
  },
};

/** The library's own manager, new at each start of the app. */
export function offlineManager() {
  if (manager) return manager;
  NativeModules.RNMBXOfflineModule = nativeModule;
  NativeModules.RNMBXModule = {
    OfflineCallbackName: { Progress: PROGRESS, Error: ERROR },
    OfflinePackDownloadState: { Active: "active", Complete: "complete", Unknown: UNKNOWN },
  };
  // Android lacks this method, and the library only logs that; this keeps the log quiet.
  nativeModule.setPackObserver = () => {};
  const library = require.resolve("@rnmapbox/maps/package.json").replace("package.json", "");
  const Manager = require(`${library}lib/module/modules/offline/offlineManager`).default
    .constructor;
  return (manager = new Manager());
}

/** What the end of the app's process does to downloads. */
export function killDownloads() {
  const tasks = [...known.values()];
  [known, manager] = [new Map(), null];
  for (const task of tasks) task?.abort();
  for (const event of [PROGRESS, ERROR]) DeviceEventEmitter.removeAllListeners(event);
}

beforeEach(() => {
  killDownloads();
  Object.assign(offline, { line: createLine(), stored: new Map(), created: [], listingDelays: [] });
});
