const light = {
  ground: "#f1f5f9",
  gridLine: "rgba(100, 116, 139, 0.17)",
  river: "#d5e6f7",
  route: "#15803d",
  routeEdge: "#ffffff",
  routeDone: "#64748b",
  search: "#b45309",
  user: "#0284c7",
  ink: "#0f172a",
  inkQuiet: "#334155",
  /** Behind the scale and credits. */
  plate: "rgba(255, 255, 255, 0.82)",
};

export type MapColors = typeof light;

const dark: MapColors = {
  ground: "#14171c",
  gridLine: "rgba(148, 163, 184, 0.13)",
  river: "#16283b",
  route: "#4ade80",
  routeEdge: "#052e16",
  routeDone: "#94a3b8",
  search: "#fcd34d",
  user: "#38bdf8",
  ink: "#f5f5f5",
  inkQuiet: "#cbd5e1",
  plate: "rgba(10, 10, 10, 0.75)",
};

export const mapColors = (isDark: boolean): MapColors => (isDark ? dark : light);
