import {
  type Document,
  isAlias,
  isNode,
  LineCounter,
  parseDocument,
  visit,
  type YAMLError,
} from "yaml";
import type { Problem } from "./problem";

export interface YamlFile {
  file: string;
  document: Document;
  /** The line of the deepest part of `path` that the file has. */
  lineOf(path: unknown[]): number;
  /** A list's record by its index, or the only record of a file. */
  recordName(index?: number): string | undefined;
}

const CAUSES: Partial<Record<YAMLError["code"], string>> = {
  BLOCK_AS_IMPLICIT_KEY:
    'text that holds ": " needs double quotes, or else the next line is indented too far',
  BAD_INDENT: "this line is not indented like its neighbours",
  DUPLICATE_KEY: "this field appears twice in one record",
  MULTIPLE_DOCS: 'remove this "---" line',
  TAB_AS_INDENT: "indent with spaces, not tabs",
};

/** A content file's structure, or the first thing that makes it unreadable. */
export function parseYaml(file: string, bytes: Uint8Array): YamlFile | Problem {
  const source = new TextDecoder().decode(bytes);
  if (/[\0\uFFFD]/.test(source)) return { file, cause: "is not UTF-8; save it again as UTF-8" };

  const lineCounter = new LineCounter();
  const document = parseDocument(source, { schema: "failsafe", lineCounter, prettyErrors: false });
  const lineAt = (offset: number) => lineCounter.linePos(offset).line;
  const lineOf = (path: unknown[]): number => {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return lineAt(node.range[0]);
    return path.length > 0 ? lineOf(path.slice(0, -1)) : 1;
  };
  const recordName = (index?: number) => {
    const id = document.getIn(index === undefined ? ["id"] : [index, "id"]);
    if (typeof id === "string" && id) return id;
    return index === undefined ? undefined : `record ${index + 1}`;
  };

  const fault = firstFault(document);
  if (!fault) return { file, document, lineOf, recordName };
  // The structure cannot be trusted here, so the record is named from the text above the fault.
  const line = lineAt(fault.offset);
  const above = source.split("\n", line).join("\n");
  const record = [...above.matchAll(/^(?:- )?id: *(\S+)/gm)].at(-1)?.[1];
  return { file, line, record, cause: fault.cause };
}

function firstFault(document: Document): { offset: number; cause: string } | undefined {
  const [error] = [...document.errors, ...document.warnings];
  if (error) return { offset: error.pos[0], cause: CAUSES[error.code] ?? error.message };

  // YAML would quietly drop part of these texts.
  let fault: ReturnType<typeof firstFault>;
  visit(document, {
    Node(_, node) {
      const cutOff = "value" in node && /^\S/.test(node.comment ?? "");
      if (!cutOff && !isAlias(node) && !node.anchor && !node.tag) return undefined;
      const cause = 'text that holds " #" or begins with &, * or ! needs double quotes';
      fault = { offset: node.range?.[0] ?? 0, cause };
      return visit.BREAK;
    },
  });
  return fault;
}
