import type { WalkOutline } from "@statue-hunt/core/catalogue/walk";
import {
  routeMadeWalk,
  type RoutedWalk,
  routeThemedWalk,
} from "@statue-hunt/core/walks/routedWalk";
import { type WalkRecords, walkStatus, type WalkStatus } from "@statue-hunt/core/walks/stops";
import { useShallow } from "zustand/react/shallow";
import { useNetwork } from "@/catalogue/network";
import { statueById } from "@/catalogue/statues";
import { walks } from "@/catalogue/walks";
import { useRecords } from "@/stores/records";

export const themedWalks = walks.map(routeThemedWalk);

/** A themed or a made walk. A made one is undefined until the network has loaded. */
export function useWalk(id: string): RoutedWalk | undefined {
  const made = useRecords(({ madeWalks }) =>
    Object.values(madeWalks).find((walk) => walk.id === id),
  );
  const network = useNetwork();
  if (made && network) return routeMadeWalk(made, network, statueById);
  return themedWalks.find((walk) => walk.id === id);
}

export const useWalkRecords = (): WalkRecords =>
  useRecords(useShallow(({ walks, finds, missed }) => ({ walks, finds, missed })));

export const useWalkStatus = (walk: WalkOutline): WalkStatus =>
  walkStatus(walk, useWalkRecords(), statueById);
