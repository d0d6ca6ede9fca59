import type { Fix } from "@statue-hunt/core/geo/types";
import { useSyncExternalStore } from "react";
import type { FixSource } from "../types";

const NOWHERE: FixSource = { get: () => null, subscribe: () => () => {} };

export const useFix = (user: FixSource = NOWHERE): Fix | null =>
  useSyncExternalStore(user.subscribe, user.get);
