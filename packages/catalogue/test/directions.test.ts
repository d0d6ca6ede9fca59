import { expect, test } from "bun:test";
import { directions, footway, line, read, stopAt, street, walkOn } from "./support/streets";

const start = stopAt([0, 0]);
const first = street("First Street", "0,0 0,100");
const steps = (path, name) => line({ highway: "steps", name }, path);

test.each([
  [[0, 200], "straight", "Continue onto"],
  [[70, 170], "slight-right", "Bear right onto"],
  [[100, 100], "right", "Turn right onto"],
  [[-100, 100], "left", "Turn left onto"],
  [[-60, 20], "sharp-left", "Turn sharp left onto"],
])("from north to %j is %s", (end, manoeuvre, words) => {
  const { legs } = walkOn([first, street("Next Street", `0,100 ${end}`)], start, stopAt(end));
  expect(legs[0].steps).toMatchObject([
    { manoeuvre: "depart", text: "Head north along First Street", street: "First Street" },
    { manoeuvre, text: `${words} Next Street`, street: "Next Street", atMetres: 100 },
  ]);
});

test("a street's own corner is announced", () => {
  expect(directions([street("Bent Street", "0,0 0,100 80,100")], start, stopAt([80, 100]))).toEqual(
    ["Head north along Bent Street, 100 m", "Turn right to stay on Bent Street, 80 m"],
  );
});

test("a pavement takes the name of the street alongside, through a crossing and a side street", () => {
  const ways = [
    footway("0,0 0,100 12,100 12,240"),
    street("High Street", "6,-10 6,250"),
    street("Side Street", "-50,50 50,50"),
  ];
  expect(directions(ways, start, stopAt([12, 240]))).toEqual([
    "Head north along High Street, 252 m",
  ]);
});

test.each([
  ["a street too far off", street("Far Street", "40,0 40,100")],
  ["a street that begins further on", street("Later Street", "5,110 5,300")],
  ["a tunnel below", line({ highway: "primary", name: "Tunnel", tunnel: "yes" }, "5,0 5,100")],
  ["a tram stop", line({ highway: "platform", name: "Museum" }, "5,0 5,100")],
  ["a cycle route", line({ highway: "cycleway", name: "EuroVelo 6" }, "5,0 5,100")],
])("a path is not named after %s", (_, other) => {
  expect(directions([footway("0,0 0,50 0,100"), other], start, stopAt([0, 100]))).toEqual([
    "Head north along the path, 100 m",
  ]);
});

test("a promenade is named after the upper quay, though the lower one is nearer", () => {
  const lower = line({ highway: "secondary", name: "Sztehlo Gábor rakpart" }, "8,0 8,100");
  const ways = [footway("0,0 0,50 0,100"), lower, street("Bem rakpart", "-20,0 -20,100")];
  expect(directions(ways, start, stopAt([0, 100]))).toEqual([
    "Head north along Bem rakpart, 100 m",
  ]);
});

test("two corners close together share an instruction", () => {
  const ways = [first, street("Link", "0,100 24,100"), street("Next Street", "24,100 24,200")];
  expect(directions(ways, start, stopAt([24, 200]))).toEqual([
    "Head north along First Street, 100 m",
    "Turn right, then left onto Next Street, 124 m",
  ]);
});

test("crossing a wide road to the promenade is announced", () => {
  const ways = [footway("0,0 0,100 24,100 24,200"), street("Quay", "12,0 12,200")];
  expect(directions(ways, start, stopAt([24, 200]))).toEqual([
    "Head north along Quay, 100 m",
    "Turn right, then left to stay on Quay, 124 m",
  ]);
});

test("a short name straight ahead goes unsaid, unless the stop is there", () => {
  const ways = [
    first,
    street("Small Square", "0,100 0,150"),
    street("First Street", "0,150 0,300"),
  ];
  expect(directions(ways, start, stopAt([0, 300]))).toEqual([
    "Head north along First Street, 300 m",
  ]);
  expect(directions(ways, start, stopAt([0, 145])).at(-1)).toBe("Continue onto Small Square, 45 m");
});

test("flights with a landing between them are one set of steps", () => {
  const ways = [
    first,
    steps("0,100 0,115"),
    footway("0,115 0,120"),
    steps("0,120 0,135"),
    street("Top Street", "0,135 -90,135"),
  ];
  const walk = walkOn(ways, start, stopAt([-90, 135]));
  expect(walk.hasSteps).toBe(true);
  expect(read(walk.legs[0].steps).slice(1)).toEqual([
    "Take the steps, 35 m",
    "Turn left onto Top Street, 90 m",
  ]);
});

test("a few steps go unsaid, but the walk still says that it has steps", () => {
  const ways = [first, steps("0,100 0,103"), street("First Street", "0,103 0,200")];
  const walk = walkOn(ways, start, stopAt([0, 200]));
  expect(read(walk.legs[0].steps)).toEqual(["Head north along First Street, 200 m"]);
  expect(walk.hasSteps).toBe(true);
  expect(walkOn([first], start, stopAt([0, 100])).hasSteps).toBe(false);
});

test("a bridge is named, in both directions", () => {
  const ways = [first, footway("0,100 300,100", { bridge: "yes", name: "Old Bridge" })];
  const [leg] = walkOn(ways, start, stopAt([300, 100])).legs;
  expect(leg.steps[1]).toMatchObject({
    manoeuvre: "bridge",
    text: "Turn right onto the bridge (Old Bridge)",
  });
  expect(read(leg.stepsBack)).toEqual([
    "Head west over the bridge (Old Bridge), 300 m",
    "Turn left onto First Street, 100 m",
  ]);
});

test("a leg that retraces the one before says so", () => {
  expect(directions([first], start, stopAt([0, 100]), stopAt([0, 40]))).toEqual([
    "Head north along First Street, 100 m",
    "Head back south along First Street, 60 m",
  ]);
});
