import { expect } from "bun:test";
import { partWay } from "@statue-hunt/core/geo/plane";
import { bearingDegrees, distanceMetres, signedAngle, toPoint } from "@statue-hunt/core/geo/sphere";

/** A line's length, and the point at any distance along it. */
export function measure(line) {
  const points = line.map(toPoint);
  let metres = 0;
  const along = points.map((to, i) => (metres += distanceMetres(points[i - 1] ?? to, to)));
  function pointAt(at) {
    const end = along.findIndex((reached) => reached > at);
    if (end <= 0) return points.at(end);
    const share = (at - along[end - 1]) / (along[end] - along[end - 1]);
    return partWay(points[end - 1], points[end], share);
  }
  return { metres, along, pointAt };
}

/** What each word may mean on the ground, in degrees to the right. People's ranges overlap. */
const MEANINGS = {
  straight: [-45, 45],
  "slight-right": [15, 80],
  right: [40, 145],
  "sharp-right": [100, 200],
  "slight-left": [-80, -15],
  left: [-145, -40],
  "sharp-left": [-200, -100],
};
const means = (word, degrees) =>
  [degrees, degrees + 360, degrees - 360].some(
    (angle) => angle >= MEANINGS[word][0] && angle <= MEANINGS[word][1],
  );

/** A walker judges a direction over a few paces or a house front or two. */
const LOOKS = [12, 25, 40];

/** Where a leg's steps disagree with its line, measured without the router's own corners. */
export function disagreements({ line, steps, offPath }) {
  const { metres, along, pointAt } = measure(line);
  const [start, end] = [offPath.startMetres, metres - offPath.endMetres];
  const onPath = (at) => pointAt(Math.max(start, Math.min(end, at)));
  const heading = (from, to) => bearingDegrees(onPath(from), onPath(to));
  const turnsAt = (at) =>
    LOOKS.map((look) => signedAngle(heading(at, at + look) - heading(at - look, at)));
  const faults = [];
  const fault = (at, what, degrees) =>
    faults.push({ at: pointAt(at), what, degrees: degrees.map(Math.round) });

  const announced = [start, end];
  for (const { turn, secondTurn, bearing, atMetres, lengthMetres, ground } of steps) {
    if (ground === "off-path") continue;
    const corners = turn === "depart" ? [] : [[turn, atMetres]];
    if (secondTurn) corners.push([secondTurn.side, atMetres + secondTurn.afterMetres]);
    for (const [word, at] of corners) {
      if (word !== "straight") announced.push(at);
      if (!turnsAt(at).some((degrees) => means(word, degrees))) fault(at, word, turnsAt(at));
    }
    const from = Math.max(start, corners.at(-1)?.[1] ?? atMetres);
    // A step shorter than the looks points to its own end.
    const looks = [...LOOKS, Math.min(LOOKS.at(-1), atMetres + lengthMetres - from)];
    const errors = looks.map((look) => signedAngle(heading(from, from + look) - bearing));
    if (errors.every((degrees) => Math.abs(degrees) > (turn === "depart" ? 22 : 40)))
      fault(from, `bearing after ${turn}`, errors);
  }

  for (const at of along) {
    if (at < start || at > end || announced.some((said) => Math.abs(said - at) < 25)) continue;
    if (turnsAt(at).every((degrees) => Math.abs(degrees) > 60)) fault(at, "unsaid", turnsAt(at));
  }
  return faults;
}

/** The steps cover the line from end to end, and agree with it. */
export function expectSoundLeg(leg) {
  let reached = 0;
  for (const step of leg.steps) {
    expect(step.atMetres).toBeCloseTo(reached);
    reached += step.lengthMetres;
  }
  expect(reached).toBeCloseTo(leg.lengthMetres);
  expect(measure(leg.line).metres).toBeCloseTo(leg.lengthMetres, 1);
  expect(disagreements(leg)).toEqual([]);
}
