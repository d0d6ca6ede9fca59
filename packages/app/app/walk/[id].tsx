export { WalkScreen as default } from "@/components/walks/WalkScreen";
