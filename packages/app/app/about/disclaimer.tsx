export { DisclaimerScreen as default } from "@/components/about/DisclaimerScreen";
