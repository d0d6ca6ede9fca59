import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { ALL_STATUES, changeChoices, readLink } from "../src/planner/choices";
import { exactTour } from "../src/planner/exactTour";
import { titleFor, titleProblem, withKeptWalk, withNewWalk } from "../src/planner/madeWalks";
import { searchedTour } from "../src/planner/searchedTour";
import { minutesFor } from "../src/walks/pace";

const seeded = { seed: 20270109, numRuns: 100 };

/** Points on a street grid 3 km wide. The first is the start. */
const problems = (maxStops) =>
  fc
    .record({
      points: fc.array(fc.tuple(fc.noBias(fc.nat(3000)), fc.noBias(fc.nat(3000))), {
        minLength: 1,
        maxLength: maxStops + 1,
        size: "max",
      }),
      minutes: fc.constantFrom(30, 60, 120, 240, Infinity),
      back: fc.boolean(),
    })
    .map(({ points, minutes, back }) => ({
      distances: points.map(([x, y]) => points.map(([u, v]) => Math.abs(x - u) + Math.abs(y - v))),
      back,
      fits: (metres, stopCount) => minutesFor(metres, stopCount) <= minutes,
    }));

const lengthOf = ({ distances, back }, stops) =>
  [...stops, ...(back ? [0] : [])].reduce(
    (sum, to, at) => sum + distances[stops[at - 1] ?? 0][to],
    0,
  );

/** Tries every order of every choice of stops. */
function bruteForce(problem, stops = []) {
  const metres = lengthOf(problem, stops);
  const here = problem.fits(metres, stops.length) ? [[stops.length, metres]] : [];
  const further = problem.distances.flatMap((_, next) =>
    next === 0 || stops.includes(next) ? [] : bruteForce(problem, [...stops, next]),
  );
  return [...here, ...further].sort((a, b) => b[0] - a[0] || a[1] - b[1]).slice(0, 1);
}

describe.each([
  ["exactTour", exactTour, 10],
  ["searchedTour", searchedTour, 64],
])("%s", (_name, solve, maxStops) => {
  test("equals brute force on small cases", async () => {
    await fc.assert(
      fc.property(problems(7), (problem) => {
        const { stops } = solve(problem);
        expect([[stops.length, lengthOf(problem, stops)]]).toEqual(bruteForce(problem));
      }),
      seeded,
    );
  });

  test("never runs over the time, visits no stop twice, and always gives the same walk", async () => {
    await fc.assert(
      fc.property(problems(maxStops), (problem) => {
        const { stops, metres } = solve(problem);
        expect(metres).toBe(lengthOf(problem, stops));
        expect(problem.fits(metres, stops.length)).toBe(true);
        expect(new Set([0, ...stops]).size).toBe(stops.length + 1);
        expect(solve(problem).stops).toEqual(stops);
      }),
      seeded,
    );
  });
});

describe("a link to the planner", () => {
  const defaults = { ...ALL_STATUES, minutes: 60, back: false, stepFree: false };

  test("sets the choices", () => {
    expect(
      readLink({ minutes: "120", back: "1", nosteps: "1", from: "parliament" }, ALL_STATUES),
    ).toEqual({
      choices: { ...ALL_STATUES, minutes: 120, back: true, stepFree: true },
      placeId: "parliament",
    });
  });

  test.each([[""], ["0"], ["-60"], ["1e9"], ["NaN"], ["yes"], [["30", "60"]]])(
    "with %j for every value falls back to the defaults",
    (bad) => {
      const query = { minutes: bad, back: bad, nosteps: bad, list: bad, other: bad };
      expect(readLink(query, ALL_STATUES).choices).toEqual(defaults);
    },
  );

  test("to the list has no time limit, until the list is put aside", () => {
    const { choices } = readLink({ list: "1" }, ALL_STATUES);
    expect(choices).toEqual({ ...defaults, myList: true, minutes: null });
    expect(changeChoices(choices, { myList: false })).toEqual(defaults);
  });
});

describe("made walks", () => {
  test("are named after their choices and the district of most stops", () => {
    const choices = { ...ALL_STATUES, minutes: 60, back: true, categories: ["FAIRY_TALE"] };
    const districts = ["District VII", "District V", "District V"];
    expect(titleFor(choices, districts)).toBe("1 h Fairy Tale loop around District V");
    expect(titleFor({ ...choices, myList: true }, districts)).toBe("My list around District V");
  });

  test("that were not kept give way to the next, unless one is being walked", () => {
    const before = { a: { kept: true }, b: { kept: false }, c: { kept: false } };
    expect(Object.keys(withNewWalk(before, { id: "d" }))).toEqual(["a", "d"]);
    expect(Object.keys(withNewWalk(before, { id: "d" }, "c"))).toEqual(["a", "c", "d"]);
  });

  test("take any text of up to 60 characters as a name, and are kept once named", () => {
    const typed = ' <b>Zoë & "Mum"</b> 🐸 ';
    expect([typed, "🐸".repeat(60)].map(titleProblem)).toEqual([null, null]);
    expect(titleProblem(" \n")).toBe("Give the walk a name.");
    expect(titleProblem("x".repeat(61))).toBe("Keep it to 60 characters. This has 61.");
    expect(withKeptWalk({ a: { kept: false } }, "a", "now", typed)).toEqual({
      a: { kept: true, title: typed.trim(), updatedAt: "now" },
    });
  });
});
