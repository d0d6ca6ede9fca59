import { Screen } from "@/components/shell/Screen";

export default function Tab() {
  return <Screen title="Walks">{null}</Screen>;
}
