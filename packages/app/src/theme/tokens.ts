import type { ViewStyle } from "react-native";

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { md: 10, lg: 16, full: 999 } as const;

export const size = { touch: 44, floating: 48, column: 640 } as const;

export const shadows = {
  floating: { boxShadow: "0 2px 6px rgba(15, 23, 42, 0.22)" },
  sheet: { boxShadow: "0 -2px 12px rgba(15, 23, 42, 0.16)" },
} as const satisfies Record<string, ViewStyle>;
