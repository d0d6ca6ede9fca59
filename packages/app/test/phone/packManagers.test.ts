import { MAPBOX_STYLE_URL } from "@statue-hunt/map/mapbox/setup";
import { mapboxPacks } from "@statue-hunt/map/packs/mapboxPacks";
import { isFinished } from "@statue-hunt/map/packs/types";
import { mapbox } from "../support/fakes/mapbox";
import {
  offline,
  RESOURCES_PER_BOX,
  sendError,
  sendProgress,
} from "../support/fakes/mapboxOffline";
import { browserRig, mapboxRig, scriptedRig } from "../support/packRigs";

const zooms = [0, 14];
const [centre, outskirts] = [
  [19.02, 47.48, 19.08, 47.52],
  [19.25, 47.42, 19.28, 47.44],
];
const city = { id: "city", zooms, boxes: [centre, outskirts] };
const town = { id: "town", zooms, boxes: [[17.88, 47.08, 17.92, 47.11]] };

beforeEach(() => jest.useFakeTimers());
const settle = () => jest.advanceTimersByTimeAsync(1000);

/** Starts a download, and lets it run as far as the line allows. */
async function begin(packs, region) {
  const controller = new AbortController();
  const job = { shares: [], outcome: "running", abort: () => (controller.abort(), settle()) };
  packs
    .download(region, ({ share }) => job.shares.push(share), controller.signal)
    .then(
      () => (job.outcome = "ended"),
      (error) => (job.outcome = error.fault ?? error),
    );
  await settle();
  return job;
}

const packOf = async (packs, region) => (await packs.list([region])).get(region.id);
const holds = async (packs, region) => isFinished(await packOf(packs, region), region);

describe.each([
  ["Mapbox's", mapboxRig, ["unreachable", "refused"]],
  ["the browser's", browserRig, ["unreachable", "refused", "no-space", "not-a-map"]],
  ["the scripted", scriptedRig, ["unreachable", "refused", "no-space"]],
])("%s pack manager", (_name, rig, faults) => {
  let line, launch, packs;
  beforeEach(() => {
    ({ line, launch } = rig());
    packs = launch();
  });

  test("downloads every box, with progress that only rises, and keeps it over a restart", async () => {
    expect(await packs.list([city, town])).toEqual(new Map());
    const { outcome, shares } = await begin(packs, city);
    expect(outcome).toBe("ended");
    expect(shares.length).toBeGreaterThan(1);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));

    const listed = await launch().list([city, town]);
    expect([...listed.keys()]).toEqual(["city"]);
    expect(listed.get("city")).toMatchObject({ share: 1, covers: city.boxes });
    expect(listed.get("city").bytes).toBeGreaterThan(0);
  });

  test("fetches nothing while paused, and nothing twice after a restart", async () => {
    await begin(packs, city);
    const whole = line.delivered;
    await packs.remove(() => true);

    line.allow(12);
    const job = await begin(packs, city);
    expect(job.outcome).toBe("running");
    await job.abort();
    expect(job.outcome).toBe("ended");
    line.allow();
    await settle();
    expect(line.delivered).toBe(whole + 12);

    packs = launch();
    const { share } = await packOf(packs, city);
    expect(share).toBe(job.shares.at(-1));
    expect(await holds(packs, city)).toBe(false);
    const resumed = await begin(packs, city);
    expect(Math.min(...resumed.shares)).toBeGreaterThanOrEqual(share);
    expect(await holds(packs, city)).toBe(true);
    expect(line.delivered).toBe(2 * whole);
  });

  test.each(faults)("reports %s, then resumes", async (fault) => {
    line.allow(12, fault);
    expect((await begin(packs, city)).outcome).toBe(fault);
    expect((await packOf(packs, city)).share).toBeGreaterThan(0);
    expect(await holds(packs, city)).toBe(false);

    line.allow();
    expect((await begin(packs, city)).outcome).toBe("ended");
    expect(await holds(packs, city)).toBe(true);
  });

  test("has nothing to fetch for a finished region", async () => {
    await begin(packs, town);
    line.allow(0);
    expect((await begin(launch(), town)).outcome).toBe("ended");
  });

  test("removes one region and leaves the others", async () => {
    await begin(packs, city);
    await begin(packs, town);
    await packs.remove((id) => id === "city");
    expect([...(await packs.list([city, town])).keys()]).toEqual(["town"]);
    expect([...(await launch().list([city, town])).keys()]).toEqual(["town"]);
  });

  test("keeps the old boxes working until a region's new ones are whole", async () => {
    await begin(packs, city);
    const grown = { ...city, boxes: [[19, 47.46, 19.1, 47.54], outskirts] };
    packs = launch();
    expect(await holds(packs, grown)).toBe(false);
    expect((await packOf(packs, grown)).share).toBeLessThan(1);

    line.allow(4, "unreachable");
    await begin(packs, grown);
    expect((await packOf(packs, grown)).covers).toEqual(city.boxes);

    line.allow();
    await begin(packs, grown);
    expect((await packOf(packs, grown)).covers.toSorted()).toEqual(grown.boxes.toSorted());
  });
});

describe("Mapbox's own ways", () => {
  let packs;
  beforeEach(() => void (packs = mapboxRig().launch()));
  const packName = () => offline.created[0].name;

  test("a pack has the map's style, both zooms and its corners north-east first", async () => {
    await begin(mapboxPacks("pk.other"), town);
    expect(mapbox.calls).toEqual([
      ["setAccessToken", "pk.other"],
      ["setTelemetryEnabled", false],
    ]);
    const [{ bounds, ...options }] = offline.created;
    expect(options).toMatchObject({ styleURL: MAPBOX_STYLE_URL, minZoom: 0, maxZoom: 14 });
    expect(JSON.parse(bounds).features.map(({ geometry }) => geometry.coordinates)).toEqual([
      [17.92, 47.11],
      [17.88, 47.08],
    ]);
  });

  test("0 of 0 is not a finished pack, and later progress still arrives", async () => {
    offline.line.allow(0);
    const job = await begin(packs, town);
    sendProgress(packName(), { completed: 0, required: 0 });
    await settle();
    expect(job).toMatchObject({ outcome: "running", shares: [] });
    expect(await packOf(packs, town)).toEqual({ share: 0, bytes: 0, covers: [] });

    offline.line.allow(RESOURCES_PER_BOX / 4);
    await settle();
    expect(job.shares).toEqual([0.25]);
  });

  test("a pack that finishes without an event is noticed", async () => {
    offline.line.allow(10);
    const job = await begin(packs, town);
    offline.stored.get(packName()).completed = RESOURCES_PER_BOX;
    await jest.advanceTimersByTimeAsync(6000);
    expect(job.outcome).toBe("ended");
    expect(jest.getTimerCount()).toBe(0);
  });

  test("whole tiles with a failed style do not pass for a finished pack", async () => {
    offline.line.allow(10);
    const job = await begin(packs, town);
    offline.line.allow();
    await jest.advanceTimersByTimeAsync(10);
    sendError(packName(), "The style could not be loaded");
    await settle();
    expect(job.outcome).toBe("unreachable");
    expect(await packOf(packs, town)).toBeUndefined();
  });

  test.each(["Failed to load tile 9/401/403", "Deadline exceeded", "Reading from disk failed"])(
    "an error that only sounds like a refusal or a full disk is neither: %s",
    async (message) => {
      offline.line.allow(10);
      const job = await begin(packs, town);
      sendError(packName(), message);
      await settle();
      expect(job.outcome).toBe("unreachable");
    },
  );

  test("a slow listing does not bring back a pack that is removed meanwhile", async () => {
    await begin(packs, town);
    offline.listingDelays.push(new Promise((resolve) => setTimeout(resolve, 100)));
    const work = Promise.all([packs.list([town]), packs.remove(() => true)]);
    await settle();
    await work;
    expect(await packOf(packs, town)).toBeUndefined();
  });

  test("a pause's late cancellation does not fail the download that follows it", async () => {
    offline.line.allow(10);
    const controller = new AbortController();
    const resumed = packs
      .download(town, () => {}, controller.signal)
      .then(() => packs.download(town, () => {}, new AbortController().signal));
    await settle();
    controller.abort();
    await settle();
    offline.line.allow();
    await settle();
    await resumed;
    expect(await holds(packs, town)).toBe(true);
  });
});
