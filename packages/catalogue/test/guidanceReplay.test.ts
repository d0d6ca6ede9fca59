import { distanceMetres, offsetPoint } from "@statue-hunt/core/geo/sphere";
import { advise, isWarning } from "@statue-hunt/core/guidance/advice";
import { takeFix } from "@statue-hunt/core/guidance/guidance";
import { marksNear, trackOf } from "@statue-hunt/core/guidance/track";
import { plannedLegs, routeMadeWalk } from "@statue-hunt/core/walks/routedWalk";
import { describe, expect, test } from "bun:test";
import { faultsIn, RECEPTIONS, replay } from "./support/replay";
import { network, statues, Visitor, walks } from "./support/visitor";
import { Walker } from "./support/walker";

const SEEDS = Array.from(
  { length: Number(process.env.REPLAY_SEEDS ?? 1) },
  (_, index) => 1000 + index,
);
const PATIENCE_MS = 3_600_000;
const STEADY = { ...RECEPTIONS["scattered error"], dropouts: 0 };

/** Worked-out legs, over a bridge and up a hill, beside the editors' own. */
const workedOut = routeMadeWalk(
  {
    id: "made-1",
    stopIds: ["mr-beans-teddy", "pinocchio", "chief-worm", "no-compote"],
    start: null,
    choices: {},
  },
  network,
  statues,
);
const ROUTES = [...walks, workedOut];

const faultsOf = (walk, reception, seed, isRevisit) =>
  faultsIn(replay(walk, new Walker(reception, seed), isRevisit)).map((fault) => ({
    ...fault,
    walk: walk.id,
    seed,
  }));

describe.each([
  ["a first visit", false],
  ["a second visit", true],
])("%s", (_visit, isRevisit) => {
  test.each(Object.entries(RECEPTIONS))(
    "with %s has no false arrival, no dropped stop, and a lesser fault in under 1 walk in 1,000",
    (_name, reception) => {
      const runs = ROUTES.flatMap((walk) =>
        SEEDS.map((seed) => faultsOf(walk, reception, seed, isRevisit)),
      );
      expect(
        runs.flat().filter(({ kind }) => kind === "false arrival" || kind === "dropped stop"),
      ).toEqual([]);
      const faulty = runs.filter((faults) => faults.length > 0);
      expect(faulty.length / runs.length < 1 / 1000 ? [] : faulty).toEqual([]);
    },
    PATIENCE_MS,
  );
});

test.each([
  ["castle-district", "drifting error", [1039, 1147, 1180]],
  ["liberty-bridge", "drifting error", [1128]],
  ["castle-district", "scattered error", [1031, 1223]],
  ["city-centre", "drifting error", [1028]],
  ["storybook-buda", "slow fixes and jumps", [1134]],
  ["castle-district", "a long rest in slow drift", [1072]],
  ["city-centre", "scattered error", [1223]],
  ["vac", "the phone pocketed for half the way", [1223]],
  ["seventh-district", "scattered error", [1010]],
  ["liberty-bridge", "scattered error", [1099, 1178, 1234, 1288]],
])("seeds that once failed on %s with %s have no fault", (id, reception, seeds) => {
  const walk = ROUTES.find((each) => each.id === id);
  const faults = seeds.flatMap((seed) =>
    [false, true].flatMap((isRevisit) => faultsOf(walk, RECEPTIONS[reception], seed, isRevisit)),
  );
  expect(faults).toEqual([]);
});

/** For each long leg, guidance that has followed a walker most of the way along it. */
function* partWay(reception) {
  for (const walk of ROUTES) {
    for (const [id, leg] of plannedLegs(walk, network, statues)) {
      if (leg.lengthMetres < 500) continue;
      const done = walk.stopIds.slice(0, walk.stopIds.indexOf(id));
      const { guidance: atStart } = done.reduce(
        (visitor, each) => visitor.find(each),
        new Visitor(walk),
      );
      for (const seed of SEEDS) {
        const walker = new Walker(reception, seed + 1000 * done.length);
        const moments = [...walker.along(leg, 0, 350)];
        const guidance = moments.reduce((was, { fix }) => takeFix(was, fix), atStart);
        const name = `${walk.id} to ${id}, seed ${seed}`;
        if (distanceMetres(moments.at(-1).at, statues.get(id)) > 200)
          yield { name, leg, walker, guidance, at: moments.at(-1).at };
      }
    }
  }
}

test.each([
  ["every second", STEADY],
  ["every 5 to 8 seconds", { ...STEADY, slow: true }],
])(
  "really walking the wrong way is noticed within 300 m, with a fix %s",
  (_name, reception) => {
    const runs = [...partWay(reception)];
    const unnoticed = runs.filter(({ leg, walker, guidance }) =>
      [...walker.along(leg, 350, 50)].every(
        ({ fix }) => !isWarning(advise((guidance = takeFix(guidance, fix)))),
      ),
    );
    expect(runs.length).toBeGreaterThan(10 * SEEDS.length);
    expect(unnoticed.map(({ name }) => name)).toEqual([]);
  },
  PATIENCE_MS,
);

test(
  "a walker 80 m to one side has a new leg within five fixes",
  () => {
    const runs = [...partWay(STEADY)];
    const unnoticed = runs.filter(({ leg, walker, guidance, at }) => {
      const spot = Array.from({ length: 36 }, (_, turn) => (turn * Math.PI) / 18)
        .map((angle) => offsetPoint(at, 80 * Math.sin(angle), 80 * Math.cos(angle)))
        .find((each) => marksNear(trackOf(leg), each, 78).length === 0);
      if (!spot) return false;
      const fixes = Array.from({ length: 5 }, () => walker.fixAt(spot));
      return fixes.reduce(takeFix, guidance).leg === guidance.leg;
    });
    expect(unnoticed.map(({ name }) => name)).toEqual([]);
  },
  PATIENCE_MS,
);
