import { BANKS } from "@statue-hunt/core/catalogue/kinds";
import { isStation, type Place, PLACE_KINDS } from "@statue-hunt/core/catalogue/place";
import { z } from "zod/v3";
import { type ContentFolder, indexById } from "../content/ContentFolder";
import { id, oneOf, optional, position, text, textList } from "../content/fields";

const placeSchema = z
  .object({
    id,
    name: text,
    localName: optional(text),
    aliases: textList,
    kind: oneOf(PLACE_KINDS),
    town: text,
    bank: optional(oneOf(BANKS)),
    lines: textList,
    position,
    source: text,
  })
  .strict();

export function loadPlaces(content: ContentFolder): Place[] {
  const entries = [...indexById(content.readList("places.yaml", placeSchema)).values()];
  const townsWithBanks = new Set(entries.flatMap(({ value }) => (value.bank ? value.town : [])));
  return entries.map(({ value: { position, source, ...fields }, complain }) => {
    const place = { ...fields, ...position };
    if (isStation(place) && !place.bank && townsWithBanks.has(place.town))
      complain(`a station in ${place.town} needs a bank: Buda or Pest`);
    return place;
  });
}
