import type { ComponentType } from "react";

export type LaterScreens = typeof import("./later");

/** Hands out every screen but the map, which a browser downloads only once the map is up. */
export interface ScreenLoader {
  screen(name: keyof LaterScreens): ComponentType;
  /** Call when the first screen has been drawn. */
  loadTheRest(): void;
}
