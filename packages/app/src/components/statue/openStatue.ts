import { router } from "expo-router";

export const openStatue = (statueId: string): void => router.push(`/statue/${statueId}`);
