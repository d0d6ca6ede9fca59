export { StatueScreen as default } from "@/components/statue/StatueScreen";
