import { describe, expect, test } from "bun:test";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import statues from "../data/statues.json";
import walks from "../data/walks.json";
import { cornerAt, cornersAlong, expectSoundDistances } from "./support/measuredWalk";

const statueById = new Map(statues.map((statue) => [statue.id, statue]));
const metresOf = (steps) => steps.reduce((sum, step) => sum + step.lengthMetres, 0);

describe.each(walks.map((walk) => [walk.id, walk]))("%s", (_, walk) => {
  const steps = walk.legs.flatMap((leg) => leg.steps);

  test("every distance agrees with the line", () => expectSoundDistances(walk));

  test("passes within 30 m of each stop, or within its pin's radius", () => {
    for (const { statueId, atMetres } of walk.stops) {
      const statue = statueById.get(statueId);
      const reach = Math.max(30, statue.accuracyMetres);
      expect(distanceMetres(cornerAt(walk, atMetres), statue)).toBeLessThanOrEqual(reach);
    }
  });

  test("has at most one instruction per 100 m", () => {
    expect(steps.length).toBeLessThanOrEqual(metresOf(steps) / 100);
  });

  test("names at least 80% of its distance", () => {
    const named = steps.filter(({ street, text }) => street !== null && text.includes(street));
    expect(metresOf(named) / metresOf(steps)).toBeGreaterThanOrEqual(0.8);
  });

  test("never returns to a corner within one leg", () => {
    walk.legs.forEach((_, index) => {
      const [from, to] = [walk.stops[index].atMetres, walk.stops[index + 1].atMetres];
      const corners = cornersAlong(walk).filter(({ atMetres }) => atMetres > from && atMetres < to);
      expect(new Set(corners.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(corners.length);
    });
  });

  test("allows a minute for each 70 m and four for each stop", () => {
    expect(walk.estMinutes).toBe(Math.ceil(metresOf(steps) / 70) + 4 * walk.stops.length);
  });

  test("warns of its steps and indoor stops", () => {
    if (steps.some(({ text }) => text.includes("the steps"))) expect(walk.hasSteps).toBe(true);
    const access = walk.stopIds.map((id) => statueById.get(id).access);
    expect(walk.hasIndoorStop).toBe(access.includes("indoors"));
  });
});

test("the castle walk climbs the Fisherman's Bastion and follows Tárnok utca", () => {
  const { legs } = walks.find(({ id }) => id === "castle-district");
  const streets = legs.flatMap((leg) => leg.steps).map((step) => step.street);
  expect(streets).toEqual(expect.arrayContaining(["Schulek Frigyes lépcső", "Tárnok utca"]));
});

test("the children's walk has no steps", () => {
  expect(walks.find(({ id }) => id === "storybook-buda").hasSteps).toBe(false);
});
