import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";
import { type Destination, START_ID } from "@statue-hunt/core/guidance/itinerary";
import type { WalkProgress } from "@statue-hunt/core/records/schema";
import { walkToGpx } from "@statue-hunt/core/walks/gpx";
import type { RoutedWalk } from "@statue-hunt/core/walks/routedWalk";
import {
  activeWalk,
  finishWalk,
  orderStops,
  skipStops,
  startWalk,
  stopWalk,
} from "@statue-hunt/core/walks/state";
import { walkStatus } from "@statue-hunt/core/walks/stops";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById } from "@/catalogue/statues";
import { dialogs } from "@/services/dialogs";
import { share } from "@/services/share";
import { markMissed } from "@/stores/marks";
import { askForPosition, usePosition } from "@/stores/position";
import { changeWalks, useRecords } from "@/stores/records";
import { showFailure, showToast } from "@/stores/toasts";

/** Resolves false, after saying why, if the change could not be saved. */
async function change(rule: Parameters<typeof changeWalks>[0]): Promise<boolean> {
  try {
    await changeWalks(rule);
    return true;
  } catch (error) {
    showFailure(error as Error);
    return false;
  }
}

const amend = ({ id }: WalkOutline, rule: (progress: WalkProgress) => WalkProgress) =>
  change(({ walks }) => {
    const progress = walks[id];
    return progress?.state === "ACTIVE" ? { ...walks, [id]: rule(progress) } : walks;
  });

function whatRemainsOf({ id }: WalkOutline): string {
  const isUnkept = useRecords.getState().madeWalks[id]?.kept === false;
  return isUnkept
    ? "Your finds stay, but the walk will go unless you keep it under My walks."
    : "Your finds are kept, and you can start it again at any time.";
}

/** Asks before another walk is left for this one. */
export async function confirmSwitch(walkId: string): Promise<boolean> {
  const left = activeWalk(useRecords.getState(), walkOutlines);
  if (!left || left.id === walkId) return true;
  return dialogs.confirm({
    title: "Start another walk?",
    message: `You will leave “${left.title}”. ${whatRemainsOf(left)}`,
    yes: "Switch walks",
  });
}

/** Starts without asking. If only stops that could not be found are left, it looks for them again. */
export async function begin(walk: WalkOutline): Promise<boolean> {
  const before = useRecords.getState();
  if (walkStatus(walk, before, statueById).aheadIds.length === 0)
    for (const id of walk.stopIds) if (before.missed[id]) await markMissed(id, false);
  const started = await change((records, now) =>
    startWalk(records.walks, walk.id, now, walkStatus(walk, records, statueById).allFound),
  );
  const { access } = usePosition.getState();
  if (started && (access === "unasked" || access === "askAgain")) void askForPosition();
  return started;
}

export const start = async (walk: WalkOutline): Promise<boolean> =>
  (await confirmSwitch(walk.id)) && begin(walk);

export async function stop(walk: WalkOutline): Promise<void> {
  const agrees = await dialogs.confirm({
    title: "Stop this walk?",
    message: whatRemainsOf(walk),
    yes: "Stop walk",
    no: "Keep walking",
  });
  if (agrees) await change(({ walks }) => stopWalk(walks));
}

export const finish = (walk: WalkOutline) =>
  change((records, now) => finishWalk(walk, records, statueById, now));

export const skip = (walk: WalkOutline, stopId: string) =>
  amend(walk, (progress) => skipStops(progress, [stopId]));

export function reorder(walk: WalkOutline, destinations: readonly Destination[]) {
  const order = destinations.flatMap(({ id }) => (id === START_ID ? [] : id));
  return amend(walk, (progress) => orderStops(progress, order));
}

export const shareGpx = (walk: RoutedWalk): Promise<void> =>
  share
    .text({
      name: `${walk.theme?.id ?? "my-walk"}.gpx`,
      mimeType: "application/gpx+xml",
      text: walkToGpx(walk, statueById),
    })
    .catch(() => showToast("Couldn't share the GPX file", "alert-circle"));
