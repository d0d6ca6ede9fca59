import type { Find } from "./schema";

type Dated = Pick<Find, "foundAt" | "createdAt">;

/** By the day found; within a day, the find logged last comes first. Editing does not move it. */
export function newestFirst(a: Dated, b: Dated): number {
  const [first, second] = [a.foundAt + a.createdAt, b.foundAt + b.createdAt];
  return Number(first < second) - Number(first > second);
}
