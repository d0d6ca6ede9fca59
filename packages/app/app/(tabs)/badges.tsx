export { BadgesScreen as default } from "@/components/badges/BadgesScreen";
