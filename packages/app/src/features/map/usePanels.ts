import { lazyData } from "@/catalogue/lazyData";

/** Null for the moment between the map appearing and its panels arriving. */
export const { useData: usePanels } = lazyData(() => import("./panels"));
