import type { TextStyle, ViewStyle } from "react-native";

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 4, md: 10, lg: 16, round: 999 } as const;

export const size = { touch: 44, floating: 48, column: 640 } as const;

export const typeScale = {
  readout: { fontSize: 44, lineHeight: 52, fontWeight: "700", letterSpacing: -1 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  /** Safari zooms in on a field with smaller text. */
  field: { fontSize: 16 },
} as const satisfies Record<string, TextStyle>;

export const lift = {
  floating: { boxShadow: "0 2px 6px rgba(15, 23, 42, 0.22)" },
  sheet: { boxShadow: "0 -2px 12px rgba(15, 23, 42, 0.16)" },
} as const satisfies Record<string, ViewStyle>;
