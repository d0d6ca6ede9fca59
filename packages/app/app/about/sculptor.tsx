export { SculptorScreen as default } from "@/components/about/SculptorScreen";
