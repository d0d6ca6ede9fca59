import { distanceMetres, offsetPoint } from "@statue-hunt/core/geo/sphere";
import { advise } from "@statue-hunt/core/guidance/advice";
import { stepByHand, takeFix } from "@statue-hunt/core/guidance/guidance";
import { markAt, marksNear, trackOf } from "@statue-hunt/core/guidance/track";
import { describe, expect, test } from "bun:test";
import { faultsIn, guideTo, RECEPTIONS, replay, replayAllFound, walks } from "./support/replay";
import { Walker } from "./support/walker";

const SEEDS = Array.from(
  { length: Number(process.env.REPLAY_SEEDS ?? 4) },
  (_, index) => 1000 + index,
);
const PATIENCE_MS = 3_600_000;
const DETOUR_METRES = 80;
/** A route can stay around an approximate pin's search circle for this long. */
const LINGERING_METRES = 250;

/** A spot 80 m to one side that is no nearer to any other part of the route. */
function detourFrom(walk, atMetres) {
  const from = markAt(trackOf(walk), atMetres);
  return Array.from({ length: 36 }, (_, turn) => (turn * Math.PI) / 18)
    .map((angle) =>
      offsetPoint(from, DETOUR_METRES * Math.sin(angle), DETOUR_METRES * Math.cos(angle)),
    )
    .find((spot) => marksNear(trackOf(walk), spot, DETOUR_METRES - 1).length === 0);
}

test.each([
  ["castle-district", 1147, "drift into a hairpin takes no step back"],
  ["castle-district", 1180, "drift during a wait is not the wrong way"],
  ["liberty-bridge", 1128, "drift at the statue does not hide the arrival"],
])("%s, seed %d: %s", (id, seed) => {
  const walk = walks.find((each) => each.id === id);
  expect(faultsIn(replay(walk, new Walker(walk, RECEPTIONS.drifting, seed)))).toEqual([]);
});

describe.each(walks.map((walk) => [walk.id, walk]))("%s", (_id, walk) => {
  const indexes = walk.stops.map((_, index) => index);
  const faultsWith = (reception, ...plan) =>
    SEEDS.flatMap((seed) =>
      faultsIn(replay(walk, new Walker(walk, reception, seed), ...plan))
        .slice(0, 1)
        .map((fault) => `seed ${seed}: ${fault}`),
    );

  test.each(Object.entries(RECEPTIONS))(
    "with %s 10 m noise and dropouts, instructions come in order and nobody is called off route",
    (_name, reception) => expect(faultsWith(reception)).toEqual([]),
    PATIENCE_MS,
  );

  test(
    "the same holds when joining midway, passing a stop, and going back for it",
    () => {
      const [first, second] = walk.stops;
      const plan = [indexes.at(-1), indexes.at(-2)];
      expect(
        faultsWith(RECEPTIONS.scattered, plan, (first.atMetres + second.atMetres) / 2),
      ).toEqual([]);
    },
    PATIENCE_MS,
  );

  test.each([
    ["in the hand", () => true],
    ["pocketed for half the way", (share) => share < 0.25 || share > 0.75],
  ])(
    "walked again with the phone %s, it moves on to the last stop and tells nobody off",
    (_name, isLooking) => {
      const length = walk.stops.at(-1).atMetres;
      const faults = SEEDS.flatMap((seed) => {
        const moments = [...new Walker(walk, RECEPTIONS.scattered, seed).along(0, length)];
        const seen = moments.filter(({ atMetres }) => isLooking(atMetres / length));
        const frames = [...replayAllFound(walk, seen)];
        const fault = frames.find(
          ({ advice, atMetres, guidance }) =>
            ["off-route", "wrong-way"].includes(advice.kind) ||
            atMetres > guidance.course.goalMetres + LINGERING_METRES ||
            atMetres < guidance.course.legStartMetres - LINGERING_METRES,
        );
        return fault
          ? `seed ${seed}: ${fault.advice.kind} at ${Math.round(fault.atMetres)} m, heading for stop ${fault.stopIndex + 1}`
          : [];
      });
      expect(faults).toEqual([]);
    },
    PATIENCE_MS,
  );

  test("with a steady signal, every instruction is given before its corner is behind the walker", () => {
    const walker = new Walker(walk, { ...RECEPTIONS.scattered, dropouts: 0 }, SEEDS[0]);
    const frames = [...replay(walk, walker)];
    const given = ({ step, stopIndex }) =>
      frames.some(
        ({ advice, atMetres, ...frame }) =>
          frame.stopIndex === stopIndex &&
          atMetres <= step.atMetres + 15 &&
          (advice.step === step || advice.kind === "arrived"),
      );
    const steps = walk.legs.flatMap((leg, index) =>
      leg.steps.map((step) => ({ step, stopIndex: index + 1 })),
    );
    expect(steps.filter((each) => !given(each))).toEqual([]);
  });

  test(
    "an 80 m detour is noticed within three fixes, and points back at the route",
    () => {
      const verdicts = [];
      for (const seed of SEEDS) {
        const stray = new Walker(walk, RECEPTIONS.scattered, -seed);
        const frames = [...replay(walk, new Walker(walk, RECEPTIONS.scattered, seed))];
        for (const { guidance, atMetres, fix } of frames.filter((_, index) => index % 50 === 0)) {
          const spot = detourFrom(walk, atMetres);
          const { statue } = guidance.course;
          if (!spot || distanceMetres(spot, statue) < statue.accuracyMetres + 2 * 50) continue;
          const fixes = [1, 2, 3].map((second) => ({
            ...stray.fixAt(spot),
            takenAt: fix.takenAt + second * 1000,
          }));
          const { kind, pointer } = advise(fixes.reduce(takeFix, guidance));
          verdicts.push(kind === "off-route" && pointer.metres < 2 * DETOUR_METRES);
        }
      }
      expect(verdicts.length).toBeGreaterThan(10 * SEEDS.length);
      expect(verdicts).not.toContain(false);
    },
    PATIENCE_MS,
  );

  test("stepping by hand reads out each leg's directions exactly", () => {
    for (const [index, leg] of walk.legs.entries()) {
      const read = [];
      let guidance = guideTo(walk, index + 1, {
        ...guideTo(walk, index),
        atMetres: walk.stops[index].atMetres,
      });
      for (; advise(guidance).kind === "step"; guidance = stepByHand(guidance, 1))
        read.push(advise(guidance).step);
      expect(read).toEqual(leg.steps);
    }
  });
});
