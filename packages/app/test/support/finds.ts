import { tap, type, wait } from "./app";
import { onShutter } from "./fakes/camera";
import { putPicture } from "./fakes/imageManipulator";
import { willChoose } from "./fakes/imagePicker";

/** A phone's photo, tagged with where it was taken. */
export const picture = (name, width = 3024, height = 4032) => ({ name, width, height, gps: true });

export async function choosePhotos(pictures) {
  willChoose(pictures);
  await tap("Choose from gallery");
}

export async function takePhoto(shot = picture("shot")) {
  onShutter(() => {
    const uri = "file:///cache/Camera/picture.jpg";
    putPicture(uri, shot);
    return { uri };
  });
  await tap("Take photo");
  await tap("Shutter");
}

/** From any screen that offers "Mark as found": fills the form, saves, and is back there. */
export async function logFind({ note = "", photos = [] } = {}) {
  await tap("Mark as found");
  await type("Note", note);
  if (photos.length > 0) await choosePhotos(photos);
  await tap("Save");
  await wait();
}
