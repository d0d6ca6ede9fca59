import { useEffect, useRef } from "react";
import { haptics } from "@/services/haptics";

/** Pulses at an interval that may change with each fix, without losing the beat. Null is silence. */
export function usePulses(intervalMs: number | null): void {
  const lastAt = useRef(0);
  useEffect(() => {
    if (intervalMs === null) return;
    const pulse = () => {
      haptics.pulse();
      lastAt.current = Date.now();
      timer = setTimeout(pulse, intervalMs);
    };
    let timer = setTimeout(pulse, Math.max(0, lastAt.current + intervalMs - Date.now()));
    return () => clearTimeout(timer);
  }, [intervalMs]);
}
