import type { ArtistSection } from "@statue-hunt/core/catalogue/types";
import { z } from "zod/v3";
import { type ContentFolder, indexById } from "../content/ContentFolder";
import { id, sources, text } from "../content/fields";

// Markdown keeps a wrapped line's break, which would leave ragged lines on a phone.
const WRAPPED_LINE = /(?<=\S)\n *(?!([-*#>]+|\d+\.) )(?=\S)/g;

const markdown = z
  .string()
  .trim()
  .min(1, "is empty")
  .refine((body) => !body.includes("!["), "cannot hold pictures: they would need the network")
  .transform((body) => body.normalize().replace(WRAPPED_LINE, " "));

const sectionSchema = z.object({ id, heading: text, body: markdown, sources }).strict();

export const loadSculptor = (content: ContentFolder): ArtistSection[] =>
  [...indexById(content.readList("sculptor.yaml", sectionSchema)).values()].map(
    ({ value: { id, heading, body } }, index) => ({ id, heading, body, order: index + 1 }),
  );
