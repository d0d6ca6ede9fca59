import { afterEach, beforeEach, expect, jest, test } from "bun:test";
import * as fc from "fast-check";
import { createDownloader, STALL_AFTER_MS } from "../../src/packs/downloader";
import { percentOf } from "../../src/packs/downloadState";
import { regionInView } from "../../src/packs/coverage";
import { createLine } from "../support/line";
import { scriptedPacks } from "../support/scriptedPacks";

const city = { id: "city", boxes: [[19, 47, 20, 48]], estimatedBytes: 100_000 };
const town = { id: "town", boxes: [[17, 47, 18, 48]], estimatedBytes: 100_000 };
const regions = [city, town];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The scripted manager runs on promises alone, a few for each resource. */
async function settle(turns = 2000) {
  for (let turn = 0; turn < turns; turn++) await null;
}

async function launch({ device = new Map(), free = null, wrap = (packs) => packs } = {}) {
  const line = createLine();
  const app = { line, device, downloads: {} };
  const downloader = createDownloader({
    packs: wrap(scriptedPacks(line, device)),
    regions,
    freeBytes: async () => free,
    onChange: (downloads) => (app.downloads = downloads),
  });
  await downloader.load();
  const read = (region) => {
    const download = app.downloads[region.id];
    return download ? `${download.fault ?? download.phase} ${percentOf(download)}` : "absent 0";
  };
  return Object.assign(app, downloader, { read });
}

test("a stall is told after a silent minute, and ends by itself if data comes again", async () => {
  const { line, start, read } = await launch();
  line.allow(29);
  start(city);
  await settle();
  jest.advanceTimersByTime(STALL_AFTER_MS - 1);
  expect(read(city)).toBe("running 29");
  jest.advanceTimersByTime(1);
  expect(read(city)).toBe("stalled 29");

  line.allow(1);
  await settle();
  expect(read(city)).toBe("running 30");
  line.allow();
  await settle();
  expect(read(city)).toBe("done 100");
  expect(jest.getTimerCount()).toBe(0);
});

test("too little space is refused before anything is fetched", async () => {
  const { line, start, read } = await launch({ free: 99_999 });
  await start(city);
  expect([read(city), line.delivered]).toEqual(["no-space 0", 0]);
});

test("a resumed download needs space only for what is left", async () => {
  const first = await launch();
  first.line.allow(60, "unreachable");
  await first.start(city);
  expect(first.read(city)).toBe("unreachable 60");

  const { start, read } = await launch({ device: first.device, free: 45_000 });
  expect(read(city)).toBe("paused 60");
  await start(city);
  expect(read(city)).toBe("done 100");
});

test("a download that ends with nothing on the device has failed", async () => {
  const { start, read } = await launch({ wrap: (packs) => ({ ...packs, download() {} }) });
  await start(city);
  expect(read(city)).toBe("unreachable 0");
});

test("a removal that fails rejects, and the map still counts", async () => {
  const app = await launch({
    wrap: (packs) => ({
      ...packs,
      remove: async (matches) => matches("city") && Promise.reject(new Error("Locked")),
    }),
  });
  await app.start(city);
  await expect(app.remove(city)).rejects.toThrow("Locked");
  expect(app.read(city)).toBe("done 100");
});

test("a region that has left the catalogue is dropped at launch", async () => {
  const { device } = await launch({
    device: new Map([
      ["hamlet", {}],
      ["town", {}],
    ]),
  });
  expect([...device.keys()]).toEqual(["town"]);
});

test("after any taps and faults, the state matches the device and nothing is left running", () => {
  const region = fc.constantFrom(...regions);
  const fault = fc.constantFrom(null, "unreachable", "no-space");
  const step = fc.oneof(
    fc.tuple(fc.constantFrom("start", "start", "pause", "remove", "removeAll"), region),
    fc.tuple(fc.constant("allow"), fc.nat(120), fault),
    fc.tuple(fc.constant("wait"), fc.nat(600)),
    fc.tuple(fc.constant("minute")),
  );
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
    const app = await launch();
    app.line.allow(0);
    for (const [action, ...args] of steps) {
      if (action === "allow") app.line.allow(...args);
      else if (action === "wait") await settle(...args);
      else if (action === "minute") jest.advanceTimersByTime(STALL_AFTER_MS);
      else app[action](...args);
    }
    app.line.allow();
    await settle();

    expect(jest.getTimerCount()).toBe(0);
    for (const region of regions) {
      const count = app.device.get(region.id)?.count;
      expect(app.read(region)).not.toMatch(/running|stalled|removing/);
      if (app.read(region) === "absent 0") expect(count).toBeUndefined();
      if (app.read(region) === "done 100") expect(count).toBe(100);
      await app.start(region);
      expect([app.read(region), app.device.get(region.id).count]).toEqual(["done 100", 100]);
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});

test("the region in view is the one under the middle, or the only one touched", () => {
  expect(regionInView(regions, [17.5, 47, 21, 48])).toBe(city);
  expect(regionInView(regions, [10, 40, 17.1, 47.1])).toBe(town);
  expect(regionInView(regions, [17.5, 47, 19.5, 48])).toBeUndefined();
  expect(regionInView(regions, [0, 0, 1, 1])).toBeUndefined();
});
