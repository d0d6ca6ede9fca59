export interface Haptics {
  available: boolean;
  /** One short tap. */
  pulse(): void;
  /** A pattern that feels different from any run of pulses. */
  celebrate(): void;
}
