export { LogFindScreen as default } from "@/components/finds/log/LogFindScreen";
