import { withKeptWalk, withNewWalk, withoutWalk } from "@statue-hunt/core/planner/madeWalks";
import type { MadeWalk } from "@statue-hunt/core/planner/madeWalkSchema";
import { activeProgress } from "@statue-hunt/core/walks/state";
import { changeMadeWalks } from "./records";

export type NewWalk = Omit<MadeWalk, "createdAt" | "updatedAt">;

/** A walk that is not kept is about to be started, so it takes the place of the active one too. */
export const addWalk = (walk: NewWalk): Promise<void> =>
  changeMadeWalks((madeWalks, walks, now) =>
    withNewWalk(
      madeWalks,
      { ...walk, createdAt: now, updatedAt: now },
      walk.kept ? activeProgress(walks)?.walkId : undefined,
    ),
  );

export const keepWalk = (id: string, title?: string): Promise<void> =>
  changeMadeWalks((madeWalks, _walks, now) => withKeptWalk(madeWalks, id, now, title));

export const deleteWalk = (id: string): Promise<void> =>
  changeMadeWalks((madeWalks) => withoutWalk(madeWalks, id));
