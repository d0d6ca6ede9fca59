import type { Tour, TourProblem } from "./tour";

/** The best tour there is, by Held and Karp's method. Its work doubles with each stop on offer. */
export function exactTour({ distances, back, fits }: TourProblem): Tour {
  const size = distances.length;
  // A state is `visited * size + last`, where `visited` has a bit for each stop.
  const shortest = new Float64Array(2 ** (size - 1) * size).fill(Infinity);
  const previous = new Int32Array(shortest.length);
  const counts = new Uint8Array(shortest.length);
  shortest[0] = 0;
  let best = { state: 0, count: 0, metres: 0 };

  for (let state = 0; state < shortest.length; state++) {
    const soFar = shortest[state]!;
    if (soFar === Infinity) continue;
    const count = counts[state]!;
    const onward = distances[state % size]!;
    const metres = soFar + (back ? onward[0]! : 0);
    if (!fits(metres, count)) continue;
    if (count > best.count || (count === best.count && metres < best.metres)) {
      best = { state, count, metres };
    }
    const visited = Math.floor(state / size);
    for (let stop = 1, bit = 1; stop < size; stop++, bit *= 2) {
      if (visited & bit) continue;
      const next = (visited | bit) * size + stop;
      if (soFar + onward[stop]! >= shortest[next]!) continue;
      shortest[next] = soFar + onward[stop]!;
      previous[next] = state;
      counts[next] = count + 1;
    }
  }

  const stops: number[] = [];
  for (let { state } = best; state > 0; state = previous[state]!) stops.unshift(state % size);
  return { stops, metres: best.metres };
}
