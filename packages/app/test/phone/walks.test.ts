import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import { markAt, trackOf } from "@statue-hunt/core/guidance/track";
import { route, scenicLeg } from "@statue-hunt/core/routing/route";
import { wordStep } from "@statue-hunt/core/routing/wording";
import { formatWalkingDistance } from "@statue-hunt/core/walks/wording";
import { router } from "expo-router";
import { act } from "expo-router/testing-library";
import { loadNetwork } from "@/catalogue/network";
import { statueById } from "@/catalogue/statues";
import { walks } from "@/catalogue/walks";
import { madeWalkOf, progressOf } from "../../../core/test/support/records";
import { launch, open, screen, settle, tap, type, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { setAppState } from "../support/fakes/appState";
import { denyLocation, locationUse, moveTo } from "../support/fakes/location";
import { failSharing, shared } from "../support/fakes/sharing";
import { logFind } from "../support/finds";
import { seedRecords, storedRecords } from "../support/records";

const DEAK = { lat: 47.4979, lon: 19.0547 };
const walkOf = (id) => walks.find((walk) => walk.id === id);
const [veszprem, castle, centre] = ["veszprem", "castle-district", "city-centre"].map(walkOf);
const [first, second, third] = veszprem.stopIds.map((id) => statueById.get(id));
const worm = statueById.get("chief-worm");

let network;
beforeEach(async () => void (network ??= await loadNetwork()));

const along = ({ line, routeGeoJson }, metres) =>
  markAt(trackOf({ line: line ?? routeGeoJson.coordinates }), metres);
const starting = (words) => new RegExp(`^${words}`);
const shows = (words) => expect(screen.getByText(words)).toBeVisible();
const leadsTo = ({ title }) => expect(screen.getByRole("heading", { name: title })).toBeVisible();
const stateOf = ({ id }) => storedRecords().walks[id]?.state;
const kmLeft = () => parseFloat(screen.getByText(/ km to walk/).props.children);

/** One fix, and the time that it takes for a lone one to be believed. */
async function turnUpAt(point, accuracy) {
  await moveTo(point, accuracy);
  await wait(11_000);
}

async function startWalk({ id }) {
  await open(`/walk/${id}`);
  await tap("Start walk");
}

/** Stands a few paces before each turn that is not hard on the last one, and expects to be told it. */
async function followTurns(leg) {
  const turns = leg.steps.filter(
    ({ atMetres }, index) =>
      leg.steps[index - 1]?.lengthMetres > 50 && atMetres < leg.lengthMetres - 120,
  );
  expect(turns).not.toEqual([]);
  for (const step of turns) {
    await turnUpAt(along(leg, step.atMetres - 30));
    await turnUpAt(along(leg, step.atMetres - 10));
    shows(wordStep(step));
  }
}

test("check 9: logging all three stops completes the walk and earns First walk", async () => {
  await open("/walks");
  await tap(starting(veszprem.title));
  await tap("Start walk");
  for (const [index, { title }] of [first, second, third].entries()) {
    await tap(/Show more$/);
    expect(screen.getByLabelText(`${index + 1}. ${title}, Next stop`)).toBeVisible();
    expect(screen.getByLabelText(`Radar for ${title}`)).toBeVisible();
    expect(screen.queryByLabelText("Finish")).toBeNull();
    await logFind();
  }
  shows("Completed");
  shows("First walk");
  expect(stateOf(veszprem)).toBe("COMPLETED");

  await launch("/badges");
  expect(screen.getByLabelText(/^First walk\. Earned/)).toBeVisible();
});

describe("Take me there", () => {
  test("leads from Deák tér street by street to Chief Worm, and gives way once it is logged", async () => {
    await moveTo(DEAK);
    const app = await open("/statue/chief-worm/go");
    const leg = route(network, DEAK, worm.id);
    expect(kmLeft()).toBeCloseTo(1.9, 0);
    await followTurns(leg);
    await turnUpAt(worm);
    shows("Look for Chief Worm");
    shows(worm.looksLike);
    await logFind();
    expect(app.getPathname()).toBe("/statue/chief-worm");
  });

  test("in another town it says how far, and names the station, the radar and the maps app", async () => {
    await moveTo(first);
    await open("/statue/chief-worm/go");
    shows(/^9\d\.\d km away$/);
    shows(/^Nearest station: Batthyány tér/);
    for (const label of ["Radar", "Open in walking directions"])
      expect(screen.getByLabelText(label)).toBeVisible();
  });

  test("with no position it starts from a station, and the active walk then resumes from the statue", async () => {
    denyLocation();
    await startWalk(castle);
    act(() => router.navigate("/statue/mekk-elek/go"));
    await tap("Start from a station or place");
    await type("Search stations and places", "Kelenföld");
    shows(/^No route starts from there/);
    await tap("Clear search");
    await tap(/^Déli pályaudvar/);
    await tap("Next step");
    expect(storedRecords().walks[castle.id].bookmark).toBeNull();
    await tap(/Show more$/);
    await tap("Start from a station or place");
    await tap(/^Batthyány tér, M2/);
    while (screen.queryByLabelText("Next step")) await tap("Next step");
    await tap("I'm there");
    await tap("End directions");

    expect(stateOf(castle)).toBe("ACTIVE");
    const { order } = storedRecords().walks[castle.id];
    const { lengthMetres } = route(network, "mekk-elek", order[0]);
    shows(new RegExp(`^Stop \\d of 6 · ${formatWalkingDistance(lengthMetres)}$`));
  });

  test("a link to a statue that has gone opens its page instead", async () => {
    const stolen = jest.replaceProperty(worm, "status", "STOLEN");
    const app = await open("/statue/chief-worm/go");
    expect(app.getPathname()).toBe("/statue/chief-worm");
    stolen.restore();
  });
});

describe("a walk fits the walker", () => {
  test("from Deák tér the castle walk begins over the Chain Bridge, which is counted", async () => {
    await moveTo(DEAK);
    await startWalk(castle);
    expect(kmLeft()).toBeGreaterThan(castle.lengthKm + 2);
    await tap(/Show more$/);
    shows(/[Cc]ross (the )?Chain Bridge/);
  });

  test("from there the city centre is walked from the other end, unless the walker says no", async () => {
    await moveTo(DEAK);
    await open("/walk/city-centre");
    shows("Walk it from the other end");
    await tap("Start walk");
    shows(/^Stop 10 of 10/);
    expect(kmLeft()).toBeLessThan(centre.lengthKm + 0.4);
    await tap(/Show more$/);
    await tap("Walk it in numbered order");
    await launch("/walk/city-centre");
    shows(/^Stop 1 of 10/);
  });

  test("after a ride to the far end, the other direction is offered", async () => {
    await moveTo(along(centre, 100));
    await startWalk(centre);
    await turnUpAt(DEAK);
    shows(/^Stop 1 of 10/);
    await tap("Walk it from the other end");
    shows(/^Stop 10 of 10/);
  });

  test("a skipped stop is left out of the distance", async () => {
    denyLocation();
    await startWalk(centre);
    await tap("Skip for now");
    expect(kmLeft()).toBeLessThan(centre.lengthKm - 0.5);
  });

  test.each([
    ["liberty-bridge", ["lisa-simpson", "franz-joseph", "yoda"], "franz-joseph", "swinging-vuk"],
    [
      "seventh-district",
      walkOf("seventh-district").stopIds.slice(0, -1),
      "theodor-herzl",
      "winnie-the-pooh",
    ],
  ])("%s goes straight past what is found", async (id, finds, fromId, toId) => {
    seedRecords({ finds });
    await moveTo(network.stops.get(fromId).at);
    await startWalk({ id });
    leadsTo(statueById.get(toId));
    shows(
      new RegExp(`^Stop .* · ${formatWalkingDistance(route(network, fromId, toId).lengthMetres)}$`),
    );
  });

  test("joining after stop 6 and logging 7 to 10 leads on from 6 down to 1", async () => {
    await moveTo(along(centre, centre.stops[6].atMetres - 200));
    await startWalk(centre);
    for (const id of centre.stopIds.slice(6)) {
      await turnUpAt(statueById.get(id));
      leadsTo(statueById.get(id));
      await logFind();
    }
    shows(/^Stop 6 of 10/);
    expect(storedRecords().walks[centre.id].order).toEqual(centre.stopIds.slice(0, 6).reverse());
  });

  test("in Veszprém its walk is first", async () => {
    await moveTo(first);
    await open("/walks");
    expect(screen.getAllByLabelText(/\d\/\d+ found$/)[0]).toHaveAccessibleName(
      starting(veszprem.title),
    );
  });

  test("Süsü is mentioned beside Kermit", async () => {
    await moveTo(statueById.get("kermit"));
    await startWalk(centre);
    await tap("Nearby: Süsü the Dragon");
    leadsTo({ title: "Süsü the Dragon" });
  });
});

test("a rough fix never arrives: it says where the walk starts, how far, and why", async () => {
  const walk = walkOf("storybook-buda");
  await moveTo(DEAK, 65);
  await startWalk(walk);
  shows(new RegExp(`^${walk.startsAt} · About 2\\.\\d km away$`));
  shows("Weak GPS signal");
  expect(screen.queryByText(/^Look for/)).toBeNull();
});

test("guidance hands over at the stop, ignores one wild fix, and points back from a detour", async () => {
  await moveTo(along(veszprem, 0));
  await startWalk(veszprem);
  shows(veszprem.stops[0].lookFor);
  shows(veszprem.stops[0].story);
  await logFind();
  const departure = wordStep(scenicLeg(network, veszprem.id, first.id, second.id).steps[0]);
  await moveTo(second);
  shows(departure);
  await moveTo(along(veszprem, 0));

  for (const metres of [109, 110]) await moveTo(offsetPoint(first, metres, 0));
  shows("Off route");
  await turnUpAt(along(veszprem, 0));
  shows(departure);

  await setAppState("background");
  expect(locationUse().positionWatches).toBe(0);
});

test("with no location the user steps through, and the step reached survives a restart", async () => {
  denyLocation();
  await startWalk(veszprem);
  await logFind();
  const { steps } = scenicLeg(network, veszprem.id, first.id, second.id);
  await tap("Next step");
  await launch("/");
  await tap(starting(`Return to walk: ${veszprem.title}`));
  for (const step of steps.slice(1)) {
    shows(wordStep(step));
    await tap(step === steps.at(-1) ? "I'm there" : "Next step");
  }
  shows(`Look for ${second.title}`);
});

test("a skipped stop is offered again, and one that cannot be found ends the outing uncompleted", async () => {
  denyLocation();
  seedRecords({ finds: [second.id] });
  await startWalk(veszprem);
  await tap("Skip for now");
  await logFind();
  await tap(`Go back for ${first.title}`);
  shows(/^Stop 1 of 3 · /);
  while (screen.queryByLabelText("Next step")) await tap("Next step");
  await tap("I'm there");
  await tap("Couldn't find it");
  shows("2 of 3 found");
  expect(storedRecords().walks.veszprem).toMatchObject({ state: "NOT_STARTED", bookmark: null });

  await tap("Look again");
  await logFind();
  expect(stateOf(veszprem)).toBe("COMPLETED");
});

test("a walk found beforehand moves on by itself, waits for Finish, and counts once", async () => {
  seedRecords({ finds: veszprem.stopIds });
  await moveTo(along(veszprem, 0));
  await startWalk(veszprem);
  await turnUpAt(along(veszprem, 150));
  shows(/^Stop 2 of 3/);
  await tap(/Show more$/);
  await tap(`1. ${first.title}, Found`);
  await tap("Go here next");
  shows(/^Stop 1 of 3/);
  jest.setSystemTime(Date.now() + 25 * 60_000);
  await tap("Finish");
  await tap("Walk it again");
  await tap(/Show more$/);
  await tap("Stop walk");
  await answerDialog("Keep walking");
  expect(stateOf(veszprem)).toBe("ACTIVE");
  await tap("Stop walk");
  await answerDialog("Stop walk");
  await settle();
  shows(new RegExp(`1 of ${walks.length} walks done`));
  shows("25 min");
});

test("a made walk has the same bar, guidance and summary, leads back, and earns no walk badge", async () => {
  const start = { ...offsetPoint(worm, -150, 100), name: "Hotel" };
  const made = madeWalkOf({ stopIds: [worm.id], start });
  seedRecords({ madeWalks: [made] });
  await moveTo(start);
  await startWalk(made);
  await turnUpAt(worm);
  await logFind();
  await launch("/");
  await tap(`Return to walk: ${made.title}, 1/1 found · Back to the start`);
  leadsTo({ title: "Back to Hotel" });
  await turnUpAt(start);
  shows("You're back at Hotel");
  await tap("Finish");
  shows("Completed");
  expect(Object.keys(storedRecords().badges)).toEqual(["first-find"]);
});

test("the buttons and questions promise only what will happen", async () => {
  const made = madeWalkOf({ stopIds: [worm.id], kept: false });
  const done = progressOf(veszprem.id, { state: "COMPLETED", completedAt: made.createdAt });
  seedRecords({
    finds: [first.id, second.id],
    madeWalks: [made],
    walks: [done, progressOf(made.id)],
  });
  await open("/walk/veszprem");
  await tap("Find the missing stop");
  expect((await answerDialog("Switch walks")).message).toContain("unless you keep it");
});

test("a double tap on Start walk opens nothing more, and one on Skip skips one stop", async () => {
  denyLocation();
  const app = await open("/walk/veszprem");
  await tap("Start walk");
  await tap("Mark as found", 200);
  expect(app.getPathname()).toBe("/walk/veszprem");
  await tap("Skip for now");
  await tap("Skip for now", 200);
  leadsTo(second);
});

test("starting another walk names the one being left, and puts the new one first", async () => {
  await open("/walk/castle-district");
  await tap("Start walk");
  await startWalk(veszprem);
  expect((await answerDialog("Switch walks")).message).toContain(castle.title);
  await wait();
  expect([stateOf(castle), stateOf(veszprem)]).toEqual(["NOT_STARTED", "ACTIVE"]);
  await launch("/walks");
  expect(screen.getAllByLabelText(/\d\/\d+ found$/)[0]).toHaveAccessibleName(
    starting(veszprem.title),
  );
});

test("a stolen stop keeps its number and is left out of the walk", async () => {
  const stolen = jest.replaceProperty(second, "status", "STOLEN");
  await startWalk(veszprem);
  await tap(/Show more$/);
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
  await tap("Export GPX");
  expect(shared).toMatchObject([{ name: "veszprem.gpx", mimeType: "application/gpx+xml" }]);
  failSharing();
  await tap("Export GPX");
  shows("Couldn't share the GPX file");
});
