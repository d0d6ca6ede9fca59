import { REGION_TYPES, type RegionType } from "../catalogue/kinds";
import { isInPlace } from "../catalogue/statue";
import type { District, Statue } from "../catalogue/types";
import type { FindsByStatue } from "../records/schema";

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
