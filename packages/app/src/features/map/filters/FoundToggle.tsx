import type { FoundFilter } from "@statue-hunt/core/filters/applyFilters";
import { Segmented } from "@/components/ui/Segmented";
import { changeFilters } from "./useFilters";

const OPTIONS = [
  { value: "ALL", text: "All" },
  { value: "FOUND", text: "Found" },
  { value: "NOT_FOUND", text: "Not found" },
] as const;

export function FoundToggle({ value }: { value: FoundFilter }) {
  return (
    <Segmented
      label="Show"
      options={OPTIONS}
      value={value}
      onChange={(filterFound) => changeFilters({ filterFound })}
    />
  );
}
