import { router } from "expo-router";

// Not `push`, with which a double tap would open the screen twice.

export const openStatue = (statueId: string): void => router.navigate(`/statue/${statueId}`);

export const openRadar = (statueId: string): void => router.navigate(`/statue/${statueId}/radar`);

export const openLog = (statueId: string): void => router.navigate(`/statue/${statueId}/log`);

export const openWalk = (walkId: string): void => router.navigate(`/walk/${walkId}`);

export const openOfflineMaps = (): void => router.navigate("/offline-maps");
