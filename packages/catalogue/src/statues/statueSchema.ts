import {
  ACCESS_KINDS,
  CATEGORIES,
  LEVELS,
  STATUE_STATUSES,
} from "@statue-hunt/core/catalogue/kinds";
import { z } from "zod/v3";
import {
  id,
  oneOf,
  optional,
  position,
  sources,
  text,
  textList,
  wholeNumber,
  yesOrNo,
} from "../content/fields";

export const statueSchema = z
  .object({
    id,
    title: text,
    localTitle: optional(text),
    aliases: textList,
    subject: text,
    keywords: optional(text),
    category: oneOf(CATEGORIES),
    district: id,
    address: text,
    position,
    accuracyMetres: wholeNumber(1, 1000),
    access: optional(oneOf(ACCESS_KINDS)),
    year: optional(wholeNumber(2000, 2099)),
    status: oneOf(STATUE_STATUSES),
    mayBeGone: yesOrNo,
    emblem: optional(id),
    photo: optional(text),
    photoCredit: optional(text),
    level: optional(oneOf(LEVELS)),
    heightCm: optional(wholeNumber(1, 300)),
    looksLike: optional(text),
    spot: optional(text),
    description: text,
    visitorNote: optional(text),
    editorNote: optional(text),
    sources,
  })
  .strict();

export type StatueRecord = z.infer<typeof statueSchema>;
