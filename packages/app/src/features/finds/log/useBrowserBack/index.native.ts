import type { UseBrowserBack } from "./types";

export const useBrowserBack: UseBrowserBack = () => {};
