/** Quiet, so that the pins and the route are the only strong colours on the map. */
const light = {
  land: "#f6f4ef",
  town: "#f1eee7",
  park: "#d9ebcb",
  wood: "#c8e2b9",
  water: "#b3d7f0",
  building: "#e6e1d8",
  buildingEdge: "#d8d2c6",
  street: "#ffffff",
  streetEdge: "#dcd7cc",
  mainRoad: "#fdf1cf",
  mainRoadEdge: "#e8d5a3",
  path: "#b3a995",
  rail: "#c7c5cc",
  border: "#aea3bd",
  halo: "#fbfaf7",
  streetName: "#565f6d",
  placeName: "#334155",
  areaName: "#5f6b7d",
  waterName: "#2b5f8c",
};

export type StreetColors = typeof light;

const dark: StreetColors = {
  land: "#1a1e24",
  town: "#1d2128",
  park: "#1a2b23",
  wood: "#183024",
  water: "#12304a",
  building: "#252a33",
  buildingEdge: "#2e343f",
  street: "#39414e",
  streetEdge: "#171a20",
  mainRoad: "#545661",
  mainRoadEdge: "#171a20",
  path: "#566171",
  rail: "#3c424e",
  border: "#675f7a",
  halo: "#14171c",
  streetName: "#b4bfce",
  placeName: "#e2e8f0",
  areaName: "#9aa8bc",
  waterName: "#7db4e0",
};

export const streetColors = (isDark: boolean): StreetColors => (isDark ? dark : light);
