import { BANKS } from "@statue-hunt/core/catalogue/kinds";
import { type Place, PLACE_KINDS } from "@statue-hunt/core/catalogue/place";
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

export const loadPlaces = (content: ContentFolder): Place[] =>
  [...indexById(content.readList("places.yaml", placeSchema)).values()].map(
    ({ value: { position, source, ...place } }) => ({ ...place, ...position }),
  );
