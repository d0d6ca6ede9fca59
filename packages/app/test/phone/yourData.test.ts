import { strFromU8, unzipSync, zipSync } from "fflate";
import { Image, Platform } from "react-native";
import { readFormat } from "../../../core/test/support/formats";
import { madeWalkOf } from "../../../core/test/support/records";
import { launch, open, screen, tap, type, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { failStorage, stored } from "../support/fakes/asyncStorage";
import { excludedUris } from "../support/fakes/backupExclusion";
import { pickDocument } from "../support/fakes/documentPicker";
import {
  cachedFiles,
  disk,
  documentUri,
  failDisk,
  moveDocuments,
  putFile,
  storedPhotos,
} from "../support/fakes/fileSystem";
import { isKeptAwake } from "../support/fakes/keepAwake";
import { mapbox } from "../support/fakes/mapbox";
import { failSharing, shared } from "../support/fakes/sharing";
import { choosePhotos, logFind, picture } from "../support/finds";
import { photoOf, seedRecords, storedRecords } from "../support/records";
import { lastAnnounced } from "../support/screenReader";

const formatOne = readFormat(1, `${__dirname}/../../../core`);
const WORM_KEY = "hunt/find/chief-worm";
const ONBOARDING = "Tiny statues, hidden in plain sight";

function installFormatOne() {
  for (const [key, text] of formatOne.entries) stored.set(key, text);
  for (const [path, bytes] of formatOne.photos) putFile(documentUri(path), bytes);
}

const photoBytes = () => new Map(storedPhotos().map((path) => [path, disk.get(documentUri(path))]));

async function exportData() {
  await tap("Export my data");
  await answerDialog("I saved it");
  await screen.findByText(/is saved somewhere other than this device/);
  const { "records.json": json, ...photos } = unzipSync(shared.at(-1).bytes);
  return { ...shared.at(-1), manifest: JSON.parse(strFromU8(json)), photos };
}

async function deleteAll() {
  await tap("Delete all my data");
  await answerDialog("Continue");
  await answerDialog("Delete everything");
  await wait();
}

async function restoreFrom(bytes) {
  pickDocument(bytes);
  await tap("Restore from export");
  const { message } = await answerDialog("Restore");
  await wait();
  return message;
}

test("check 12: deleting all data leaves no record, photo or copy, and shows onboarding", async () => {
  installFormatOne();
  seedRecords({ starred: ["diver"], missed: ["diver"], madeWalks: [madeWalkOf()] });
  await open("/statue/kermit/log");
  await choosePhotos([picture("left in a draft")]);
  const app = await open("/more");
  await exportData();
  putFile("file:///cache/Camera/left-by-a-crash.jpg", [1]);

  await tap("Delete all my data");
  await answerDialog("Continue");
  await answerDialog("Cancel");
  expect(storedPhotos()).toHaveLength(4);

  await deleteAll();
  expect(await screen.findByText(ONBOARDING)).toBeVisible();
  expect([...stored.keys()]).toEqual([]);
  expect(disk.size).toBe(0);
  expect(mapbox.calls).toEqual([]);
  await tap("Skip");
  expect(app.getPathname()).toBe("/");
});

test("deleting all data also forgets where the map was left", async () => {
  const mapCamera = { lat: 47.09, lon: 17.9, zoom: 15 };
  seedRecords({ settings: { mapCamera } });
  await open("/");
  await tap(/^More/);
  await deleteAll();
  await tap("Skip");
  await tap("Zoom in");
  await wait(1000);
  expect(storedRecords().settings.mapCamera.lon).toBeCloseTo(19.05, 1);
});

test("deleting all data also clears the search", async () => {
  await open("/");
  await type("Search statues", "kermit");
  await tap(/^More/);
  await deleteAll();
  await tap("Skip");
  expect(screen.getByLabelText("Search statues")).toHaveDisplayValue("");
});

describe("with a Mapbox token, deleting all data", () => {
  beforeEach(() => void (process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.test"));
  afterEach(() => void delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

  test("clears the cache of viewed tiles", async () => {
    await open("/more");
    await deleteAll();
    expect(mapbox.calls).toContainEqual(["clearData", undefined]);
  });

  test("goes ahead when that cache won't clear, and says so", async () => {
    const library = jest.requireMock("@rnmapbox/maps");
    jest.spyOn(library, "clearData").mockRejectedValueOnce(new Error("RNMBXModule.clearError"));
    installFormatOne();
    await open("/more");
    await deleteAll();
    expect(screen.getByText("Couldn't clear the map's cache")).toBeOnTheScreen();
    expect([storedRecords().finds, disk.size]).toEqual([{}, 0]);
  });
});

test("an interrupted deletion is finished at the next launch", async () => {
  installFormatOne();
  await open("/more");
  failDisk((operation) => operation === "delete");
  await deleteAll();
  expect(screen.getByText(/Couldn't delete all your data/)).toBeVisible();
  failDisk();
  await launch("/finds");
  expect(await screen.findByText(ONBOARDING)).toBeVisible();
  expect([storedRecords().finds, disk.size]).toEqual([{}, 0]);
});

test("export, delete all and restore give back identical records and photo bytes", async () => {
  installFormatOne();
  await open("/statue/kermit");
  await logFind({ note: "New", photos: [picture("a"), picture("b")] });
  expect([...excludedUris]).toEqual(Platform.OS === "ios" ? [documentUri("photos")] : []);
  await open("/more");
  const before = { records: storedRecords(), photos: photoBytes() };
  const { bytes, name, mimeType } = await exportData();
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^statue-hunt-.*\.zip$/),
    "application/zip",
  ]);
  await deleteAll();

  await open("/more");
  // An export holds no position, so the map stays where it is on this device.
  before.records.settings.mapCamera = storedRecords().settings.mapCamera;
  expect(await restoreFrom(bytes)).toContain(
    "New to this device: 4 finds, 5 photos, 2 walks, 3 badges.",
  );
  expect(screen.getByText("Your export has been restored.")).toBeVisible();
  expect({ records: storedRecords(), photos: photoBytes() }).toEqual(before);

  pickDocument(bytes);
  await tap("Restore from export");
  expect(await screen.findByText(/nothing that this device lacks/)).toBeVisible();
  expect(cachedFiles()).toEqual([]);
});

test("a cut-off file, a full disk and a failed share each say so and change nothing", async () => {
  await open("/more");
  const before = new Map(stored);
  pickDocument(formatOne.zip.subarray(0, 4000));
  await tap("Restore from export");
  expect(await screen.findByText(/incomplete or damaged/)).toBeVisible();

  failDisk((operation) => operation === "write" && storedPhotos().length === 2);
  await restoreFrom(formatOne.zip);
  expect(screen.getByText(/Couldn't restore your data. This device is out of space/)).toBeVisible();
  expect(lastAnnounced()).toMatch(/Couldn't restore your data/);

  failDisk((operation) => operation === "write");
  await tap("Export my data");
  expect(
    await screen.findByText(/Couldn't export your data. This device is out of space/),
  ).toBeVisible();
  expect([stored, storedPhotos(), cachedFiles(), shared]).toEqual([before, [], [], []]);

  failDisk();
  failSharing();
  await tap("Export my data");
  expect(await screen.findByText(/Couldn't hand the export to another app/)).toBeVisible();
});

test("photos show, export and delete after an update has moved the app's folder", async () => {
  await open("/statue/kermit");
  await logFind({ photos: [picture("a")] });
  const [path] = storedPhotos();
  moveDocuments("file:///moved/documents");

  await open("/statue/kermit");
  await tap("View photo 1");
  const shown = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  expect(shown).toContain(`file:///moved/documents/${path}`);
  await open("/more");
  expect((await exportData()).photos).toEqual(Object.fromEntries(photoBytes()));
  await open("/statue/kermit/log");
  await tap("Delete find");
  await answerDialog("Delete");
  await wait();
  expect([...disk.keys()]).toEqual([]);
});

test("a truncated find is reported, kept aside and exported, and the others open", async () => {
  installFormatOne();
  const text = stored.get(WORM_KEY).slice(0, 110);
  stored.set(WORM_KEY, text);
  await launch("/more");
  expect(screen.getByText(/1 record can't be read \(Chief Worm\)/)).toBeVisible();
  await tap("Continue");

  expect(screen.getByText(/1 damaged record/)).toBeVisible();
  const { manifest, photos } = await exportData();
  expect(manifest.damaged).toEqual([{ key: WORM_KEY, text }]);
  expect(manifest.finds).toHaveLength(2);
  expect(photos).toEqual(Object.fromEntries(formatOne.photos));
});

test("the photos of a damaged find are restored, seen and deleted", async () => {
  installFormatOne();
  stored.set(WORM_KEY, "{");
  await launch("/more");
  await tap("Continue");
  const { bytes } = await exportData();
  await deleteAll();

  await open("/finds");
  await tap(/^More/);
  await restoreFrom(bytes);
  await tap(/^My Finds/);
  expect(screen.getByText("Recovered photos (2)")).toBeVisible();
  await tap("Remove photo 1");
  await answerDialog("Delete");
  expect(await screen.findByText("Recovered photos (1)")).toBeVisible();
  expect(storedPhotos()).toHaveLength(2);
});

test("a photo whose file is missing says so, until a restore brings it back", async () => {
  installFormatOne();
  disk.delete(documentUri(formatOne.records.finds["chief-worm"].photos[0].fileUri));
  await launch("/finds");
  expect(screen.getByText("Photo missing")).toBeVisible();
  await tap(/^More/);
  await restoreFrom(formatOne.zip);
  await tap(/^My Finds/);
  expect(screen.queryByText("Photo missing")).toBeNull();
});

test("Expo's own decoder refuses records that were not saved as UTF-8", async () => {
  expect(() => new TextDecoder("windows-1250")).toThrow("Unknown encoding");
  await open("/more");
  pickDocument(
    zipSync({ "records.json": Uint8Array.from(Buffer.from('["F\xF5kukac"]', "latin1")) }),
  );
  await tap("Restore from export");
  expect(screen.getByText(/was not saved as UTF-8/)).toBeVisible();

  const withMark = Uint8Array.of(0xef, 0xbb, 0xbf, ...unzipSync(formatOne.zip)["records.json"]);
  await restoreFrom(zipSync({ "records.json": withMark }));
  expect(storedRecords().finds["chief-worm"].note).toBe(formatOne.records.finds["chief-worm"].note);
});

if (Platform.OS === "android")
  test("Android's oversized file is refused uncopied", async () => {
    await open("/more");
    failDisk((operation) => operation === "write");
    pickDocument(formatOne.zip, 5e9);
    await tap("Restore from export");
    expect(screen.getByText(/over the limit of 4.0 GB/)).toBeVisible();
    expect(cachedFiles()).toEqual([]);
  });

test("a reminder leads to an export, which keeps the screen awake and is remembered", async () => {
  seedRecords({ finds: ["chief-worm", "diver", "sad-tank", "ushanka"] });
  await open("/finds");
  expect(screen.queryByText(/not exported/)).toBeNull();
  seedRecords({ finds: [{ statueId: "rubiks-cube", photos: [photoOf("rubiks-cube", 1)] }] });
  await open("/finds");
  expect(screen.getByText("5 finds not exported")).toBeVisible();

  const awakeAtWrites = new Set();
  failDisk((operation) => void (operation === "write" && awakeAtWrites.add(isKeptAwake())));
  await tap("Export now");
  await answerDialog("Not yet");
  expect(await screen.findByText("Nothing was exported.")).toBeVisible();
  expect(screen.queryByText(/^Last export: /)).toBeNull();
  await tap("Export my data");
  await answerDialog("I saved it");
  expect(await screen.findByText(/^Last export: .* No find is newer/)).toBeVisible();
  expect([[...awakeAtWrites], isKeptAwake()]).toEqual([[true], false]);

  await open("/statue/kermit");
  await logFind();
  await open("/more");
  expect(screen.getByText(/^Last export: .* 1 find new or changed since/)).toBeVisible();
});

test("a reminder that was put off stays away", async () => {
  seedRecords({ finds: ["chief-worm", "diver", "sad-tank", "ushanka", "kermit"] });
  await open("/finds");
  await tap("Not now");
  await open("/finds");
  expect(screen.queryByText(/not exported/)).toBeNull();
  await tap(/^More/);
  expect(screen.getByText("No export yet of your 5 finds.")).toBeVisible();
});

test("a failed read, or data from a newer version, gets a message and is left untouched", async () => {
  installFormatOne();
  failStorage((operation) => operation === "read");
  await launch("/finds");
  expect(screen.getByText("Couldn't read your finds")).toBeVisible();
  expect([...stored]).toEqual(formatOne.entries);

  failStorage((operation, key) => operation === "read" && key === WORM_KEY);
  await tap("Try again");
  await tap("Continue");
  expect(screen.getByText("Sad Tank")).toBeVisible();
  expect(stored.get(WORM_KEY)).toBe(new Map(formatOne.entries).get(WORM_KEY));

  failStorage();
  stored.set("hunt/schemaVersion", "3");
  const before = new Map(stored);
  await launch("/finds");
  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  expect([stored, photoBytes()]).toEqual([before, formatOne.photos]);
});

test("a full disk keeps the editor open and awards no badge, and Save works afterwards", async () => {
  const app = await open("/statue/kermit/log");
  await type("Note", "Not lost");
  await choosePhotos([picture("a")]);
  failStorage((operation, key) => operation === "write" && key.includes("/find/"));
  await tap("Save");
  expect(screen.getByText(/out of space/)).toBeVisible();
  expect(app.getPathname()).toBe("/statue/kermit/log");
  expect(storedRecords().badges).toEqual({});

  failStorage();
  await tap("Save");
  expect(screen.getByText("Badge earned: First find")).toBeVisible();
  expect(storedRecords().finds.kermit).toMatchObject({
    note: "Not lost",
    photos: [{ fileUri: storedPhotos()[0] }],
  });
});

test("discarding an edit whose save failed keeps the photo that it removed", async () => {
  installFormatOne();
  await open("/statue/chief-worm");
  await tap("Edit my find");
  await tap("Remove photo 1");
  failStorage((operation, key) => operation === "write" && key === WORM_KEY);
  await tap("Save");
  await tap("Back");
  await answerDialog("Discard");
  await wait();
  expect(photoBytes()).toEqual(formatOne.photos);
});

test("on iOS a long find stays long enough to be replaced in one step", async () => {
  seedRecords({ finds: [{ statueId: "kermit", note: "x".repeat(1500) }] });
  await open("/statue/kermit/log");
  await type("Note", "Short");
  await tap("Save");
  expect(stored.get("hunt/find/kermit").length > 1024).toBe(Platform.OS === "ios");
  await open("/statue/kermit");
  expect(screen.getByText("Short")).toBeVisible();
});

test("a launch clears the copies that a crash left in the caches", async () => {
  for (const folder of ["ImagePicker", "DocumentPicker", "Outbox"])
    putFile(`file:///cache/${folder}/copy`, [1]);
  await open("/more");
  expect(cachedFiles()).toEqual([]);
});

test("a new catalogue that renames one statue and drops another keeps both finds", async () => {
  installFormatOne();
  stored.set(WORM_KEY, stored.get(WORM_KEY).replace("Chief Worm", "Its earlier name"));
  await launch("/finds");
  expect(storedRecords().settings.catalogVersion).not.toBe(
    formatOne.records.settings.catalogVersion,
  );
  expect([storedRecords().finds, photoBytes()]).toEqual([
    formatOne.records.finds,
    formatOne.photos,
  ]);
  expect(screen.getByText("Chief Worm")).toBeVisible();
  expect(screen.getByText("Archived")).toBeVisible();
  await tap(/^A dropped statue/);
  expect(screen.getByText("Still mine")).toBeVisible();
});
