import places from "@statue-hunt/catalogue/data/places.json";
import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import { statueById } from "@/catalogue/statues";
import { madeWalkOf } from "../../../core/test/support/records";
import { launch, open, screen, tap, type, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { failStorage } from "../support/fakes/asyncStorage";
import { denyLocation, moveTo } from "../support/fakes/location";
import { shared } from "../support/fakes/sharing";
import { logFind } from "../support/finds";
import { seedRecords, storedRecords } from "../support/records";

const deakSquare = places.find(({ id }) => id === "deak-square");
const shows = (words) => expect(screen.getByText(words)).toBeVisible();
const madeWalks = () => Object.values(storedRecords().madeWalks);
const plannedTitles = () =>
  screen
    .queryAllByLabelText(/^Drop /)
    .map(({ props }) => props.accessibilityLabel.slice("Drop ".length));

/** Guidance takes one far fix for a jump of GPS, and believes a second beside it. */
async function walkTo(point) {
  await moveTo(offsetPoint(point, 2, 0));
  await wait(1000);
  await moveTo(point);
}

test("a 1 h loop from Deák tér outlasts a restart, passes over a missing statue and leads back", async () => {
  await moveTo(deakSquare);
  await open("/walks");
  await tap(/^Make me a walk,/);
  await tap("End where I start");
  shows(/^5 stops · 2\.\d km · 5\d min$/);
  await tap("Start walk");
  const [{ title, stopIds }] = madeWalks();
  const stops = stopIds.map((id) => statueById.get(id));

  for (const [index, statue] of stops.entries()) {
    if (index === 2) {
      await launch("/");
      await tap(new RegExp(`^Return to walk: ${title}`));
    }
    await walkTo(statue);
    shows(`Look for ${statue.title}`);
    if (index === 3) await tap("Couldn't find it");
    else await logFind();
  }
  shows("Back to the start");
  shows(/^[\d.]+ k?m to walk/);
  await walkTo(deakSquare);
  shows("You have arrived");
  await tap("Finish");
  shows("4 of 5 found");

  const { finds, missed, badges } = storedRecords();
  expect(Object.keys(finds).sort()).toEqual(stopIds.filter((id) => id !== stopIds[3]).sort());
  expect(Object.keys(missed)).toEqual([stopIds[3]]);
  expect(Object.keys(badges)).toEqual(["first-find"]);

  await tap("Export GPX");
  const [, lat, lon] = /<trkpt lat="(.*?)" lon="(.*?)"/.exec(
    Buffer.from(shared[0].bytes).toString(),
  );
  expect([Number(lat), Number(lon)]).toEqual([
    expect.closeTo(stops[0].lat, 3),
    expect.closeTo(stops[0].lon, 3),
  ]);
});

test("the map's filters are in force, and the walk follows each choice but not a wobble of GPS", async () => {
  seedRecords({ settings: { filterCategories: ["FAIRY_TALE"] } });
  await moveTo(deakSquare);
  await open("/plan?minutes=30&back=1");
  shows(/^The nearest is \d+ min away: try 1 h/);
  expect(screen.queryByLabelText("Start walk")).toBeNull();
  await tap("Try 1 h");
  expect(plannedTitles()).toEqual(["Pinocchio"]);

  await tap("Fairy Tale only: remove");
  const before = plannedTitles();
  await wait(1000);
  expect(screen.getByLabelText(`1 h, ${before.length} stops`)).toBeChecked();
  expect(storedRecords().settings.filterCategories).toEqual(["FAIRY_TALE"]);
  await tap(`Drop ${before[1]}`);
  expect(plannedTitles()).not.toContain(before[1]);
  await tap(`Put back ${before[1]}`);
  expect(plannedTitles()).toEqual(before);

  await moveTo(offsetPoint(deakSquare, 30, 0));
  await tap("Keep for later");
  expect(madeWalks()[0].start).toEqual({ lat: deakSquare.lat, lon: deakSquare.lon, name: null });
});

test("a bad link far from the statues plans an hour from Deák tér, or from a chosen place", async () => {
  await moveTo({ lat: 51.5, lon: -0.12 });
  await open("/plan?minutes=-5&back=maybe&from=constructor");
  expect(screen.getByLabelText(/^1 h/)).toBeChecked();
  expect(screen.getByLabelText("End where I start")).not.toBeChecked();
  shows(/^You are out of walking reach/);
  await tap("From Deák Ferenc tér: choose the start");
  await type("Search stations and places", "vac sta");
  await tap(/^Vác Station/);
  expect(plannedTitles()).toEqual(["Morzsa the Dog and Mother Hen", "Slingshot", "Maria Theresa"]);
});

test("starred statues are put in order, and one that cannot be walked to is named", async () => {
  denyLocation();
  seedRecords({ starred: ["dead-squirrel", "seoul-franz-liszt"] });
  await open("/statue/kermit");
  await tap("Add Kermit the Frog to my list");
  await launch("/walks");
  await tap("Walk my list, 3 statues");
  expect(plannedTitles()).toEqual(["Kermit the Frog", "Dead Squirrel"]);
  expect(screen.getByLabelText(/^Franz Liszt.*Can't be walked to/)).toBeVisible();
});

test("a walk that was not kept gives way to the next, and a kept one stays", async () => {
  denyLocation();
  await open("/plan?minutes=30");
  await tap("Keep for later");
  await launch("/plan?minutes=60");
  await tap("Start walk");
  await launch("/plan?minutes=120");
  await tap("Start walk");
  await answerDialog("Cancel");
  await wait();
  expect(madeWalks().map(({ choices }) => choices.minutes)).toEqual([30, 60]);
  await tap("Start walk");
  await answerDialog("Switch walks");
  await wait();
  expect(madeWalks().map(({ choices }) => choices.minutes)).toEqual([30, 120]);
  expect(Object.keys(storedRecords().walks)).toEqual([madeWalks()[1].id]);
});

test("a walk is renamed in the user's own words, and deleted after a question", async () => {
  const name = '<b>Zoë</b> & "Mum" 🐸';
  seedRecords({ madeWalks: [madeWalkOf({ stopIds: ["kermit", "axe"], kept: false })] });
  await open("/walks");
  await tap(/^My walk,/);
  await tap("Rename");
  await type("Name", " ");
  await tap("Save name");
  shows("Give the walk a name.");
  await type("Name", name);
  failStorage((operation) => operation === "write");
  await tap("Save name");
  shows(/^Couldn't save the walk/);
  failStorage();
  await tap("Save name");
  shows(name);
  expect(madeWalks()).toMatchObject([{ title: name, kept: true }]);

  await tap("Delete");
  expect((await answerDialog("Delete walk")).message).toContain(name);
  await wait();
  expect(madeWalks()).toEqual([]);
  expect(screen.getByLabelText(/^Make me a walk,/)).toBeVisible();
});

test("a walk whose statues have all gone can still be deleted", async () => {
  seedRecords({ madeWalks: [madeWalkOf({ stopIds: ["dracula", "no-longer-listed"] })] });
  await open("/walks");
  await tap("Delete My walk");
  expect(madeWalks()).toEqual([]);
});

test("a walk that cannot be saved says so, and stays on the screen", async () => {
  denyLocation();
  await open("/plan");
  const before = plannedTitles();
  failStorage((operation) => operation === "write");
  await tap("Start walk");
  shows(/^Couldn't save the walk\. This device is out of space/);
  expect([plannedTitles(), madeWalks()]).toEqual([before, []]);
});

test("'Couldn't find it' is dated, can be undone, and is cleared by a find", async () => {
  await open("/statue/kermit");
  await tap("Couldn't find it");
  shows(/^Couldn't find it on \d+ \w+ \d{4}$/);
  await tap(/^Undo/);
  expect(storedRecords().missed).toEqual({});
  await tap("Couldn't find it");
  await logFind();
  expect(storedRecords().missed).toEqual({});
});

test("with no location, a town whose station has no path is planned from a place that has", async () => {
  denyLocation();
  const { lat, lon } = statueById.get("veszprem-erno-guard");
  seedRecords({ settings: { mapCamera: { lat, lon, zoom: 14 } } });
  await open("/plan");
  shows(/^3 stops · /);
});
