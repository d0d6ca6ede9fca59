import type { WalkChoices, WalkStart } from "@statue-hunt/core/planner/madeWalkSchema";
import { type Planner, plannerFor } from "@statue-hunt/core/planner/planWalk";
import { routeMadeWalk } from "@statue-hunt/core/walks/routedWalk";
import { useDeferredValue } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNetwork } from "@/catalogue/network";
import { statueById, statues } from "@/catalogue/statues";
import { useRecords } from "@/stores/records";

/** It stays the same, and so keeps its plans, when only the time changes. */
function usePlanner(
  start: WalkStart | null,
  { back, stepFree, myList, categories, districts }: WalkChoices,
  droppedIds: readonly string[],
): Planner | null {
  const network = useNetwork();
  const marks = useRecords(
    useShallow(({ finds, missed, starred }) => ({ finds, missed, starred })),
  );
  if (!network || !start) return null;
  const choices = { back, stepFree, myList, categories, districts };
  return plannerFor({ network, statues, marks, start, choices, droppedIds });
}

/**
 * The walk for these choices, or null until the streets and the start are known. It follows a
 * moment behind them, so that a control answers its tap before the planning is done.
 */
export function usePlan(
  latestStart: WalkStart | null,
  latestChoices: WalkChoices,
  dropped: readonly string[],
) {
  const start = useDeferredValue(latestStart, null);
  const choices = useDeferredValue(latestChoices);
  const planner = usePlanner(start, choices, useDeferredValue(dropped));
  const network = useNetwork();
  if (!planner || !network || !start) return null;
  const plan = planner(choices.minutes);
  const proposal = { start, choices, stopIds: plan.stopIds };
  const walk = routeMadeWalk({ ...proposal, id: "", title: "" }, network, statueById);
  return { planner, plan, proposal, walk };
}
