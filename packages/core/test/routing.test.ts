import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { offsetPoint, toLonLat } from "../src/geo/sphere";
import { withHeading } from "../src/routing/directions";
import { buildNetwork } from "../src/routing/network";
import { readNetwork, writeNetwork } from "../src/routing/networkFile";
import { distancesFrom, route, scenicLeg } from "../src/routing/route";
import { manoeuvreOf, wordSights, wordStep } from "../src/routing/wording";

// Made-up paths, written as "east,north" in metres. Every vertex is a stop under that name.
const at = (corner) => offsetPoint({ lat: 47.5, lon: 19.04 }, ...corner.split(",").map(Number));
const lineOf = (corners) => corners.split(" ").map((corner) => toLonLat(at(corner)));
const path = (street, corners, ground = "street") => ({
  street,
  ground,
  corners,
  line: lineOf(corners),
  junctions: [],
});
function partsOf(paths, more) {
  const corners = paths.flatMap((each) => each.corners.split(" "));
  const stops = Object.fromEntries(corners.map((corner) => [corner, toLonLat(at(corner))]));
  return { paths, stops, rivers: [], landmarks: [], scenicLegs: [], ...more };
}
const networkOf = (paths, more) => buildNetwork(partsOf(paths, more));
const read = ({ steps }) => steps.map(wordStep);

/** Along the paths, from the start of the first to the end of the last. */
const along = (paths, more) =>
  route(networkOf(paths, more), "0,0", paths.at(-1).corners.split(" ").at(-1));

const first = path("First Street", "0,0 0,100");

describe("turns", () => {
  test.each([
    ["0,200", "straight", "Continue onto"],
    ["70,170", "slight-right", "Bear right onto"],
    ["100,100", "right", "Turn right onto"],
    ["-100,100", "left", "Turn left onto"],
    ["-60,20", "sharp-left", "Turn sharp left onto"],
  ])("from north to %s is %s", (end, manoeuvre, words) => {
    const leg = along([first, path("Next Street", `0,100 ${end}`)]);
    expect(read(leg)).toEqual(["Head north along First Street", `${words} Next Street`]);
    expect(leg.steps.map(manoeuvreOf)).toEqual(["depart", manoeuvre]);
    expect(leg.steps[1].atMetres).toBeCloseTo(100);
  });

  test.each([
    ["corner", "0,0 0,100 80,100"],
    ["rounded corner", "0,0 0,80 3,90 10,97 20,100 100,100"],
  ])("a street's own %s is one turn", (_, corners) => {
    expect(read(along([path("Bent Street", corners)])).slice(1)).toEqual([
      "Turn right to stay on Bent Street",
    ]);
  });

  test("a gentle bend is said only at a fork", () => {
    const bent = path("Bent Street", "0,0 0,100 65,177");
    expect(read(along([bent]))).toHaveLength(1);
    expect(read(along([path("Lane", "0,100 0,200"), bent]))[1]).toStartWith("Bear right");
  });

  test("a sidestep of any width is both of its turns, or neither", async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), fc.boolean(), (width, hasFork) => {
        const quay = path("Quay", `0,0 0,100 ${width},100 ${width},200`);
        const said = read(along(hasFork ? [path("Lane", "0,100 -50,100"), quay] : [quay]));
        const sides = said.join().match(/left|right/g) ?? [];
        if (width < 8) expect(sides).toEqual([]);
        if (width > 14 || sides.length > 0) expect(sides).toEqual(["right", "left"]);
      }),
      { seed: 3, numRuns: 400 },
    );
  });

  test.each([
    ["24,200", "Turn right, then left onto Next Street"],
    ["24,0", "Turn right, then right again onto Next Street"],
  ])("two corners close together share a step", (end, words) => {
    const paths = [first, path("Link", "0,100 24,100"), path("Next Street", `24,100 ${end}`)];
    expect(read(along(paths)).slice(1)).toEqual([words]);
  });

  test("a departure gives the bearing of its own stretch, however short", () => {
    expect(read(along([path("Lane", "0,0 -15,-15 100,-130")]))[0]).toStartWith("Head south-west");
  });

  test.each([
    [0, "Continue along First Street"],
    [90, "Turn left onto First Street"],
    [220, "Turn sharp right onto First Street"],
    [180, "Turn round and go back along First Street"],
  ])("heading %i°, the way north opens with: %s", (heading, words) => {
    expect(read(withHeading(along([first]), heading))).toEqual([words]);
  });
});

describe("names and ground", () => {
  test("a short name straight ahead goes unsaid, unless the stop is there", () => {
    const paths = [first, path("Short Row", "0,100 0,150"), path("First Street", "0,150 0,300")];
    expect(read(along(paths))).toEqual(["Head north along First Street"]);
    expect(read(along(paths.slice(0, 2)))[1]).toBe("Continue onto Short Row");
  });

  test("flights with a landing between them are one set of steps", () => {
    const leg = along([
      first,
      path(null, "0,100 0,115", "steps"),
      path(null, "0,115 0,120"),
      path(null, "0,120 0,135", "steps"),
      path("Top Street", "0,135 -90,135"),
    ]);
    expect(read(leg).slice(1)).toEqual([
      "Take the steps to Top Street",
      "Turn left onto Top Street",
    ]);
    expect(manoeuvreOf(leg.steps[1])).toBe("steps");
  });

  test("a few steps go unsaid, but the leg still has steps", () => {
    const leg = along([
      first,
      path(null, "0,100 0,108", "steps"),
      path("First Street", "0,108 0,200"),
    ]);
    expect(leg).toMatchObject({ hasSteps: true, steps: [{ street: "First Street" }] });
    expect(along([first]).hasSteps).toBe(false);
  });

  test("a bridge is named, in both directions", () => {
    const network = networkOf([first, path("Old Bridge", "0,100 300,100", "bridge")]);
    expect(read(route(network, "0,0", "300,100"))[1]).toBe("Turn right and cross Old Bridge");
    expect(read(route(network, "300,100", "0,0"))).toEqual([
      "Head west across Old Bridge",
      "Turn left onto First Street",
    ]);
  });

  test("a square is named once, and crossed by its landmark", () => {
    const landmarks = [
      { name: "Town Hall", ...at("60,150"), viewMetres: 70 },
      { name: "Hidden Chapel", ...at("-90,50"), viewMetres: 70 },
      { name: "Gate", ...at("-130,220"), viewMetres: 40 },
    ];
    const leg = along([first, path("Fő tér", "0,100 0,220 -100,220", "square")], { landmarks });
    expect(read(leg).slice(1)).toEqual([
      "Cross Fő tér, with Town Hall on your right",
      "Turn left and cross the square, towards Gate",
    ]);
    expect(wordSights(leg)).toBe("Past Town Hall and Gate");
    expect(wordSights(along([first]))).toBeNull();
  });
});

describe("from a position", () => {
  const king = path("Király utca", "0,0 0,1000");
  const network = networkOf([king]);

  test("the way to the path is a straight line, and says so", () => {
    const leg = route(network, at("-120,400"), "0,0");
    expect(read(leg)).toEqual([
      "Head east for 120 m to Király utca",
      "Head south along Király utca",
    ]);
    expect(leg.offPath.startMetres).toBeCloseTo(120, 0);
    expect(leg.lengthMetres).toBeCloseTo(520, 0);
    expect(withHeading(leg, 0)).toEqual(leg);
  });

  test("a walker on the pavement is on the path", () => {
    expect(read(route(network, at("9,400"), "0,0"))).toEqual(["Head south along Király utca"]);
  });

  test("the way back to a position leaves the path at its end", () => {
    const leg = route(network, "0,0", at("-120,400"));
    expect(read(leg)).toEqual(["Head north along Király utca", "Head west for 120 m"]);
    expect(leg.offPath.endMetres).toBeCloseTo(120, 0);
  });

  test("two positions need not go by a fork, or by the path at all", () => {
    expect(route(network, at("5,400"), at("5,600")).lengthMetres).toBeCloseTo(210, 0);
    expect(read(route(network, at("200,400"), at("200,450")))).toEqual(["Head north for 50 m"]);
  });

  test("there is no route beyond 600 m, or to a statue off the network", () => {
    expect(route(network, at("590,400"), "0,0").lengthMetres).toBeCloseTo(990, 0);
    expect(route(network, at("610,400"), "0,0")).toEqual({ reason: "too-far" });
    expect(route(network, at("0,0"), "unknown")).toEqual({ reason: "no-path" });
    expect(distancesFrom(network, "0,0", ["unknown", "0,0"])).toEqual([Infinity, 0]);
  });

  test("a nearer path across the river is passed over", () => {
    const banks = [
      king,
      path("Bridge", "0,1000 300,1000", "bridge"),
      path("Quay", "300,1000 300,0"),
    ];
    const rivers = [lineOf("40,-500 40,1500")];
    expect(read(route(networkOf(banks, { rivers }), at("80,100"), "0,0"))[0]).toBe(
      "Head east for 220 m to Quay",
    );
    expect(route(networkOf([king], { rivers }), at("80,100"), "0,0")).toEqual({
      reason: "too-far",
    });
  });

  test("a walker in the middle of a bridge stays on it", () => {
    const crossing = networkOf([path("Bridge", "0,0 400,0", "bridge")], {
      rivers: [lineOf("0,-200 400,200")],
    });
    expect(read(route(crossing, at("203,8"), "0,0"))).toEqual(["Head west across Bridge"]);
  });

  test("a bridge is joined at its end, unless the walker is on it", () => {
    const overhead = networkOf([
      path("Bridge", "0,0 400,0", "bridge"),
      path("Ramp", "400,0 400,300"),
    ]);
    expect(read(route(overhead, at("250,70"), "0,0"))[0]).toBe("Head east for 150 m to Ramp");
    expect(read(route(overhead, at("250,15"), "0,0"))).toEqual(["Head west across Bridge"]);
  });

  test("a path a little further off wins only if it saves a long way round", () => {
    const hairpin = (length) =>
      networkOf([
        path("Near", `0,0 0,${length} 150,${length}`),
        path("Far", `150,${length} 150,-200`),
      ]);
    expect(route(hairpin(900), at("55,10"), "150,-200").steps[0].leadsTo).toBe("Far");
    expect(route(hairpin(900), at("25,10"), "150,-200").steps[0].leadsTo).toBe("Near");
  });
});

describe("without steps", () => {
  const stairs = path(null, "0,0 0,100", "steps");
  const stepFree = { stepFree: true };

  test("the way round is taken, or its lack is the reason", () => {
    const network = networkOf([stairs, path("Ramp", "0,0 80,0 80,100 0,100")]);
    expect(route(network, "0,0", "0,100").hasSteps).toBe(true);
    expect(route(network, "0,0", "0,100", stepFree).lengthMetres).toBeCloseTo(260, 0);
    expect(route(networkOf([stairs]), "0,0", "0,100", stepFree)).toEqual({ reason: "steps-only" });
  });

  test("a terrace reached only by stairs does not hide the street beyond", () => {
    const paths = [stairs, path("Terrace", "0,100 90,100"), path("Low Street", "0,0 200,0")];
    const network = networkOf(paths, { stops: { statue: toLonLat(at("200,0")) } });
    expect(route(network, at("60,85"), "statue", stepFree).steps[0].leadsTo).toBe("Low Street");
  });
});

test("a scenic leg survives the file, and is walked either way between its own two stops", () => {
  const scenic = path("Promenade", "0,0 80,0 80,100 0,100");
  const scenicLegs = [{ walkId: "walk", fromId: "0,0", toId: "0,100", paths: [scenic] }];
  const file = JSON.stringify(writeNetwork(partsOf([first, scenic], { scenicLegs })));
  const network = readNetwork(JSON.parse(file));
  const turns = (...ids) => scenicLeg(network, "walk", ...ids).steps.map(({ turn }) => turn);
  expect(turns("0,0", "0,100")).toEqual(["depart", "left", "left"]);
  expect(turns("0,100", "0,0")).toEqual(["depart", "right", "right"]);
  expect(scenicLeg(network, "walk", "0,0", "80,0")).toBeNull();
  expect(scenicLeg(network, "other", "0,0", "0,100")).toBeNull();
});

test("on any tangle of paths, distances match an exhaustive search", async () => {
  const corner = fc.tuple(fc.nat(5), fc.nat(5)).map((xy) => xy.map((n) => n * 37).join());
  const lines = fc.array(fc.array(corner, { minLength: 2, maxLength: 6 }), { minLength: 1 });
  await fc.assert(
    fc.property(lines, (all) => {
      const ends = all.flatMap((corners) => [corners[0], corners.at(-1)]);
      const stops = Object.fromEntries(ends.map((end) => [end, toLonLat(at(end))]));
      const network = networkOf(
        all.map((corners) => path(null, corners.join(" "))),
        { stops },
      );

      const best = { [ends[0]]: 0 };
      const hops = all.flatMap((corners) => corners.slice(1).map((to, i) => [corners[i], to]));
      for (let round = 0; round < hops.length; round++)
        for (const [from, to] of hops.flatMap((hop) => [hop, hop.toReversed()])) {
          const [[x, y], [toX, toY]] = [from, to].map((end) => end.split(","));
          const byHop = (best[from] ?? Infinity) + Math.hypot(toX - x, toY - y);
          best[to] = Math.min(best[to] ?? Infinity, byHop);
        }

      distancesFrom(network, ends[0], ends).forEach((metres, index) => {
        expect(metres).toBeCloseTo(best[ends[index]], 0);
        expect(route(network, ends[0], ends[index]).lengthMetres ?? Infinity).toBeCloseTo(metres);
      });
    }),
    { seed: 5, numRuns: 200 },
  );
});
