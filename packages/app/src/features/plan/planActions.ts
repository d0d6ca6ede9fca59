import { titleFor } from "@statue-hunt/core/planner/madeWalks";
import {
  madeWalkId,
  type WalkChoices,
  type WalkStart,
} from "@statue-hunt/core/planner/madeWalkSchema";
import { router } from "expo-router";
import { districtById, statueById } from "@/catalogue/statues";
import { showKept } from "@/features/walks/made/MadeWalkActions";
import { begin, confirmSwitch } from "@/features/walks/walkActions";
import { newId } from "@/services/ids";
import { addWalk, type NewWalk } from "@/stores/madeWalks";

export interface Proposal {
  start: WalkStart;
  choices: WalkChoices;
  stopIds: string[];
}

function toWalk({ start, choices, stopIds }: Proposal, kept: boolean): NewWalk {
  const districtNames = stopIds.flatMap(
    (id) => districtById.get(statueById.get(id)?.districtId ?? "")?.shortName ?? [],
  );
  return {
    id: madeWalkId(newId()),
    title: titleFor(choices, districtNames),
    stopIds,
    choices,
    start: { lat: start.lat, lon: start.lon, name: start.name },
    kept,
  };
}

export async function startNow(proposal: Proposal): Promise<void> {
  const walk = toWalk(proposal, false);
  if (!(await confirmSwitch(walk.id))) return;
  await addWalk(walk);
  await begin(walk);
  router.replace(`/walk/${walk.id}`);
}

export async function keepForLater(proposal: Proposal): Promise<void> {
  const walk = toWalk(proposal, true);
  await addWalk(walk);
  showKept();
  router.replace(`/walk/${walk.id}`);
}
