const light = {
  ground: "#efe8da",
  route: "#15803d",
  routeEdge: "#ffffff",
  routeLater: "#6fb88a",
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
  ground: "#1f242c",
  route: "#4ade80",
  routeEdge: "#052e16",
  routeLater: "#2f8f57",
  routeDone: "#94a3b8",
  search: "#fcd34d",
  user: "#38bdf8",
  ink: "#f5f5f5",
  inkQuiet: "#cbd5e1",
  plate: "rgba(10, 10, 10, 0.75)",
};

export const mapColors = (isDark: boolean): MapColors => (isDark ? dark : light);
