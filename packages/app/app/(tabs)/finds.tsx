export { MyFindsScreen as default } from "@/components/finds/MyFindsScreen";
