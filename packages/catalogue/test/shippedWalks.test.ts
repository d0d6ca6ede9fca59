import { describe, expect, test } from "bun:test";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import { withHeading } from "@statue-hunt/core/routing/directions";
import { wordSights, wordStep } from "@statue-hunt/core/routing/wording";
import statues from "../data/statues.json";
import walks from "../data/walks.json";
import { expectSoundLeg, measure } from "./support/measuredLeg";
import { legsOf } from "./support/shippedNetwork";

const statueById = new Map(statues.map((statue) => [statue.id, statue]));
const walkOf = (id) => walks.find((walk) => walk.id === id);
const metresOf = (parts) => parts.reduce((sum, part) => sum + part.lengthMetres, 0);
const stepsOf = (walk) => legsOf(walk).flatMap((leg) => leg.steps);

describe.each(walks.map((walk) => [walk.id, walk]))("%s", (_, walk) => {
  const steps = stepsOf(walk);
  const whole = measure(walk.routeGeoJson.coordinates);

  test("every step agrees with the line, both ways", () => {
    [...legsOf(walk), ...legsOf(walk, walk.stopIds.toReversed())].forEach(expectSoundLeg);
  });

  test("its line and its figures are those of its legs", () => {
    expect(whole.metres).toBeCloseTo(metresOf(steps), 1);
    expect(walk.lengthKm).toBeCloseTo(whole.metres / 1000, 1.9);
    walk.stops.forEach(({ atMetres }, index) =>
      expect(atMetres).toBeCloseTo(metresOf(legsOf(walk).slice(0, index)), 0),
    );
    expect(walk.estMinutes).toBe(Math.ceil(metresOf(steps) / 70) + 4 * walk.stops.length);
  });

  test("passes within 30 m of each stop, or within its pin's radius", () => {
    for (const { statueId, atMetres } of walk.stops) {
      const statue = statueById.get(statueId);
      const reach = Math.max(30, statue.accuracyMetres);
      expect(distanceMetres(whole.pointAt(atMetres), statue)).toBeLessThanOrEqual(reach);
    }
  });

  test("has at most one instruction per 100 m, besides setting out from each stop", () => {
    const onTheWay = steps.filter(({ turn }) => turn !== "depart");
    expect(onTheWay.length).toBeLessThanOrEqual(metresOf(steps) / 100);
  });

  test("names the street, or the one ahead, for at least 80% of its distance", () => {
    const named = steps.filter(({ street, leadsTo }) => street ?? leadsTo);
    expect(metresOf(named) / metresOf(steps)).toBeGreaterThanOrEqual(0.8);
  });

  test("never returns to a corner within one leg", () => {
    for (const { line } of legsOf(walk)) expect(new Set(line.map(String)).size).toBe(line.length);
  });

  test("warns of its steps and indoor stops", () => {
    if (steps.some(({ ground }) => ground === "steps")) expect(walk.hasSteps).toBe(true);
    const access = walk.stopIds.map((id) => statueById.get(id).access);
    expect(walk.hasIndoorStop).toBe(access.includes("indoors"));
  });

  test("names a square once on the way over it", () => {
    for (const leg of legsOf(walk))
      leg.steps.slice(1).forEach((step, index) => {
        if (step.street?.endsWith(" tér") && step.street === leg.steps[index].street)
          expect(wordStep(step)).not.toContain(step.street);
      });
  });
});

/** What a walk says at the corners within 20 m of a position. */
const saidAt = (walkId, lat, lon) =>
  legsOf(walkOf(walkId)).flatMap(({ line, steps }) =>
    steps
      .filter(({ turn }) => turn !== "depart")
      .filter(({ atMetres }) => distanceMetres(measure(line).pointAt(atMetres), { lat, lon }) < 20)
      .map(wordStep),
  );

test("a sidestep is both of its turns", () => {
  expect(saidAt("castle-district", 47.495346, 19.042252).join(". ")).toMatch(
    /left[^.]*(, then|\. Turn) right onto Ybl Miklós tér/,
  );
  expect(stepsOf(walkOf("city-centre")).map(wordStep)).toContain(
    "Turn left, then right onto Zrínyi utca",
  );
});

test("a turn is said even where the street keeps its name", () => {
  expect(saidAt("castle-district", 47.497662, 19.037864)).toEqual([
    expect.stringMatching(/^Turn right/),
  ]);
  const [, toYoda, fromYoda] = legsOf(walkOf("liberty-bridge"));
  expect(toYoda.steps.at(-1)).toMatchObject({ turn: "right", staysOn: true });
  expect(fromYoda.steps[1]).toMatchObject({ turn: "left", staysOn: true });
});

test("the way from the Axe sets out south-west", () => {
  const [leg] = legsOf(walkOf("city-centre"), ["axe", "kermit"]);
  expect(wordStep(leg.steps[0])).toStartWith("Head south-west");
});

test("passing Noah's Ark without stopping is a sharp left", () => {
  const [arrival, onward] = legsOf(walkOf("seventh-district")).slice(-2);
  const [first] = withHeading(onward, arrival.arrivalBearing).steps;
  expect(wordStep(first)).toBe("Turn sharp left onto István utca");
});

test("Kossuth Lajos tér is crossed with Parliament on the right", () => {
  const said = stepsOf(walkOf("city-centre")).map(wordStep);
  expect(said.filter((words) => words.includes("Kossuth Lajos tér"))).toHaveLength(1);
  expect(said).toContain("Turn right and cross the square, with Parliament on your right");
});

test("the castle walk climbs the Fisherman's Bastion, says so, and follows Tárnok utca", () => {
  const [climb] = legsOf(walkOf("castle-district"), ["chief-worm", "checkered-eared-rabbit"]);
  const streets = climb.steps.map((step) => step.street);
  expect(streets).toEqual(expect.arrayContaining(["Schulek Frigyes lépcső", "Tárnok utca"]));
  expect(wordSights(climb)).toStartWith("Past Fisherman's Bastion, Matthias Church");
});

test("the children's walk has no steps", () => {
  expect(walkOf("storybook-buda").hasSteps).toBe(false);
});
