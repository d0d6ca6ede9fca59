import type { Access } from "@statue-hunt/core/catalogue/kinds";
import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import type { Statue } from "@statue-hunt/core/catalogue/types";
import { Pill } from "@/components/ui/Pill";

const BARRIERS: Record<Access, string | null> = {
  street: null,
  indoors: "Indoors",
  ticket: "Ticket needed",
  private: "Private grounds",
};

/** What could waste the walk to a statue that is listed as standing. */
export function cautionsOf(statue: Statue): string[] {
  if (!isInPlace(statue)) return [];
  const cautions = [statue.mayBeGone ? "May be gone" : null, BARRIERS[statue.access ?? "street"]];
  return cautions.filter((caution) => caution !== null);
}

/** For a wrapping Row. */
export function CautionPills({ statue }: { statue: Statue }) {
  return cautionsOf(statue).map((text) => <Pill key={text} tone="warning" text={text} />);
}
