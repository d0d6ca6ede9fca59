import type { Network } from "@statue-hunt/core/routing/network";
import { distancesFrom } from "@statue-hunt/core/routing/route";
import { countOf } from "@statue-hunt/core/wording";
import type { Outcome } from "../updateData";
import type { Waypoint } from "../walks/waypoints";
import { tripsBetween } from "./routeTown";

const LIMIT = { ratio: 1.2, metres: 50 };
const LIMIT_IN_WORDS = `${LIMIT.ratio} times the best over all streets, plus ${LIMIT.metres} m`;

/** Compares the app's route between every two statues with the best over the whole street file. */
export function checkDetours(shipped: Network, streets: Network, statues: Waypoint[]): Outcome {
  const checks = [false, true].flatMap((stepFree) => {
    const detours = tripsBetween(streets, statues, stepFree)
      .map(({ from, to, metres: best }) => {
        const [metres = Infinity] = distancesFrom(shipped, from.name, [to.name], { stepFree });
        const words = `${from.name} to ${to.name}, ${Math.round(metres)} m for ${Math.round(best)} m`;
        const shareOfLimit = metres / (best * LIMIT.ratio + LIMIT.metres);
        return { words, shareOfLimit, percent: metres > best ? (metres / best - 1) * 100 : 0 };
      })
      .sort((a, b) => b.shareOfLimit - a.shareOfLimit);
    const [worst] = detours;
    if (!worst) return [];
    const median = detours.map(({ percent }) => percent).sort((a, b) => a - b)[detours.length >> 1];
    const over = detours.filter(({ shareOfLimit }) => shareOfLimit > 1).length;
    const routes = countOf(detours.length, stepFree ? "step-free route" : "route");
    const lines = [
      `  Of ${routes} between statues, ${over} exceed ${LIMIT_IN_WORDS}.`,
      `    Median detour: ${median?.toFixed(1)}%. Worst: ${worst.words}.`,
    ];
    return { ok: over === 0, lines };
  });
  return { ok: checks.every(({ ok }) => ok), lines: checks.flatMap(({ lines }) => lines) };
}
