import { expect } from "bun:test";
import { distanceMetres, toPoint } from "@statue-hunt/core/geo/sphere";

/** Each corner of a walk's line, with how far along it is. */
export function cornersAlong(walk) {
  let atMetres = 0;
  return walk.routeGeoJson.coordinates.map(toPoint).map((point, index, points) => {
    atMetres += distanceMetres(points[index - 1] ?? point, point);
    return { ...point, atMetres };
  });
}

export const cornerAt = (walk, atMetres) =>
  cornersAlong(walk).find((corner) => Math.abs(corner.atMetres - atMetres) < 0.06);

const expectNear = (actual, wanted) => expect(Math.abs(actual - wanted)).toBeLessThan(0.2);

/** Steps cover each leg end to end, both ways, and every distance agrees with the line. */
export function expectSoundDistances(walk) {
  const length = cornersAlong(walk).at(-1).atMetres;
  expect(Math.abs(walk.lengthKm * 1000 - length)).toBeLessThan(5.1);
  expect(walk.stops[0].atMetres).toBe(0);
  expectNear(walk.stops.at(-1).atMetres, length);
  expect(walk.legs).toHaveLength(walk.stops.length - 1);

  walk.legs.forEach((leg, index) => {
    const [start, end] = [walk.stops[index].atMetres, walk.stops[index + 1].atMetres];
    expectNear(leg.lengthMetres, end - start);
    for (const step of leg.steps) expect(cornerAt(walk, step.atMetres)).toBeDefined();
    for (const [steps, from, to, sign] of [
      [leg.steps, start, end, 1],
      [leg.stepsBack, end, start, -1],
    ]) {
      let reached = from;
      for (const step of steps) {
        expect(step.manoeuvre === "depart").toBe(step === steps[0]);
        expect(step.lengthMetres).toBeGreaterThan(0);
        expectNear(step.atMetres, reached);
        reached = step.atMetres + sign * step.lengthMetres;
      }
      expectNear(reached, to);
    }
  });
}
