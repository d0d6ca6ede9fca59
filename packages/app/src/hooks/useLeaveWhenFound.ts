import { useEffect, useState } from "react";
import { goBack } from "@/services/navigation";
import { useInFront } from "@/services/useInFront";
import { useRecords } from "@/stores/records";

/** A new find ends the hunt, so the screen gives way to the walk, map or page that opened it. */
export function useLeaveWhenFound(statueId: string): void {
  const found = useRecords(({ finds }) => statueId in finds);
  const [foundBefore] = useState(found);
  const leaving = useInFront() && found && !foundBefore;
  useEffect(() => {
    if (leaving) goBack(`/statue/${statueId}`);
  }, [leaving, statueId]);
}
