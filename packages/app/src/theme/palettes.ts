const light = {
  page: "#ffffff",
  panel: "#ffffff",
  well: "#f1f5f9",
  line: "#e2e8f0",
  /** Outlines of fields, at 3:1. */
  outline: "#64748b",
  ink: "#0f172a",
  inkSoft: "#334155",
  inkQuiet: "#556377",
  accent: "#15803d",
  onAccent: "#ffffff",
  /** On a category's colour. */
  onFill: "#ffffff",
  accentWash: "#dcfce7",
  accentInk: "#14652f",
  cautionWash: "#fef3c7",
  cautionInk: "#854d0e",
  alarmWash: "#fee2e2",
  alarmInk: "#b91c1c",
  bronzeWash: "#f7ead9",
  bronzeInk: "#82501c",
  scrim: "rgba(15, 23, 42, 0.5)",
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  page: "#0a0a0a",
  panel: "#171717",
  well: "#262626",
  line: "#303036",
  outline: "#7c8799",
  ink: "#f5f5f5",
  inkSoft: "#cbd5e1",
  inkQuiet: "#94a3b8",
  accent: "#22c55e",
  onAccent: "#052e16",
  onFill: "#ffffff",
  accentWash: "#0b3520",
  accentInk: "#4ade80",
  cautionWash: "#422006",
  cautionInk: "#fcd34d",
  alarmWash: "#450a0a",
  alarmInk: "#fca5a5",
  bronzeWash: "#35240f",
  bronzeInk: "#e5b877",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light, dark };

/** The background and text colour that carry each meaning. */
export const tones = {
  plain: { wash: "well", ink: "inkSoft" },
  good: { wash: "accentWash", ink: "accentInk" },
  caution: { wash: "cautionWash", ink: "cautionInk" },
  alarm: { wash: "alarmWash", ink: "alarmInk" },
} as const satisfies Record<string, { wash: Colour; ink: Colour }>;
export type Tone = keyof typeof tones;
