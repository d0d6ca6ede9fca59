import { act } from "@testing-library/react-native";
import { removeAllPacks } from "@/stores/packs";
import { createLine } from "../../../map/test/support/line";
import { launch, open, screen, tap, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { setAppState } from "../support/fakes/appState";
import { setFreeBytes } from "../support/fakes/fileSystem";
import { mapbox, panMapboxTo } from "../support/fakes/mapbox";
import { killDownloads, offline, sendProgress } from "../support/fakes/mapboxOffline";
import { setOnline, setOnlineUnheard } from "../support/fakes/network";
import { seedRecords, storedRecords } from "../support/records";
import { lastAnnounced } from "../support/screenReader";

const BANNER = "Map tiles unavailable offline";
const downloadedRegions = () => storedRecords().settings.downloadedRegions;

beforeEach(() => void (process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.test"));
afterAll(() => void delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

async function press(label) {
  await tap(label);
  await wait(2000);
}

function restart(path) {
  killDownloads();
  jest.clearAllTimers();
  return launch(path);
}

test("check 11: offline, streets show inside a downloaded region and the grid outside it", async () => {
  await open("/more");
  await tap(/^Download offline map/);
  expect(screen.getAllByText(/^About \d+ MB$/)[0]).toBeVisible();
  await press(/^Download Budapest map/);
  expect(screen.getByText(/^Downloaded · \d+ MB$/)).toBeVisible();
  expect(screen.getByText(/^1 of \d+ regions$/)).toBeVisible();
  expect(downloadedRegions()).toEqual(["budapest"]);

  await setOnline(false);
  await restart("/");
  await panMapboxTo({ lat: 47.52, lon: 19.03, zoom: 14 });
  expect(screen.getByTestId("mapbox")).toBeVisible();
  expect(screen.queryByText(BANNER)).toBeNull();

  await panMapboxTo({ lat: 47.78, lon: 19.13, zoom: 14 });
  expect(screen.getByText(BANNER)).toBeVisible();
  expect(screen.queryByTestId("mapbox")).toBeNull();
  expect(screen.getAllByLabelText(/not found$|statues, zoom in$/i).length).toBeGreaterThan(0);

  await setOnline(true);
  await wait();
  expect(screen.getByTestId("mapbox")).toBeVisible();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test("the map offers the region in view, and says when it is downloaded", async () => {
  await open("/");
  await tap("Hide the offline map offer");
  expect(screen.queryByText("Download Budapest map")).toBeNull();
  await panMapboxTo({ lat: 47.78, lon: 19.13, zoom: 14 });
  offline.line.allow(100);
  await press(/^Download Vác map/);
  expect(screen.getByText("50% · 1.0 MB")).toBeVisible();
  await press(/^Pause Vác map/);
  expect(screen.getByText("Paused at 50% · 1.0 MB")).toBeVisible();
  offline.line.allow();
  await press(/^Resume Vác map/);
  expect(screen.queryByLabelText("Hide the offline map offer")).toBeNull();
  expect(screen.getByText("The Vác map is ready offline")).toBeVisible();
  expect(downloadedRegions()).toEqual(["vac"]);
});

test("a download stuck just short of the end reads 99%, blocks no other, and retries", async () => {
  await open("/offline-maps");
  offline.line.allow(996);
  await press(/^Download Budapest map/);
  expect(screen.getByText(/^99% · /)).toBeVisible();
  expect(screen.queryByLabelText(/^Retry Budapest map/)).toBeNull();
  await wait(60_000);
  expect(screen.getByText("Stalled at 99%. Check your connection.")).toBeVisible();

  // Only downloads that start from now on use the new line.
  offline.line = createLine();
  await press(/^Download Vác map/);
  expect(downloadedRegions()).toEqual(["vac"]);

  const created = offline.created.length;
  await press(/^Retry Budapest map/);
  expect(downloadedRegions()).toEqual(["budapest", "vac"]);
  expect(offline.created).toHaveLength(created);
  expect(offline.line.delivered).toBe(200 + 4);
});

test("a pack that claims to be complete with nothing in it is not downloaded", async () => {
  await open("/offline-maps");
  offline.line.allow(0);
  await press(/^Download Vác map/);
  await act(async () => sendProgress(offline.created[0].name, { completed: 0, required: 0 }));
  await wait(1000);
  expect(screen.getByText("0% · 0 kB")).toBeVisible();
  expect(screen.queryByText(/NaN|Downloaded/)).toBeNull();

  offline.line.allow(50);
  await wait();
  expect(screen.getByText("25% · 500 kB")).toBeVisible();
});

test("a download cut off by a restart offers Resume, and creates no second pack", async () => {
  await open("/offline-maps");
  offline.line.allow(80);
  await press(/^Download Vác map/);
  await restart("/offline-maps");
  expect(screen.getByText("Paused at 40% · 800 kB")).toBeVisible();
  offline.line.allow();
  await press(/^Resume Vác map/);
  expect(screen.getByText("Downloaded · 2.0 MB")).toBeVisible();
  expect(offline.created).toHaveLength(1);
});

test("a map that the settings list but the phone has lost is offered again", async () => {
  seedRecords({ settings: { downloadedRegions: ["budapest"] } });
  await open("/offline-maps");
  expect(screen.getByLabelText(/^Download Budapest map/)).toBeVisible();
  expect(screen.queryByText(/Downloaded/)).toBeNull();
  expect(downloadedRegions()).toEqual([]);
});

test("a full phone fails the download, which can be retried and then removed", async () => {
  await open("/offline-maps");
  offline.line.allow(20);
  await press(/^Download Vác map/);
  setFreeBytes(50_000);
  offline.line.allow(0, "no-space");
  await wait(1000);
  expect(screen.getByText("Failed at 10%. Not enough free space on this device.")).toBeVisible();
  setFreeBytes();
  offline.line.allow();
  expect(lastAnnounced()).toMatch(/^Vác\. \w/);
  await press(/^Retry Vác map/);
  expect(screen.getByText("2.0 MB used")).toBeVisible();

  await tap("Remove Vác map");
  await answerDialog("Remove");
  await wait();
  expect(screen.getByText("0 kB used")).toBeVisible();
  expect([offline.stored.size, downloadedRegions()]).toEqual([0, []]);
});

test("downloads wait for a connection, also one that changed while the app slept", async () => {
  await open("/offline-maps");
  await setOnline(false);
  expect(screen.getByText("Connect to download a map.")).toBeVisible();
  expect(screen.getByLabelText(/^Download Vác map/)).toBeDisabled();

  await setAppState("background");
  setOnlineUnheard(true);
  await setAppState("active");
  expect(screen.getByLabelText(/^Download Vác map/)).toBeEnabled();
});

test("with no token the guide map is ready, nothing is offered, and Mapbox is never called", async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = " ";
  await open("/offline-maps");
  expect(screen.getByText("Ready")).toBeVisible();
  expect(screen.getByText(/^Full street maps are not part of this version/)).toBeVisible();
  expect(screen.queryByLabelText(/^Download Budapest map/)).toBeNull();
  expect(mapbox.calls).toEqual([]);
});

test("a slow first reading of the connection does not overrule a newer event", async () => {
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  const network = jest.requireMock("expo-network");
  jest.spyOn(network, "getNetworkStateAsync").mockReturnValueOnce(reading);
  await open("/offline-maps");
  await setOnline(true);
  await act(async () => finishReading({ isConnected: false, isInternetReachable: false }));
  expect(network.getNetworkStateAsync).toHaveBeenCalled();
  expect(screen.getByText("Online")).toBeVisible();
});

test("removing every pack stops a running download, and leaves the settings to the caller", async () => {
  await open("/offline-maps");
  await press(/^Download Vác map/);
  offline.line.allow(300);
  await press(/^Download Budapest map/);
  await act(async () => {
    const removal = removeAllPacks();
    await jest.advanceTimersByTimeAsync(1000);
    await removal;
  });
  offline.line.allow();
  await wait(2000);
  expect([offline.stored.size, offline.line.delivered]).toEqual([0, 200 + 300]);
  expect(downloadedRegions()).toEqual(["vac"]);
  expect(screen.getByText("0 kB used")).toBeVisible();
});
