export interface Links {
  /** Hands an address to another app or tab. Rejects when nothing takes it. */
  open(url: string): Promise<unknown>;
}
