import type { CSSProperties } from "react";
import { EASE_MS, type EasedProps } from "./types";

const reducedMotion = matchMedia("(prefers-reduced-motion: reduce)");

export function Eased({ motion, to, children }: EasedProps) {
  const transform = motion === "turn" ? `rotate(${to}deg)` : `translateX(${to}px)`;
  const transition = reducedMotion.matches ? "none" : `transform ${EASE_MS}ms ease-out`;
  return <div style={{ ...layer, transform, transition }}>{children}</div>;
}

const layer: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  // A turning square reaches over the controls beside it.
  pointerEvents: "none",
};
