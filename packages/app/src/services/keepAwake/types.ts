export interface KeepAwake {
  /** Keeps the screen lit, where the device agrees to, until the returned function is called. */
  hold(): () => void;
}
