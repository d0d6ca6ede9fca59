import type { Fix } from "@statue-hunt/core/geo/types";

/**
 * "askAgain" is no permission, where the system would still prompt. "off" is the phone's own
 * location switch, and "coarse" is permission for an approximate position.
 */
export type PositionAccess = "unasked" | "askAgain" | "denied" | "off" | "coarse" | "granted";

interface PositionListener {
  onAccess(access: PositionAccess): void;
  /** Only recent positions: an old one replayed from a cache is left out. */
  onFix(fix: Fix): void;
}

export interface Position {
  /** Shows the system's prompt, unless it has been answered for good. */
  ask(): Promise<PositionAccess>;
  /** Reports the access, then any fixes. It never prompts, and is silent once stopped. */
  watch(listener: PositionListener): () => void;
}
