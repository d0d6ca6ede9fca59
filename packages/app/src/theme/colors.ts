export const lightColors = {
  background: "#ffffff",
  surface: "#ffffff",
  surfaceMuted: "#f1f5f9",
  border: "#e2e8f0",
  /** Outlines of fields, at 3:1. */
  borderStrong: "#64748b",
  /** Controls over the map, whose dark ground is as dark as `surface`. */
  floating: "#ffffff",
  floatingBorder: "#e2e8f0",
  text: "#0f172a",
  textSecondary: "#334155",
  textMuted: "#556377",
  primary: "#15803d",
  onPrimary: "#ffffff",
  /** On a category's colour. */
  onFill: "#ffffff",
  primaryMuted: "#dcfce7",
  primaryText: "#14652f",
  warningMuted: "#fef3c7",
  warningText: "#854d0e",
  dangerMuted: "#fee2e2",
  dangerText: "#b91c1c",
  bronzeMuted: "#f7ead9",
  bronzeText: "#82501c",
  scrim: "rgba(15, 23, 42, 0.5)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#0a0a0a",
  surface: "#171717",
  surfaceMuted: "#262626",
  border: "#303036",
  borderStrong: "#7c8799",
  floating: "#2a2d33",
  floatingBorder: "#474c56",
  text: "#f5f5f5",
  textSecondary: "#cbd5e1",
  textMuted: "#94a3b8",
  primary: "#22c55e",
  onPrimary: "#052e16",
  onFill: "#ffffff",
  primaryMuted: "#0b3520",
  primaryText: "#4ade80",
  warningMuted: "#422006",
  warningText: "#fcd34d",
  dangerMuted: "#450a0a",
  dangerText: "#fca5a5",
  bronzeMuted: "#35240f",
  bronzeText: "#e5b877",
  scrim: "rgba(0, 0, 0, 0.65)",
};

/** The background and text colour that carry each meaning. */
export const tones = {
  neutral: { background: "surfaceMuted", text: "textSecondary" },
  success: { background: "primaryMuted", text: "primaryText" },
  warning: { background: "warningMuted", text: "warningText" },
  danger: { background: "dangerMuted", text: "dangerText" },
} as const satisfies Record<string, { background: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;
