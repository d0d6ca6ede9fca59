import { isBetter, SAME_METRES, type Tour, type TourProblem } from "./tour";

/** Counted in moves weighed, not in time, so that every phone makes the same walk. */
const MOST_EFFORT = 300_000;
const EFFORT_PER_PAIR = 400;
/** What a round costs besides its moves. */
const EFFORT_OF_A_ROUND = 150;
/** Statues stand in groups, and one of a far group is never worth the way on its own. */
const LARGEST_GROUP = 4;
const EXPLORING_SHARE = 0.7;

/** Park and Miller's generator: a whole number under `limit`. */
function seededRandom(): (limit: number) => number {
  let seed = 20_160_101;
  return (limit) => (seed = (seed * 48_271) % 2_147_483_647) % limit;
}

/**
 * A good tour among many stops, by ruin and recreate: each round cuts a stretch out of the tour,
 * forces in a group of other stops, trims it until it fits, and fills the time that is left.
 */
export function searchedTour({ distances, back, fits }: TourProblem): Tour {
  // A path runs from the start to `end`, which is the start again or else next door to everywhere.
  const end = distances.length;
  const home = distances.map((row) => (back ? row[0]! : 0));
  const between = [...distances.map((row, point) => [...row, home[point]!]), [...home, 0]];
  const allStops = Array.from({ length: end - 1 }, (_, index) => index + 1);
  const effort = Math.min(MOST_EFFORT, EFFORT_PER_PAIR * end ** 2);
  const random = seededRandom();
  let path = [0, end];
  let metres = 0;
  let spent = 0;

  /** Of these stops, the one that adds least to the path, and where. */
  function cheapestOf(stops: number[]) {
    let [stop, place, added] = [0, 0, Infinity];
    for (let at = 1; at < path.length; at++) {
      const before = between[path[at - 1]!]!;
      const after = between[path[at]!]!;
      const direct = before[path[at]!]!;
      for (let index = 0; index < stops.length; index++) {
        const other = stops[index]!;
        const detour = before[other]! + after[other]! - direct;
        if (detour >= added) continue;
        stop = other;
        place = at;
        added = detour;
      }
    }
    spent += path.length * (stops.length + 2);
    return { stop, place, added };
  }

  function insert({ stop, place, added }: ReturnType<typeof cheapestOf>) {
    path.splice(place, 0, stop);
    metres += added;
  }

  function savingAt(at: number) {
    const before = between[path[at - 1]!]!;
    return before[path[at]!]! + between[path[at]!]![path[at + 1]!]! - before[path[at + 1]!]!;
  }

  function removeAt(at: number) {
    metres -= savingAt(at);
    path.splice(at, 1);
  }

  /** 2-opt: turns round any stretch that is better walked the other way. */
  function untangle() {
    for (let from = 1; from < path.length - 2; from++) {
      const before = between[path[from - 1]!]!;
      for (let to = from + 1; to < path.length - 1; to++) {
        const first = path[from]!;
        const last = path[to]!;
        const after = between[path[to + 1]!]!;
        const change = before[last]! + after[first]! - before[first]! - after[last]!;
        if (change > -SAME_METRES) continue;
        path.splice(from, to - from + 1, ...path.slice(from, to + 1).reverse());
        metres += change;
      }
    }
    spent += path.length ** 2;
  }

  /** Moves each stop to wherever it costs least. */
  function reseat() {
    for (const stop of path.slice(1, -1)) {
      removeAt(path.indexOf(stop));
      insert(cheapestOf([stop]));
    }
  }

  function trim(spared: number[]) {
    while (path.length > 2 && !fits(metres, path.length - 2)) {
      let [worst, most] = [path.length - 2, -Infinity];
      for (let at = 1; at < path.length - 1; at++) {
        const saving = savingAt(at);
        if (saving <= most || spared.includes(path[at]!)) continue;
        worst = at;
        most = saving;
      }
      spent += path.length * 3;
      removeAt(worst);
    }
  }

  function fill() {
    const waiting = unvisited();
    while (waiting.length > 0) {
      const next = cheapestOf(waiting);
      if (!fits(metres + next.added, path.length - 1)) return;
      insert(next);
      waiting.splice(waiting.indexOf(next.stop), 1);
    }
  }

  function unvisited() {
    spent += end * 2;
    return allStops.filter((stop) => !path.includes(stop));
  }

  function ruin() {
    const count = path.length - 2;
    const length = random(random(count + 1) + 1);
    const from = 1 + random(count - length + 1);
    for (let cut = 0; cut < length; cut++) removeAt(from);

    const waiting = unvisited();
    const around = between[waiting[random(waiting.length || 1)] ?? 0]!;
    const group = waiting
      .sort((a, b) => around[a]! - around[b]!)
      .slice(0, 1 + random(LARGEST_GROUP));
    spent += waiting.length * 6;
    for (const stop of group) insert(cheapestOf([stop]));
    untangle();
    trim(group);
  }

  let best: Tour = { stops: [], metres: 0 };
  let current = best;
  while (spent < effort) {
    fill();
    if (path.length - 2 >= best.stops.length) {
      reseat();
      untangle();
      fill();
    }
    const tour = { stops: path.slice(1, -1), metres };
    if (isBetter(tour, best)) best = tour;
    // Going on from a tour with one stop fewer leads out of dead ends. The last rounds polish the best.
    if (spent > effort * EXPLORING_SHARE) current = best;
    else if (tour.stops.length >= best.stops.length - 1) current = tour;
    path = [0, ...current.stops, end];
    metres = current.metres;
    spent += EFFORT_OF_A_ROUND;
    ruin();
  }
  return best;
}
