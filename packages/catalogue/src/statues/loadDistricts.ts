import { BANKS, REGION_TYPES } from "@statue-hunt/core/catalogue/kinds";
import type { District } from "@statue-hunt/core/catalogue/types";
import type { Point } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";
import { type ContentFolder, indexById } from "../content/ContentFolder";
import { id, oneOf, optional, position, text, textList } from "../content/fields";

const districtSchema = z
  .object({
    id,
    region: oneOf(REGION_TYPES),
    town: text,
    number: optional(text),
    name: optional(text),
    bank: optional(oneOf(BANKS)),
    knownAs: textList,
    country: optional(text),
    centre: position,
  })
  .strict();

export type DistrictsById = Map<string, { district: District; centre: Point }>;

export function loadDistricts(content: ContentFolder): DistrictsById {
  const entries = indexById(content.readList("districts.yaml", districtSchema));
  return new Map(
    [...entries.values()].map(({ value }, index) => {
      const { id, region, town, number, name, bank, knownAs, country, centre } = value;
      const shortName = number ? `District ${number}` : town;
      const district = {
        id,
        name: `${shortName}${name ? ` · ${name}` : ""}${country ? `, ${country}` : ""}`,
        shortName,
        town,
        bank,
        knownAs,
        regionType: region,
        sortOrder: index + 1,
      };
      return [id, { district, centre }];
    }),
  );
}
