import type { Walk } from "@statue-hunt/core/catalogue/walk";
import { walkToGpx } from "@statue-hunt/core/walks/gpx";
import {
  activeProgress,
  finishWalk,
  headForStop,
  startWalk,
  stopWalk,
} from "@statue-hunt/core/walks/state";
import { statueById } from "@/catalogue/statues";
import { walkById } from "@/catalogue/walks";
import { dialogs } from "@/services/dialogs";
import { share } from "@/services/share";
import { askForPosition, usePosition } from "@/stores/position";
import { changeWalks, useRecords } from "@/stores/records";
import { showToast } from "@/stores/toasts";

const change: typeof changeWalks = (rule) =>
  changeWalks(rule).catch((error: Error) => showToast(error.message, "alert-circle"));

const agreesToLeave = (left: Walk) =>
  dialogs.confirm({
    title: "Start another walk?",
    message: `You will leave “${left.title}”. Its finds are kept, and you can start it again at any time.`,
    yes: "Switch walks",
  });

export async function start(walk: Walk): Promise<void> {
  const left = walkById.get(activeProgress(useRecords.getState().walks)?.walkId ?? "");
  if (left && left !== walk && !(await agreesToLeave(left))) return;
  await change((walks, _finds, now) => startWalk(walks, walk.id, now));
  if (usePosition.getState().access === "unasked") await askForPosition();
}

export const leave = (): Promise<void> => change(stopWalk);

export const finish = (walk: Walk): Promise<void> =>
  change((walks, finds, now) => finishWalk(walks, walk, finds, statueById, now));

export const headFor = (walk: Walk, stopId: string): Promise<void> =>
  change((walks, finds) => headForStop(walks, walk, stopId, finds, statueById));

export const shareGpx = (walk: Walk): Promise<void> =>
  share
    .text({
      name: `${walk.id}.gpx`,
      mimeType: "application/gpx+xml",
      text: walkToGpx(walk, statueById),
    })
    .catch(() => showToast("Couldn't share the GPX file", "alert-circle"));
