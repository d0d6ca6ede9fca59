import { type Bank, BANKS, REGION_TYPES, type RegionType } from "../catalogue/kinds";
import { isInPlace } from "../catalogue/statue";
import type { District, Statue } from "../catalogue/types";
import type { FindsByStatue } from "../records/schema";
import { countOf } from "../wording";

export interface DistrictProgress {
  district: District;
  found: number;
  inPlace: number;
}

interface DistrictGroup {
  regionType: RegionType;
  rows: DistrictProgress[];
}

/** The districts in picker order. Statues that are gone count on neither side of the progress. */
export function groupDistricts(
  districts: readonly District[],
  statues: readonly Statue[],
  finds: FindsByStatue,
): DistrictGroup[] {
  const rows = [...districts]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map((district) => ({ district, found: 0, inPlace: 0 }));
  const rowById = new Map(rows.map((row) => [row.district.id, row]));
  for (const statue of statues) {
    const row = rowById.get(statue.districtId);
    if (!row || !isInPlace(statue)) continue;
    row.inPlace += 1;
    if (finds[statue.id]) row.found += 1;
  }
  return REGION_TYPES.map((regionType) => ({
    regionType,
    rows: rows.filter((row) => row.district.regionType === regionType),
  })).filter((group) => group.rows.length > 0);
}

export const districtsOnBank = (districts: readonly District[], bank: Bank): string[] =>
  districts.filter((district) => district.bank === bank).map(({ id }) => id);

/** "District V", "Buda" or "3 districts". Undefined for none. */
export function summariseDistricts(
  districts: readonly District[],
  ids: readonly string[],
): string | undefined {
  if (ids.length <= 1) return districts.find(({ id }) => id === ids[0])?.shortName;
  const isWhole = (bank: Bank) =>
    String(districtsOnBank(districts, bank).sort()) === String([...ids].sort());
  return BANKS.find(isWhole) ?? countOf(ids.length, "district");
}

/** "District VII · Jewish Quarter" as its title, then its bank and its other names. */
export function visitorNames({ name, shortName, bank, knownAs }: District) {
  const [bestKnown, ...others] = knownAs;
  if (!bestKnown) return { title: name, also: bank ? [bank] : [] };
  const [, official] = name.split(" · ");
  return {
    title: `${shortName} · ${bestKnown}`,
    also: [bank, ...others, official].filter((each) => each != null),
  };
}
