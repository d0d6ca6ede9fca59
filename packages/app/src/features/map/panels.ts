// What the Map tab shows only after a tap. A browser downloads it once the map is up.
export { DistrictPicker } from "./filters/DistrictPicker";
export { Legend } from "./Legend";
export { Suggestions } from "./search/Suggestions";
export { MapSheet } from "./sheet/MapSheet";
export { StatueList } from "./StatueList";
