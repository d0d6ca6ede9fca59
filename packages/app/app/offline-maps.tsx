import { screens } from "@/screens";

export default screens.screen("OfflineMapsScreen");
