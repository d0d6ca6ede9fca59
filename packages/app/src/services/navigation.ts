import type { PlannerLink } from "@statue-hunt/core/planner/choices";
import { type Href, router } from "expo-router";

/** A screen opened by a link has nothing behind it, so it names where to go instead. */
export function goBack(otherwise: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

export const openStatue = (statueId: string): void => router.navigate(`/statue/${statueId}`);

export const openDirections = (statueId: string): void => router.navigate(`/statue/${statueId}/go`);

export const openRadar = (statueId: string): void => router.navigate(`/statue/${statueId}/radar`);

export const openLog = (statueId: string): void => router.navigate(`/statue/${statueId}/log`);

export const openWalk = (walkId: string): void => router.navigate(`/walk/${walkId}`);

export const openPlanner = (params?: PlannerLink): void =>
  router.navigate({ pathname: "/plan", params });

export const openOfflineMaps = (): void => router.navigate("/offline-maps");
