import { readFileSync } from "node:fs";
import { readFormat } from "../../../packages/core/test/support/formats";
import { expectAccessible } from "../support/accessibility";
import { button, open, openTab, tap, text } from "../support/app";
import { choosePhotos, logFind, noteField, picture, saveFind } from "../support/finds";
import {
  seedRecords,
  seedStorage,
  storedFiles,
  storedPhotos,
  storedRecords,
} from "../support/records";
import { expect, test } from "../support/test";

const formatOne = readFormat(1, "packages/core");
const ONBOARDING = "Tiny statues, hidden in plain sight";

const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("hunt/")));

async function pickExport(page, bytes) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Restore from export");
  const file = { name: "export.zip", mimeType: "application/zip", buffer: Buffer.from(bytes) };
  await (await chooser).setFiles(file);
}

async function restoreFrom(page, bytes) {
  await pickExport(page, bytes);
  await tap(page, "Restore");
  await expect(text(page, "Your export has been restored.")).toBeVisible();
}

async function deleteAll(page) {
  await tap(page, "Delete all my data");
  await tap(page, "Continue");
  await tap(page, "Delete everything");
  await expect(text(page, ONBOARDING)).toBeVisible();
}

test("check 12: deleting all data leaves no record or photo, and shows onboarding", async ({
  page,
}) => {
  await open(page, "/statue/chief-worm");
  await logFind(page, { note: "Soon gone", photos: [picture()] });
  await page.goto("/more");
  expect(Object.keys(await storedPhotos(page))).toHaveLength(1);

  await deleteAll(page);
  expect(await storedFiles(page)).toEqual({});
  await expect(page).toHaveURL("/");
  expect(
    (await storedKeys(page)).filter((key) => !/settings|schemaVersion|logId/.test(key)),
  ).toEqual([]);
  await page.reload();
  await tap(page, "Skip");
  await openTab(page, "My Finds");
  await expect(text(page, "No finds yet. Open the map and start hunting.")).toBeVisible();
});

test("export, delete all and restore give back identical records and photo bytes", async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 780 });
  await open(page, "/more");
  await pickExport(page, formatOne.zip.subarray(0, 4000));
  await expect(text(page, /incomplete or damaged/)).toBeInViewport({ ratio: 1 });
  await restoreFrom(page, formatOne.zip);
  expect((await storedRecords(page)).finds).toEqual(formatOne.records.finds);
  await page.goto("/statue/kermit");
  await logFind(page, { note: "Új 🐸", photos: [picture(40), picture(200)] });

  await page.goto("/more");
  const download = page.waitForEvent("download");
  await tap(page, "Export my data");
  const zip = readFileSync(await (await download).path());
  const everything = async () => {
    const { settings, ...records } = await storedRecords(page);
    return { records, filter: settings.filterCategories, photos: await storedPhotos(page) };
  };
  const before = await everything();
  expect(Object.keys(before.photos)).toHaveLength(5);

  await deleteAll(page);
  await tap(page, "Skip");
  await openTab(page, "More");
  await restoreFrom(page, zip);
  expect(await everything()).toEqual(before);
  await pickExport(page, zip);
  await expect(text(page, /nothing that this device lacks/)).toBeVisible();
  await expectAccessible(page);
});

test("two tabs editing one find lose nothing, and each shows the other's save", async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  for (const tab of [page, other]) {
    await open(tab, "/statue/chief-worm");
    await tap(tab, "Mark as found");
    await expect(noteField(tab)).toBeVisible();
  }
  for (const [index, tab] of [page, other].entries()) {
    await noteField(tab).fill(`From tab ${index + 1}`);
    await choosePhotos(tab, [picture(index * 200)]);
    await expect(button(tab, "View photo 1")).toBeVisible();
  }
  await saveFind(page);
  await expect.poll(async () => (await storedRecords(other)).finds).toHaveProperty("chief-worm");
  await other.reload();
  await expect(noteField(other)).toHaveValue(/From tab 2/);
  await saveFind(other);

  for (const tab of [other, page]) {
    await expect(text(tab, /From tab 1\s+From tab 2/)).toBeVisible();
    await expect(button(tab, "View photo 2")).toBeVisible();
  }
  expect(Object.keys(await storedPhotos(page))).toHaveLength(2);
});

test("deleting all data empties the other tabs too", async ({ page, context }) => {
  const mapCamera = { lat: 47.0912, lon: 17.9087, zoom: 15 };
  await seedRecords(page, {
    finds: [{ statueId: "kermit", note: "Private" }],
    settings: { mapCamera },
  });
  await open(page, "/more");
  const [map, form] = [await context.newPage(), await context.newPage()];
  await map.goto("/");
  await expect(button(map, "Zoom in")).toBeVisible();
  await form.goto("/statue/kermit/log");
  await noteField(form).fill("Private too");

  await deleteAll(page);
  for (const tab of [map, form]) await expect(text(tab, ONBOARDING)).toBeVisible();
  await expect(form).toHaveURL("/");
  await tap(map, "Skip");
  await tap(map, "Zoom in");
  await expect
    .poll(async () => (await storedRecords(page)).settings.mapCamera?.lon)
    .toBeGreaterThan(19);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Private");
});

test("a browser that refuses to keep the finds is reported from the first one", async ({
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  await seedRecords(page, { finds: ["kermit"] });
  await open(page, "/finds");
  await expect(text(page, /has not agreed to keep your finds/)).toBeVisible();
  await expectAccessible(page);
  await Promise.all([page.waitForEvent("download"), tap(page, "Export now")]);
  await expect(text(page, /is saved somewhere other/)).toBeInViewport({ ratio: 1 });
  await expect(text(page, /^Last export: .* No find is newer/)).toBeVisible();
  await openTab(page, "My Finds");
  await expect(button(page, "Export now")).toBeHidden();
});

test("a full store keeps the editor open, and a save asks for persistent storage", async ({
  page,
}) => {
  await open(page, "/statue/chief-worm/log");
  await noteField(page).fill("Not lost");
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
    let filler = "";
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(step));
        filler += "x".repeat(step);
      } catch {
        // The next, smaller step may still fit.
      }
    }
  });
  await tap(page, "Save");
  await expect(text(page, /out of space/)).toBeVisible();
  expect((await storedRecords(page)).badges).toEqual({});

  await page.evaluate(() => localStorage.removeItem("filler"));
  await saveFind(page);
  expect((await storedRecords(page)).finds["chief-worm"].note).toBe("Not lost");
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("a damaged find is reported, and the rest of format 1 opens", async ({ page }) => {
  await seedStorage(page, [...formatOne.entries, ["hunt/find/chief-worm", '{"statueId":"chi']]);
  await page.goto("/finds");
  await expect(text(page, /1 record can't be read \(Chief Worm\)/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Continue");
  await expect(text(page, "Sad Tank")).toBeVisible();
  await expect(text(page, "A dropped statue")).toBeVisible();
});
