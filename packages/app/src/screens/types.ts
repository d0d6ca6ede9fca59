export type LaterScreens = typeof import("./later");

/** Hands out every screen but the map, which a browser downloads only once the map is up. */
export interface ScreenLoader {
  screen<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name];
  /** Call when the first screen has been drawn. */
  loadTheRest(): void;
}
