import type { z } from "zod/v3";

const SHAPES: Record<string, string> = {
  string: "must be text; put it in double quotes",
  array: 'must be a list, each line beginning with "- "',
  object: 'must be written as "name: value" lines',
};

/** A schema's complaint without the programmers' words. */
export function explainIssue(issue: z.ZodIssue): string {
  const field = issue.path.map((step) => (typeof step === "number" ? step + 1 : step)).join(" ");
  return `${field} ${fault(issue)}`.trim();
}

function fault(issue: z.ZodIssue): string {
  if (issue.code === "unrecognized_keys") return `has an unknown field: ${issue.keys.join(", ")}`;
  if (issue.code !== "invalid_type") return issue.message;
  if (issue.received === "undefined" || issue.received === "null") return "is missing";
  return SHAPES[issue.expected] ?? issue.message;
}
