import districts from "@statue-hunt/catalogue/data/districts.json";
import statues from "@statue-hunt/catalogue/data/statues.json";
import { distanceMetres, offsetPoint } from "@statue-hunt/core/geo/sphere";
import { act, fireEvent, within } from "@testing-library/react-native";
import { BackHandler, Linking, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launch, open, screen, settle, tap, type, wait } from "../support/app";
import { denyLocation, moveTo } from "../support/fakes/location";
import { logFind } from "../support/finds";
import { seedRecords, storedRecords } from "../support/records";

const statue = (id) => statues.find((each) => each.id === id);
const counter = (shown) => screen.getByText(`${shown} of ${statues.length} shown`);
const sheet = (name) => screen.queryByLabelText(name, { exact: true });

/** The titles on pins, and how many statues all the markers stand for. */
function markers() {
  const labels = (pattern) =>
    screen
      .queryAllByLabelText(pattern)
      .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
  const titles = labels(/, (not )?found(, Removed\/Stolen|, on my list)*$/).map(
    (label) => label.split(",")[0],
  );
  const grouped = labels(/^\d+ statues(, zoom| on one)/).reduce(
    (sum, label) => sum + parseInt(label),
    0,
  );
  return { titles, total: titles.length + grouped };
}

async function chooseDistrict(name) {
  await tap(/^Districts/);
  await tap(name);
  await tap(/^Show \d+ statue/);
}

async function searchAndPick(query, title) {
  await type("Search statues", query);
  await tap(new RegExp(`^${title}, .* · `));
}

async function pressEnter() {
  fireEvent(screen.getByLabelText("Search statues"), "submitEditing");
  await settle();
}

const listRows = () => within(screen.getByLabelText("Statues")).getAllByLabelText(/ · /);

test("check 2: a category and a district filter the pins, and outlast a restart", async () => {
  const wanted = statues.filter(
    (s) => s.category === "FAIRY_TALE" && s.districtId === "budapest-1",
  );
  function expectFiltered() {
    expect(counter(wanted.length)).toBeVisible();
    expect(markers().total).toBe(wanted.length);
    expect(wanted.map((s) => s.title)).toEqual(expect.arrayContaining(markers().titles));
  }
  await open();
  expect(counter(statues.length)).toBeVisible();
  await tap(/^Fairy Tale, /);
  await chooseDistrict(/^District I · /);
  expectFiltered();

  await launch();
  expectFiltered();
  expect(screen.getByLabelText(`Fairy Tale, ${wanted.length} statues`)).toBeChecked();
});

test("a district off screen comes into view, and the camera outlasts a restart", async () => {
  await open();
  await chooseDistrict(/^Veszprém, /);
  expect(markers().total).toBe(3);
  await tap("Clear filters");
  await launch();
  expect(markers().total).toBe(3);
});

test("the picker chooses a whole group, and shows progress", async () => {
  seedRecords({ finds: ["veszprem-leonora"] });
  await open();
  await tap("Districts");
  await tap("Countryside, all");
  expect(screen.getByLabelText("Veszprém, 3 statues, 1/3 found")).toBeChecked();
  expect(counter(statues.filter((s) => s.regionType === "COUNTRYSIDE").length)).toBeVisible();
});

test("a stored district that has left the catalogue no longer filters", async () => {
  seedRecords({ settings: { filterDistricts: ["atlantis"] } });
  await open();
  expect(counter(statues.length)).toBeVisible();
});

test("the picker knows Buda from Pest, and the names that visitors use", async () => {
  const inBuda = districts.filter(({ bank }) => bank === "Buda").map(({ id }) => id);
  await open();
  await tap("Districts");
  expect(screen.getByLabelText(/^District VII · Jewish Quarter, Pest, /)).toBeVisible();
  await tap("Buda, all");
  expect(screen.getByLabelText(/^District I · Castle District, Buda, /)).toBeChecked();
  await tap(/^Show \d+ statues/);
  expect(screen.getByLabelText("Districts: Buda")).toBeVisible();
  expect(counter(statues.filter((s) => inBuda.includes(s.districtId)).length)).toBeVisible();
});

test("Remove the filters goes on to the result that they hid, and Enter takes no worse one", async () => {
  await open();
  await tap(/^History, /);
  await type("Search statues", "kermit the frog on liberty square");
  expect(await screen.findByText("Your filters hide Kermit the Frog")).toBeVisible();
  await pressEnter();
  expect(sheet("Details")).toBeNull();
  await tap("Remove the filters");
  expect(sheet("Kermit the Frog")).toBeVisible();
  expect(counter(statues.length)).toBeVisible();
});

test("choosing a result ends the search, so Nearest not found looks at every statue again", async () => {
  seedRecords({ finds: ["chief-worm"] });
  await moveTo(statue("chief-worm"));
  await open();
  await searchAndPick("worm", "Chief Worm");
  expect(screen.getByLabelText("Search statues")).toHaveDisplayValue("");
  await tap("Close");
  await tap("Nearest not found");
  expect(screen.getByText(/^2\d\d m$/)).toBeVisible();
});

test("a place brings the map there, and its list stays until it is closed", async () => {
  seedRecords({ settings: { mapCamera: { lat: 47.43, lon: 19.26, zoom: 14 } } });
  await open();
  await type("Search statues", "liberty square");
  await pressEnter();
  const near = within(await screen.findByLabelText("Liberty Square", { exact: true }));
  expect(distanceMetres(storedRecords().settings.mapCamera, statue("kermit"))).toBeLessThan(600);
  expect(near.getAllByLabelText(/ m · /).at(-1)).toHaveTextContent(/Removed\/Stolen/);
  await tap(/^Kermit the Frog, \d+ m · /);
  expect(sheet("Take me there")).toBeVisible();
  await tap("Close");
  expect(sheet("Liberty Square")).toBeVisible();
  await tap("Close");
  expect(sheet("Make me a walk")).toBeVisible();
});

test("an area shows only its statues, for as long as its sheet is open", async () => {
  await open();
  await type("Search statues", "veszprem");
  await tap("Veszprém, 3 statues");
  expect(markers().total).toBe(3);
  expect(within(sheet("Veszprém")).getAllByLabelText(/ · Veszprém/)).toHaveLength(3);
  expect(counter(3)).toBeVisible();
  await tap("Close");
  expect(counter(statues.length)).toBeVisible();
});

test("during a search the list keeps the order of relevance, and its rows warn", async () => {
  await moveTo(statue("chief-worm"));
  await open();
  await tap("Show as list");
  await type("Search statues", "harry houdini worm");
  expect(await screen.findByText("Best match first")).toBeVisible();
  expect(listRows()[0]).toHaveTextContent(/^Harry Houdini.* km.*Indoors$/);
  await type("Search statues", "susu");
  expect(listRows()[0]).toHaveTextContent(/May be gone$/);
});

test("Take me there is the sheet's main action", async () => {
  const app = await open();
  await searchAndPick("garfield", "Garfield");
  await tap("Take me there");
  expect(app.getPathname()).toBe("/statue/garfield/go");
});

test("stars from the sheet and the list make My list, which the map can show alone", async () => {
  await moveTo(statue("sad-tank"));
  await open();
  await tap("My list");
  expect(screen.getByText("Your list is empty")).toBeVisible();
  await tap("Show the other statues");
  await searchAndPick("garfield", "Garfield");
  await tap("Add Garfield to my list");
  await tap("Close");
  await tap("Show as list");
  await tap("Add Sad Tank to my list");
  await tap("Show as map");
  await tap("My list");
  await launch();
  expect(counter(2)).toBeVisible();
  expect(markers().titles.sort()).toEqual(["Garfield", "Sad Tank"]);
});

test("Nearest not found passes over a statue that the user could not find", async () => {
  seedRecords({ missed: ["sad-tank"] });
  await moveTo(statue("sad-tank"));
  await open();
  await tap("Nearest not found");
  expect(sheet("Rubik's Cube")).toBeVisible();
});

test("a double tap on Nearest not found does not press the sheet that opens, but zooms twice", async () => {
  seedRecords({ settings: { mapCamera: { lat: 47.5, lon: 19.04, zoom: 12 } } });
  await moveTo(statue("sad-tank"));
  const app = await open();
  await tap("Zoom in");
  await tap("Zoom in", 200);
  await wait(1000);
  expect(storedRecords().settings.mapCamera.zoom).toBeCloseTo(14);
  await tap("Nearest not found");
  await tap("Take me there", 200);
  expect(app.getPathname()).toBe("/");
});

if (Platform.OS === "android")
  test("Back closes the list, then the sheet, and only then leaves", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    const pressBack = () =>
      act(async () => listen.mock.calls.toReversed().some(([, handle]) => handle()));
    await open();
    await searchAndPick("garfield", "Garfield");
    await tap("Show as list");
    await pressBack();
    expect(sheet("Garfield")).toBeVisible();
    await pressBack();
    expect(sheet("Garfield")).toBeNull();
    expect(await pressBack()).toBe(false);
  });

test("the legend says what the guide map leaves out", async () => {
  await open();
  await tap("Legend");
  expect(screen.getByText("It shows main streets and walking paths only.")).toBeVisible();
});

test("a fix that comes after the user has moved on takes the map nowhere", async () => {
  await open();
  await tap("Nearest not found");
  expect(screen.getByText("Waiting for GPS")).toBeVisible();
  await searchAndPick("garfield", "Garfield");
  expect(screen.queryByText("Waiting for GPS")).toBeNull();
  await moveTo(statue("sad-tank"));
  expect(sheet("Garfield")).toBeVisible();
});

test("a first start in another town opens there, even if location comes only at a later launch", async () => {
  await open();
  await moveTo(statue("veszprem-leonora"));
  await launch();
  expect(markers().total).toBe(3);
});

test("a map that the user has moved stays where it was left", async () => {
  const mapCamera = { lat: 47.5, lon: 19.04, zoom: 14 };
  seedRecords({ settings: { mapCamera } });
  await moveTo(statue("veszprem-leonora"));
  await open();
  expect(storedRecords().settings.mapCamera).toEqual(mapCamera);
});

test("statues on one spot are offered together, and each opens its own details", async () => {
  const app = await open();
  await searchAndPick("axe", "The Axe");
  await tap("Close");
  await tap("2 statues on one spot, choose one");
  await tap(/^Ushanka, .*Removed\/Stolen$/);
  await tap("Details");
  expect(app.getPathname()).toBe("/statue/ushanka");
});

test("the sheet closes when dragged down, and opens the details when dragged up", async () => {
  async function drag(translationY) {
    await act(async () => fireGestureHandler(getByGestureTestId("sheet-drag"), [{ translationY }]));
    await wait(50);
  }
  const app = await open();
  await searchAndPick("garfeild", "Garfield");
  await drag(20);
  expect(sheet("Details")).toBeVisible();
  await drag(120);
  expect(sheet("Details")).toBeNull();
  await tap(/^Garfield.*, not found$/);
  await drag(-120);
  expect(app.getPathname()).toBe("/statue/garfield");
});

test("the list and Nearest not found start from the user's position", async () => {
  seedRecords({ finds: ["sad-tank"] });
  await moveTo(offsetPoint(statue("sad-tank"), 0, 20));
  await open();
  await tap("Nearest not found");
  expect(within(sheet("Rubik's Cube")).getByText(/^9\d m$/)).toBeVisible();
  await tap("Show as list");
  const rows = listRows();
  expect(rows[0]).toHaveTextContent(/Sad Tank20 m · History · District I · Found/);
  expect(rows[1]).toHaveTextContent(/Rubik's Cube/);
});

test("with location denied, locating explains and Nearest not found uses the map's centre", async () => {
  denyLocation();
  const { lat, lon } = statue("garfield");
  seedRecords({ settings: { mapCamera: { lat, lon, zoom: 15 } } });
  await open();
  await tap("Show my position");
  expect(screen.getByLabelText("Settings")).toBeVisible();
  await tap("Nearest not found");
  expect(sheet(statue("garfield").title)).toBeVisible();
});

test("View on map shows a statue that the filters hide, from any tab", async () => {
  seedRecords({ finds: ["kermit"], settings: { filterCategories: ["HISTORY"] } });
  const app = await open("/finds");
  await tap(/^Kermit/);
  await tap("View on map");
  expect(app.getPathname()).toBe("/");
  expect(markers().titles).toContain("Kermit the Frog");
});

test("walking directions go to the maps app, or show the coordinates", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity"));
  await open("/statue/chief-worm");
  await tap("Open in walking directions");
  const host = Platform.OS === "ios" ? "maps.apple.com" : "www.google.com";
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(`^https://${host}/.*=47.502405,19.03992&`),
  );
  expect(screen.getByText("47.502405,19.03992")).toBeVisible();
});

test("the main job: filter, log a find, finish a walk, and lose nothing at a restart", async () => {
  await open();
  await tap(/^Fairy Tale, /);
  await chooseDistrict(/^District I · /);
  await tap("Zoom in");
  await tap("Chief Worm, Fairy Tale, not found");
  await tap("Details");
  await logFind({ note: "Wearing a scarf" });
  await tap("Back");

  await tap("Walks");
  await tap(/Veszprém/);
  await tap("Start walk");
  for (let stop = 0; stop < 3; stop++) await logFind();
  expect(storedRecords().walks.veszprem.state).toBe("COMPLETED");

  await launch();
  expect(screen.getByLabelText("Chief Worm, Fairy Tale, found")).toBeVisible();
  await launch("/statue/chief-worm");
  expect(screen.getByText("Wearing a scarf")).toBeVisible();
  await launch("/walk/veszprem");
  expect(screen.getByText("Completed")).toBeVisible();
});
