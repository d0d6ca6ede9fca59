// Every screen but the map, which a browser downloads later as one file. With a file for each
// screen, Metro would move all the code that they share into the first load.
export { CreditsScreen } from "./about/CreditsScreen";
export { DisclaimerScreen } from "./about/DisclaimerScreen";
export { PrivacyScreen } from "./about/PrivacyScreen";
export { SculptorScreen } from "./about/SculptorScreen";
export { BadgesScreen } from "./badges/BadgesScreen";
export { MyFindsScreen } from "./finds/MyFindsScreen";
export { LogFindScreen } from "./finds/log/LogFindScreen";
export { MoreScreen } from "./more/MoreScreen";
export { OfflineMapsScreen } from "./offline/OfflineMapsScreen";
export { PlanScreen } from "./plan/PlanScreen";
export { RadarScreen } from "./radar/RadarScreen";
export { StatueScreen } from "./statue/StatueScreen";
export { DirectionsScreen } from "./walks/DirectionsScreen";
export { WalkScreen } from "./walks/WalkScreen";
export { WalksScreen } from "./walks/WalksScreen";
