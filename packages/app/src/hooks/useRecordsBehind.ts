import type { Records } from "@statue-hunt/core/records/schema";
import { useAfterPaint } from "@statue-hunt/map/afterPaint";
import { useRecords } from "@/stores/records";

/** For a tab, which lies behind the screen that changes the records and need not keep it waiting. */
export const useRecordsBehind = <Part extends keyof Records>(part: Part): Records[Part] =>
  useAfterPaint(useRecords((records) => records[part]));
