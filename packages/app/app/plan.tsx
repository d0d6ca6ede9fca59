import { lazyScreen } from "@/components/layout/lazyScreen";

export default lazyScreen(async () => (await import("@/features/screens")).PlanScreen);
