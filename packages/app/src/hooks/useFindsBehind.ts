import type { FindsByStatue } from "@statue-hunt/core/records/schema";
import { useDeferredValue } from "react";
import { useRecords } from "@/stores/records";

/** For a tab, which lies behind the form that changes the finds and need not keep it waiting. */
export const useFindsBehind = (): FindsByStatue =>
  useDeferredValue(useRecords((records) => records.finds));
