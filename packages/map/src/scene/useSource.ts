import { useSyncExternalStore } from "react";
import type { Source } from "../types";

const SILENT = { get: () => null, subscribe: () => () => {} };

export const useSource = <Value>(source: Source<Value> = SILENT): Value | null =>
  useSyncExternalStore(source.subscribe, source.get);
