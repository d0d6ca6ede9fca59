/** One mistake in the content, in words that its editor can act on. */
export interface Problem {
  /** Relative to the content folder. */
  file: string;
  line?: number;
  /** The record's id, or its place in the file. */
  record?: string;
  cause: string;
}

export function describeProblem({ file, line, record, cause }: Problem): string {
  const place = line === undefined ? file : `${file}:${line}`;
  return [`content/${place}`, record, cause].filter(Boolean).join(": ");
}
