import { useEffect } from "react";
import { keepAwake } from "@/services/keepAwake";
import { useInFront } from "@/services/useInFront";

/** Keeps the display lit while the calling screen is in front. */
export function useStayAwake(): void {
  const inFront = useInFront();
  useEffect(() => (inFront ? keepAwake.hold() : undefined), [inFront]);
}
