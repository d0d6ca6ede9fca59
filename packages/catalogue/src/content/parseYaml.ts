import { type Document, isNode, LineCounter, parseDocument, visit } from "yaml";
import { firstFault } from "./firstFault";
import type { Problem } from "./problem";

export interface YamlFile {
  file: string;
  document: Document;
  lineAt(offset: number): number;
  /** The line of the deepest part of `path` that the file has. */
  lineOf(path: unknown[]): number;
  /** A list's record by its index, or the only record of a file. */
  recordName(index?: number): string | undefined;
}

/** How people and programs write that there is no value. In quotes these are ordinary words. */
const NO_VALUE = /^(~|null|nil|none|n\/a|nan|undefined|unknown)$/i;

/** A content file's structure, or the first thing that makes it unreadable. */
export function parseYaml(file: string, bytes: Uint8Array): YamlFile | Problem {
  const typed = new TextDecoder().decode(bytes);
  if (/[\0\uFFFD]/.test(typed)) return { file, cause: "is not UTF-8; save it again as UTF-8" };
  // An editor cannot see which line ending or which kind of space a file holds.
  const source = typed.replaceAll("\u00A0", " ").replace(/[ \t]*(\r\n?|\n)/g, "\n");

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

  const fault = firstFault(document, source);
  if (!fault) {
    visit(document, {
      Scalar(_, scalar) {
        if (scalar.type === "PLAIN" && NO_VALUE.test(String(scalar.value))) scalar.value = "";
      },
    });
    return { file, document, lineAt, lineOf, recordName };
  }
  // The structure cannot be trusted here, so the record is named from the text above the fault.
  const line = lineAt(fault.offset);
  const above = source.split("\n", line).join("\n");
  const record = [...above.matchAll(/^(?:- )?id: *(\S+)/gm)].at(-1)?.[1];
  return { file, line, record, cause: fault.cause };
}
