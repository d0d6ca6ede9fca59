import networkJson from "@statue-hunt/catalogue/data/network.json";
import places from "@statue-hunt/catalogue/data/places.json";
import statues from "@statue-hunt/catalogue/data/statues.json";
import { CATEGORIES } from "@statue-hunt/core/catalogue/kinds";
import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import { adviseOn } from "@statue-hunt/core/planner/advice";
import { ALL_STATUES, WALK_MINUTES } from "@statue-hunt/core/planner/choices";
import { plannerFor } from "@statue-hunt/core/planner/planWalk";
import { readNetwork } from "@statue-hunt/core/routing/networkFile";
import { routeMadeWalk } from "@statue-hunt/core/walks/routedWalk";
import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";

const network = readNetwork(networkJson);
const statueById = new Map(statues.map((statue) => [statue.id, statue]));
const place = (id) => places.find((one) => one.id === id);
const deakSquare = place("deak-square");
const marked = (ids = []) => Object.fromEntries(ids.map((id) => [id, {}]));

function plan({ start = deakSquare, found, missed, starred, droppedIds = [], ...chosen }) {
  const choices = { ...ALL_STATUES, minutes: 60, back: false, stepFree: false, ...chosen };
  const marks = { finds: marked(found), missed: marked(missed), starred: marked(starred) };
  const result = plannerFor({ network, statues, marks, start, choices, droppedIds })(
    choices.minutes,
  );
  const why = Object.fromEntries(result.leftOut.map(({ statue, why }) => [statue.id, why]));
  return { ...result, choices, start, why };
}

test.each([
  [60, true, 5],
  [60, false, 6],
  [120, true, 10],
  [120, false, 12],
])(
  "%i min from Deák tér, back %p, comes within one of the best there is, %i",
  (minutes, back, best) => {
    expect(plan({ minutes, back }).stopIds.length).toBeGreaterThanOrEqual(best - 1);
  },
);

test("the walk that is shown keeps to the time, the filters and 'No steps'", async () => {
  const metres = fc.noBias(fc.integer({ min: -1500, max: 1500 }));
  const requests = fc.record({
    start: fc.tuple(metres, metres).map(([east, north]) => offsetPoint(deakSquare, east, north)),
    minutes: fc.constantFrom(...WALK_MINUTES),
    back: fc.boolean(),
    stepFree: fc.boolean(),
    categories: fc.subarray([...CATEGORIES]),
    found: fc.subarray([...statueById.keys()], { maxLength: 40 }),
  });
  await fc.assert(
    fc.property(requests, (request) => {
      const made = plan(request);
      const walk = routeMadeWalk(made, network, statueById);
      expect(walk.minutes).toBeLessThanOrEqual(request.minutes);
      expect(walk.lengthMetres).toBeCloseTo(
        made.legMetres.reduce((sum, leg) => sum + leg, 0),
        3,
      );
      expect(walk.hasSteps && request.stepFree).toBe(false);
      for (const id of made.stopIds) {
        expect(request.found).not.toContain(id);
        expect(request.categories.length ? request.categories : CATEGORIES).toContain(
          statueById.get(id).category,
        );
      }
    }),
    { seed: 20270109, numRuns: 150 },
  );
});

test("statues that are found, gone, private, missed, indoors or in doubt are left out", () => {
  const { why } = plan({ minutes: 240, found: ["kermit"], missed: ["axe"], droppedIds: ["diver"] });
  expect(why).toMatchObject({
    kermit: "found",
    axe: "missed",
    diver: "dropped",
    ushanka: "gone",
    "antal-dreher": "private",
    "harry-houdini": "indoors",
    "susu-dragon": "may-be-gone",
  });
});

test("my list is put in order, with those indoors or in doubt, and says what cannot be walked to", () => {
  const near = ["susu-dragon", "diver", "harry-houdini", "dead-squirrel"];
  const starred = [...near, "vac-slingshot", "seoul-franz-liszt", "dracula"];
  const { stopIds, why } = plan({
    myList: true,
    minutes: null,
    starred,
    start: place("new-york-cafe"),
  });
  expect(stopIds).toEqual(["diver", "harry-houdini", "susu-dragon", "dead-squirrel"]);
  expect(why).toEqual({
    "vac-slingshot": "no-way",
    "seoul-franz-liszt": "no-way",
    dracula: "gone",
  });
});

describe("when nothing fits", () => {
  function advice(request) {
    const made = plan(request);
    expect(made.stopIds).toEqual([]);
    return adviseOn(made, made.choices);
  }

  test("the advice names the least time that would", () => {
    const request = { minutes: 30, back: true, myList: true, starred: ["dead-squirrel"] };
    const { text, remedy } = advice(request);
    expect(text).toMatch(/^The nearest is \d\d min away: try \d h/);
    const enough = WALK_MINUTES.find((minutes) => plan({ ...request, minutes }).stopIds.length > 0);
    expect(remedy).toEqual({ minutes: enough });
  });

  test.each([
    [{ start: { lat: 51.5, lon: -0.12 } }, "None in walking reach", "other-start"],
    [{ districts: ["vac"] }, "None in walking reach", "other-start"],
    [{ myList: true }, "Your list is empty", ALL_STATUES],
    [{ myList: true, starred: ["axe"], found: ["axe"] }, "Nothing to look for", ALL_STATUES],
    [{ myList: true, starred: ["axe"], droppedIds: ["axe"] }, "No stops left", "put-back"],
  ])("%j is explained", (request, title, remedy) => {
    expect(advice(request)).toMatchObject({ title, remedy });
  });
});
