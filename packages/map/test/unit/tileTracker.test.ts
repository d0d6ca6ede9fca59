import { afterEach, beforeEach, expect, jest, mock, test } from "bun:test";
import { TileTracker } from "../../src/browser/tiles/TileTracker";
import { HOME, phoneAt } from "../../../core/test/support/pins";

const HERE = phoneAt({ ...HOME, zoom: 17 });
const TILE = { z: 14, x: 9058, y: 5729 };
const BYTES = new ArrayBuffer(1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pass(seconds) {
  for (let second = 0; second < seconds; second++) {
    jest.advanceTimersByTime(1000);
    for (let turn = 0; turn < 5; turn++) await Promise.resolve();
  }
}

async function afterLoading(bytes) {
  const events = { fetchTile: mock(async () => bytes), onBackground: mock(), onRecovery: mock() };
  const tracker = new TileTracker({ maxZoom: 14, ...events });
  tracker.watch(HERE);
  expect(events.onBackground).not.toHaveBeenCalled();
  tracker.note(TILE, !!(await events.fetchTile()));
  return { tracker, ...events };
}

test("a loaded centre means streets, and nothing runs afterwards", async () => {
  const { onBackground } = await afterLoading(BYTES);
  expect(onBackground).toHaveBeenLastCalledWith("streets");
  expect(jest.getTimerCount()).toBe(0);
});

test("a missing tile is asked for ever less often, and is noticed when it comes", async () => {
  const { fetchTile, onBackground, onRecovery } = await afterLoading(null);
  expect(onBackground).toHaveBeenLastCalledWith("grid");
  await pass(60);
  expect(fetchTile).toHaveBeenCalledTimes(5);
  expect(onRecovery).not.toHaveBeenCalled();
  fetchTile.mockResolvedValue(BYTES);
  await pass(60);
  expect(onRecovery).toHaveBeenCalledTimes(1);
});

test("a hidden map asks for nothing, and asks at once when it is shown", async () => {
  const { tracker, fetchTile } = await afterLoading(null);
  tracker.watch(null);
  await pass(60);
  expect(fetchTile).toHaveBeenCalledTimes(1);
  tracker.watch(HERE);
  await pass(1);
  expect(fetchTile).toHaveBeenCalledTimes(2);
});
