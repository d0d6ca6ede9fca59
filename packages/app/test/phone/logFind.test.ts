import { router } from "expo-router";
import { act, fireEvent } from "expo-router/testing-library";
import {
  DeviceEventEmitter,
  Image,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from "react-native";
import { statueById } from "@/catalogue/statues";
import { press, launch, open, screen, settle, tap, type, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { setAppState } from "../support/fakes/appState";
import { failStorage } from "../support/fakes/asyncStorage";
import { breakCamera, denyCamera, onShutter, runningCameras } from "../support/fakes/camera";
import { pickDate } from "../support/fakes/datePicker";
import {
  cachedFiles,
  disk,
  documentUri,
  failDisk,
  storedPhotos,
} from "../support/fakes/fileSystem";
import { putPicture, readPicture, unreleasedImages } from "../support/fakes/imageManipulator";
import { dieBehindPicker, pickerOptions, refuseGallery } from "../support/fakes/imagePicker";
import { moveTo } from "../support/fakes/location";
import { setOnline } from "../support/fakes/network";
import { choosePhotos, logFind, picture, takePhoto } from "../support/finds";
import { photoOf, seedRecords, storedRecords } from "../support/records";
import { lastAnnounced } from "../support/screenReader";

const WORM = statueById.get("chief-worm");
const DETAIL = "/statue/chief-worm";
const FORM = `${DETAIL}/log`;

const saved = () => storedRecords().finds[WORM.id];
const savedPictures = () => saved().photos.map(({ fileUri }) => readPicture(documentUri(fileUri)));
const thumbnails = () => screen.queryAllByLabelText(/^View photo/);
const note = () => screen.getByLabelText("Note");

function seedFind(photoCount, fields = {}) {
  const photos = Array.from({ length: photoCount }, (_, serial) => photoOf(WORM.id, serial));
  seedRecords({
    finds: [{ statueId: WORM.id, note: "Old note", photos, ...fields }],
    badges: [{ badgeId: "first-find", earnedAt: "2024-05-04T12:00:00.000Z" }],
  });
}

async function openForm(button = "Mark as found") {
  const app = await open(DETAIL);
  await tap(button);
  return app;
}

describe("acceptance", () => {
  beforeEach(() => seedRecords({ settings: { mapCamera: { ...WORM, zoom: 18 } } }));

  test("check 3: a first find ticks the pin, fills My Finds and earns a badge", async () => {
    await open();
    await tap("Chief Worm, Fairy Tale, not found");
    await tap("Details");
    await logFind({ note: "On the railing" });
    expect(screen.getByText("Badge earned: First find")).toBeVisible();
    expect(screen.getByText("On the railing")).toBeVisible();

    await tap("Back");
    expect(await screen.findByLabelText("Chief Worm, Fairy Tale, found")).toBeVisible();
    await tap("My Finds");
    expect(screen.getByLabelText(/^Chief Worm, \d/)).toBeVisible();
  });

  test("check 4: a camera photo shows on the statue's page, also with no network", async () => {
    seedFind(0);
    await openForm("Edit my find");
    await takePhoto();
    expect(runningCameras()).toBe(0);
    await tap("Save");
    expect(thumbnails()).toHaveLength(1);

    await setOnline(false);
    await open(DETAIL);
    const { uri } = thumbnails()[0].findByType(Image).props.source;
    expect(readPicture(uri).name).toBe("shot");
    expect(saved().photos).toMatchObject([{ source: "CAMERA", width: 1536, height: 2048 }]);
    expect(cachedFiles()).toEqual([]);
  });

  test("check 5: at ten photos both add buttons are disabled", async () => {
    seedFind(8);
    await openForm("Edit my find");
    await choosePhotos([picture("ninth"), picture("tenth"), picture("eleventh")]);
    expect(pickerOptions().selectionLimit).toBe(2);
    expect(thumbnails()).toHaveLength(10);
    expect(screen.getByText("Limit of 10 photos")).toBeVisible();
    expect(screen.getByText(/^1 more did not fit/)).toBeVisible();
    expect(screen.getByLabelText("Take photo")).toBeDisabled();
    expect(screen.getByLabelText("Choose from gallery")).toBeDisabled();
    expect(cachedFiles()).toEqual([]);

    await tap("Remove photo 1");
    expect(screen.queryByText("Limit of 10 photos")).toBeNull();
    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("check 6: deleting a find clears the pin and its files, and keeps the badge", async () => {
    seedFind(2);
    await open();
    await tap("Chief Worm, Fairy Tale, found");
    await tap("Details");
    await tap("Edit my find");
    await tap("Delete find");
    await answerDialog("Cancel");
    expect(storedPhotos()).toHaveLength(2);

    await tap("Delete find");
    expect((await answerDialog("Delete")).message).toContain("Chief Worm and its 2 photos");
    await wait();
    expect(storedPhotos()).toEqual([]);
    await tap("Back");
    expect(await screen.findByLabelText("Chief Worm, Fairy Tale, not found")).toBeVisible();
    await tap("Badges");
    expect(screen.getByLabelText(/^First find\. Earned 4 May 2024/)).toBeVisible();
  });
});

describe("leaving", () => {
  const guardedScreen = () => screen.UNSAFE_getAllByProps({ preventNativeDismiss: true })[0];
  const systemBack = () =>
    Platform.OS === "android"
      ? DeviceEventEmitter.emit("hardwareBackPress")
      : guardedScreen().props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });

  test.each([
    ["the header's Back", () => press(screen.getByLabelText("Back"))],
    ["the hardware button or the swipe", systemBack],
    ["a jump to the map", () => router.dismissTo("/")],
  ])("%s asks first, and Discard leaves the find as it was", async (_way, leave) => {
    seedFind(1);
    const app = await openForm("Edit my find");
    const before = { find: saved(), files: storedPhotos() };
    await type("Note", "New note");
    await tap("Remove photo 1");
    await choosePhotos([picture("new")]);

    await act(async () => leave());
    await answerDialog("Keep editing");
    expect(note()).toHaveDisplayValue("New note");

    await act(async () => leave());
    await answerDialog("Discard");
    await wait();
    expect(app.getPathname()).not.toBe(FORM);
    expect({ find: saved(), files: storedPhotos() }).toEqual(before);
    expect((await launch()).getPathname()).toBe("/");
  });

  test("a change that was undone neither asks nor leaves anything behind", async () => {
    const app = await openForm();
    await choosePhotos([picture("undone")]);
    await tap("Remove photo 1");
    await tap("Back");
    expect(app.getPathname()).toBe(DETAIL);
    expect(storedPhotos()).toEqual([]);
    expect((await launch()).getPathname()).toBe("/");
  });
});

describe("a restart", () => {
  test.each([
    ["with a picture chosen", [picture("chosen")], ["staged", "chosen"]],
    ["with none", null, ["staged"]],
  ])("behind the picker, %s, brings the draft back", async (_case, pending, names) => {
    await openForm();
    await type("Note", "Half written");
    await takePhoto(picture("staged"));
    dieBehindPicker(pending);
    await tap("Choose from gallery");
    expect(screen.getByLabelText("Save")).toBeDisabled();

    const app = await launch();
    await wait();
    expect(app.getPathname()).toBe(FORM);
    expect(note()).toHaveDisplayValue("Half written");
    expect(screen.getByText("Your unsaved changes are back.")).toBeVisible();
    expect(saved()).toBeUndefined();
    await tap("Save");
    expect(savedPictures().map(({ name }) => name)).toEqual(names);
    expect((await launch()).getPathname()).toBe("/");
  });

  test.each([
    ["the gallery was cancelled", () => tap("Choose from gallery")],
    ["a note was typed and cleared", () => type("Note", "x").then(() => type("Note", ""))],
  ])("after %s does not reopen the untouched form", async (_case, touch) => {
    await openForm();
    await touch();
    expect((await launch()).getPathname()).toBe("/");
  });

  test("in the middle of adding a photo leaves no tagged copy behind", async () => {
    putPicture("file:///cache/Camera/picture.jpg", picture("interrupted"));
    await open();
    expect(cachedFiles()).toEqual([]);
  });

  test("follows a link before a draft, and gives the chosen picture to no other statue", async () => {
    await openForm();
    dieBehindPicker([picture("chosen")]);
    await tap("Choose from gallery");

    const app = await launch("/statue/diver/log");
    expect(app.getPathname()).toBe("/statue/diver/log");
    expect(thumbnails()).toHaveLength(0);
    await act(async () => router.push(FORM));
    await settle();
    expect(thumbnails()).toHaveLength(1);
  });
});

describe("photos", () => {
  test("are redrawn without tags, never enlarged, and saved without a note", async () => {
    await open(DETAIL);
    await logFind({ photos: [picture("wide", 4032, 3024), picture("small", 640, 480)] });
    await open(DETAIL);
    expect(thumbnails()).toHaveLength(2);
    expect(savedPictures()).toEqual([
      { name: "wide", width: 2048, height: 1536, format: "jpeg", compress: 0.8 },
      { name: "small", width: 640, height: 480, format: "jpeg", compress: 0.8 },
    ]);
    expect(cachedFiles()).toEqual([]);
    expect(unreleasedImages()).toBe(0);

    await tap("View photo 2");
    expect(screen.getByText("Photo 2 of 2")).toBeVisible();
    await tap("Next photo");
    expect(screen.getByText("Photo 1 of 2")).toBeVisible();
  });

  test.each([
    ["read", picture("second", 0, 0), () => false, /such as HEIC/],
    [
      "read to its end",
      Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 1, 2),
      () => false,
      /Part of the file is missing/,
    ],
    [
      "copied",
      picture("second"),
      (step, uri) => step === "move" && readPicture(uri).name === "second",
      /out of space/,
    ],
  ])("one that cannot be %s costs only itself", async (_fault, second, diskFault, cause) => {
    await openForm();
    failDisk(diskFault);
    await choosePhotos([picture("first"), second, picture("third")]);
    expect(screen.getByText("Couldn't save photo")).toBeVisible();
    expect(screen.getByText(cause)).toBeVisible();
    expect([cachedFiles(), unreleasedImages()]).toEqual([[], 0]);
    await tap("Save");
    expect(savedPictures().map(({ name }) => name)).toEqual(["first", "third"]);
  });

  test("a refused source offers Settings, and the other source still works", async () => {
    await openForm();
    refuseGallery();
    await tap("Choose from gallery");
    expect(screen.getByText("Access to photos is off")).toBeVisible();
    expect(screen.getByLabelText("Settings")).toBeVisible();
    await takePhoto();

    denyCamera();
    await tap("Take photo");
    expect(screen.getByText("Camera access is off")).toBeVisible();
    expect(screen.getByLabelText("Settings")).toBeVisible();
    await choosePhotos([picture("chosen")]);
    expect(thumbnails()).toHaveLength(2);
  });

  test("one that fails the whole choice is named as the cause, with no way to Settings", async () => {
    await openForm();
    refuseGallery("Failed to read picked image");
    await tap("Choose from gallery");
    expect(screen.getByText(/^One picture could not be read/)).toBeVisible();
    expect(screen.queryByLabelText("Settings")).toBeNull();
  });

  test("are shown small until opened, and their thumbnails go with them", async () => {
    const shown = (scope) => readPicture(scope.findByType(Image).props.source.uri);
    await open(DETAIL);
    await logFind({ photos: [picture("tall")] });
    expect(shown(thumbnails()[0])).toMatchObject({ name: "tall", width: 352, height: 352 });
    await tap("View photo 1");
    expect(shown(screen.getByLabelText("Photo 1 of 1")).height).toBe(2048);

    await openForm("Edit my find");
    await tap("Remove photo 1");
    await tap("Save");
    expect([disk.size, unreleasedImages()]).toEqual([0, 0]);
  });

  test("the camera rests in the background, and says when it fails", async () => {
    await openForm();
    await tap("Take photo");
    await setAppState("background");
    expect(runningCameras()).toBe(0);
    await setAppState("active");
    onShutter(() => Promise.reject(new Error("Failed to capture image")));
    await tap("Shutter");
    expect(screen.getByText("Couldn't save photo")).toBeVisible();

    breakCamera();
    await tap("Take photo");
    expect(screen.getByText("The camera did not start")).toBeVisible();
    expect(runningCameras()).toBe(0);
  });
});

describe("Save", () => {
  test("that fails keeps the form, and works once there is room", async () => {
    await openForm();
    await type("Note", "Worth keeping");
    await choosePhotos([picture("kept")]);
    failStorage((operation) => operation === "write");
    await tap("Save");
    expect(screen.getByText(/^Couldn't save your find/)).toBeVisible();
    expect(lastAnnounced()).toMatch(/^Couldn't save your find/);
    expect(storedRecords().badges).toEqual({});

    failStorage();
    await tap("Save");
    expect(saved().note).toBe("Worth keeping");
    expect(savedPictures()).toMatchObject([{ name: "kept" }]);
  });

  test("tapped twice saves once and goes back one screen", async () => {
    const app = await open();
    await act(async () => router.push(DETAIL));
    await tap("Mark as found");
    await type("Note", "Once");
    const button = screen.getByLabelText("Save");
    await act(async () => [button, button].forEach((target) => press(target)));
    await wait();
    expect(app.getPathname()).toBe(DETAIL);
    expect(saved().note).toBe("Once");
  });

  test("refuses a note that is too long, without cutting it", async () => {
    await openForm();
    await type("Note", "🐛".repeat(2003));
    expect(note().props.maxLength).toBeUndefined();
    expect(screen.getByText("2,003/2,000")).toBeVisible();
    expect(screen.getByText("The note is 3 characters too long.")).toBeVisible();
    expect(lastAnnounced()).toBe("The note is 3 characters too long.");
    await tap("Save");
    expect(saved()).toBeUndefined();

    await type("Note", "x".repeat(2e6));
    expect(screen.getByText(/^That text was not added/)).toBeVisible();
    expect(note()).toHaveDisplayValue("🐛".repeat(2003));

    await type("Note", "🐛".repeat(2000));
    expect(screen.queryByText(/too long/)).toBeNull();
    await tap("Save");
    expect(saved().note).toBe("🐛".repeat(2000));
  });

  test("keeps the day chosen from a calendar that ends today", async () => {
    await openForm();
    const { value, maximumDate } = await pickDate("Date found", new Date(2024, 1, 29, 23, 30));
    expect(value.toDateString()).toBe(new Date().toDateString());
    expect(maximumDate.toDateString()).toBe(new Date().toDateString());
    await tap("Save");
    expect(saved().foundAt).toBe("2024-02-29");
  });

  test("records how near the user stood, however long the note took", async () => {
    await moveTo({ lat: WORM.lat + 0.00009, lon: WORM.lon });
    await openForm();
    await wait(120_000);
    await tap("Save");
    expect(saved().foundWithinMetres).toBe(10);
  });
});

test("Save rises above the keyboard, and the note scrolls into the room that is left", async () => {
  await open(FORM);
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const { instance, props } = frame.findByType(ScrollView);
  const laidOut = (layout) => ({ nativeEvent: { layout }, persist() {} });
  await act(async () => frame.props.onLayout(laidOut({ y: 68, height: 500 })));
  fireEvent(note(), "layout", laidOut({ y: 208 }));
  fireEvent(note(), "focus");

  const shown = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 308 } }));
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(260);
  props.onLayout();
  expect(instance.scrollTo).toHaveBeenLastCalledWith({ y: 200 });
});

test("a find that a restore took past the limits is edited without giving anything up", async () => {
  seedFind(13, { note: "x".repeat(2100) });
  await openForm("Edit my find");
  expect(screen.getByText("2,100/2,100")).toBeVisible();
  expect(screen.queryByText(/too long/)).toBeNull();
  expect(screen.getByText("Limit of 13 photos")).toBeVisible();

  await type("Note", "y".repeat(2100));
  await tap("Remove photo 1");
  await choosePhotos([picture("swapped in")]);
  await tap("Save");
  expect([saved().note, saved().photos.length]).toEqual(["y".repeat(2100), 13]);
});
