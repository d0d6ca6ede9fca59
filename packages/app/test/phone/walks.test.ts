import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import { markAt, trackOf } from "@statue-hunt/core/guidance/track";
import { statueById } from "@/catalogue/statues";
import { walkById, walks } from "@/catalogue/walks";
import { launch, open, screen, tap, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { setAppState } from "../support/fakes/appState";
import { denyLocation, locationUse, moveTo } from "../support/fakes/location";
import { failSharing, shared } from "../support/fakes/sharing";
import { logFind } from "../support/finds";
import { seedRecords, storedRecords } from "../support/records";

const veszprem = walkById.get("veszprem");
const castle = walkById.get("castle-district");
const [first, second, third] = veszprem.stopIds.map((id) => statueById.get(id));
const along = (metres) => markAt(trackOf(veszprem), metres);
const starting = (words) => new RegExp(`^${words}`);
const shows = (words) => expect(screen.getByText(words)).toBeVisible();
const stateOf = async ({ id }) => (await storedRecords()).walks[id]?.state;

/** Lets the parts of a page that mount after its first paint appear. */
const paint = () => wait(100);

async function startVeszprem() {
  const app = await open("/walk/veszprem");
  await tap("Start walk");
  await paint();
  return app;
}

test("check 9: logging all three stops completes the walk and earns First walk", async () => {
  await open("/walks");
  await paint();
  await tap(starting(veszprem.title));
  await tap("Start walk");
  await paint();
  for (const [index, { title }] of [first, second, third].entries()) {
    expect(screen.getByLabelText(`${index + 1}. ${title}, Next stop`)).toBeVisible();
    expect(screen.getByLabelText(`Radar for ${title}`)).toBeVisible();
    expect(screen.queryByLabelText("Finish")).toBeNull();
    await logFind();
  }
  shows("Completed");
  shows("First walk");
  expect(await stateOf(veszprem)).toBe("COMPLETED");

  await launch("/badges");
  await paint();
  expect(screen.getByLabelText(/^First walk\. Earned/)).toBeVisible();
});

test("guidance leads to the start, hands over at the stop, and points back from a detour", async () => {
  await moveTo(offsetPoint(first, 0, -900));
  await startVeszprem();
  shows("Head north to the start");

  await moveTo(along(0));
  shows(veszprem.stops[0].lookFor);
  await logFind();
  shows(veszprem.legs[0].steps[0].text);

  const aside = offsetPoint(first, 0, -120);
  await moveTo(aside);
  await moveTo(aside);
  shows("Off route");
  await moveTo(along(0));
  expect(screen.queryByText("Off route")).toBeNull();

  await setAppState("background");
  expect(locationUse().positionWatches).toBe(0);
});

test("joining midway offers the stop ahead, and the skipped one comes round at the end", async () => {
  await moveTo(along(veszprem.stops[1].atMetres - 100));
  await startVeszprem();
  await tap(`Go to stop 2 instead: ${second.title}`);
  expect(screen.getByLabelText(`1. ${first.title}, Skipped for now`)).toBeVisible();
  await logFind();
  await logFind();
  shows(/^Stop 1 of 3 · .* back$/);
  expect(await stateOf(veszprem)).toBe("ACTIVE");
});

test("with no location the user steps through, and the Map tab leads back after a restart", async () => {
  denyLocation();
  await startVeszprem();
  await logFind();
  await launch("/");
  await tap(starting(`Return to walk: ${veszprem.title}`));
  for (const { text } of veszprem.legs[0].steps) {
    shows(text);
    await tap("Next step");
  }
  shows(`Look for ${second.title}`);
  await tap("Skip for now");
  shows(veszprem.legs[1].steps[0].text);
});

test("a walk found beforehand moves on by itself, waits for Finish, and counts once", async () => {
  await seedRecords({ finds: veszprem.stopIds });
  await moveTo(along(0));
  await startVeszprem();
  await moveTo(along(150));
  await wait();
  shows(/^Stop 2 of 3/);
  await tap("Finish");
  await tap("Walk it again");
  await tap("Stop walk");
  shows(new RegExp(`1 of ${walks.length} walks done`));
});

test("starting another walk names the one being left, and puts the new one first", async () => {
  await open("/walk/castle-district");
  await tap("Start walk");
  await startVeszprem();
  expect((await answerDialog("Switch walks")).message).toContain(castle.title);
  await wait();
  expect([await stateOf(castle), await stateOf(veszprem)]).toEqual(["NOT_STARTED", "ACTIVE"]);
  await launch("/walks");
  expect(screen.getAllByLabelText(/\d\/\d+ found$/)[0]).toHaveAccessibleName(
    starting(veszprem.title),
  );
});

test("a stolen stop keeps its number and is left out of the walk", async () => {
  const stolen = jest.replaceProperty(second, "status", "STOLEN");
  await startVeszprem();
  expect(screen.getByLabelText(`2. ${second.title}, Removed/Stolen`)).toBeVisible();
  shows("0/2");
  await logFind();
  shows(/^Stop 3 of 3/);
  await logFind();
  shows("Completed");
  stolen.restore();
});

test("the route goes to the share sheet as GPX, and a failure says so", async () => {
  await open("/walk/veszprem");
  await paint();
  await tap("Export GPX");
  expect(shared).toMatchObject([{ name: "veszprem.gpx", mimeType: "application/gpx+xml" }]);
  failSharing();
  await tap("Export GPX");
  shows("Couldn't share the GPX file");
});
