import { type Document, isAlias, isScalar, type Node, visit, type YAMLError } from "yaml";

interface Fault {
  offset: number;
  cause: string;
}

const NEEDS_QUOTES = "text that begins with a symbol needs double quotes";

const CAUSES: Partial<Record<YAMLError["code"], string>> = {
  BAD_INDENT: "this line is not indented like its neighbours",
  BAD_SCALAR_START: NEEDS_QUOTES,
  BLOCK_AS_IMPLICIT_KEY:
    'text that holds ": " needs double quotes, or else the next line is indented too far',
  DUPLICATE_KEY: "this field appears twice in one record",
  MULTIPLE_DOCS: 'remove this "---" line',
  TAG_RESOLVE_FAILED: NEEDS_QUOTES,
};

/** What stops a file being read, or would make YAML quietly misread it. */
export function firstFault(document: Document, source: string): Fault | undefined {
  const tab = /^ *\t/m.exec(source);
  if (tab) return { offset: tab.index, cause: "indent with spaces, not tabs" };
  const fence = /^```/m.exec(source);
  if (fence) return { offset: fence.index, cause: 'remove the "```" lines around the text' };

  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    const advice = `check the indentation, the quotes and the space after ":" (${error.message})`;
    return { offset: error.pos[0], cause: CAUSES[error.code] ?? advice };
  }

  const fields = new Set(source.match(/(?<=^(- | {2})?)\w+(?=:)/gm));
  const faults: Fault[] = [];
  visit(document, { Node: (_, node) => void faults.push(...misreadings(node, source, fields)) });
  return faults[0];
}

function misreadings(node: Node, source: string, fields: Set<string>): Fault[] {
  const [start = 0, end] = node.range ?? [];
  if (isAlias(node) || node.anchor || node.tag) return [{ offset: start, cause: NEEDS_QUOTES }];
  if (!isScalar(node)) return [];
  return [...source.slice(start, end).matchAll(/(?<=\n +)\w+(?=:\s)/g)]
    .filter(([word]) => fields.has(word))
    .map(({ 0: word, index }) => ({
      offset: start + index,
      cause: `"${word}" is indented too far, so it would become part of the text above`,
    }));
}
