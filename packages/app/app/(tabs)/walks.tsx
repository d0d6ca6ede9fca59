export { WalksScreen as default } from "@/components/walks/WalksScreen";
