import { PNG } from "pngjs";
import { button, tap } from "./app";
import { expect } from "./test";

export const noteField = (page) => page.getByRole("textbox", { name: "Note" });

/** A small picture in one shade of grey, as a file to choose. */
export function picture(shade = 128) {
  const png = new PNG({ width: 64, height: 48 });
  png.data.fill(Buffer.from([shade, shade, shade, 255]));
  return { name: `${shade}.png`, mimeType: "image/png", buffer: PNG.sync.write(png) };
}

export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Choose from gallery");
  await (await chooser).setFiles(files);
}

export async function saveFind(page) {
  await tap(page, "Save");
  await expect(noteField(page)).toBeHidden();
}

/** From any screen that offers "Mark as found": fills the form, saves, and is back there. */
export async function logFind(page, { note = "", photos = [] } = {}) {
  await tap(page, "Mark as found");
  await noteField(page).fill(note);
  if (photos.length > 0) {
    await choosePhotos(page, photos);
    await expect(button(page, `View photo ${photos.length}`)).toBeVisible();
  }
  await saveFind(page);
}
