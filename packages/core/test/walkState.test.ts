import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { listWalks } from "../src/walks/listing";
import { minutesFor, minutesOfLegs } from "../src/walks/pace";
import {
  activeProgress,
  countWalks,
  finishWalk,
  orderStops,
  settleWalks,
  skipStops,
  startWalk,
  stopWalk,
} from "../src/walks/state";
import { requiredStopIds, stopStateOf, walkStatus } from "../src/walks/stops";
import { badgesWonBy, minutesTaken } from "../src/walks/summary";
import { formatMinutes, formatWalkingDistance } from "../src/walks/wording";
import { findOf } from "./support/records";

const STOP_IDS = ["a", "b", "c", "d", "e"];
const QUAY = { id: "quay", title: "Quay", stopIds: ["a", "b", "c", "d"] };
const HILL = { id: "hill", title: "Hill", stopIds: ["e", "b"] };
const WALKS = [QUAY, HILL];
const minute = (count) => new Date(Date.UTC(2025, 4, 4, 12, count)).toISOString();

/** A user's records, changed as the app changes them: every action ends by settling. */
class Hunter {
  walks = {};
  finds = {};
  missed = {};
  madeWalks = {};
  minutes = 0;

  constructor(goneIds = []) {
    const status = (id) => (goneIds.includes(id) ? "STOLEN" : "ACTIVE");
    const statue = (id) => ({ id, status: status(id), lat: id === "e" ? 47 : 47.5, lon: 19 });
    this.statues = new Map(STOP_IDS.map((id) => [id, statue(id)]));
  }

  #change(rule) {
    const now = minute(++this.minutes);
    this.walks = rule(now) ?? this.walks;
    this.walks = settleWalks(this, WALKS, this.statues, now);
    return this;
  }

  #amend = (walk, rule) =>
    this.#change(() =>
      this.state(walk) === "ACTIVE"
        ? { ...this.walks, [walk.id]: rule(this.walks[walk.id]) }
        : null,
    );

  status = (walk) => walkStatus(walk, this, this.statues);
  state = (walk) => this.walks[walk.id]?.state ?? "NOT_STARTED";
  start = (walk) =>
    this.#change((now) => startWalk(this.walks, walk.id, now, this.status(walk).allFound));
  stop = () => this.#change(() => stopWalk(this.walks));
  finish = (walk) => this.#change((now) => finishWalk(walk, this, this.statues, now));
  headFor = (walk, id) => this.#amend(walk, (progress) => orderStops(progress, [id]));
  skip = (walk) =>
    this.#amend(walk, (progress) => skipStops(progress, this.status(walk).aheadIds.slice(0, 1)));
  find = (...ids) =>
    this.#change((createdAt) => {
      for (const statueId of ids) this.finds[statueId] ??= findOf({ statueId, createdAt });
    });
  miss = (id) => this.#change(() => void (this.missed[id] = { statueId: id }));
  forget = (id) => this.#change(() => void delete this.finds[id]);
}

describe("examples", () => {
  test("finds made beforehand or out of order count, and the last one completes the walk", () => {
    const hunter = new Hunter().find("b").start(QUAY).find("d", "a");
    expect(hunter.status(QUAY)).toMatchObject({ found: 3, required: 4, nextStopId: "c" });
    expect(hunter.find("c").state(QUAY)).toBe("COMPLETED");
  });

  test("a walk that was all found already waits for Finish, and leads past every stop", () => {
    const hunter = new Hunter().find("e", "b").start(HILL).find("e");
    expect(hunter.status(HILL)).toMatchObject({ allFound: true, nextStopId: "e" });
    expect(hunter.skip(HILL).status(HILL).nextStopId).toBe("b");
    expect(hunter.skip(HILL).status(HILL)).toMatchObject({ aheadIds: [], skippedIds: [] });
    expect(hunter.state(HILL)).toBe("ACTIVE");
    expect(hunter.finish(HILL).state(HILL)).toBe("COMPLETED");
  });

  test("a skipped stop is left out, and offered again at the end", () => {
    const hunter = new Hunter(["d"]).start(QUAY).skip(QUAY).find("b");
    const states = QUAY.stopIds.map((id) =>
      stopStateOf(hunter.statues.get(id), hunter.status(QUAY), hunter),
    );
    expect(states).toEqual(["skipped", "found", "next", "gone"]);
    expect(hunter.find("c").status(QUAY)).toMatchObject({ nextStopId: null, skippedIds: ["a"] });
    expect(hunter.headFor(QUAY, "a").status(QUAY).nextStopId).toBe("a");
    expect(hunter.find("a").state(QUAY)).toBe("COMPLETED");
  });

  test("a stop that could not be found is passed over, and the outing ends uncompleted", () => {
    const hunter = new Hunter().start(QUAY).miss("a");
    expect(hunter.status(QUAY).nextStopId).toBe("b");
    expect(hunter.find("b", "c", "d").walks.quay).toMatchObject({
      state: "NOT_STARTED",
      completedAt: null,
      endedAt: minute(3),
    });
    expect(minutesTaken(hunter.walks.quay)).toBe(2);
  });

  test("its last stop, found after all, completes it on that outing but not days later", () => {
    const ended = () => new Hunter().start(HILL).find("e").miss("b");
    expect(ended().find("b").state(HILL)).toBe("COMPLETED");
    expect(Object.assign(ended(), { minutes: 3000 }).find("b").state(HILL)).toBe("NOT_STARTED");
  });

  test("a made walk completes like any other, once it has led back, and counts as none", () => {
    const made = (back) => ({ id: "made-1", title: "Mine", stopIds: ["a"], choices: { back } });
    const walked = (walk) =>
      Object.assign(new Hunter(), { madeWalks: { [walk.id]: walk } })
        .start(walk)
        .find("a");
    expect(walked(made(false)).state(made(false))).toBe("COMPLETED");

    const [loop, hunter] = [made(true), walked(made(true))];
    expect([hunter.state(loop), hunter.status(loop).aheadIds]).toEqual(["ACTIVE", []]);
    expect(hunter.finish(loop).state(loop)).toBe("COMPLETED");
    expect(countWalks(hunter.walks, WALKS, hunter.statues).completed).toBe(0);
  });

  test("a clock set back neither prevents completion nor completes a second visit", () => {
    const hunter = new Hunter().start(HILL);
    hunter.minutes -= 60;
    expect(hunter.find("e", "b").state(HILL)).toBe("COMPLETED");
    hunter.minutes -= 60;
    expect(hunter.start(HILL).state(HILL)).toBe("ACTIVE");
  });

  test("a walk begun under format 1 completes by its last find, or waits if it had none to make", () => {
    const asFormatOne = (hunter) => ((hunter.walks.hill.startedAllFound = null), hunter);
    expect(asFormatOne(new Hunter().start(HILL)).find("e", "b").state(HILL)).toBe("COMPLETED");
    expect(asFormatOne(new Hunter().find("e", "b").start(HILL)).find("a").state(HILL)).toBe(
      "ACTIVE",
    );
  });

  test("the walks of the user's own town come first, completed or not", () => {
    const { walks, statues } = new Hunter().start(HILL).find("e", "b");
    expect(listWalks(WALKS, walks, statues, statues.get("e"))).toEqual([HILL, QUAY]);
    expect(listWalks([HILL, QUAY], walks, statues, null)).toEqual([QUAY, HILL]);
  });

  test("the legs' minutes add up to the whole, and each is within a minute of its own", async () => {
    const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
    const addsUp = (lengths) => {
      const minutes = minutesOfLegs(lengths);
      expect(sum(minutes)).toBe(minutesFor(sum(lengths), 0));
      lengths.forEach((metres, index) =>
        expect([0, 1]).toContain(minutesFor(metres, 0) - minutes[index]),
      );
    };
    await fc.assert(fc.property(fc.array(fc.integer({ min: 0, max: 3000 })), addsUp), { seed: 9 });
  });

  test("starting another walk rests the first, whose progress still shows", () => {
    const hunter = new Hunter().start(QUAY).find("a").start(HILL);
    expect(hunter.walks.quay).toMatchObject({ state: "NOT_STARTED", startedAt: null });
    expect(hunter.status(QUAY)).toMatchObject({ found: 1, nextStopId: null });
    expect(listWalks(WALKS, hunter.walks, hunter.statues, null)).toEqual([HILL, QUAY]);
  });

  test("a walk with no stop in place is hidden and leaves the total", () => {
    const { walks, statues } = new Hunter(["e", "b"]);
    expect(listWalks(WALKS, walks, statues, null)).toEqual([QUAY]);
    expect(countWalks(walks, WALKS, statues)).toEqual({ completed: 0, available: 1 });
  });

  test("a summary shows the time taken and only the badges of its own walk", () => {
    const { walks } = new Hunter().start(HILL).find("e").find("b").start(QUAY).find("a", "c", "d");
    const badges = ["one", "two"].map((id) => ({ id, kind: "WALKS" }));
    const earned = { one: { earnedAt: minute(3) }, two: { earnedAt: minute(5) } };
    expect(badgesWonBy(walks.hill, walks, badges, earned)).toEqual([badges[0]]);
    expect(badgesWonBy(walks.quay, walks, badges, earned)).toEqual([badges[1]]);
    expect(minutesTaken(walks.hill)).toBe(2);
    expect(minutesTaken({ startedAt: minute(0), completedAt: minute(3000) })).toBeNull();
    expect(minutesTaken({ startedAt: minute(9), completedAt: minute(3) })).toBeNull();
  });

  test("times and distances read as a walker would say them", () => {
    expect([45, 60, 80].map(formatMinutes)).toEqual(["45 min", "1 h", "1 h 20 min"]);
    expect([2, 224, 996].map(formatWalkingDistance)).toEqual(["10 m", "220 m", "1.0 km"]);
  });
});

describe("after any history", () => {
  const anyWalk = fc.constantFrom(...WALKS);
  const anyStop = fc.constantFrom(...STOP_IDS);
  const anyAction = fc.oneof(
    fc.tuple(fc.constantFrom("start", "start", "stop", "finish", "skip"), anyWalk),
    fc.tuple(fc.constantFrom("find", "find", "find", "miss", "forget"), anyStop),
    fc.tuple(fc.constant("headFor"), anyWalk, anyStop),
  );

  /** Checks a rule for each walk after each action, given how things stood before it. */
  const always = (name, rule) =>
    test(name, async () => {
      const history = fc.array(anyAction, { maxLength: 40, size: "max" });
      const holds = (goneIds, actions) => {
        const hunter = new Hunter(goneIds);
        for (const [action, ...args] of actions) {
          const before = WALKS.map((walk) => ({
            ...hunter.walks[walk.id],
            ...hunter.status(walk),
          }));
          hunter[action](...args);
          WALKS.forEach((walk, index) =>
            rule({ hunter, walk, action, args, before: before[index] }),
          );
        }
      };
      await fc.assert(fc.property(fc.subarray(STOP_IDS, { maxLength: 2 }), history, holds), {
        seed: 9,
        numRuns: 200,
      });
    });

  always("at most one walk is active", ({ hunter }) => {
    expect(WALKS.filter((walk) => hunter.state(walk) === "ACTIVE").length).toBeLessThan(2);
  });

  always(
    "a completed walk keeps its first date and time taken, and never goes back to not started",
    ({ hunter, walk, before }) => {
      if (!before.completedAt) return;
      expect(hunter.walks[walk.id].completedAt).toBe(before.completedAt);
      expect(hunter.state(walk)).not.toBe("NOT_STARTED");
      const { firstStartedAt, startedAt } = hunter.walks[walk.id];
      expect(firstStartedAt ?? startedAt).toBe(before.firstStartedAt ?? before.startedAt);
    },
  );

  always(
    "a walk is first completed by its last find or by Finish, and only so",
    ({ hunter, walk, action, args, before }) => {
      if (before.completedAt) return;
      const lastFind = action === "find" && !before.allFound;
      const finished = action === "finish" && args[0] === walk;
      const due =
        (before.state === "ACTIVE" || !!before.endedAt) &&
        hunter.status(walk).allFound &&
        (lastFind || finished);
      expect(hunter.state(walk) === "COMPLETED").toBe(due);
    },
  );

  always("k/n counts the found stops among those in place", ({ hunter, walk }) => {
    const inPlace = walk.stopIds.filter((id) => hunter.statues.get(id).status === "ACTIVE");
    const found = inPlace.filter((id) => id in hunter.finds).length;
    expect(hunter.status(walk)).toMatchObject({ found, required: inPlace.length });
  });

  always(
    "the active walk, and no other, leads to a stop that is still wanted",
    ({ hunter, walk }) => {
      const { nextStopId, allFound, aheadIds } = hunter.status(walk);
      if (activeProgress(hunter.walks)?.walkId !== walk.id || aheadIds.length === 0)
        return expect(nextStopId).toBeNull();
      expect(requiredStopIds(walk, hunter.statues)).toContain(nextStopId);
      expect(nextStopId in hunter.finds).toBe(allFound);
    },
  );

  always("skipping moves on", ({ hunter, walk, action, args, before }) => {
    if (action === "skip" && args[0] === walk && before.nextStopId)
      expect(hunter.status(walk).nextStopId).not.toBe(before.nextStopId);
  });

  always("settling again changes nothing", ({ hunter }) => {
    expect(settleWalks(hunter, WALKS, hunter.statues, minute(999))).toBe(hunter.walks);
  });
});
