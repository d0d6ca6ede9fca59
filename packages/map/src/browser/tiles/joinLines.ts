import type { Coordinate } from "ol/coordinate";

/** Joins lines that meet end to end. Tiles cut a street into pieces too short to carry its name. */
export function joinLines(lines: Coordinate[][]): Coordinate[][] {
  const meet = (a?: Coordinate, b?: Coordinate) => a?.[0] === b?.[0] && a?.[1] === b?.[1];
  const waiting = [...lines];
  const joined: Coordinate[][] = [];
  for (let line = waiting.pop(); line; line = waiting.pop()) {
    for (let ends = 0; ends < 2;) {
      const end = line.at(-1);
      const index = waiting.findIndex((other) => meet(other[0], end) || meet(other.at(-1), end));
      const [next] = index < 0 ? [] : waiting.splice(index, 1);
      if (next) line = [...line, ...(meet(next[0], end) ? next : next.toReversed()).slice(1)];
      else {
        line = line.toReversed();
        ends++;
      }
    }
    joined.push(line);
  }
  return joined;
}
