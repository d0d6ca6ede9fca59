import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { type Document, isMap, isSeq, type Scalar, visit, type YAMLMap } from "yaml";
import type { z } from "zod/v3";
import { explainIssue } from "./explainIssue";
import { parseYaml, type YamlFile } from "./parseYaml";
import type { Problem } from "./problem";

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** A record that fits its schema, and the way to report what else is wrong with it. */
export interface Entry<Value> {
  value: Value;
  file: string;
  /** Points at the line of `field`, or at the record's first. */
  complain(cause: string, field?: string): void;
}

/** Reads the editable files, and gathers every mistake instead of stopping at the first. */
export class ContentFolder {
  readonly problems: Problem[] = [];

  constructor(readonly path: string) {}

  /** The YAML files of a subfolder, in the same order on every machine. */
  filesIn(folder: string): string[] {
    const path = join(this.path, folder);
    const files = (existsSync(path) ? readdirSync(path) : [])
      .filter((name) => !/^[.~]|~$|^(thumbs\.db|desktop\.ini)$/i.test(name))
      .map((name) => `${folder}/${name}`)
      .sort();
    return files.filter((file) => {
      if (/\.ya?ml$/i.test(file)) return true;
      this.problems.push({ file, cause: "would be ignored, because its name must end in .yaml" });
      return false;
    });
  }

  /** A file that holds one record. */
  readOne<Value>(file: string, schema: Schema<Value>): Entry<Value> | undefined {
    const yaml = this.parse(file);
    return yaml && this.toEntry(yaml, [], schema);
  }

  /** A file that holds a list of records. Faulty ones are reported and left out. */
  readList<Value>(file: string, schema: Schema<Value>): Entry<Value>[] {
    const yaml = this.parse(file);
    if (!yaml) return [];
    const list = yaml.document.contents;
    if (isSeq(list))
      return list.items.flatMap((_, index) => this.toEntry(yaml, [index], schema) ?? []);
    this.problems.push({ file, cause: 'must be a list of records that each begin with "- "' });
    return [];
  }

  private parse(file: string): YamlFile | undefined {
    const path = join(this.path, file);
    const parsed = existsSync(path)
      ? parseYaml(file, readFileSync(path))
      : { file, cause: "is missing" };
    if ("document" in parsed) return parsed;
    this.problems.push(parsed);
    return undefined;
  }

  private toEntry<Value>(yaml: YamlFile, at: [number?], schema: Schema<Value>) {
    const { file } = yaml;
    const record = yaml.recordName(at[0]);
    const report = (cause: string, path: (string | number)[]) =>
      void this.problems.push({ file, line: yaml.lineOf([...at, ...path]), record, cause });

    const node = yaml.document.getIn(at, true);
    if (!isMap(node)) return report('must be written as "name: value" lines', []);
    const result = schema.safeParse(node.toJS(yaml.document));
    const cut = textCutByComment(node, yaml.document, schema);
    if (cut) {
      const cause = `"#${cut.comment}" would be dropped as a comment; put the whole text in double quotes, or the comment on a line of its own`;
      return void this.problems.push({
        file,
        line: yaml.lineAt(cut.range?.[0] ?? 0),
        record,
        cause,
      });
    }
    if (result.success) {
      const complain = (cause: string, field?: string) => report(cause, field ? [field] : []);
      return { value: result.data, file, complain };
    }
    for (const issue of result.error.issues) report(explainIssue(issue), issue.path);
    return undefined;
  }
}

/**
 * YAML ends unquoted text at " #". After a number or an id that can only be a comment, but where the
 * record would also be valid with it kept, as in "Vár utca # 2", there is no telling what was meant.
 */
function textCutByComment(record: YAMLMap, document: Document, schema: Schema<unknown>) {
  const commented: Scalar[] = [];
  visit(record, {
    Scalar(_, scalar) {
      if (scalar.type === "PLAIN" && scalar.comment) commented.push(scalar);
    },
  });
  return commented.find((scalar) => {
    const { value } = scalar;
    scalar.value = `${value} #${scalar.comment}`;
    const fits = schema.safeParse(record.toJS(document)).success;
    scalar.value = value;
    return fits;
  });
}

/** Entries by id, reporting each id that is used again. */
export function indexById<Value extends { id: string }>(entries: Entry<Value>[]) {
  const byId = new Map<string, Entry<Value>>();
  for (const entry of entries) {
    const first = byId.get(entry.value.id);
    if (first) entry.complain(`duplicate id, already used in ${first.file}`, "id");
    else byId.set(entry.value.id, entry);
  }
  return byId;
}
