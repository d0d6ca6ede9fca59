import type { Point } from "@statue-hunt/core/geo/types";
import { z } from "zod/v3";

// Content is read as text throughout, so that a title such as "1956" or "No" stays a title.
// These fields turn that text into values.

const tidy = (typed: string): string => typed.normalize("NFC").replace(/\s+/g, " ").trim();

/** One paragraph, however it was wrapped in the file. */
export const text = z
  .string()
  .transform(tidy)
  .pipe(z.string().min(1, 'is empty, or a word such as "none" without quotes'));

export const id = text.pipe(
  z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "may hold only small letters, digits and hyphens"),
);

export const sources = z.array(text).min(1, "needs at least one entry");

/** A field that may be left out or left empty. */
export const optional = <Field extends z.ZodTypeAny>(field: Field) =>
  z.preprocess(
    (typed) => (typeof typed === "string" && !typed.trim() ? null : (typed ?? null)),
    field.nullable(),
  );

/** A list of names, empty when left out. */
export const textList = optional(z.array(text)).transform((list) => list ?? []);

export const wholeNumber = (min: number, max: number) =>
  text.transform((typed, context) => {
    if (/^\d+$/.test(typed) && Number(typed) >= min && Number(typed) <= max) return Number(typed);
    return refuse(context, `"${typed}" is not a whole number from ${min} to ${max}`);
  });

const looseKey = (word: string): string => word.toLowerCase().replace(/[\s_-]/g, "");

/** One of some fixed words: "Fairy Tale" and "fairy tale" both mean FAIRY_TALE. */
export const oneOf = <Choice extends string>(choices: readonly Choice[]) =>
  text.transform((typed, context) => {
    const listed = choices.map((choice) => choice.toLowerCase().replaceAll("_", " ")).join(", ");
    return (
      choices.find((choice) => looseKey(choice) === looseKey(typed)) ??
      refuse(context, `"${typed}" is not one of: ${listed}`)
    );
  });

/** No when left out. */
export const yesOrNo = optional(oneOf(["yes", "no", "true", "false"])).transform(
  (answer) => answer === "yes" || answer === "true",
);

/** "47.502405, 19.03992": latitude first, as maps copy it. */
export const position = text.transform((typed, context): Point => {
  const [, lat, lon] = /^(-?\d+\.\d+) ?[,; ] ?(-?\d+\.\d+)$/.exec(typed)?.map(Number) ?? [];
  if (lat === undefined || lon === undefined)
    return refuse(context, `"${typed}" is not latitude, longitude like 47.502405, 19.03992`);
  if (Math.abs(lat) > 85 || Math.abs(lon) > 180)
    return refuse(context, `"${typed}" is off the map; latitude comes first, then longitude`);
  return { lat, lon };
});

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: "custom", message, fatal: true });
  return z.NEVER;
}
